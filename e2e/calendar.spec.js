const { addMember, callApi, createAdmin, expect, test } = require('./support');

const HOUR_HEIGHT = 48;
/** Longer than the hold that lifts a block. */
const HOLD_MS = 600;

/** A company in UTC, so that its wall-clock times are those of the API. */
async function createCompany() {
  const admin = await createAdmin({ timeZone: 'UTC' });
  const { date } = await callApi(admin, 'GET', '/home');
  const project = await callApi(admin, 'POST', '/projects', { name: 'Mill Lane' });
  return {
    admin,
    date,
    addTruck: (status) => callApi(admin, 'POST', '/assets', { name: 'Tipper', kind: 'vehicle', status }),
    addShift: ({ member }, start, end) =>
      callApi(admin, 'POST', '/assignments', {
        memberId: member.id,
        projectId: project.id,
        start: `${date}T${start}:00Z`,
        end: `${date}T${end}:00Z`,
      }),
    listAssignments: async () => (await callApi(admin, 'GET', '/assignments')).items,
  };
}

async function openCalendar(openDevice, account) {
  const device = await openDevice(account);
  await device.openTab('Calendar');
  return device;
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds at `from` until the item is lifted, and moves to `to` without releasing. */
async function holdAndMove({ page }, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(to.x, to.y, { steps: 8 });
}

/** Drags, and releases once the label beside the finger shows `expectedLabel`. */
async function dragAndDrop(device, from, to, expectedLabel) {
  await holdAndMove(device, from, to);
  await expect(device.getByText(expectedLabel)).toBeVisible();
  await device.page.mouse.up();
}

async function findBlock(device, name) {
  const block = device.getByRole('button', name);
  await expect(block).toBeVisible();
  return block;
}

test('check 8: assigning a truck in maintenance by the form warns before saving', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addTruck('maintenance');
  const device = await openCalendar(openDevice, await addMember(company.admin, 'manager'));

  await device.tap('New assignment');
  await device.tap('Asset', 'radio');
  await device.tap(/^What/);
  await device.tap(/Tipper/, 'checkbox');
  await device.tap(/^Done/);
  await device.tap(/^Project:/);
  await device.tap(/Mill Lane/, 'radio');
  await device.tap('Save assignment');

  await expect(device.getByRole('dialog', 'Tipper isn’t free')).toContainText('In maintenance');
  expect(await company.listAssignments()).toEqual([]);
  await device.tap('Assign anyway');
  await expect(device.getByRole('button', 'Tipper, Mill Lane, 08:00–16:00, Conflict')).toBeVisible();
});

test('check 8: dragging a truck in maintenance onto a time warns before saving', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addTruck('maintenance');
  const manager = await addMember(company.admin, 'manager');
  await company.addShift(manager, '07:00', '09:00');
  await company.addShift(company.admin, '07:00', '09:00');
  const device = await openCalendar(openDevice, manager);
  const { x, y } = await (await findBlock(device, /^Test Admin, Mill Lane/)).boundingBox();

  const trayItem = await getCenter(device.getByRole('button', /^Assign Tipper/));
  await holdAndMove(device, trayItem, { x, y: y + 4 * HOUR_HEIGHT });
  const label = await device.getByText(/^Tipper · \d\d:\d\d–/).textContent();
  await device.page.mouse.up();
  await expect(device.getByRole('button', `From: ${label.match(/\d\d:\d\d/)[0]}`)).toBeVisible();
  await device.tap(/^Project:/);
  await device.tap(/Mill Lane/, 'radio');
  await device.tap('Save assignment');

  await expect(device.getByRole('dialog', 'Tipper isn’t free')).toContainText('In maintenance');
  expect(await company.listAssignments()).toHaveLength(2);
});

test('a block dragged to another time and person shows on that person’s phone', async ({ openDevice }) => {
  const company = await createCompany();
  const employee = await addMember(company.admin, 'employee', 'Tom Becker');
  await company.addShift(company.admin, '07:00', '09:00');
  await company.addShift(employee, '07:00', '08:00');
  const employeeDevice = await openCalendar(openDevice, employee);
  const device = await openCalendar(openDevice, company.admin);
  const from = await getCenter(await findBlock(device, /^Test Admin, Mill Lane/));
  const { x } = await getCenter(await findBlock(device, /^Tom Becker, Mill Lane/));

  await dragAndDrop(device, from, { x, y: from.y + 3.5 * HOUR_HEIGHT }, 'Tom · 10:30–12:30');

  await expect(employeeDevice.getByRole('button', 'Tom Becker, Mill Lane, 10:30–12:30')).toBeVisible();
  await expect(device.getByRole('dialog', 'Edit assignment')).toBeHidden();
});

