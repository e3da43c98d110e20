const { createHmac } = require('node:crypto');

const { addMember, callApi, createAdmin, expect, test } = require('./support');
const { advanceClocks, getMiddayTimeZone, photographCode, scanLiveCode } = require('./support/scans');

const SITE_NAME = 'Riverside gate';
const DAY_SECONDS = 24 * 3600;

/** A new company whose admin's phone, `gate`, shows the code of its site. */
async function setUpSite(openDevice) {
  const admin = await createAdmin({ timeZone: getMiddayTimeZone() });
  const employee = await addMember(admin, 'employee', 'Marcus Reid');
  const [gate, phone] = await Promise.all([openDevice(admin), openDevice(employee)]);
  await gate.tap(/Add a site/);
  await gate.tap('Create first site');
  await gate.fill('Site name', SITE_NAME);
  await gate.tap('Add site');
  await gate.tap(`Show code of ${SITE_NAME}`);
  return { admin, employee, gate, phone };
}

/** Uploads a scan that `account` made `ageSeconds` ago, with the server's clock at that time. */
function uploadScan(account, site, ageSeconds) {
  const deviceTime = new Date(Date.now() - ageSeconds * 1000);
  const message = `${site.id}:${Math.floor(deviceTime / 30_000)}`;
  const payload = `ecs:${message}:${createHmac('sha256', site.qrSecret).update(message).digest('hex')}`;
  return callApi(
    account,
    'POST',
    '/attendance/scan',
    { payload, deviceTime },
    { 'X-Dev-Clock-Offset': String(-ageSeconds) },
  );
}

const listEvents = async (account) => (await callApi(account, 'GET', '/attendance/events')).items;

test('check 3: a scan clocks in, and a scan 2 minutes later clocks out', async ({ openDevice }) => {
  const { employee, gate, phone } = await setUpSite(openDevice);

  await scanLiveCode(phone, gate, 'Scan to clock in');
  await expect(phone.getByText('You’re clocked in')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.getByText(`Clocked in · ${SITE_NAME}`)).toBeVisible();
  await advanceClocks(phone, gate, 120);
  await scanLiveCode(phone, gate, 'Scan to clock out');

  await expect(phone.getByText('You’re clocked out')).toBeVisible();
  expect(await listEvents(employee)).toMatchObject([{ type: 'in' }, { type: 'out' }]);
});

test('check 4: a screenshot that is 2 minutes old is rejected as expired', async ({ openDevice }) => {
  const { employee, gate, phone } = await setUpSite(openDevice);
  const screenshot = await photographCode(gate);
  await phone.advanceClock(120);

  await phone.tap('Scan to clock in');
  await phone.showToCamera(screenshot);

  await expect(phone.getByText('This code has expired')).toBeVisible();
  expect(await listEvents(employee)).toEqual([]);
});

test('check 5: a scan in airplane mode is saved with its original time', async ({ openDevice }) => {
  const { employee, gate, phone } = await setUpSite(openDevice);
  await expect(phone.getByText('Scan to clock in')).toBeVisible();
  await phone.setOffline(true);
  const beforeScan = Date.now();
  await scanLiveCode(phone, gate, 'Scan to clock in');
  await expect(phone.getByText('Saved on this phone', { exact: true })).toBeVisible();
  const afterScan = Date.now();
  await phone.restart();
  await expect(phone.getByText('1 change waiting')).toBeVisible();
  expect(await listEvents(employee)).toEqual([]);

  await phone.advanceClock(8 * 60);
  await phone.setOffline(false);

  await expect.poll(() => listEvents(employee)).toMatchObject([{ type: 'in', isOfflineScan: true }]);
  const [{ at }] = await listEvents(employee);
  expect(Date.parse(at)).toBeGreaterThanOrEqual(beforeScan);
  expect(Date.parse(at)).toBeLessThanOrEqual(afterScan);
  await expect(phone.getByText(`Clocked in · ${SITE_NAME}`)).toBeVisible();
});

test('a site display shows valid codes after a restart without signal', async ({ openDevice }) => {
  const { gate, phone } = await setUpSite(openDevice);
  await gate.tap('Use this device as the site display');
  await gate.tap('Sign out and show code');
  await expect(gate.getByRole('button', 'Stop site display')).toBeVisible();
  await gate.setOffline(true);
  await gate.restart();

  await scanLiveCode(phone, gate, 'Scan to clock in');

  await expect(phone.getByText('You’re clocked in')).toBeVisible();
});

test('a manager corrects a missed clock-out that the employee has reported', async ({ openDevice }) => {
  const admin = await createAdmin({ timeZone: getMiddayTimeZone() });
  const employee = await addMember(admin, 'employee', 'Marcus Reid');
  const site = await callApi(admin, 'POST', '/sites', { name: SITE_NAME });
  await uploadScan(employee, site, DAY_SECONDS);
  await uploadScan(employee, site, 0);
  const [office, phone] = await Promise.all([openDevice(admin), openDevice(employee)]);
  await phone.tap(/Notifications/);
  await phone.tap(/You didn’t clock out/);
  await phone.tap(/Auto-closed/);
  await phone.tap('Request a correction');
  await phone.fill('What should it say?', 'I left at 15:30');
  await phone.tap('Send request');

  await office.tap(/Time corrections/);
  await expect(office.getByText('I left at 15:30')).toBeVisible();
  await office.tap('Correct end');
  await office.tap(/^End:/);
  await office.tap('Hour 15', 'radio');
  await office.tap('Minute 30', 'radio');
  await office.tap('Done');
  await office.fill('Reason', 'Checked with the foreman');
  await office.tap('Save correction');

  await expect(office.getByText('Every timesheet is in order')).toBeVisible();
  await expect(phone.getByText(/–23:59 → .*–15:30/)).toBeVisible();
  await expect(phone.getByText('Resolved', { exact: true })).toBeVisible();
});
