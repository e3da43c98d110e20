import { useNavigation } from '@react-navigation/native';

import { IconTile, ListRow, RowGroup } from '../../../components';

export function TimesheetLink({ member }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="time" tone="info" />}
        title="Timesheet"
        subtitle="Hours, scans and corrections"
        hasChevron
        onPress={() => navigation.navigate('Timesheet', { memberId: member.id })}
      />
    </RowGroup>
  );
}
