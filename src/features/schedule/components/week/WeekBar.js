import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../../components';
import { useTheme } from '../../../../theme';
import { getLeaveLabel, shortenName } from '../../lib/labels';

export const ROW_HEIGHT = 60;
const VERTICAL_INSET = 6;
const HORIZONTAL_INSET = 2;
const LANE_GAP = 3;
const LETTER_WIDTH = 8.6;
const ABBREVIATION_LENGTH = 3;
const MIN_LABEL_LENGTH = 9;
const MIN_WIDTH_FOR_LEAVE_ICON = 88;

/** Returns the `label`, `tone` and `icon` of an entry of `listDayEntries`, or of a bar. */
export function describeEntry(
  { assignment, leave, hiddenCount, hasConflict, isPendingSync },
  directory,
  projectId,
) {
  if (hiddenCount) return { label: `+${hiddenCount}`, tone: 'neutral' };
  if (leave) return { label: getLeaveLabel(leave), tone: 'warning', icon: 'sunny' };
  const label = directory.getTitle(assignment);
  if (hasConflict) return { label, tone: 'danger', icon: 'warning' };
  const tone = projectId && assignment.projectId !== projectId ? 'neutral' : directory.getTone(assignment);
  return { label, tone, icon: isPendingSync ? 'cloud-upload' : undefined };
}

function getFrame({ dayIndex, dayCount, laneIndex }, dayWidth) {
  const fullHeight = ROW_HEIGHT - 2 * VERTICAL_INSET;
  const laneHeight = (fullHeight - LANE_GAP) / 2;
  return {
    left: dayIndex * dayWidth + HORIZONTAL_INSET,
    width: dayCount * dayWidth - 2 * HORIZONTAL_INSET,
    top: VERTICAL_INSET + (laneIndex ?? 0) * (laneHeight + LANE_GAP),
    height: laneIndex === undefined ? fullHeight : laneHeight,
  };
}

/** One `bar` of `layOutBars`. A single day shows three letters; half of one shows those or the icon. */
export function WeekBar({ bar, dayWidth, directory, projectId }) {
  const { label, tone, icon } = describeEntry(bar, directory, projectId);
  const colors = useTheme().tones[tone];
  const frame = getFrame(bar, dayWidth);
  const isSingleDay = bar.dayCount === 1;
  const hasText = !isSingleDay || !icon || (bar.laneIndex === undefined && !bar.leave);
  const hasIcon = Boolean(icon) && (isSingleDay || !bar.leave || frame.width >= MIN_WIDTH_FOR_LEAVE_ICON);
  const text = isSingleDay
    ? [...label].slice(0, ABBREVIATION_LENGTH).join('').toUpperCase()
    : shortenName(label, Math.max(frame.width / LETTER_WIDTH, MIN_LABEL_LENGTH));
  return (
    <View
      style={[
        styles.bar,
        isSingleDay ? styles.singleDay : styles.severalDays,
        frame,
        { backgroundColor: colors.soft },
        bar.hasConflict && { borderWidth: 1.5, borderColor: colors.graphic },
      ]}
    >
      {hasIcon && <Icon name={icon} size={14} tone={tone} />}
      {hasText && (
        <AppText
          variant={isSingleDay ? 'captionSmall' : 'caption'}
          weight={700}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={isSingleDay ? 1 : 1.2}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', alignItems: 'center', borderRadius: 10 },
  singleDay: { justifyContent: 'center' },
  severalDays: { flexDirection: 'row', gap: 4, paddingLeft: 8, paddingRight: 2 },
  text: { flexShrink: 1 },
});