test('dragging the lower edge resizes a block, and Undo restores it', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addShift(company.admin, '07:00', '09:00');
  const device = await openCalendar(openDevice, company.admin);
  const { x, y, height } = await (await findBlock(device, /07:00–09:00/)).boundingBox();
  const edge = { x: x + 100, y: y + height - 8 };
  const getEnd = async () => (await company.listAssignments())[0].end;

  await dragAndDrop(device, edge, { ...edge, y: edge.y + 2 * HOUR_HEIGHT }, 'Test · 07:00–11:00');
  await expect.poll(getEnd).toBe(`${company.date}T11:00:00Z`);
  await device.tap('Undo');

  await expect.poll(getEnd).toBe(`${company.date}T09:00:00Z`);
});

test('a block dropped on another block waits for confirmation', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addShift(company.admin, '07:00', '09:00');
  await company.addShift(company.admin, '10:00', '12:00');
  const device = await openCalendar(openDevice, company.admin);
  const from = await getCenter(await findBlock(device, /07:00–09:00/));

  await dragAndDrop(device, from, { ...from, y: from.y + 2 * HOUR_HEIGHT }, 'Test · 09:00–11:00');
  await expect(device.getByRole('dialog', 'Test isn’t free')).toContainText('Already booked');
  await device.tap('Keep it as it was');

  await expect(device.getByRole('button', /07:00–09:00$/)).toBeVisible();
  expect((await company.listAssignments())[0].start).toBe(`${company.date}T07:00:00Z`);
});

test('a block held at the bottom edge scrolls to the end of the day', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addShift(company.admin, '07:00', '09:00');
  const device = await openDevice(company.admin, { viewport: { width: 320, height: 568 } });
  await device.openTab('Calendar');
  const from = await getCenter(await findBlock(device, /07:00–09:00/));
  const grid = await device.page.getByTestId('day-grid').boundingBox();

  await dragAndDrop(device, from, { ...from, y: grid.y + grid.height - 4 }, /^Test · 23:/);

  await expect.poll(async () => (await company.listAssignments())[0].start).toContain('T23:');
});

test('a block dropped on the week strip moves to that day at the same time', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addShift(company.admin, '07:00', '09:00');
  const device = await openCalendar(openDevice, company.admin);
  const from = await getCenter(await findBlock(device, /07:00–09:00/));
  const isWednesday = new Date(company.date).getUTCDay() === 3;
  const [weekday, dayName] = isWednesday ? [4, 'Thu'] : [3, 'Wed'];
  const to = await getCenter(device.getByRole('button', new RegExp(`^${dayName}\\w+ \\d+ \\w+$`)));

  await dragAndDrop(device, from, to, new RegExp(`^${dayName} .* · 07:00–09:00`));

  const getStart = async () => new Date((await company.listAssignments())[0].start);
  await expect.poll(async () => (await getStart()).getUTCDay()).toBe(weekday);
  expect((await getStart()).getUTCHours()).toBe(7);
});

test('an assignment queued offline that meets a conflict waits for confirmation', async ({ openDevice }) => {
  const company = await createCompany();
  const truck = await company.addTruck('available');
  const device = await openCalendar(openDevice, company.admin);
  await expect(device.getByRole('button', 'Assign Tipper')).toBeVisible();
  await device.setOffline(true);
  await device.tap('Assign Tipper');
  await device.tap('Save assignment');
  await expect(device.getByRole('button', /^Tipper, Booked, .*To sync/)).toBeVisible();
  await callApi(company.admin, 'PATCH', `/assets/${truck.id}`, { status: 'maintenance' });

  await device.setOffline(false);
  await expect(device.getByRole('button', '1 change needs your confirmation')).toBeVisible();
  await device.restart();
  await device.openTab('Calendar');
  await device.tap(/^Tipper, Booked, .*Conflict/);
  await expect(device.getByText('This asset is in maintenance.')).toBeVisible();
  expect(await company.listAssignments()).toEqual([]);
  await device.tap('Assign anyway');

  await expect.poll(company.listAssignments).toMatchObject([{ assetId: truck.id }]);
});

test('Project detail and Asset detail show what “Book asset” saved', async ({ openDevice }) => {
  const company = await createCompany();
  await company.addTruck('available');
  await company.addShift(company.admin, '07:00', '09:00');
  const device = await openDevice(company.admin);
  await device.openFromMore('Assets');
  await device.tap(/Tipper/);

  await device.tap(/Book asset/);
  await device.tap(/^Project:/);
  await device.tap(/Mill Lane/, 'radio');
  await device.tap('Save assignment');

  await expect(device.getByText('Today, 08:00–16:00')).toBeVisible();
  await device.restart();
  await device.openTab('Projects');
  await device.tap(/Mill Lane/);
  await expect(device.getByRole('button', 'People: 1')).toBeVisible();
  await expect(device.getByRole('button', 'Assets: 1')).toContainText('Tipper');
});
