import { ChangeStatus } from '../../../offline';
import { SERIES_PATH } from './assignments';
import { listSeriesPreviews } from './pendingChanges';
import { listWeekDays } from './wallClock';

test('a queued series shows on its weekdays up to its last day, at its wall-clock time', () => {
  const body = {
    id: 'series',
    memberIds: ['member'],
    assetIds: [],
    start: '2027-03-26T07:00:00Z',
    end: '2027-03-26T15:00:00Z',
    repeat: { weekdays: [1, 3, 5], until: '2027-04-01' },
  };
  const changes = [{ url: SERIES_PATH, status: ChangeStatus.Queued, body }];

  const previews = listSeriesPreviews(changes, listWeekDays('2027-03-29', 'Europe/Berlin'), 'Europe/Berlin');

  expect(previews.map(({ start }) => start)).toEqual([
    '2027-03-29T06:00:00.000Z',
    '2027-03-31T06:00:00.000Z',
  ]);
});
