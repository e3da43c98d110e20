const { test, expect, addMember, callApi, createAdmin } = require('./support');
const { shareCsv } = require('./support/csv');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the instant of `time` (UTC) three days ago, which lies within the default period. */
const getPastInstant = (time) =>
  `${new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10)}T${time}:00Z`;

/** A company in which Marcus worked 8 hours, 6 of them on Riverside, and Priya three times 20 minutes. */
async function createCompanyWithHours() {
  const admin = await createAdmin();
  const marcus = (await addMember(admin, 'employee', 'Marcus Reid')).member;
  const priya = (await addMember(admin, 'employee', 'Priya Shah')).member;
  const project = await callApi(admin, 'POST', '/projects', { name: 'Riverside', budget: '1000' });
  await callApi(admin, 'POST', '/assignments', {
    memberId: marcus.id,
    projectId: project.id,
    start: getPastInstant('08:00'),
    end: getPastInstant('14:00'),
  });
  for (const [member, start, end] of [
    [marcus, '08:00', '16:00'],
    [priya, '08:00', '08:20'],
    [priya, '09:00', '09:20'],
    [priya, '10:00', '10:20'],
  ]) {
    await callApi(admin, 'POST', '/attendance/corrections', {
      kind: 'add_session',
      memberId: member.id,
      startedAt: getPastInstant(start),
      endedAt: getPastInstant(end),
      reason: 'Phone was flat',
    });
  }
  return { admin, marcus };
}

test('hours per project agree with the shared file', async ({ openDevice }) => {
  const device = await openDevice((await createCompanyWithHours()).admin);

  await device.openFromMore('Reports');

  await expect(device.getByText('9h 00m')).toBeVisible();
  await expect(device.getByRole('button', /^Riverside/)).toContainText('6h 00m');
  await expect(device.getByText('3h 00m')).toBeVisible();
  expect(await shareCsv(device, 'Share as CSV')).toEqual([
    ['Project', 'Hours', 'Minutes', 'Unconfirmed hours'],
    ['Riverside', '6', '360', '0'],
    ['Unassigned', '3', '180', '0'],
  ]);
});

test('hours per person and their flags agree with the shared file', async ({ openDevice }) => {
  const device = await openDevice((await createCompanyWithHours()).admin);
  await device.openFromMore('Reports');

  await device.tap('By person', 'radio');

  await expect(device.getByRole('button', /Priya Shah/)).toContainText(/1h 00m.*3 corrected/);
  expect((await shareCsv(device, 'Share as CSV')).slice(1).map((cells) => cells.slice(0, 7))).toEqual([
    ['Marcus Reid', '8', '480', '0', '0', '0', '1'],
    ['Priya Shah', '1', '60', '0', '0', '0', '3'],
  ]);
});

test('the payroll file has a row for each work session', async ({ openDevice }) => {
  const device = await openDevice((await createCompanyWithHours()).admin);
  await device.openFromMore('Reports');

  await device.tap('Payroll');
  const [headers, ...rows] = await shareCsv(device, 'Share timesheet');

  expect(rows.map((cells) => cells[headers.indexOf('Minutes')])).toEqual(['480', '20', '20', '20']);
});

test('a report row opens the project with its costs', async ({ openDevice }) => {
  const { admin, marcus } = await createCompanyWithHours();
  await callApi(admin, 'POST', '/pay-rates', {
    memberId: marcus.id,
    hourlyCost: '27.50',
    validFrom: '2020-01-01',
  });
  const device = await openDevice(admin);
  await device.openFromMore('Reports');

  await device.tap(/^Riverside/);

  await expect(device.getByText('€835.00 left')).toBeVisible();
});

test('an admin sets a member’s pay rate', async ({ openDevice }) => {
  const admin = await createAdmin();
  await addMember(admin, 'employee', 'Marcus Reid');
  const device = await openDevice(admin);
  await device.openFromMore('Admin');
  await device.tap('Members', 'tab');
  await device.tap(/Marcus Reid/);

  await device.tap('Add rate');
  await device.fill('Cost per hour (EUR)', '27,83');
  await device.tap('Save');

  await expect(device.getByText('€27.83 an hour')).toBeVisible();
});
