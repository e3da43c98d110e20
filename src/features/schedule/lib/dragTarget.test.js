import { GRID_PADDING, GUTTER_WIDTH, HOUR_HEIGHT } from './dayLayout';
import { findDropTarget, getEdgeScrollSpeed } from './dragTarget';

const LAYOUT = {
  stripFrame: { pageX: 0, pageY: 0, width: 350, height: 50 },
  gridFrame: { pageX: 0, pageY: 100, width: 390, height: 500 },
  scrollX: 0,
  scrollY: 7 * HOUR_HEIGHT,
  columnWidth: 84,
  columnKinds: ['member', 'member', 'asset'],
};
const MOVE = { mode: 'move', columnIndex: 0, startMinute: 480, endMinute: 600, grabOffsetY: 0 };

const getPoint = (columnIndex, hour) => ({
  x: GUTTER_WIDTH + (columnIndex + 0.5) * LAYOUT.columnWidth,
  y: LAYOUT.gridFrame.pageY + GRID_PADDING + hour * HOUR_HEIGHT - LAYOUT.scrollY,
});

test('a move snaps to 15 minutes and keeps the duration', () => {
  expect(findDropTarget(MOVE, getPoint(1, 10.2), LAYOUT)).toEqual({
    columnIndex: 1,
    startMinute: 615,
    endMinute: 735,
  });
});

test('a person’s shift does not move to an asset’s column', () => {
  expect(findDropTarget(MOVE, getPoint(2, 10), LAYOUT).columnIndex).toBe(0);
});

test('the column follows the horizontal scroll position', () => {
  expect(findDropTarget(MOVE, getPoint(0, 10), { ...LAYOUT, scrollX: 84 }).columnIndex).toBe(1);
});

test('a resize leaves at least 15 minutes', () => {
  const target = findDropTarget({ ...MOVE, mode: 'resize' }, getPoint(1, 7), LAYOUT);

  expect(target).toEqual({ columnIndex: 0, startMinute: 480, endMinute: 495 });
});

test('a drop on the week strip picks the day and keeps the time', () => {
  expect(findDropTarget(MOVE, { x: 120, y: 20 }, LAYOUT)).toEqual({
    columnIndex: 0,
    startMinute: 480,
    endMinute: 600,
    dayIndex: 2,
  });
});

test('a drop outside the grid has no target', () => {
  expect(findDropTarget(MOVE, { x: 120, y: 650 }, LAYOUT)).toBeNull();
});

test.each([
  [5, -1],
  [250, 0],
  [495, 1],
])('at %d of 500 dp, edge scrolling has the direction %d', (position, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(position, 500))).toBe(expectedSign);
});
