import {
  IconTile,
  ListRow,
  LoadingPlaceholder,
  QueryBanner,
  RowGroup,
  Section,
  Stack,
  ToneBadge,
  useSheet,
} from '../../../components';
import { formatShortDate } from '../../../lib/dates';
import { formatMoney } from '../../../lib/numbers';
import { useIsOnline } from '../../../offline';
import { useSession, useToday } from '../../../runtime';
import { usePayRates } from '../hooks/usePayRates';
import { PayRateSheet } from './PayRateSheet';

function PayRateRows({ rates, onPress }) {
  const { currency } = useSession().company;
  const today = useToday();
  const currentRate = rates.find((rate) => rate.validFrom <= today);
  return (
    <RowGroup>
      {rates.length === 0 && (
        <ListRow
          leading={<IconTile icon="cash" />}
          title="No pay rate yet"
          subtitle="Add one to include their hours in project costs."
          hasChevron
          onPress={() => onPress()}
        />
      )}
      {rates.map((rate) => (
        <ListRow
          key={rate.id}
          leading={<IconTile icon="cash" tone={rate === currentRate ? 'success' : 'neutral'} />}
          title={`${formatMoney(rate.hourlyCost, currency)} an hour`}
          subtitle={`From ${formatShortDate(rate.validFrom)}`}
          trailing={rate === currentRate && <ToneBadge label="Current" tone="success" />}
          hasChevron
          onPress={() => onPress(rate)}
        />
      ))}
    </RowGroup>
  );
}

export function PayRatesSection({ member }) {
  const list = usePayRates(member.id);
  const sheet = useSheet();
  const isOnline = useIsOnline();
  return (
    <Section title="Pay rate" linkLabel="Add rate" onLinkPress={() => sheet.open()}>
      <Stack>
        <QueryBanner query={list} subject="pay rates" />
        {list.items && <PayRateRows rates={list.items} onPress={sheet.open} />}
        {!list.items && !list.error && isOnline && <LoadingPlaceholder shape="rows" count={1} />}
      </Stack>
      <PayRateSheet key={sheet.key} {...sheet.props} member={member} rate={sheet.value} />
    </Section>
  );
}
