const { API_URL } = require('./support/addresses');
const { addMember, callApi, createAdmin, expect, test } = require('./support');

/** A company with one active project and 10 bags of cement, with a minimum of 5. */
async function createCompany() {
  const admin = await createAdmin();
  const employee = await addMember(admin, 'employee');
  await callApi(admin, 'POST', '/projects', { name: 'Riverside', status: 'active' });
  const { id } = await callApi(admin, 'POST', '/materials', {
    name: 'Cement',
    unit: 'bags',
    quantity: '10',
    minQuantity: '5',
    unitCost: '4',
  });
  return {
    admin,
    employee,
    materialId: id,
    getQuantity: async () => (await callApi(admin, 'GET', `/materials/${id}`)).quantity,
    listUsage: async () =>
      (await callApi(admin, 'GET', '/stock-movements')).items.filter(({ kind }) => kind === 'used'),
  };
}

async function logCement(device, quantity) {
  await device.tap('Log usage');
  await device.tap(/Cement/, 'radio');
  await device.fill('Quantity', quantity);
  await device.tap(`Log ${quantity} bags`);
}

test('check 10: using 6 of 10 leaves 4, flags low stock and alerts the manager', async ({ openDevice }) => {
  const company = await createCompany();
  const managerPhone = await openDevice(await addMember(company.admin, 'manager'));
  await expect(managerPhone.getByText('All clear')).toBeVisible();
  const employeePhone = await openDevice(company.employee);
  await employeePhone.openFromMore('Materials & stock');

  await logCement(employeePhone, '6');

  await expect(managerPhone.getByText('Low stock: Cement 4 bags left. The minimum is 5.')).toBeVisible();
  await expect(employeePhone.getByRole('button', /Cement\s*Low stock\s*4 bags/)).toBeVisible();
  await expect(managerPhone.getByText('Low on stock')).toBeVisible();
  await managerPhone.tap('Notifications, 1 unread');
  await managerPhone.tap(/Low stock: Cement/);
  await expect(managerPhone.getByText('Used on Riverside')).toBeVisible();
  expect(await company.getQuantity()).toBe('4');
});

test('usage logged offline survives a restart and is booked once', async ({ openDevice }) => {
  const company = await createCompany();
  const phone = await openDevice(company.employee);
  await phone.openFromMore('Materials & stock');
  await expect(phone.getByText('Cement')).toBeVisible();
  await phone.setOffline(true);

  await logCement(phone, '3');
  await expect(phone.getByRole('button', /Cement\s*To sync\s*7 bags/)).toBeVisible();
  await phone.restart();
  await expect(phone.getByText('1 change waiting')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getByText('All changes saved')).toBeVisible();
  expect(await company.getQuantity()).toBe('7');
  expect(await company.listUsage()).toHaveLength(1);
});

test('usage whose response is lost is booked once', async ({ openDevice }) => {
  const company = await createCompany();
  const phone = await openDevice(company.employee);
  await phone.openFromMore('Materials & stock');
  const loseResponse = (route) => route.fetch().then(() => route.abort());
  await phone.page.route(`${API_URL}/stock-movements`, loseResponse, { times: 1 });

  await logCement(phone, '3');

  await expect(phone.getByText('3 bags saved on this phone')).toBeVisible();
  await expect(phone.getByRole('button', /Cement\s*7 bags/)).toBeVisible();
  expect(await company.getQuantity()).toBe('7');
  expect(await company.listUsage()).toHaveLength(1);
});

test('offline usage of stock that a colleague has taken is refused with what is left', async ({
  openDevice,
}) => {
  const company = await createCompany();
  const phone = await openDevice(company.employee);
  await phone.openFromMore('Materials & stock');
  await expect(phone.getByText('Cement')).toBeVisible();
  await phone.setOffline(true);
  await logCement(phone, '6');
  await callApi(company.admin, 'POST', '/stock-movements', {
    materialId: company.materialId,
    kind: 'out',
    qty: '8',
  });

  await phone.setOffline(false);

  await expect(phone.getByText('Not enough Cement: only 2 bags left.')).toBeVisible();
  await expect(phone.getByRole('button', /Cement\s*Low stock\s*2 bags/)).toBeVisible();
});

test('a manager creates a material, corrects its opening stock and counts it', async ({ openDevice }) => {
  const phone = await openDevice(await createAdmin());
  await phone.openFromMore('Materials & stock');
  await phone.tap('Create first material');
  await phone.fill('Name', 'Sharp sand');
  await phone.fill('Unit', 't');
  await phone.fill('In stock now', '25');
  await phone.fill('Unit cost (EUR)', '27,83');
  await phone.tap('Save');
  await phone.tap(/Sharp sand/);

  await phone.tap(/Opening stock/);
  await phone.fill('Quantity', '2,5');
  await phone.tap('Save 2.5 t');
  await expect(phone.getByText('Corrected, was +25')).toBeVisible();
  await phone.tap('Count stock');
  await phone.fill('Counted quantity', '2');
  await phone.tap('Save count');

  await expect(phone.getByText('−0.5')).toBeVisible();
  await expect(phone.getByText('€55.66')).toBeVisible();
});

test('usage logged on a project is listed there without costs for an employee', async ({ openDevice }) => {
  const phone = await openDevice((await createCompany()).employee);
  await phone.openTab('Projects');
  await phone.tap(/Riverside/);

  await logCement(phone, '2');

  await expect(phone.getByRole('button', /^Cement\s*2 bags$/)).toBeVisible();
});
