import { describeDueDate, groupByDueDate } from './tasks';

const TODAY = '2027-03-01';

test.each([
  ['todo', '2027-02-28', { label: '1 day late', tone: 'danger' }],
  ['doing', '2027-03-01', { label: 'Due today', tone: 'warning' }],
  ['todo', '2027-03-02', { label: 'Tue 2 Mar' }],
  ['done', '2027-02-28', { label: 'Sun 28 Feb' }],
  ['todo', null, null],
])('a %s task due on %s is described as %j', (status, dueDate, expected) => {
  expect(describeDueDate({ status, dueDate }, TODAY)).toEqual(expected);
});

test('tasks are grouped by how soon they are due', () => {
  const dueDates = ['2027-02-28', '2027-03-01', '2027-03-02', '2027-03-08', '2027-03-09', null];

  const groups = groupByDueDate(
    dueDates.map((dueDate) => ({ dueDate })),
    TODAY,
  );

  expect(groups.map(({ title, tasks }) => [title, tasks.length])).toEqual([
    ['Overdue', 1],
    ['Today', 1],
    ['Next 7 days', 2],
    ['Later', 1],
    ['No due date', 1],
  ]);
});
