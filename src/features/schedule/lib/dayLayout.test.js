import { layOutBlocks } from './dayLayout';
import { listWeekDays } from './wallClock';

const [monday, tuesday] = listWeekDays('2027-03-01', 'UTC');
const buildSlot = (start, end) => ({ start: `2027-03-01T${start}:00Z`, end: `2027-03-01T${end}:00Z` });
const listLanes = (slots) =>
  layOutBlocks(slots, monday, 'UTC').map((block) => `${block.laneIndex}/${block.laneCount}`);

test('assignments that only touch keep the full width', () => {
  expect(listLanes([buildSlot('08:00', '12:00'), buildSlot('12:00', '16:00')])).toEqual(['0/1', '0/1']);
});

test('overlapping assignments sit side by side and reuse a lane that is free again', () => {
  const slots = [buildSlot('08:00', '16:00'), buildSlot('09:00', '10:00'), buildSlot('11:00', '12:00')];

  expect(listLanes(slots)).toEqual(['0/2', '1/2', '1/2']);
});

test('a night shift is clipped at midnight on both days', () => {
  const slots = [{ start: '2027-03-01T22:00:00Z', end: '2027-03-02T06:00:00Z' }];

  expect(layOutBlocks(slots, monday, 'UTC')).toMatchObject([
    { startMinute: 1320, endMinute: 1440, endsOnDay: false },
  ]);
  expect(layOutBlocks(slots, tuesday, 'UTC')).toMatchObject([
    { startMinute: 0, endMinute: 360, endsOnDay: true },
  ]);
});
