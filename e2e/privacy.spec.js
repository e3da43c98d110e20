const { readFile } = require('node:fs/promises');

const { test, expect, addMember, callApi, createAdmin } = require('./support');

const HOUR_MS = 60 * 60 * 1000;

async function addWorkSession(admin, member, hourCount) {
  const startedAt = Date.now() - 72 * HOUR_MS;
  await callApi(admin, 'POST', '/attendance/corrections', {
    kind: 'add_session',
    memberId: member.id,
    startedAt: new Date(startedAt),
    endedAt: new Date(startedAt + hourCount * HOUR_MS),
    reason: 'Phone was flat',
  });
}

async function openPrivacy(device) {
  await device.openFromMore('Admin');
  await device.tap('Privacy', 'tab');
}

async function openHoursPerPerson(device) {
  await device.openFromMore('Reports');
  await device.tap('By person', 'radio');
}

test('check 12: an erased member shows as “Former member”, and the hours totals are unchanged', async ({
  openDevice,
}) => {
  const admin = await createAdmin();
  await addWorkSession(admin, (await addMember(admin, 'employee', 'Marcus Reid')).member, 8);
  await addWorkSession(admin, (await addMember(admin, 'employee', 'Priya Shah')).member, 3);
  const device = await openDevice(admin);
  await openHoursPerPerson(device);
  await expect(device.getByRole('button', /^Marcus Reid/)).toContainText('8h 00m');
  await expect(device.getByText('11h 00m')).toBeVisible();
  await device.tap(/^Back$/);

  await openPrivacy(device);
  await device.tap(/^Person:/);
  await device.tap('Marcus Reid', 'radio');
  await device.tap(/^Erase person/);
  await device.tap('Erase for good');
  await expect(device.getByText('Person erased')).toBeVisible();
  await device.tap(/^Back$/);

  await openHoursPerPerson(device);
  await expect(device.getByRole('button', /^Former member/)).toContainText('8h 00m');
  await expect(device.getByText('11h 00m')).toBeVisible();
  await expect(device.getByText('Marcus Reid')).toHaveCount(0);
});

test('an employee exports their own data', async ({ openDevice }) => {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee', 'Marcus Reid');
  await addWorkSession(admin, employee.member, 8);
  const device = await openDevice(employee);
  await device.openFromMore('Marcus Reid');

  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap(/^Export my data/)]);

  const { member, records } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(member.email).toBe(employee.member.email);
  expect(records.workSessions).toHaveLength(1);
});

test('a request to delete an account reaches the admin and the audit log', async ({ openDevice }) => {
  const admin = await createAdmin();
  const employeeDevice = await openDevice(await addMember(admin, 'employee', 'Marcus Reid'));
  const adminDevice = await openDevice(admin);
  await openPrivacy(adminDevice);

  await employeeDevice.openFromMore('Marcus Reid');
  await employeeDevice.tap('Ask to delete my account');
  await employeeDevice.tap('Send request');

  await expect(adminDevice.getByText('Marcus Reid asks to be deleted')).toBeVisible();
  await adminDevice.tap(/^Audit log/);
  await expect(adminDevice.getByText('Asked to delete their account')).toBeVisible();
});
