import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, Icon } from '../../../../components';
import { useServices } from '../../../../runtime';
import { makeStyles, radius, useTheme } from '../../../../theme';
import { GRID_PADDING, GUTTER_WIDTH, MIN_COLUMN_WIDTH, MINUTE_HEIGHT } from '../../lib/dayLayout';
import { clampNumber } from '../../lib/dragTarget';
import { formatMinuteCount, shortenName } from '../../lib/labels';
import { BLOCK_INSET, BLOCK_RADIUS } from './AssignmentBlock';

const CARD_WIDTH = MIN_COLUMN_WIDTH;
const CARD_HEIGHT = 88;
const CARD_TITLE_LENGTH = 9;
const LABEL_WIDTH = 220;
/** Keeps the label clear of a gloved finger. */
const LABEL_DISTANCE = 84;
const HIDDEN = { opacity: 0 };

/** The dashed outline of the drop target, clipped to the grid. */
function TargetOutline({ controller, columnWidth, colors }) {
  const styles = useStyles();
  const { session, target, scrollX, scrollY } = controller;
  const clipStyle = useAnimatedStyle(() => {
    if (!session.get()) return HIDDEN;
    const { rootFrame, gridFrame } = session.get();
    return { opacity: 1, top: gridFrame.pageY - rootFrame.pageY, height: gridFrame.height };
  });
  const outlineStyle = useAnimatedStyle(() => {
    if (!session.get()) return HIDDEN;
    const { drag, gridFrame } = session.get();
    const { columnIndex, startMinute, endMinute, dayIndex } = target.get() ?? drag;
    const isFromTray = drag.mode === 'create';
    return {
      opacity: dayIndex !== undefined || (isFromTray && !target.get()) ? 0 : 1,
      top: GRID_PADDING + startMinute * MINUTE_HEIGHT - scrollY.get(),
      left: BLOCK_INSET + (isFromTray ? 0 : columnIndex * columnWidth - scrollX.get()),
      width: (isFromTray ? gridFrame.width - GUTTER_WIDTH : columnWidth) - 2 * BLOCK_INSET,
      height: (endMinute - startMinute) * MINUTE_HEIGHT,
    };
  });
  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[styles.outline, { borderColor: colors.graphic }, outlineStyle]}>
        <View style={[styles.outlineFill, { backgroundColor: colors.soft }]} />
      </Animated.View>
    </Animated.View>
  );
}

/** Follows the finger with the `lifted` item of `controller`. `describeTarget(item, target)` is its label. */
export function DragOverlay({ controller, columnWidth, describeTarget }) {
  const styles = useStyles();
  const theme = useTheme();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const { lifted, session, pointer, target } = controller;
  const { item, drag } = lifted;
  const colors = theme.tones[item.tone];
  const [shownTarget, setShownTarget] = useState(null);

  function handleTargetChange(nextTarget) {
    if (nextTarget) haptics.signalSelection();
    setShownTarget(nextTarget);
  }

  useAnimatedReaction(
    () => target.get(),
    (nextTarget, previousTarget) => {
      if (nextTarget !== previousTarget) scheduleOnRN(handleTargetChange, nextTarget);
    },
    [],
  );

  const cardStyle = useAnimatedStyle(() => {
    if (!session.get()) return HIDDEN;
    const { rootFrame } = session.get();
    return {
      opacity: 1,
      transform: [
        { translateX: pointer.get().x - rootFrame.pageX - CARD_WIDTH / 2 },
        { translateY: pointer.get().y - rootFrame.pageY - CARD_HEIGHT / 3 },
        { rotate: isMotionReduced ? '0deg' : '-3deg' },
      ],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    if (!session.get()) return HIDDEN;
    const { rootFrame } = session.get();
    const x = clampNumber(
      pointer.get().x - rootFrame.pageX - LABEL_WIDTH / 2,
      0,
      rootFrame.width - LABEL_WIDTH,
    );
    const y = pointer.get().y - rootFrame.pageY;
    return {
      opacity: 1,
      transform: [
        { translateX: x },
        { translateY: y < LABEL_DISTANCE ? y + LABEL_DISTANCE : y - LABEL_DISTANCE },
      ],
    };
  });

  const textProps = { color: theme.colorSurface, numberOfLines: 1, maxFontSizeMultiplier: 1 };
  return (
    <View style={styles.layer}>
      <TargetOutline controller={controller} columnWidth={columnWidth} colors={colors} />
      {drag.mode !== 'resize' && (
        <Animated.View style={[styles.card, { backgroundColor: colors.text }, cardStyle]}>
          <AppText variant="caption" weight={700} {...textProps}>
            {shortenName(item.title, CARD_TITLE_LENGTH)}
          </AppText>
          <AppText variant="captionSmall" weight={500} {...textProps}>
            {formatMinuteCount(drag.endMinute - drag.startMinute)}
          </AppText>
          <Icon name="move" size={18} color={theme.colorSurface} style={styles.cardIcon} />
        </Animated.View>
      )}
      <Animated.View style={[styles.labelFrame, labelStyle]}>
        {shownTarget && (
          <View style={styles.label}>
            <AppText variant="captionSmall" {...textProps} color={theme.colorOnInverse}>
              {describeTarget(item, shownTarget)}
            </AppText>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clip: { position: 'absolute', left: GUTTER_WIDTH, right: 0, overflow: 'hidden' },
  outline: { position: 'absolute', borderWidth: 1.5, borderStyle: 'dashed', borderRadius: BLOCK_RADIUS },
  outlineFill: { flex: 1, borderRadius: BLOCK_RADIUS, opacity: 0.7 },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    padding: 8,
    borderRadius: radius.tile,
    boxShadow: '0 10px 24px rgba(16, 24, 40, 0.3)',
  },
  cardIcon: { position: 'absolute', right: 8, bottom: 8 },
  labelFrame: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  label: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: theme.colorInverse,
  },
}));
