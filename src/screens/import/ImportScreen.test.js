import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhone, NO_RESPONSE, refuse, renderApp, setOnline } from '../../../test/renderApp';

const ROUTE = 'POST /imports/materials';
const CHECKED_FILE = {
  createdCount: 1,
  columns: [
    { index: 0, header: 'Item', sample: 'C-1' },
    { index: 1, header: 'Label', sample: 'Cement' },
  ],
  fields: [
    { name: 'name', label: 'Name', columnIndex: 0 },
    { name: 'barcode', label: 'Barcode', columnIndex: 1 },
    { name: 'unit', label: 'Unit', columnIndex: null, defaultValue: 'pcs' },
  ],
  preview: [{ rowNumber: 2, name: 'Cement', values: [{ label: 'Unit', text: 'pcs', isDefault: true }] }],
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listParams = (phone) =>
  phone.api.listRequests('POST', '/imports/materials').map(({ params }) => params);

async function openImport(answer = CHECKED_FILE, size = 20) {
  const phone = await createPhone({ role: 'manager' });
  phone.api.on(ROUTE, answer);
  phone.services.documentPicker.pickFile.mockResolvedValue({
    name: 'stock.csv',
    size,
    readBytes: async () => new Uint8Array(20),
  });
  await renderApp(phone, 'Import', { kind: 'materials' });
  return phone;
}

async function openPreview(answer) {
  const phone = await openImport(answer);
  await pressButton('Choose a file');
  await pressButton('Preview the rows');
  return phone;
}

test('only the last step sends the file without dryRun', async () => {
  const phone = await openPreview();

  await pressButton('Import 1 material');

  expect(await screen.findByText('1 material imported')).toBeOnTheScreen();
  expect(listParams(phone).map(({ dryRun }) => dryRun)).toEqual([true, true, false]);
});

test('the preview marks a default', async () => {
  await openPreview();

  expect(await screen.findByText('pcs (default)')).toBeOnTheScreen();
});

test('a chosen column is taken from the field that had it', async () => {
  const phone = await openImport();
  await pressButton('Choose a file');

  await pressButton(/^Name/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Label/ }));
  await pressButton('Preview the rows');

  await waitFor(() => expect(listParams(phone)).toHaveLength(2));
  expect(JSON.parse(listParams(phone)[1].columnMapping)).toEqual({ name: 1, barcode: null, unit: null });
});

test('a question must be answered before the import', async () => {
  const options = [
    { value: 'point', label: '1250' },
    { value: 'comma', label: '1.25' },
  ];
  const phone = await openPreview(({ params }) => ({
    ...CHECKED_FILE,
    questions: [
      { parameter: 'decimalSeparator', message: 'Which?', options, answer: params.decimalSeparator },
    ],
  }));
  expect(await screen.findByRole('button', { name: 'Answer to continue' })).toBeDisabled();

  fireEvent.press(screen.getByRole('radio', { name: '1.25' }));
  await pressButton('Import 1 material');

  await screen.findByText('1 material imported');
  expect(listParams(phone).at(-1)).toMatchObject({ decimalSeparator: 'comma', dryRun: false });
});

test('a file with an error offers no import', async () => {
  const errors = [{ rowNumber: 3, message: 'Qty: “plenty” isn’t a number.' }];

  await openPreview({ ...CHECKED_FILE, errorCount: 1, errors });

  expect(await screen.findByText(errors[0].message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a refused file shows the server’s message', async () => {
  await openImport(refuse(422, 'unreadable_file', 'Save it as “CSV UTF-8”.'));

  await pressButton('Choose a file');

  expect(await screen.findByText('Save it as “CSV UTF-8”.')).toBeOnTheScreen();
});

test('a file above 10 MB is refused without an upload', async () => {
  const phone = await openImport(CHECKED_FILE, 11 * 1024 * 1024);

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(listParams(phone)).toEqual([]);
});

test('a lost response leaves the import ready to send again', async () => {
  await openPreview(({ params }) => (params.dryRun ? CHECKED_FILE : NO_RESPONSE));

  await pressButton('Import 1 material');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 material' })).toBeEnabled();
});

test('offline, the import says that it needs a connection', async () => {
  const phone = await openImport();
  await setOnline(phone, false);

  await pressButton('Choose a file');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
