const dayjs = require('dayjs');

const { addMember, callApi, createAdmin, expect, test } = require('./support');

const toDate = (day) => day.format('YYYY-MM-DD');

/** Returns a company, its `today`, and the first `monday` of the current month. */
async function createTeam() {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee', 'Marcus Reid');
  const today = dayjs((await callApi(admin, 'GET', '/home')).date);
  return { admin, employee, today, monday: getFirstMonday(today) };
}

function getFirstMonday(day) {
  const monthStart = day.startOf('month');
  return monthStart.add((8 - monthStart.day()) % 7, 'day');
}

/** Taps each of `days` on a month calendar that shows the month of `shownDay`. */
async function selectDays(device, shownDay, days) {
  for (const day of days) {
    const monthCount = day.startOf('month').diff(shownDay.startOf('month'), 'month');
    for (let index = 0; index < Math.abs(monthCount); index++)
      await device.tap(monthCount > 0 ? 'Next month' : 'Previous month');
    await device.tap(day.format('dddd D MMMM YYYY'));
    shownDay = day;
  }
}

const requestThreeDays = ({ employee, monday }) =>
  callApi(employee, 'POST', '/leave-requests', {
    type: 'annual',
    startDate: toDate(monday),
    endDate: toDate(monday.add(2, 'day')),
  });

const listRequests = async (account) => (await callApi(account, 'GET', '/leave-requests')).items;

async function openLeave(openDevice, account, options) {
  const device = await openDevice(account, options);
  await device.openFromMore('Leave');
  await expect(device.getByText(/of \d+ days left/)).toBeVisible();
  return device;
}

test('check 6: a request for 25 days with a balance of 20 is refused', async ({ openDevice }) => {
  const { employee, today } = await createTeam();
  const monday = getFirstMonday(today.month(5));
  const friday = monday.add(32, 'day');
  const device = await openLeave(openDevice, employee);
  await device.tap('Request leave');

  await selectDays(device, today, [monday, friday]);

  await expect(device.getByText(`This needs 25 days. Your ${today.year()} balance is 20.`)).toBeVisible();
  await expect(device.getByRole('button', 'Send request')).toBeDisabled();
  const values = { type: 'annual', startDate: toDate(monday), endDate: toDate(friday) };
  await expect(callApi(employee, 'POST', '/leave-requests', values)).rejects.toThrow('insufficient_balance');
});

test('check 7: an approved request lowers the balance and shows on the calendar', async ({ openDevice }) => {
  const { admin, employee, today, monday } = await createTeam();
  const employeeDevice = await openLeave(openDevice, employee);
  await employeeDevice.tap('Request leave');
  await selectDays(employeeDevice, today, [monday, monday.add(2, 'day')]);
  await employeeDevice.tap('Send request');
  await expect(employeeDevice.getByText('With managers')).toBeVisible();
  const managerDevice = await openDevice(await addMember(admin, 'manager', 'Elena Novak'));
  await managerDevice.tap(/Leave approvals/);
  await expect(managerDevice.getByText('20 days left now, 17 after approval')).toBeVisible();

  await managerDevice.tap('Approve');
  await managerDevice.tap('Approve leave');

  await expect(managerDevice.getByText('Nothing to approve')).toBeVisible();
  await expect(employeeDevice.getByText('Approved', { exact: true })).toBeVisible();
  await expect(employeeDevice.getByText('17 of 20 days left')).toBeVisible();
  await employeeDevice.tap(/^Back$/);
  await employeeDevice.openTab('Calendar');
  await employeeDevice.tap('Week', 'radio');
  await employeeDevice.tap(/go to a date/);
  await selectDays(employeeDevice, today, [monday]);
  await expect(employeeDevice.getByText(/^On leave/)).toHaveCount(3);
});

test('check 11: switching Leave off hides it, and switching it on shows the old requests', async ({
  openDevice,
}) => {
  const team = await createTeam();
  await requestThreeDays(team);
  const employeeDevice = await openLeave(openDevice, team.employee);
  const adminDevice = await openDevice(team.admin);
  await adminDevice.openFromMore('Admin');

  await adminDevice.tap(/Leave/, 'switch');
  await adminDevice.tap('Switch off');

  await expect(employeeDevice.getByText('This is switched off')).toBeVisible();
  await employeeDevice.tap('Back to Home');
  await employeeDevice.openTab('More');
  await expect(employeeDevice.getByText('Assets', { exact: true })).toBeVisible();
  await expect(employeeDevice.getByText('Leave', { exact: true })).toHaveCount(0);

  await adminDevice.tap(/Leave/, 'switch');

  await employeeDevice.openFromMore('Leave');
  await expect(employeeDevice.getByText('Annual · 3 days')).toBeVisible();
});

