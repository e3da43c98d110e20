import { useNavigation } from '@react-navigation/native';

import {
  IconTile,
  ListRow,
  LoadingPlaceholder,
  QueryBanner,
  RowGroup,
  Section,
  Stack,
  useSheet,
} from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { useLeaveBalance } from '../hooks/useLeaveBalance';
import { formatDays } from '../lib/format';
import { AllowanceSheet } from './AllowanceSheet';

function BalanceRows({ member, balance }) {
  const navigation = useNavigation();
  const allowanceSheet = useSheet();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="sunny" tone="warning" />}
          title={`${formatDays(balance.allowanceDays)} a year`}
          subtitle={balance.hasOwnAllowance ? 'Their own allowance' : 'The company’s allowance'}
          hasChevron
          onPress={() => allowanceSheet.open()}
        />
        <ListRow
          leading={<IconTile icon="calendar" tone="info" />}
          title={`${formatDays(balance.remainingDays)} left in ${balance.year}`}
          subtitle={`${formatNumber(balance.usedDays)} approved · ${formatNumber(balance.pendingDays)} pending`}
          hasChevron
          onPress={() => navigation.navigate('TeamLeave', { memberId: member.id })}
        />
      </RowGroup>
      <AllowanceSheet key={allowanceSheet.key} {...allowanceSheet.props} member={member} balance={balance} />
    </>
  );
}

/** A member's allowance and balance, for admins. */
export function MemberLeaveSection({ member }) {
  const balance = useLeaveBalance(member.id);
  return (
    <Section title="Annual leave">
      <Stack gap={8}>
        <QueryBanner query={balance} subject="the balance" />
        {balance.data ? (
          <BalanceRows member={member} balance={balance.data} />
        ) : (
          <LoadingPlaceholder shape="rows" count={2} isStalled={Boolean(balance.error)} />
        )}
      </Stack>
    </Section>
  );
}
