import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  IconButton,
  IconTile,
  ListRow,
  RecordList,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
} from '../../components';
import {
  BadgeSection,
  LEADERBOARD_TEXT_INSET,
  LeaderboardRow,
  Podium,
  PODIUM_SIZE,
  useLeaderboard,
  usePointSummary,
} from '../../features/gamification';
import { useMemberNames } from '../../features/member';
import { useSession } from '../../runtime';
import { CARD_GAP } from '../../theme';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all_time', label: 'All time' },
];
const EMPTY_TITLES = {
  week: 'No points this week yet',
  month: 'No points this month yet',
  all_time: 'No points yet',
};
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

const getMemberId = (entry) => entry.memberId;

/** Returns the entries after the podium, with `ownEntry` last if the server's list ends before it. */
function listRemainingEntries({ entries, ownEntry }) {
  const isOwnMissing = entries.length > 0 && !entries.some((entry) => entry.memberId === ownEntry.memberId);
  return [...entries.slice(PODIUM_SIZE), ...(isOwnMissing ? [ownEntry] : [])];
}

export function LeaderboardScreen({ navigation }) {
  const { member, canManage } = useSession();
  const [period, setPeriod] = useState('all_time');
  const [isOwnRowVisible, setIsOwnRowVisible] = useState(false);
  const leaderboard = useLeaderboard(period);
  const summary = usePointSummary(member.id).data;
  const getMemberName = useMemberNames();
  const { data } = leaderboard;
  const rows = useMemo(() => data && listRemainingEntries(data), [data]);
  const ownRow = rows?.find((entry) => entry.memberId === member.id);

  const openHistory = useCallback(
    (memberId) => navigation.navigate('PointHistory', { memberId }),
    [navigation],
  );
  const renderEntry = useCallback(
    (entry) => (
      <LeaderboardRow
        entry={entry}
        name={getMemberName(entry.memberId)}
        isOwn={entry.memberId === member.id}
        onPress={canManage ? openHistory : undefined}
      />
    ),
    [canManage, getMemberName, member.id, openHistory],
  );
  const handleViewableChange = useCallback(
    ({ viewableItems }) => setIsOwnRowVisible(viewableItems.some(({ key }) => key === member.id)),
    [member.id],
  );

  const listHeader = data && (
    <>
      {data.entries.length > 0 ? (
        <Podium
          entries={data.entries}
          getMemberName={getMemberName}
          onMemberPress={canManage ? openHistory : undefined}
        />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="trophy" tone="hero" />}
            title={EMPTY_TITLES[period]}
            subtitle="The first award takes first place."
          />
        </RowGroup>
      )}
      {summary && <BadgeSection badges={summary.badges} />}
      {rows.length > 0 && <Section title="The rest of the team" />}
    </>
  );
  const pinnedRow = ownRow && !isOwnRowVisible && (
    <LeaderboardRow entry={ownRow} name={member.name} isOwn style={styles.pinnedRow} />
  );
  return (
    <Screen
      title="Leaderboard"
      actions={
        <IconButton icon="time-outline" label="Your points history" onPress={() => openHistory(member.id)} />
      }
      header={
        <SegmentedControl isOnBackground options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      }
      footer={pinnedRow}
      query={leaderboard}
      subject="the leaderboard"
    >
      <RecordList
        list={leaderboard}
        items={rows}
        layout="rows"
        dividerInset={LEADERBOARD_TEXT_INSET}
        keyExtractor={getMemberId}
        renderItem={renderEntry}
        header={listHeader}
        ListHeaderComponentStyle={styles.listHeader}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last heading belongs to the rows, so no card gap follows it.
  listHeader: { marginBottom: -CARD_GAP },
  pinnedRow: { minHeight: 40, paddingVertical: 0 },
});
