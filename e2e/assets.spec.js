const { callApi, createAdmin, expect, test } = require('./support');

const listAssets = async (account) => (await callApi(account, 'GET', '/assets')).items;

test('a manager adds an asset and finds it by its number plate', async ({ openDevice }) => {
  const device = await openDevice(await createAdmin());
  await device.openFromMore('Assets');

  await device.tap('Create first asset');
  await device.fill('Name', 'Tipper truck');
  await device.fill('Tag or number plate', 'NG21 TPR');
  await device.tap('Save');

  await device.fill('Search vehicles and equipment', 'van');
  await expect(device.getByText('No match for “van”')).toBeVisible();
  await device.fill('Search vehicles and equipment', 'ng21');
  await expect(device.getByText('Tipper truck')).toBeVisible();
});

test('an overdue service is flagged on Home until the asset is marked serviced', async ({ openDevice }) => {
  const admin = await createAdmin();
  await callApi(admin, 'POST', '/assets', {
    name: 'Tipper truck',
    kind: 'vehicle',
    status: 'maintenance',
    serviceDue: '2020-01-10',
  });
  const device = await openDevice(admin);
  await device.tap(/Service due/);
  await device.tap(/Service overdue since Fri 10 Jan 2020/);

  await device.tap('Mark serviced');
  await device.tap('Record service');

  await expect(device.getByText('Service recorded')).toBeVisible();
  expect(await listAssets(admin)).toMatchObject([{ status: 'available', serviceState: 'ok' }]);
  await device.tap(/^Back$/);
  await device.tap(/^Back$/);
  await expect(device.getByText('All clear')).toBeVisible();
});

test('an asset added and edited offline is saved once online', async ({ openDevice }) => {
  const admin = await createAdmin();
  const device = await openDevice(admin);
  await device.openFromMore('Assets');
  await expect(device.getByText('No assets yet — add one')).toBeVisible();
  await device.setOffline(true);
  await device.tap('Add assets');
  await device.tap(/New asset/);
  await device.fill('Name', 'Generator');
  await device.tap('Equipment', 'radio');
  await device.tap('Save');
  await device.tap(/Generator/);
  await device.tap(/^Status/);
  await device.tap('Maintenance', 'radio');
  await expect(device.getByText('2 changes waiting')).toBeVisible();

  await device.setOffline(false);

  await expect
    .poll(() => listAssets(admin))
    .toMatchObject([{ name: 'Generator', kind: 'equipment', status: 'maintenance' }]);
});
