import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  AvatarGroup,
  IconTile,
  ListRow,
  Row,
  RowDivider,
  RowGroup,
  Section,
  SurfaceCard,
} from '../../../components';
import { radius, useTheme } from '../../../theme';
import { useMemberNames } from '../../member';
import { countPeople, describeExpectedCount, getGroupTone } from '../lib/onSite';
import { OnSiteGroupHeading } from './OnSiteRows';

const MAX_GROUP_COUNT = 4;
const MAX_SEGMENT_COUNT = 24;

/** One segment per person, or, for a large crew, one per group. */
function PresenceBar({ onSite }) {
  const theme = useTheme();
  const parts = [
    ...onSite.groups.map((group) => ({
      count: group.presentCount,
      color: theme.tones[getGroupTone(group)].graphic,
    })),
    { count: onSite.absentCount, color: theme.colorBorder },
  ].filter(({ count }) => count > 0);
  const isPerPerson = countPeople(onSite) <= MAX_SEGMENT_COUNT;
  const segments = isPerPerson
    ? parts.flatMap(({ count, color }) => Array(count).fill({ count: 1, color }))
    : parts;
  return (
    <Row gap={isPerPerson ? 3 : 0} aria-hidden style={styles.bar}>
      {segments.map(({ count, color }, index) => (
        <View key={index} style={[styles.segment, { flex: count, backgroundColor: color }]} />
      ))}
    </Row>
  );
}

function Summary({ onSite, onPress }) {
  const getMemberName = useMemberNames();
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <Row justify="space-between" gap={8}>
        <AppText variant="titleLarge" style={styles.count}>
          {onSite.presentCount} <AppText isSecondary>{describeExpectedCount(onSite)}</AppText>
        </AppText>
        <AvatarGroup
          people={onSite.latestMemberIds.map((id) => ({ id, name: getMemberName(id) }))}
          totalCount={onSite.presentCount}
        />
      </Row>
      <PresenceBar onSite={onSite} />
      {onSite.groups.slice(0, MAX_GROUP_COUNT).map((group, index) => (
        <Fragment key={group.id ?? group.name}>
          {index > 0 && <RowDivider inset={20} />}
          <OnSiteGroupHeading group={group} />
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

export function OnSiteCard({ home }) {
  const navigation = useNavigation();
  const onSite = home?.attendance?.onSite;
  if (!onSite) return null;
  const openList = () => navigation.navigate('OnSiteNow');
  return (
    <Section title="On site now" linkLabel="See all" onLinkPress={openList}>
      {onSite.groups.length > 0 ? (
        <Summary onSite={onSite} onPress={openList} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="people" />}
            title="No one is on site"
            subtitle="People appear here when they clock in."
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  count: { flexShrink: 1 },
  bar: { marginTop: 10, marginBottom: 4 },
  segment: { height: 10, borderRadius: radius.full },
});
