// These functions run on the UI thread. Points and frames are in window coordinates.
import { GRID_PADDING, GUTTER_WIDTH, MINUTE_HEIGHT } from './dayLayout';
import { MINUTES_PER_DAY } from './wallClock';

export const SNAP_MINUTES = 15;
const EDGE_SIZE = 40;
const MAX_SCROLL_SPEED = 0.6;
const DAYS_PER_WEEK = 7;

/**
 * @typedef {object} Drag
 * @property {'create' | 'move' | 'resize'} mode
 * @property {number} startMinute
 * @property {number} endMinute
 * @property {number} grabOffsetY From the dragged edge (the end for `resize`, else the start) to the pointer.
 * @property {number} [columnIndex] The column that the block came from.
 */

export function clampNumber(number, min, max) {
  'worklet';
  return Math.min(Math.max(number, min), max);
}

export function containsPoint(frame, point) {
  'worklet';
  const x = point.x - frame.pageX;
  const y = point.y - frame.pageY;
  return x >= 0 && x < frame.width && y >= 0 && y < frame.height;
}

/**
 * Returns where `drag` lands with the pointer at `point`: `{ columnIndex, startMinute, endMinute }`, with
 * `dayIndex` over the week strip, or null outside the grid. A block stays among columns of its own kind.
 *
 * @param {Drag} drag
 */
export function findDropTarget(
  drag,
  point,
  { gridFrame, stripFrame, scrollX, scrollY, columnWidth, columnKinds },
) {
  'worklet';
  const { mode, columnIndex, startMinute, endMinute } = drag;
  if (mode === 'move' && containsPoint(stripFrame, point)) {
    const dayIndex = Math.floor(((point.x - stripFrame.pageX) / stripFrame.width) * DAYS_PER_WEEK);
    return { columnIndex, startMinute, endMinute, dayIndex };
  }
  if (!containsPoint(gridFrame, point)) return null;

  const edgeY = point.y - gridFrame.pageY + scrollY - GRID_PADDING - drag.grabOffsetY;
  const edgeMinute = Math.round(edgeY / MINUTE_HEIGHT / SNAP_MINUTES) * SNAP_MINUTES;
  if (mode === 'resize')
    return {
      columnIndex,
      startMinute,
      endMinute: clampNumber(edgeMinute, startMinute + SNAP_MINUTES, MINUTES_PER_DAY),
    };

  const targetStart = clampNumber(edgeMinute, 0, MINUTES_PER_DAY - SNAP_MINUTES);
  const hoveredIndex = Math.floor(
    (Math.max(point.x - gridFrame.pageX - GUTTER_WIDTH, 0) + scrollX) / columnWidth,
  );
  const canChangeColumn = mode === 'move' && columnKinds[hoveredIndex] === columnKinds[columnIndex];
  return {
    columnIndex: canChangeColumn ? hoveredIndex : columnIndex,
    startMinute: targetStart,
    endMinute: targetStart + endMinute - startMinute,
  };
}

/** Returns the scroll speed in dp per millisecond at `position` in a viewport from 0 to `length`. */
export function getEdgeScrollSpeed(position, length) {
  'worklet';
  const startDepth = clampNumber(EDGE_SIZE - position, 0, EDGE_SIZE);
  const endDepth = clampNumber(position - (length - EDGE_SIZE), 0, EDGE_SIZE);
  return ((endDepth - startDepth) / EDGE_SIZE) * MAX_SCROLL_SPEED;
}
