const dayjs = require('dayjs');

const { createEmail, expect, PASSWORD, test } = require('./support');
const { shareCsv } = require('./support/csv');
const { advanceClocks, getMiddayTimeZone, scanLiveCode } = require('./support/scans');

const INVITE_CODE_PATTERN = /^[A-Z0-9]{4} [A-Z0-9]{4}$/m;
const SHIFT_SECONDS = 4 * 3600;

const goBack = (device) => device.tap(/^Back$/);

async function submitSignUp(device, name, buttonName) {
  await device.fill('Your name', name);
  await device.fill('E-mail', createEmail());
  await device.fill('Password', PASSWORD);
  await device.tap(buttonName);
}

async function inviteMember(admin, device, role, name) {
  await admin.tap('Invite people');
  await admin.tap(role, 'radio');
  await admin.tap('Create code');
  const code = await admin.getByText(INVITE_CODE_PATTERN).last().textContent();
  await admin.tap('Close');
  await device.tap('Use invite code');
  await device.fill('Invite code', code);
  await submitSignUp(device, name, 'Join company');
}

test('a company goes from sign-up to payroll, with an employee who works offline', async ({ openDevice }) => {
  test.slow();
  const timezoneId = getMiddayTimeZone();
  const [admin, manager, employee] = await Promise.all([1, 2, 3].map(() => openDevice(null, { timezoneId })));
  const today = dayjs(new Date().toLocaleDateString('en-CA', { timeZone: timezoneId }));

  await test.step('the admin creates the company, invites two members and shows a site code', async () => {
    await admin.tap('Create company');
    await admin.fill('Company name', 'Reid Builders');
    await submitSignUp(admin, 'Dana Cole', 'Create company');
    await admin.tap(/Invite people/);
    await inviteMember(admin, manager, 'Manager', 'Elena Novak');
    await inviteMember(admin, employee, 'Employee', 'Marcus Reid');
    await admin.tap('Sites', 'tab');
    await admin.tap('Create first site');
    await admin.fill('Site name', 'North gate');
    await admin.tap('Add site');
    await admin.tap('Show code of North gate');
  });

  await test.step('the manager adds a material, a project, a task and a shift', async () => {
    await manager.openFromMore('Materials & stock');
    await manager.tap('Create first material');
    await manager.fill('Name', 'Cement');
    await manager.fill('Unit', 'bags');
    await manager.fill('In stock now', '10');
    await manager.tap('Save');
    await goBack(manager);
    await manager.openTab('Projects');
    await manager.tap('Create first project');
    await manager.fill('Name', 'Riverside');
    await manager.tap('Create project');
    await manager.tap('Add task');
    await manager.fill('Title', 'Pour slab');
    await manager.tap(/^Assigned to/);
    await manager.tap(/Marcus Reid/, 'radio');
    await manager.tap('Save task');
    await manager.tap(/^People:/);
    await manager.tap('Assign people');
    await manager.tap(/^Who/);
    await manager.tap(/Marcus Reid/, 'checkbox');
    await manager.tap(/^Done/);
    await manager.tap('Save assignment');
    await expect(manager.getByRole('button', 'People: 1')).toBeVisible();
    await goBack(manager);
  });

  await test.step('the employee opens only Home, and loses the connection', async () => {
    await employee.restart();
    await expect(employee.getByText('08:00').first()).toBeVisible();
    await employee.page.waitForLoadState('networkidle');
    await employee.setOffline(true);
  });

  await test.step('the employee works offline on screens that were never opened', async () => {
    await scanLiveCode(employee, admin, 'Scan to clock in');
    await expect(employee.getByText('Saved on this phone', { exact: true }).first()).toBeVisible();
    await employee.tap('Done');
    await employee.openTab('Calendar');
    await expect(employee.getByRole('button', /Riverside/).first()).toBeVisible();
    await employee.openTab('Projects');
    await employee.tap(/Riverside.*0%/);
    await employee.tap('Start Pour slab');
    await employee.tap('Finish Pour slab');
    await employee.tap('Log usage');
    await employee.tap(/Cement/, 'radio');
    await employee.fill('Quantity', '3');
    await employee.tap('Log 3 bags');
    await goBack(employee);
    await employee.openFromMore('Leave');
    await expect(employee.getByText('20 of 20 days left')).toBeVisible();
    await employee.tap('Request leave');
    await employee.tap('Next month');
    const firstMonday = today.add(1, 'month').date(6).day(1);
    await employee.tap(firstMonday.format('dddd D MMMM YYYY'));
    await employee.tap('Send request');
    await expect(employee.getByText('Annual · 1 day')).toBeVisible();
    await goBack(employee);
    await employee.openTab('Home');
    await advanceClocks(employee, admin, SHIFT_SECONDS);
    await scanLiveCode(employee, admin, 'Scan to clock out');
    await employee.tap('Done');
  });

  await test.step('the queue is sent when the connection returns', async () => {
    await employee.setOffline(false);
    await expect(employee.getByText('All changes saved')).toBeVisible();
    await expect(employee.getByText('10 points')).toBeVisible();
  });

  await test.step('the manager approves the leave and exports the payroll file', async () => {
    await manager.advanceClock(SHIFT_SECONDS);
    await manager.openTab('Home');
    await manager.tap(/Leave approvals/);
    await manager.tap('Approve');
    await manager.tap('Approve leave');
    await expect(manager.getByText('Nothing to approve')).toBeVisible();
    await goBack(manager);
    await manager.openFromMore('Materials & stock');
    await expect(manager.getByRole('button', /Cement\s*7 bags/)).toBeVisible();
    await goBack(manager);
    await manager.openFromMore('Reports');
    await manager.tap('Payroll');

    const [headers, ...rows] = await shareCsv(manager, 'Share timesheet');

    const records = rows.map((cells) =>
      Object.fromEntries(headers.map((name, index) => [name, cells[index]])),
    );
    expect(records).toMatchObject([{ Person: 'Marcus Reid', Site: 'North gate' }]);
    // The steps between the two scans add their real duration to SHIFT_SECONDS.
    expect(Number(records[0].Seconds)).toBeGreaterThanOrEqual(SHIFT_SECONDS);
    expect(Number(records[0].Seconds)).toBeLessThan(SHIFT_SECONDS + test.info().timeout / 1000);
  });
});
