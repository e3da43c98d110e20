import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText, Icon, Row, Touchable } from '../../../../components';
import { formatTime, formatTimeRange } from '../../../../lib/dates';
import { useSession } from '../../../../runtime';
import { makeStyles, useTheme } from '../../../../theme';
import { HOLD_PROPS } from '../../hooks/useDragController';
import { hasConflicts } from '../../lib/assignments';
import { MIN_BLOCK_MINUTES, MINUTE_HEIGHT } from '../../lib/dayLayout';
import { SNAP_MINUTES } from '../../lib/dragTarget';
import { formatMinuteCount, shortenName } from '../../lib/labels';
import { getDurationMinutes } from '../../lib/wallClock';

export const BLOCK_RADIUS = 10;
export const BLOCK_INSET = 2;
const RESIZE_HANDLE_HEIGHT = 24;
const LETTER_WIDTH = 8;
const WIDE_BLOCK_WIDTH = 150;
const TALL_BLOCK_HEIGHT = 64;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** What a screen reader offers in place of each drag: the minutes added to the start and to the end. */
const ADJUSTMENTS = [
  {
    name: 'moveEarlier',
    label: 'Move 15 minutes earlier',
    startDelta: -SNAP_MINUTES,
    endDelta: -SNAP_MINUTES,
  },
  { name: 'moveLater', label: 'Move 15 minutes later', startDelta: SNAP_MINUTES, endDelta: SNAP_MINUTES },
  { name: 'shorten', label: 'Shorten by 15 minutes', startDelta: 0, endDelta: -SNAP_MINUTES },
  { name: 'extend', label: 'Extend by 15 minutes', startDelta: 0, endDelta: SNAP_MINUTES },
];

function getStatus(assignment) {
  if (hasConflicts(assignment)) return { icon: 'warning', label: 'Conflict' };
  return assignment.isPendingSync ? { icon: 'cloud-upload', label: 'To sync' } : undefined;
}

function BlockText({ assignment, title, tone, width, height }) {
  const styles = useStyles();
  const { timeZone } = useSession();
  const status = getStatus(assignment);
  const isTall = height >= TALL_BLOCK_HEIGHT;
  const duration = formatMinuteCount(getDurationMinutes(assignment));
  const timeRange = formatTimeRange(assignment.start, assignment.end, timeZone);
  const isWide = width >= WIDE_BLOCK_WIDTH;
  const isLarge = isWide && isTall;
  const narrowTime = `${formatTime(assignment.start, timeZone)}${duration.includes(' ') ? '\n' : ' · '}${duration}`;
  return (
    <View style={isLarge && styles.largeText}>
      <Row gap={3}>
        {status && !isTall && <Icon name={status.icon} size={12} tone={tone} />}
        <AppText
          variant={isLarge ? 'bodyStrong' : 'caption'}
          weight={700}
          tone={tone}
          style={styles.flexible}
          {...TEXT_PROPS}
        >
          {shortenName(title, width / LETTER_WIDTH)}
        </AppText>
      </Row>
      <AppText
        variant={isLarge ? 'label' : 'captionSmall'}
        weight={500}
        tone={tone}
        {...TEXT_PROPS}
        numberOfLines={isTall ? 2 : 1}
      >
        {isWide ? `${timeRange} · ${duration}` : narrowTime}
      </AppText>
      {status && isTall && (
        <Row gap={3} style={styles.status}>
          <Icon name={status.icon} size={12} tone={tone} />
          <AppText variant="captionSmall" tone={tone} style={styles.flexible} {...TEXT_PROPS}>
            {status.label}
          </AppText>
        </Row>
      )}
    </View>
  );
}

/**
 * One `block` of `layOutBlocks`. With `createGesture`, holding it moves it, and holding its lower edge
 * resizes it; `onAdjust(assignment, { startDelta, endDelta })` then serves screen readers.
 */
