import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { formatLongDate } from '../../../../lib/dates';
import { makeStyles, radius } from '../../../../theme';
import { layOutBars, listDayEntries } from '../../lib/weekLayout';
import { Hatching } from '../Hatching';
import { ResourceAvatar } from '../ResourceAvatar';
import { describeEntry, ROW_HEIGHT, WeekBar } from './WeekBar';
import { WeekCells } from './WeekCells';

const MIN_LABEL_DAY_COUNT = 3;
const NAME_STYLE = { marginTop: 2, paddingHorizontal: 2, lineHeight: 14, letterSpacing: -0.2 };

/** Hatches the days from `firstDayIndex` on, and names the reason after the last of `bars` if there is room. */
function UnavailableDays({ label, firstDayIndex, bars, dayWidth }) {
  const styles = useStyles();
  const firstFreeIndex = Math.max(firstDayIndex, ...bars.map((bar) => bar.dayIndex + bar.dayCount));
  const labelIndex = bars.length === 0 ? Math.min(firstFreeIndex, 7 - MIN_LABEL_DAY_COUNT) : firstFreeIndex;
  return (
    <>
      <View style={[styles.unavailable, { left: firstDayIndex * dayWidth + 2 }]}>
        <Hatching />
      </View>
      {labelIndex <= 7 - MIN_LABEL_DAY_COUNT && (
        <View style={[styles.unavailableLabel, { left: labelIndex * dayWidth + 6 }]}>
          <AppText variant="captionSmall" isSecondary maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        </View>
      )}
    </>
  );
}

export const ResourceRow = memo(function ResourceRow({
  resource,
  days,
  dayWidth,
  today,
  directory,
  projectId,
  onDayPress,
}) {
  const entriesByDay = days.map((day) => listDayEntries(resource, day));
  const bars = layOutBars(entriesByDay);
  const firstUnavailableIndex = resource.unavailableLabel ? days.findIndex(({ date }) => date >= today) : -1;

  function getLabel(day, dayIndex) {
    const labels = entriesByDay[dayIndex].map(
      (entry) => `${describeEntry(entry, directory).label}${entry.hasConflict ? ' (conflict)' : ''}`,
    );
    if (resource.unavailableLabel && day.date >= today) labels.push(resource.unavailableLabel);
    return `${resource.name}, ${formatLongDate(day.date)}: ${labels.join(', ') || 'Free'}`;
  }

  // An asset's name needs a second line more than its icon needs the room.
  const isAsset = resource.kind === 'asset';
  const leading = (
    <>
      <ResourceAvatar resource={resource} size={isAsset ? 24 : 32} />
      <AppText
        variant="captionSmall"
        weight={500}
        align="center"
        numberOfLines={isAsset ? 2 : 1}
        maxFontSizeMultiplier={1}
        style={NAME_STYLE}
      >
        {resource.shortName}
      </AppText>
    </>
  );
  return (
    <WeekCells days={days} height={ROW_HEIGHT} leading={leading} getLabel={getLabel} onDayPress={onDayPress}>
      {firstUnavailableIndex >= 0 && (
        <UnavailableDays
          label={resource.unavailableLabel}
          firstDayIndex={firstUnavailableIndex}
          bars={bars}
          dayWidth={dayWidth}
        />
      )}
      {bars.map((bar) => (
        <WeekBar
          key={`${bar.dayIndex}/${bar.laneIndex}`}
          bar={bar}
          dayWidth={dayWidth}
          directory={directory}
          projectId={projectId}
        />
      ))}
    </WeekCells>
  );
});

const useStyles = makeStyles((theme) => ({
  unavailable: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    right: 2,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: theme.colorBackground,
  },
  unavailableLabel: {
    position: 'absolute',
    top: 18,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.full,
    backgroundColor: theme.colorSurface,
  },
}));
