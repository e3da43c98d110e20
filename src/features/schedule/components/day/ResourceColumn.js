import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Icon, Stack } from '../../../../components';
import { useSession } from '../../../../runtime';
import { makeStyles, useTheme } from '../../../../theme';
import { ASSET_STATUSES } from '../../../asset';
import { clipToDay, HOUR_HEIGHT, layOutBlocks, MINUTE_HEIGHT } from '../../lib/dayLayout';
import { getLeaveLabel } from '../../lib/labels';
import { Hatching } from '../Hatching';
import { AssignmentBlock, BLOCK_INSET, BLOCK_RADIUS } from './AssignmentBlock';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** A label on a band of the whole day repeats at these hours, so that one is always on screen. */
const LABEL_HOURS = [1, 7, 13, 19];
const LABEL_MINUTES = 60;

function BandLabels({ startMinute = 0, blocks, icon, tone, label }) {
  const styles = useStyles();
  const isCovered = (minute) =>
    blocks.some((block) => block.startMinute < minute + LABEL_MINUTES && block.endMinute > minute);
  return LABEL_HOURS.filter((hour) => hour * 60 >= startMinute && !isCovered(hour * 60)).map((hour) => (
    <Stack
      key={hour}
      gap={2}
      align="center"
      aria-hidden
      style={[styles.bandLabel, { top: (hour * 60 - startMinute) * MINUTE_HEIGHT + 12 }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="captionSmall" weight={500} tone={tone} align="center" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </Stack>
  ));
}

function LeaveBand({ leave, day, blocks }) {
  const styles = useStyles();
  const { startMinute, endMinute } = clipToDay(leave, day, useSession().timeZone);
  const frame = { top: startMinute * MINUTE_HEIGHT, height: (endMinute - startMinute) * MINUTE_HEIGHT };
  return (
    <View style={[styles.leave, frame]}>
      <BandLabels
        startMinute={startMinute}
        blocks={blocks}
        icon="sunny"
        tone="warning"
        label={getLeaveLabel(leave)}
      />
    </View>
  );
}

/**
 * The day of one `resource`. A tap on free time calls `onSlotPress(resource, minute)`, if it is set.
 * Blocks of a project other than `projectId` are grey. Other props go to each `AssignmentBlock`.
 */
export const ResourceColumn = memo(function ResourceColumn({
  resource,
  day,
  isPast,
  projectId,
  liftedId,
  onSlotPress,
  ...blockProps
}) {
  const styles = useStyles();
  const theme = useTheme();
  const { timeZone } = useSession();
  const { columnIndex, columnWidth } = blockProps;
  const blocks = layOutBlocks(resource.assignments, day, timeZone);
  return (
    <View style={[styles.column, { left: columnIndex * columnWidth, width: columnWidth }]}>
      {Boolean(resource.unavailableLabel) && !isPast && (
        <>
          <Hatching />
          <BandLabels
            blocks={blocks}
            icon="construct"
            tone="neutral"
            label={ASSET_STATUSES[resource.status].label}
          />
        </>
      )}
      {resource.leave.map((leave) => (
        <LeaveBand key={leave.id} leave={leave} day={day} blocks={blocks} />
      ))}
      {onSlotPress &&
        HOURS.map((hour) => (
          <Pressable
            key={hour}
            aria-hidden
            tabIndex={-1}
            onPress={() => onSlotPress(resource, hour * 60)}
            style={({ pressed }) => [styles.slot, pressed && { backgroundColor: theme.tones.primary.soft }]}
          />
        ))}
      {blocks.map((block) => (
        <AssignmentBlock
          key={block.assignment.id}
          block={block}
          resourceName={resource.name}
          isMuted={Boolean(projectId) && block.assignment.projectId !== projectId}
          isLifted={block.assignment.id === liftedId}
          {...blockProps}
        />
      ))}
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colorBorder,
  },
  slot: { height: HOUR_HEIGHT },
  leave: {
    position: 'absolute',
    left: BLOCK_INSET,
    right: BLOCK_INSET,
    overflow: 'hidden',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: theme.tones.warning.soft,
  },
  bandLabel: { position: 'absolute', left: 0, right: 0 },
}));
