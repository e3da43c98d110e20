import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup, Screen, ScreenScroll, SectionSlot } from '../../components';
import { formatCurrency, formatTimeZone } from '../../features/company';
import { formatCount } from '../../lib/numbers';
import { useSession } from '../../runtime';

export function CompanyTab({ screenProps }) {
  const navigation = useNavigation();
  const { company, hasModule } = useSession();
  const renderSetting = (title, value, icon, tone) => (
    <ListRow
      title={title}
      subtitle={value}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('CompanyForm')}
    />
  );
  return (
    <Screen {...screenProps}>
      <ScreenScroll contentContainerStyle={{ paddingTop: 4 }}>
        <RowGroup>
          {renderSetting('Company name', company.name, 'business', 'primary')}
          {renderSetting('Time zone', formatTimeZone(company.timeZone), 'globe', 'info')}
          {renderSetting('Currency', formatCurrency(company.currency), 'cash', 'success')}
          {hasModule('leave') &&
            renderSetting(
              'Annual leave',
              `${formatCount(company.leaveDaysPerYear, 'day')} a year`,
              'sunny',
              'warning',
            )}
        </RowGroup>
        <SectionSlot name="company" />
      </ScreenScroll>
    </Screen>
  );
}