export function AssignmentBlock({
  block,
  resourceName,
  columnIndex,
  columnWidth,
  directory,
  isMuted,
  isLifted,
  createGesture,
  cancelDrag,
  onPress,
  onAdjust,
}) {
  const styles = useStyles();
  const theme = useTheme();
  const { timeZone } = useSession();
  const { assignment, startMinute, endMinute, endsOnDay, laneIndex, laneCount } = block;
  const laneWidth = (columnWidth - BLOCK_INSET) / laneCount;
  const width = laneWidth - BLOCK_INSET;
  const height = Math.max(endMinute - startMinute, MIN_BLOCK_MINUTES) * MINUTE_HEIGHT - BLOCK_INSET;
  const frame = {
    top: startMinute * MINUTE_HEIGHT + 1,
    left: laneIndex * laneWidth + BLOCK_INSET,
    width,
    height,
  };
  const hasConflict = hasConflicts(assignment);
  const projectTone = isMuted ? 'neutral' : directory.getTone(assignment);
  const tone = hasConflict ? 'danger' : projectTone;
  const colors = theme.tones[tone];
  const title = directory.getTitle(assignment);
  const isDraggable = Boolean(createGesture) && !assignment.isPreview && !assignment.needsConfirmation;
  const label = [
    resourceName,
    title,
    formatTimeRange(assignment.start, assignment.end, timeZone),
    getStatus(assignment)?.label,
  ];

  // A gesture whose view unmounts never reports its end.
  useEffect(() => (isLifted ? cancelDrag : undefined), [cancelDrag, isLifted]);

  function getDrag(event) {
    'worklet';
    const isResize = endsOnDay && event.y >= height - Math.min(RESIZE_HANDLE_HEIGHT, height / 3);
    const grabOffsetY = isResize ? event.y - (endMinute - startMinute) * MINUTE_HEIGHT : event.y;
    return { mode: isResize ? 'resize' : 'move', columnIndex, startMinute, endMinute, grabOffsetY };
  }

  const adjustments = ADJUSTMENTS.filter(
    ({ startDelta, endDelta }) => getDurationMinutes(assignment) + endDelta > startDelta,
  );
  const dragProps = isDraggable && {
    ...HOLD_PROPS,
    accessibilityActions: adjustments.map(({ name, label: actionLabel }) => ({ name, label: actionLabel })),
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(
        assignment,
        adjustments.find(({ name }) => name === nativeEvent.actionName),
      ),
  };
  const content = (
    <View collapsable={false} style={[styles.frame, frame]}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onPress(assignment)}
        style={[
          styles.block,
          isLifted ? styles.origin : { backgroundColor: colors.soft },
          hasConflict && !isLifted && styles.conflict,
        ]}
        {...dragProps}
      >
        {!isLifted && (
          <>
            <View style={[styles.accent, { backgroundColor: colors.graphic }]} />
            <BlockText assignment={assignment} title={title} tone={tone} width={width} height={height} />
            {isDraggable && endsOnDay && height >= TALL_BLOCK_HEIGHT && (
              <View style={[styles.handle, { backgroundColor: colors.graphic }]} />
            )}
          </>
        )}
      </Touchable>
    </View>
  );
  if (!isDraggable) return content;
  return (
    <GestureDetector gesture={createGesture({ assignment, title, tone: projectTone }, getDrag)}>
      {content}
    </GestureDetector>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: { position: 'absolute' },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 7,
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: BLOCK_RADIUS,
  },
  conflict: { paddingTop: 5, paddingLeft: 5, borderWidth: 1.5, borderColor: theme.tones.danger.graphic },
  origin: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: theme.colorBorderStrong },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  handle: {
    position: 'absolute',
    bottom: 5,
    left: '50%',
    width: 20,
    height: 3,
    marginLeft: -7,
    borderRadius: 2,
    opacity: 0.5,
  },
  largeText: { paddingTop: 3, paddingLeft: 6 },
  status: { marginTop: 4 },
  flexible: { flexShrink: 1 },
}));
