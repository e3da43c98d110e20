import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import {
  IconTile,
  ListRow,
  LoadingPlaceholder,
  RecordList,
  RowGroup,
  Section,
  useSheet,
} from '../../../components';
import { useIsOnline } from '../../../offline';
import { useToday } from '../../../runtime';
import { CARD_GAP } from '../../../theme';
import { useMemberNames } from '../../member';
import { calculateBalance } from '../lib/balance';
import { getYear } from '../lib/period';
import { BalanceHero } from './BalanceHero';
import { CancelRequestSheet } from './CancelRequestSheet';
import { PendingRequestCard } from './PendingRequestCard';
import { RequestRow } from './RequestRow';

const isPending = (request) => request.status === 'pending';

/** The balance, the pending requests and the history. `ownLeave` comes from `useOwnLeave`. */
export function OwnLeaveList({ ownLeave, onOpen }) {
  const { items, ledger, error } = ownLeave;
  const today = useToday();
  const isOnline = useIsOnline();
  const getMemberName = useMemberNames();
  const cancelSheet = useSheet();
  const history = useMemo(() => items?.filter((request) => !isPending(request)), [items]);
  const renderRequest = useCallback(
    (request) => (
      <RequestRow
        request={request}
        reviewerName={getMemberName(request.reviewerId)}
        today={today}
        onPress={onOpen}
      />
    ),
    [getMemberName, onOpen, today],
  );

  const header = (
    <>
      {ledger.allowanceDays === undefined ? (
        <LoadingPlaceholder count={1} isStalled={Boolean(error) || !isOnline} />
      ) : (
        <BalanceHero balance={calculateBalance(ledger, getYear(today))} />
      )}
      {ledger.requests
        .filter(isPending)
        .reverse()
        .map((request) => (
          <PendingRequestCard
            key={request.id}
            request={request}
            today={today}
            onPress={onOpen}
            onCancel={cancelSheet.open}
          />
        ))}
      <View style={{ marginBottom: -CARD_GAP }}>
        <Section title="History" />
      </View>
    </>
  );

  return (
    <>
      <RecordList
        list={{ ...ownLeave, items: history }}
        layout="rows"
        renderItem={renderRequest}
        header={header}
        empty={
          <RowGroup>
            <ListRow
              leading={<IconTile icon="sunny" tone="warning" />}
              title="Nothing here yet"
              subtitle="Decided requests appear here."
            />
          </RowGroup>
        }
      />
      <CancelRequestSheet sheet={cancelSheet} />
    </>
  );
}
