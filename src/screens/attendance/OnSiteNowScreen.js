import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardSlice,
  NoResultsView,
  QueryContent,
  Screen,
  SearchField,
  StateView,
  usePullToRefresh,
} from '../../components';
import { OnSiteGroupHeading, OnSitePersonRow, useOnSite } from '../../features/attendance';
import { useMemberNames } from '../../features/member';
import { useSiteNames } from '../../features/site';
import { matchesSearch } from '../../lib/search';
import { useSearch } from '../../lib/useSearch';
import { SCREEN_MARGIN } from '../../theme';

/** Flattens `groups` into a heading and its people for each group that has a match for `term`. */
function listRows(groups, term, getMemberName) {
  return groups.flatMap((group) => {
    const people = group.people.filter(({ memberId }) =>
      matchesSearch(term, [getMemberName(memberId), group.name]),
    );
    const personRows = people.map((person, index) => ({
      id: person.memberId,
      person,
      isFirst: index === 0,
      isLast: index === people.length - 1,
    }));
    return people.length > 0 ? [{ id: group.id ?? group.name, group }, ...personRows] : [];
  });
}

export function OnSiteNowScreen({ navigation }) {
  const onSite = useOnSite();
  const refreshControl = usePullToRefresh(onSite);
  const search = useSearch();
  const getMemberName = useMemberNames();
  const getSiteName = useSiteNames();
  const groups = onSite.data?.groups;
  const rows = useMemo(
    () => groups && listRows(groups, search.term, getMemberName),
    [getMemberName, groups, search.term],
  );

  function renderRow({ group, person, isFirst, isLast }) {
    if (group) return <OnSiteGroupHeading group={group} variant="heading" style={styles.heading} />;
    return (
      <CardSlice isFirst={isFirst} isLast={isLast}>
        <OnSitePersonRow
          person={person}
          name={getMemberName(person.memberId)}
          siteName={getSiteName(person.siteId)}
          onPress={() => navigation.navigate('Timesheet', { memberId: person.memberId })}
        />
      </CardSlice>
    );
  }

  function renderContent() {
    if (groups.length === 0)
      return (
        <StateView
          icon="people"
          title="No one is on site"
          text="People appear here when they clock in, or when their shift starts."
        />
      );
    if (rows.length === 0) return <NoResultsView term={search.term} onClear={search.clear} />;
    return (
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.group ? 'heading' : 'person')}
        renderItem={({ item }) => renderRow(item)}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen
      title="On site now"
      query={onSite}
      subject="who is on site"
      header={groups?.length > 0 && <SearchField search={search} placeholder="Search people or projects" />}
    >
      <QueryContent query={onSite} placeholderShape="rows">
        {renderContent}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  heading: { paddingHorizontal: 4, marginTop: 4 },
});
