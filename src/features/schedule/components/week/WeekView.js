import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, QueryContent, Row, usePullToRefresh } from '../../../../components';
import { formatLongDate } from '../../../../lib/dates';
import { formatCount } from '../../../../lib/numbers';
import { useToday } from '../../../../runtime';
import { makeStyles, radius } from '../../../../theme';
import { filterByProject } from '../../lib/resources';
import { NAME_COLUMN_WIDTH } from '../../lib/weekLayout';
import { WeekStrip } from '../WeekStrip';
import { ResourceRow } from './ResourceRow';
import { WeekCells } from './WeekCells';

const NOTES_ROW_HEIGHT = 48;
const GROUP_TITLES = { member: 'People', asset: 'Assets' };

/** Returns the list's items: each group's title, then its resources, those with a plan in the week first. */
function listRows(resources) {
  const hasPlan = ({ assignments, leave }) => assignments.length + leave.length > 0;
  return Object.entries(GROUP_TITLES).flatMap(([kind, title]) => {
    const group = resources
      .filter((resource) => resource.kind === kind)
      .sort((first, second) => hasPlan(second) - hasPlan(first));
    return group.length > 0 ? [{ id: kind, groupTitle: title }, ...group] : [];
  });
}

function NotesRows({ days, getNotes, onNotesPress, onDayPress }) {
  const styles = useStyles();
  const notesByDate = Object.fromEntries(days.map(({ date }) => [date, getNotes(date)]));
  const allNotes = Object.values(notesByDate);
  const renderTitle = (title) => (
    <AppText variant="captionSmall" weight={500} isSecondary maxFontSizeMultiplier={1.1}>
      {title}
    </AppText>
  );
  return (
    <>
      {allNotes.some(({ holiday }) => holiday) && (
        <WeekCells
          days={days}
          height={NOTES_ROW_HEIGHT}
          leading={renderTitle('Holiday')}
          getLabel={({ date }) =>
            `${formatLongDate(date)}: ${notesByDate[date].holiday?.name ?? 'No holiday'}`
          }
          renderCell={({ date }) => notesByDate[date].holiday && <Icon name="gift" size={20} tone="violet" />}
          onDayPress={(date) => (notesByDate[date].holiday ? onNotesPress(date) : onDayPress(date))}
        />
      )}
      {allNotes.some(({ deadlines }) => deadlines.length > 0) && (
        <WeekCells
          days={days}
          height={NOTES_ROW_HEIGHT}
          leading={renderTitle('Due')}
          getLabel={({ date }) =>
            `${formatLongDate(date)}: ${formatCount(notesByDate[date].deadlines.length, 'task')} due`
          }
          renderCell={({ date }) =>
            notesByDate[date].deadlines.length > 0 && (
              <Row gap={2} justify="center" style={styles.dueBadge}>
                <Icon name="flag" size={12} tone="primary" />
                <AppText variant="captionSmall" tone="primary" maxFontSizeMultiplier={1}>
                  {notesByDate[date].deadlines.length}
                </AppText>
              </Row>
            )
          }
          onDayPress={(date) =>
            notesByDate[date].deadlines.length > 0 ? onNotesPress(date) : onDayPress(date)
          }
        />
      )}
    </>
  );
}

/** A manager's week: a row for each person and asset, of which only the visible ones are rendered. */
export function WeekView({
  calendar,
  date,
  projectId,
  filterButton,
  getNotes,
  onNotesPress,
  onDateChange,
  onDayPress,
}) {
  const styles = useStyles();
  const today = useToday();
  const { query, days, resources, directory } = calendar;
  const refreshControl = usePullToRefresh(query);
  const dayWidth = (useWindowDimensions().width - NAME_COLUMN_WIDTH) / days.length;
  const rows = useMemo(() => listRows(filterByProject(resources, projectId)), [projectId, resources]);

  function renderRow({ item }) {
    if (!item.groupTitle)
      return (
        <ResourceRow
          resource={item}
          days={days}
          dayWidth={dayWidth}
          today={today}
          directory={directory}
          projectId={projectId}
          onDayPress={onDayPress}
        />
      );
    return (
      <AppText variant="captionSmall" role="heading" isSecondary style={styles.groupTitle}>
        {item.groupTitle}
      </AppText>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.corner}>{filterButton}</View>
        <View style={styles.flexible}>
          <WeekStrip days={days} date={date} onDateChange={onDateChange} onDayPress={onDayPress} />
        </View>
      </View>
      <QueryContent query={query}>
        {() => (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.id}
            getItemType={(row) => (row.groupTitle ? 'title' : 'resource')}
            renderItem={renderRow}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <NotesRows
                days={days}
                getNotes={getNotes}
                onNotesPress={onNotesPress}
                onDayPress={onDayPress}
              />
            }
            ListEmptyComponent={
              Boolean(projectId) && (
                <AppText isSecondary align="center" style={styles.empty}>
                  Nobody is assigned to this project this week. Tap + to add someone.
                </AppText>
              )
            }
            ListFooterComponent={<View style={styles.footer} />}
          />
        )}
      </QueryContent>
    </>
  );
}

const useStyles = makeStyles((theme) => {
  const topBorder = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.colorBorder };
  return {
    header: { flexDirection: 'row', paddingBottom: 8 },
    corner: { width: NAME_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
    flexible: { flex: 1 },
    groupTitle: {
      ...topBorder,
      paddingHorizontal: 10,
      paddingVertical: 6,
      backgroundColor: theme.colorBackground,
    },
    dueBadge: {
      minWidth: '84%',
      minHeight: 24,
      borderRadius: radius.full,
      backgroundColor: theme.tones.primary.soft,
    },
    empty: { padding: 32 },
    footer: { ...topBorder, height: 16 },
  };
});
