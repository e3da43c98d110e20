const { addMember, callApi, createAdmin, expect, test } = require('./support');
const { API_URL } = require('./support/addresses');

const SEARCH_LABEL = 'Search name, phone or e-mail';

const createCustomer = (account, values) => callApi(account, 'POST', '/customers', values);
const listItems = async (account, path) => (await callApi(account, 'GET', path)).items;

/** Adds "Customer 0001" and so on through the import route, which is much faster than one by one. */
async function createManyCustomers(account, count) {
  const names = Array.from({ length: count }, (_, index) => `Customer ${String(index + 1).padStart(4, '0')}`);
  const response = await fetch(`${API_URL}/imports/customers`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.accessToken}`, 'Content-Type': 'text/csv' },
    body: ['Name', ...names].join('\n'),
  });
  expect(response.ok).toBe(true);
}

async function addInteraction(device, kind, text) {
  await device.tap('Add note, call or meeting');
  await device.tap(kind, 'radio');
  await device.fill('Details', text);
  await device.tap('Save');
  await expect(device.getByRole('dialog')).toHaveCount(0);
}

async function addContact(device, name) {
  await device.tap('Add contact');
  await device.fill('Name', name);
  await device.tap('Save');
  await expect(device.getByRole('dialog')).toHaveCount(0);
}

/** Waits until the stored cache, which survives a restart, contains `text`. */
const waitUntilCached = (device, text) =>
  device.page.waitForFunction(
    (expected) =>
      Object.entries(localStorage).some(([key, json]) => key.startsWith('cache/') && json.includes(expected)),
    text,
  );

test('a manager’s new customer appears on an employee’s open list', async ({ openDevice }) => {
  const admin = await createAdmin();
  const employee = await openDevice(await addMember(admin, 'employee'));
  await employee.openFromMore('Customers');
  await expect(employee.getByText('No customers yet')).toBeVisible();
  const manager = await openDevice(admin);
  await manager.openFromMore('Customers');

  await manager.tap('Create first customer');
  await manager.fill('Name', 'Harbour Homes');
  await manager.tap('Save');
  await addInteraction(manager, 'Call', 'Agreed the slab pour.');
  await manager.tap('Active', 'radio');

  await expect(employee.getByRole('button', /Harbour Homes Call · .* Active/)).toBeVisible();
});

test('a customer, its contact and a note made offline survive a restart and sync', async ({ openDevice }) => {
  const admin = await createAdmin();
  const device = await openDevice(admin);
  await device.openFromMore('Customers');
  await device.tap('Create first customer');
  await device.setOffline(true);
  await device.fill('Name', 'Ashby Dental');
  await device.tap('Save');
  await addInteraction(device, 'Note', 'Wants two more rooms.');
  await addContact(device, 'Helen Marsh');
  await device.tap('Prospect', 'radio');
  await expect(device.getByText('4 changes waiting')).toBeVisible();
  await device.restart();
  await device.openFromMore('Customers');
  await expect(device.getByRole('button', /Ashby Dental.*To sync/)).toBeVisible();

  await device.setOffline(false);

  await expect(device.getByText('All changes saved')).toBeVisible();
  const [customer] = await listItems(admin, '/customers');
  expect(customer).toMatchObject({ name: 'Ashby Dental', stage: 'prospect' });
  expect(await listItems(admin, `/contacts?customerId=${customer.id}`)).toMatchObject([
    { name: 'Helen Marsh' },
  ]);
  expect(await listItems(admin, `/interactions?customerId=${customer.id}`)).toMatchObject([
    { text: 'Wants two more rooms.' },
  ]);
});

test('the later of two stage changes wins, and the offline user is told', async ({ openDevice }) => {
  const admin = await createAdmin();
  const { id } = await createCustomer(admin, { name: 'Harbour Homes' });
  const device = await openDevice(await addMember(admin, 'manager'));
  await device.openFromMore('Customers');
  await device.tap(/Harbour Homes/);
  await device.setOffline(true);
  await device.tap('Prospect', 'radio');
  await expect(device.getByText('1 change waiting')).toBeVisible();
  await callApi(admin, 'PATCH', `/customers/${id}`, { stage: 'active' }, { 'X-Dev-Clock-Offset': '60' });

  await device.setOffline(false);

  await expect(device.getByText('A newer change replaced yours')).toBeVisible();
  await expect(device.getByRole('radio', 'Active')).toBeChecked();
});

test('search ignores case and accents in the offline cache, beyond the first page', async ({
  openDevice,
}) => {
  const admin = await createAdmin();
  await createManyCustomers(admin, 450);
  await createCustomer(admin, { name: 'Tapas Núñez' });
  const device = await openDevice(admin);
  await device.openFromMore('Customers');
  await waitUntilCached(device, 'Tapas Núñez');
  await device.setOffline(true);
  await device.restart();
  await device.openFromMore('Customers');

  for (const term of ['nunez', 'NÚÑEZ']) {
    await device.fill(SEARCH_LABEL, term);
    await expect(device.getByRole('radio', 'All 1')).toBeVisible();
    await expect(device.getByText('Tapas Núñez')).toBeVisible();
    await device.tap('Clear text');
    await expect(device.getByRole('radio', 'All 451')).toBeVisible();
  }
});

test('search reaches the customers that are not on the phone', async ({ openDevice }) => {
  const admin = await createAdmin();
  await createManyCustomers(admin, 5000);
  await createCustomer(admin, { name: 'Tapas Núñez' });
  const device = await openDevice(admin);
  await device.openFromMore('Customers');
  await expect(device.getByRole('radio', 'All 5,001')).toBeVisible();

  await device.fill(SEARCH_LABEL, 'NUNEZ');

  await expect(device.getByText('Tapas Núñez')).toBeVisible();
  await expect(device.getByRole('radio', 'All 1')).toBeVisible();
});

test('a deleted customer leaves the list', async ({ openDevice }) => {
  const admin = await createAdmin();
  await createCustomer(admin, { name: 'Harbour Homes' });
  const device = await openDevice(admin);
  await device.openFromMore('Customers');
  await device.tap(/Harbour Homes/);

  await device.tap('More actions');
  await device.tap('Delete customer');
  await device.tap(/^Delete$/);

  await expect(device.getByText('No customers yet — add one')).toBeVisible();
  expect(await listItems(admin, '/customers')).toEqual([]);
});
