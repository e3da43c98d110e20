import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { QueryContent } from '../../../../components';
import { countDaysBetween, formatDate } from '../../../../lib/dates';
import { useSession, useToday } from '../../../../runtime';
import { useDragController } from '../../hooks/useDragController';
import { useReschedule } from '../../hooks/useReschedule';
import { GUTTER_WIDTH, MIN_COLUMN_WIDTH } from '../../lib/dayLayout';
import { filterByProject, partitionByDay, restrictToDay } from '../../lib/resources';
import { addWallClockMinutes, formatMinute, MINUTES_PER_DAY } from '../../lib/wallClock';
import { ConflictSheet } from '../ConflictSheet';
import { WeekStrip } from '../WeekStrip';
import { DayGrid } from './DayGrid';
import { DragOverlay } from './DragOverlay';
import { DEFAULT_DURATION_MINUTES, ResourceTray } from './ResourceTray';

function getEmptyText(columns, canManage) {
  if (columns.some(({ assignments, leave }) => assignments.length + leave.length > 0)) return undefined;
  return canManage
    ? 'Nothing planned yet. Drag someone to a time, or tap +.'
    : 'You have no shift on this day.';
}

/**
 * One day by the hour. A manager gets a column for each person and asset, the tray and the drags; an employee
 * gets one column. `calendar` is from `useCalendar`. `onCreate(initialValues)` opens the form.
 */
export function DayView({
  calendar,
  date,
  projectId,
  notesBar,
  filterButton,
  onDateChange,
  onAssignmentPress,
  onCreate,
}) {
  const { query, days, resources, directory } = calendar;
  const { canManage, timeZone } = useSession();
  const today = useToday();
  const { reschedule, conflictSheet } = useReschedule(directory);
  const day = days.find((candidate) => candidate.date === date);
  const { columns, unbooked } = useMemo(() => {
    if (!canManage)
      return { columns: resources.map((resource) => restrictToDay(resource, day)), unbooked: [] };
    const partition = partitionByDay(resources, day);
    return { ...partition, columns: filterByProject(partition.columns, projectId) };
  }, [canManage, day, projectId, resources]);
  const columnKinds = useMemo(() => columns.map(({ kind }) => kind), [columns]);
  const viewportWidth = useWindowDimensions().width - GUTTER_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, viewportWidth / Math.max(columns.length, 1));

  function createAtMinute(resource, minute) {
    onCreate({
      ...resource.reference,
      startTime: formatMinute(minute),
      endTime: formatMinute(minute + DEFAULT_DURATION_MINUTES),
    });
  }

  function adjustAssignment(assignment, { startDelta, endDelta, reference }) {
    reschedule(assignment, {
      ...reference,
      start: addWallClockMinutes(assignment.start, startDelta, timeZone),
      end: addWallClockMinutes(assignment.end, endDelta, timeZone),
    });
  }

  function handleDrop({ resource, assignment }, drag, target) {
    if (drag.mode === 'create') {
      createAtMinute(resource, target.startMinute);
      return;
    }
    const dayDelta =
      target.dayIndex === undefined
        ? 0
        : countDaysBetween(date, days[target.dayIndex].date) * MINUTES_PER_DAY;
    const startDelta = dayDelta + target.startMinute - drag.startMinute;
    const endDelta = dayDelta + target.endMinute - drag.endMinute;
    const reference =
      target.columnIndex === drag.columnIndex ? undefined : columns[target.columnIndex]?.reference;
    if (startDelta !== 0 || endDelta !== 0 || reference)
      adjustAssignment(assignment, { startDelta, endDelta, reference });
  }

  function describeTarget({ resource }, { columnIndex, dayIndex, startMinute, endMinute }) {
    const subject =
      dayIndex === undefined
        ? (resource ?? columns[columnIndex])?.shortName
        : formatDate(days[dayIndex].date, today);
    return `${subject} · ${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
  }

  const controller = useDragController({ columnKinds, columnWidth, onDrop: handleDrop });
  const { rootRef, stripRef, lifted, createGesture, cancelDrag } = controller;
  const planningProps = canManage && {
    createGesture,
    cancelDrag,
    onSlotPress: createAtMinute,
    onAdjust: adjustAssignment,
  };
  return (
    <Animated.View ref={rootRef} collapsable={false} style={styles.root}>
      <Animated.View ref={stripRef} collapsable={false} style={styles.strip}>
        <WeekStrip days={days} date={date} onDateChange={onDateChange} />
      </Animated.View>
      {notesBar}
      <View style={[styles.root, query.data === undefined && styles.placeholder]}>
        <QueryContent query={query}>
          {() => (
            <DayGrid
              day={day}
              columns={columns}
              columnWidth={columnWidth}
              viewportWidth={viewportWidth}
              controller={controller}
              hasHeaders={canManage}
              corner={filterButton}
              emptyText={getEmptyText(columns, canManage)}
              directory={directory}
              projectId={projectId}
              onPress={onAssignmentPress}
              {...planningProps}
            />
          )}
        </QueryContent>
      </View>
      {query.data !== undefined && (
        <ResourceTray
          title={date === today ? 'Free today' : `Free ${formatDate(date, today)}`}
          resources={unbooked}
          createGesture={createGesture}
          onPress={(resource) => onCreate(resource.reference)}
        />
      )}
      {lifted && (
        <DragOverlay controller={controller} columnWidth={columnWidth} describeTarget={describeTarget} />
      )}
      <ConflictSheet sheet={conflictSheet} directory={directory} safeLabel="Keep it as it was" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  strip: { marginHorizontal: 12 },
  placeholder: { paddingTop: 12 },
});
