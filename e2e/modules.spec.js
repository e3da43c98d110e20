const { addMember, callApi, createAdmin, expect, test } = require('./support');

/** Text that may appear only while its module is on. */
const TEXT_PATTERNS_BY_MODULE = {
  projects: /Riverside|\bprojects?\b|\btasks?\b/i,
  calendar: /\bdeadlines\b/i,
  resources: /\bshifts?\b|\bbookings?\b|\bassignments?\b/i,
  attendance: /\bclock(ed|ing)?[ -](in|out)|timesheet/i,
  crm: /Harbour|\bcustomers?\b/i,
  leave: /\bleave\b|\bholidays?\b/i,
  assets: /Tipper|\bassets?\b/i,
  inventory: /Cement|\bmaterials?\b|\bstock\b/i,
  gamification: /\bpoints\b|leaderboard|\bbadges?\b/i,
  reports: /\breports\b/i,
};
const MODULES = Object.keys(TEXT_PATTERNS_BY_MODULE);
const MORE_ENTRY_PATTERN =
  /^(Customers|Leave|Assets|Materials|Timesheet|Reports|Leaderboard|Admin|Test Admin)/;
/** An empty state may say which modules to switch on. */
const ACTIVATION_HINT_PATTERN = /\bswitch(es)? on\b/i;
const RECORD_PATTERN = /^(Riverside|Harbour|Tipper|Cement)/;

/** Creates linked records in every module, and then leaves only `modules` on. */
async function createCompany(modules) {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee');
  const create = (path, values) => callApi(admin, 'POST', path, values);
  const { date } = await callApi(admin, 'GET', '/home');
  const customer = await create('/customers', { name: 'Harbour' });
  const project = await create('/projects', { name: 'Riverside', status: 'active', customerId: customer.id });
  const asset = await create('/assets', { name: 'Tipper', kind: 'vehicle', serviceDue: date });
  const material = await create('/materials', {
    name: 'Cement',
    unit: 'bags',
    quantity: '10',
    minQuantity: '5',
  });
  const slot = { projectId: project.id, start: `${date}T08:00:00Z`, end: `${date}T12:00:00Z` };
  await Promise.all([
    create('/tasks', {
      projectId: project.id,
      title: 'Pour slab',
      assigneeId: employee.member.id,
      dueDate: date,
    }),
    create('/assignments', { ...slot, memberId: employee.member.id }),
    create('/assignments', { ...slot, assetId: asset.id }),
    create('/stock-movements', { materialId: material.id, projectId: project.id, kind: 'used', qty: '6' }),
  ]);
  await callApi(employee, 'POST', '/leave-requests', { type: 'sick', startDate: date, endDate: date });
  const company = await callApi(admin, 'PATCH', '/company', { modules });
  return { admin: { ...admin, company }, employee: { ...employee, company } };
}

/** Returns `checkScreen(name)`, which waits for the open requests of `device` and checks what it shows. */
function createScreenChecker(device, modules) {
  const openRequests = new Set();
  const refusedUrls = [];
  device.page.on('request', (request) => openRequests.add(request));
  device.page.on('requestfinished', (request) => openRequests.delete(request));
  device.page.on('requestfailed', (request) => openRequests.delete(request));
  device.page.on('response', (response) => response.status() >= 400 && refusedUrls.push(response.url()));
  const hiddenPatterns = MODULES.filter((module) => !modules.includes(module)).map(
    (module) => TEXT_PATTERNS_BY_MODULE[module],
  );

  return async function checkScreen(name, { allowedText } = {}) {
    await expect.poll(() => openRequests.size).toBe(0);
    const text = await device.page.locator('body').innerText();
    const lines = (allowedText ? text.replaceAll(allowedText, '') : text).split('\n');
    const hiddenModuleLines = lines
      .filter((line) => !ACTIVATION_HINT_PATTERN.test(line))
      .filter((line) => hiddenPatterns.some((pattern) => pattern.test(line)));
    expect.soft(hiddenModuleLines, `text of a hidden module on ${name}`).toEqual([]);
    expect.soft(refusedUrls.splice(0), `refused requests on ${name}`).toEqual([]);
  };
}

const listTexts = async (locator) =>
  (await locator.allInnerTexts()).map((text) => text.match(/[A-Z][a-z][^\n]*/)?.[0]);

/** Returns the names of the visible buttons that start with a match of `pattern`. */
const listButtonNames = async (device, pattern) =>
  (await listTexts(device.getByRole('button'))).filter((name) => pattern.test(name));

/** Checks the open screen, each of its top tabs, and the first record that it lists. */
async function checkArea(device, checkScreen, name, { hasTopTabs } = {}) {
  const tabNames = hasTopTabs ? await listTexts(device.getByRole('tab')) : [];
  // The Modules tab names every module.
  for (const tabName of tabNames.filter((tabName) => tabName !== 'Modules')) {
    await device.tap(tabName, 'tab');
    await checkScreen(`${name}, ${tabName}`);
  }
  if (tabNames.length > 0) return;
  await checkScreen(name);
  const [recordName] = await listButtonNames(device, RECORD_PATTERN);
  if (!recordName) return;
  await device.tap(recordName);
  await checkScreen(`${name}, ${recordName}`);
  await device.tap(/^Back$/);
}

async function checkHome(device, checkScreen) {
  await expect(
    device
      .getByText(/^(Scan to clock in|On site now|Today’s shifts|Open tasks|Your tools|0 points)$/)
      .first(),
  ).toBeVisible();
  await checkScreen('Home');
  await device.tap(/^Notifications/);
  // The stored text of a shift notification keeps the project name from the time that it was sent.
  await checkScreen('Notifications', { allowedText: 'Riverside' });
  await device.tap(/^Back$/);
}

async function checkOtherScreens(device, checkScreen) {
  const tabNames = await listTexts(device.getByRole('tab'));
  if (tabNames.includes('Projects')) {
    await device.openTab('Projects');
    await checkArea(device, checkScreen, 'Projects');
  }
  if (tabNames.includes('Calendar')) {
    await device.openTab('Calendar');
    await checkScreen('Calendar');
  }
  await device.openTab('More');
  await checkScreen('More');
  for (const entry of await listButtonNames(device, MORE_ENTRY_PATTERN)) {
    await device.tap(entry);
    await checkArea(device, checkScreen, entry, { hasTopTabs: true });
    await device.tap(/^Back$/);
  }
}

for (const module of MODULES) {
  for (const [title, modules] of [
    [`${module} is off`, MODULES.filter((other) => other !== module)],
    [`only ${module} is on`, [module]],
  ]) {
    test(`no screen uses a hidden module when ${title}`, async ({ openDevice }) => {
      const { admin, employee } = await createCompany(modules);

      const employeeDevice = await openDevice(employee);
      await checkHome(employeeDevice, createScreenChecker(employeeDevice, modules));
      const adminDevice = await openDevice(admin);
      const checkScreen = createScreenChecker(adminDevice, modules);
      await checkHome(adminDevice, checkScreen);
      await checkOtherScreens(adminDevice, checkScreen);
    });
  }
}
