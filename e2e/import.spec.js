const { Buffer } = require('node:buffer');
const path = require('node:path');

const { callApi, createAdmin, expect, test } = require('./support');

const toCsvFile = (content, encoding = 'utf8') => ({
  name: 'export.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content, encoding),
});

async function openImport(openDevice, listName) {
  const admin = await createAdmin();
  const device = await openDevice(admin);
  await device.openFromMore(listName);
  await device.tap(/^Import/);
  return { device, listItems: async (url) => (await callApi(admin, 'GET', url)).items };
}

async function chooseFile(device, file, buttonName = 'Choose a file') {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tap(buttonName);
  await (await fileChooser).setFiles(file);
}

test('customers are imported with a corrected column', async ({ openDevice }) => {
  const { device, listItems } = await openImport(openDevice, 'Customers');
  await chooseFile(device, toCsvFile('Company,Landline\nCafé Núñez,02079460321\nHarbour Homes,\n'));

  await device.tap(/^Phone/);
  await device.tap(/^Landline/, 'radio');
  await device.tap('Preview the rows');
  await device.tap('Import 2 customers');
  await device.tap('See customers');

  await expect(device.getByText('Café Núñez')).toBeVisible();
  expect(await listItems('/customers?search=nunez')).toMatchObject([{ phone: '02079460321', stage: 'lead' }]);
});

test('materials are imported once the file is saved as UTF-8', async ({ openDevice }) => {
  const content = 'Name;Quantity\nZürich;2,5\n';
  const { device, listItems } = await openImport(openDevice, 'Materials');
  await chooseFile(device, toCsvFile(content, 'latin1'));
  await expect(device.getByText(/save it as “CSV UTF-8”/)).toBeVisible();

  await chooseFile(device, toCsvFile(content));
  await device.tap('Preview the rows');
  await device.tap('Import 1 material');
  await device.tap('See materials');

  await expect(device.getByText('Zürich')).toBeVisible();
  expect(await listItems('/materials')).toMatchObject([{ name: 'Zürich', quantity: '2.5' }]);
});

test('assets are imported from a workbook after a question about its dates', async ({ openDevice }) => {
  const { device, listItems } = await openImport(openDevice, 'Assets');
  await chooseFile(device, path.join(__dirname, 'fixtures/assets.xlsx'));
  await device.tap('Preview the rows');

  await device.tap('3 Apr 2031', 'radio');
  await device.tap('Import 2 assets');
  await device.tap('See assets');

  await expect(device.getByText('Tipper truck')).toBeVisible();
  expect(await listItems('/assets?search=tipper')).toMatchObject([
    { tag: '00042', kind: 'vehicle', serviceDue: '2031-04-03' },
  ]);
});

test('an invalid row stops the import until the file is corrected', async ({ openDevice }) => {
  const { device, listItems } = await openImport(openDevice, 'Customers');
  await chooseFile(device, toCsvFile('Name,E-mail\nHarbour Homes,\nAshby Dental,at reception\n'));
  await device.tap('Preview the rows');
  await expect(device.getByText('E-mail: “at reception” isn’t an e-mail address.')).toBeVisible();
  expect(await listItems('/customers')).toEqual([]);

  await chooseFile(
    device,
    toCsvFile('Name,E-mail\nHarbour Homes,\nAshby Dental,\n'),
    'Choose corrected file',
  );
  await device.tap('Preview the rows');
  await device.tap('Import 2 customers');

  await expect(device.getByText('2 customers imported')).toBeVisible();
});
