import { getMinuteOfDay, MINUTES_PER_DAY } from './wallClock';

export const HOUR_HEIGHT = 48;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const GUTTER_WIDTH = 48;
export const MIN_COLUMN_WIDTH = 84;
/** The space above 00:00 and below 24:00. */
export const GRID_PADDING = 12;
/** A shorter assignment is drawn as long as this, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTES = 45;

/** Returns the part of `slot` on `day` as `{ startMinute, endMinute, endsOnDay }`. */
export function clipToDay(slot, day, timeZone) {
  const endMs = Date.parse(slot.end);
  return {
    startMinute: Date.parse(slot.start) <= day.startMs ? 0 : getMinuteOfDay(slot.start, timeZone),
    endMinute: endMs >= day.endMs ? MINUTES_PER_DAY : getMinuteOfDay(slot.end, timeZone),
    endsOnDay: endMs <= day.endMs,
  };
}

/**
 * Returns a block for each of `assignments`, which are ordered by start. Blocks that overlap sit side
 * by side: each is in lane `laneIndex` of `laneCount`.
 */
export function layOutBlocks(assignments, day, timeZone) {
  const clusters = [];
  for (const assignment of assignments) {
    const block = { assignment, ...clipToDay(assignment, day, timeZone) };
    const isFree = (laneEnd) => laneEnd <= block.startMinute;
    if (clusters.length === 0 || clusters.at(-1).laneEnds.every(isFree))
      clusters.push({ blocks: [], laneEnds: [] });
    const { blocks, laneEnds } = clusters.at(-1);
    const laneIndex = laneEnds.some(isFree) ? laneEnds.findIndex(isFree) : laneEnds.length;
    laneEnds[laneIndex] = Math.max(block.endMinute, block.startMinute + MIN_BLOCK_MINUTES);
    blocks.push({ ...block, laneIndex });
  }
  return clusters.flatMap(({ blocks, laneEnds }) =>
    blocks.map((block) => ({ ...block, laneCount: laneEnds.length })),
  );
}
