import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, InsetPanel } from '../../../../components';
import { useSession, useToday } from '../../../../runtime';
import { makeStyles } from '../../../../theme';
import { GRID_PADDING, GUTTER_WIDTH, MINUTE_HEIGHT } from '../../lib/dayLayout';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../../lib/wallClock';
import { ColumnHeaders } from './ColumnHeaders';
import { ResourceColumn } from './ResourceColumn';
import { CurrentTimeLine, HourLines } from './TimeAxis';

const DEFAULT_FIRST_MINUTE = 7 * 60;
const OVERSCAN_COLUMN_COUNT = 3;

function getFirstMinute(columns, day, timeZone) {
  const startTimes = columns
    .flatMap(({ assignments }) => assignments.map(({ start }) => Date.parse(start)))
    .filter((startMs) => startMs >= day.startMs);
  return startTimes.length > 0 ? getMinuteOfDay(Math.min(...startTimes), timeZone) : DEFAULT_FIRST_MINUTE;
}

/** Returns the columns near the viewport, and the one at `pinnedIndex`, whose gesture must stay mounted. */
function useVisibleColumns({ columns, columnWidth, viewportWidth, scrollX, pinnedIndex }) {
  const [firstIndex, setFirstIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollX.get() / columnWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFirstIndex, index);
    },
  );
  const lastIndex = firstIndex + Math.ceil(viewportWidth / columnWidth);
  const isNearViewport = (index) =>
    index >= firstIndex - OVERSCAN_COLUMN_COUNT && index <= lastIndex + OVERSCAN_COLUMN_COUNT;
  return columns
    .map((resource, columnIndex) => ({ resource, columnIndex }))
    .filter(({ columnIndex }) => isNearViewport(columnIndex) || columnIndex === pinnedIndex);
}

/**
 * The hours of `day`, with a column for each of `columns`. `corner` goes left of their names, which show
 * with `hasHeaders`. `emptyText` covers an empty day. Other props go to each `ResourceColumn`.
 */
export function DayGrid({
  day,
  columns,
  columnWidth,
  viewportWidth,
  controller,
  hasHeaders,
  corner,
  emptyText,
  ...columnProps
}) {
  const styles = useStyles();
  const today = useToday();
  const { timeZone } = useSession();
  const hasScrolledRef = useRef(false);
  const {
    lifted,
    scrollX,
    scrollY,
    gridRef,
    verticalRef,
    horizontalRef,
    handleVerticalScroll,
    handleHorizontalScroll,
  } = controller;
  const visibleColumns = useVisibleColumns({
    columns,
    columnWidth,
    viewportWidth,
    scrollX,
    pinnedIndex: lifted?.drag.columnIndex,
  });

  function scrollToFirstShift() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    // The controller outlives the grid, so it may hold the offsets of another week's.
    scrollX.set(0);
    scrollY.set(0);
    verticalRef.current.scrollTo({
      y: getFirstMinute(columns, day, timeZone) * MINUTE_HEIGHT,
      animated: false,
    });
  }

  function keepColumnsInView(contentWidth) {
    const maxOffset = Math.max(contentWidth - viewportWidth, 0);
    if (scrollX.get() <= maxOffset) return;
    scrollX.set(maxOffset);
    horizontalRef.current.scrollTo({ x: maxOffset, animated: false });
  }

  return (
    <>
      {hasHeaders ? (
        <ColumnHeaders
          visibleColumns={visibleColumns}
          columnWidth={columnWidth}
          scrollX={scrollX}
          corner={corner}
        />
      ) : (
        <View style={styles.spacer} />
      )}
      <Animated.View ref={gridRef} collapsable={false} testID="day-grid" style={styles.grid}>
        <Animated.ScrollView
          ref={verticalRef}
          onScroll={handleVerticalScroll}
          onContentSizeChange={scrollToFirstShift}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={false}
        >
          <View style={styles.hours}>
            <HourLines isToday={day.date === today} />
            <Animated.ScrollView
              ref={horizontalRef}
              horizontal
              onScroll={handleHorizontalScroll}
              onContentSizeChange={keepColumnsInView}
              scrollEventThrottle={16}
              showsHorizontalScrollIndicator={false}
              style={styles.columns}
            >
              <View style={{ width: columns.length * columnWidth }}>
                {visibleColumns.map(({ resource, columnIndex }) => (
                  <ResourceColumn
                    key={resource.id}
                    resource={resource}
                    day={day}
                    isPast={day.date < today}
                    columnIndex={columnIndex}
                    columnWidth={columnWidth}
                    liftedId={lifted?.item.assignment?.id}
                    {...columnProps}
                  />
                ))}
              </View>
            </Animated.ScrollView>
            {day.date === today && <CurrentTimeLine />}
          </View>
        </Animated.ScrollView>
        {Boolean(emptyText) && !lifted && (
          <View style={styles.emptyLayer}>
            <InsetPanel>
              <AppText isSecondary align="center">
                {emptyText}
              </AppText>
            </InsetPanel>
          </View>
        )}
      </Animated.View>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  spacer: { height: 8 },
  grid: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.colorBorder },
  hours: { height: MINUTES_PER_DAY * MINUTE_HEIGHT, marginVertical: GRID_PADDING },
  columns: { marginLeft: GUTTER_WIDTH },
  emptyLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER_WIDTH + 16,
    right: 24,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