test('a request made offline survives a restart and is sent once online', async ({ openDevice }) => {
  const { employee, today, monday } = await createTeam();
  const device = await openLeave(openDevice, employee);
  await device.setOffline(true);
  await device.tap('Request leave');
  await selectDays(device, today, [monday, monday.add(2, 'day')]);
  await device.tap(/End at noon/, 'switch');
  await device.fill('Note', 'Moving house');
  await device.tap('Send request');
  await expect(device.getByText('To sync')).toBeVisible();
  await device.restart();
  await device.openFromMore('Leave');
  await expect(device.getByText('Annual · 2.5 days')).toBeVisible();
  expect(await listRequests(employee)).toEqual([]);

  await device.setOffline(false);

  await expect(device.getByText('With managers')).toBeVisible();
  expect(await listRequests(employee)).toMatchObject([
    { days: 2.5, note: 'Moving house', status: 'pending' },
  ]);
});

test('the requester reads why a request was rejected', async ({ openDevice }) => {
  const team = await createTeam();
  await requestThreeDays(team);
  const adminDevice = await openDevice(team.admin);
  await adminDevice.tap(/Leave approvals/);
  await adminDevice.tap('Reject');
  await adminDevice.fill('Reason', 'Slab pour that day');
  await adminDevice.tap('Reject request');
  await expect(adminDevice.getByText('Nothing to approve')).toBeVisible();

  const employeeDevice = await openLeave(openDevice, team.employee);
  await employeeDevice.tap(/Slab pour that day/);

  await expect(employeeDevice.getByText('Rejected by Test Admin')).toBeVisible();
});

test('cancelling approved leave returns the days', async ({ openDevice }) => {
  const team = await createTeam();
  const { id } = await requestThreeDays(team);
  await callApi(team.admin, 'POST', `/leave-requests/${id}/approve`, {});
  const device = await openLeave(openDevice, team.admin);
  await device.tap('Team leave');
  await device.tap('All requests', 'radio');
  await device.tap(/Marcus Reid/);

  await device.tap('Cancel leave');
  await device.fill('Reason', 'Trip postponed');
  await device.tap('Cancel leave');

  await expect(device.getByText('Cancelled by Test Admin')).toBeVisible();
  expect(await callApi(team.employee, 'GET', '/leave-balance')).toMatchObject({ remainingDays: 20 });
});

test('a new holiday recounts a request', async ({ openDevice }) => {
  const team = await createTeam();
  await requestThreeDays(team);
  const device = await openDevice(team.admin);
  await device.openFromMore('Admin');
  await device.tap('Company', 'tab');

  await device.tap('Add holiday');
  await device.fill('Holiday name', 'Founders’ Day');
  await device.tap(/^Date:/);
  await selectDays(device, team.today, [team.monday]);
  await device.tap('Add holiday');

  await expect.poll(() => listRequests(team.employee)).toMatchObject([{ days: 2 }]);
});

test('an admin gives a part-timer their own allowance', async ({ openDevice }) => {
  const { admin, employee } = await createTeam();
  const device = await openDevice(admin);
  await device.openFromMore('Admin');
  await device.tap('Members', 'tab');
  await device.tap(/Marcus Reid/);

  await device.tap(/20 days a year/);
  await device.fill('Days a year', '12,5');
  await device.tap('Save');

  await expect(device.getByText('12.5 days a year')).toBeVisible();
  expect(await callApi(employee, 'GET', '/leave-balance')).toMatchObject({ allowanceDays: 12.5 });
});

test('a phone in another time zone shows leave on its own date', async ({ openDevice }) => {
  const { employee } = await createTeam();
  await callApi(employee, 'POST', '/leave-requests', {
    type: 'annual',
    startDate: '2027-06-08',
    endDate: '2027-06-08',
  });

  const device = await openLeave(openDevice, employee, { timezoneId: 'America/Toronto' });

  await expect(device.getByText(/^Tue 8 Jun/)).toBeVisible();
  await expect(device.getByText('Annual · 1 day')).toBeVisible();
});
