import { evaluateDraft } from './draft';

const TODAY = '2027-03-01';

const buildRequest = (startDate, endDate, values) => ({
  id: `${startDate}/${endDate}`,
  type: 'annual',
  startDate,
  endDate,
  ...values,
});

const evaluate = (draft, ledger) =>
  evaluateDraft(
    { ...draft, id: 'draft' },
    { allowanceDays: 20, requests: [], holidayDates: [], ...ledger },
    TODAY,
  );

test.each([
  ['one day', buildRequest('2027-06-08', '2027-06-08'), 1],
  ['a range across a weekend', buildRequest('2027-03-26', '2027-03-30'), 3],
  ['a morning', buildRequest('2027-06-08', '2027-06-08', { endsAtNoon: true }), 0.5],
  [
    'half days at both ends',
    buildRequest('2027-06-08', '2027-06-10', { startsAtNoon: true, endsAtNoon: true }),
    2,
  ],
  ['a half day on a Sunday', buildRequest('2027-06-06', '2027-06-07', { startsAtNoon: true }), 1],
])('counts the days of %s', (_, draft, expectedDays) => {
  expect(evaluate(draft).days).toBe(expectedDays);
});

test('holidays are not counted', () => {
  const holidayDates = ['2027-03-26', '2027-03-29'];

  expect(evaluate(buildRequest('2027-03-26', '2027-03-30'), { holidayDates }).days).toBe(1);
});

test('a range across New Year is charged to each year', () => {
  expect(evaluate(buildRequest('2027-12-27', '2028-01-07')).balances).toEqual([
    { year: 2027, days: 5, remainingDays: 20, remainingDaysAfter: 15 },
    { year: 2028, days: 5, remainingDays: 20, remainingDaysAfter: 15 },
  ]);
});

test('only approved annual leave lowers the balance', () => {
  const requests = [
    buildRequest('2027-04-05', '2027-04-06', { status: 'approved' }),
    buildRequest('2027-04-12', '2027-04-16', { status: 'pending' }),
    buildRequest('2027-04-19', '2027-04-23', { status: 'approved', type: 'sick' }),
  ];

  expect(evaluate(buildRequest('2027-06-08', '2027-06-08'), { requests }).balances[0].remainingDays).toBe(18);
});

test.each([
  ['annual leave on a weekend', buildRequest('2027-06-05', '2027-06-06'), 'No working days'],
  ['sick leave on a weekend', buildRequest('2027-06-05', '2027-06-06', { type: 'sick' }), undefined],
  ['the whole balance', buildRequest('2027-06-07', '2027-07-02'), undefined],
  ['more than the balance', buildRequest('2027-06-07', '2027-07-09'), 'Not enough leave'],
  ['unpaid leave above the balance', buildRequest('2027-06-07', '2027-07-09', { type: 'unpaid' }), undefined],
])('the problem of %s', (_, draft, expectedTitle) => {
  expect(evaluate(draft).problem?.title).toBe(expectedTitle);
});

test.each([
  ['a pending request', { status: 'pending' }, 'These dates are taken'],
  ['approved leave', { status: 'approved' }, 'These dates are taken'],
  ['a cancelled request', { status: 'cancelled' }, undefined],
  ['leave that ends at noon', { status: 'approved', endsAtNoon: true }, undefined],
])('the problem of an afternoon on the last day of %s', (_, values, expectedTitle) => {
  const requests = [buildRequest('2027-06-07', '2027-06-08', values)];
  const draft = buildRequest('2027-06-08', '2027-06-08', { startsAtNoon: true });

  expect(evaluate(draft, { requests }).problem?.title).toBe(expectedTitle);
});

test('an unknown allowance leaves the balance check to the server', () => {
  const evaluation = evaluate(buildRequest('2027-06-07', '2027-07-09'), { allowanceDays: undefined });

  expect(evaluation).toEqual({ days: 25, balances: [], problem: undefined });
});
