import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMaterial, createStockPhone } from '../../../test/inventory';
import { renderApp, setOnline } from '../../../test/renderApp';

const cement = buildMaterial({ unitCost: '4', barcode: '036000291452' });
const rebar = buildMaterial({ name: 'Rebar', quantity: '2', unitCost: '10', lowStock: true });

async function scanBarcode(code) {
  fireEvent.press(await screen.findByLabelText('Scan barcode'));
  fireEvent(await screen.findByTestId('scanner'), 'code', code);
}

test('low stock is listed first', async () => {
  await renderApp(await createStockPhone([cement, rebar]), 'Materials');

  const names = await screen.findAllByText(/^(Cement|Rebar)$/);

  expect(names.map((name) => name.props.children)).toEqual(['Rebar', 'Cement']);
});

test('a manager sees the stock value', async () => {
  await renderApp(await createStockPhone([cement, rebar], { role: 'manager' }), 'Materials');

  expect(await screen.findByText('€60')).toBeOnTheScreen();
});

test('an employee sees no stock value and cannot add materials', async () => {
  await renderApp(await createStockPhone([buildMaterial()]), 'Materials');
  await screen.findByText('Cement');

  expect(screen.queryByText('Stock value')).toBeNull();
  expect(screen.queryByLabelText('Add materials')).toBeNull();
});

test('search ignores accents, also offline', async () => {
  const phone = await createStockPhone([cement, buildMaterial({ name: 'Dübel' })]);
  await renderApp(phone, 'Materials');
  await screen.findByText('Cement');
  await setOnline(phone, false);

  fireEvent.changeText(screen.getByLabelText('Search materials'), 'dubel');

  await waitFor(() => expect(screen.queryByText('Cement')).toBeNull());
  expect(screen.getByText('Dübel')).toBeOnTheScreen();
});

test('a catalogue that is not loaded whole is searched on the server', async () => {
  const phone = await createStockPhone([]);
  phone.api.on('GET /stock-summary', { materialCount: 50_000 });
  phone.api.on('GET /materials', ({ params }) =>
    params.search ? { items: [rebar] } : { items: [cement], nextCursor: 'next' },
  );
  await renderApp(phone, 'Materials');

  fireEvent.changeText(await screen.findByLabelText('Search materials'), 'rebar');

  expect(await screen.findByText('Rebar')).toBeOnTheScreen();
});

test('the empty list offers a manager the form and the import', async () => {
  await renderApp(await createStockPhone([], { role: 'manager' }), 'Materials');

  expect(await screen.findByLabelText('Create first material')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import from a file')).toBeOnTheScreen();
});

test('a UPC barcode that iOS reads with a leading zero opens its material', async () => {
  await renderApp(await createStockPhone([cement, rebar]), 'Materials');

  await scanBarcode('0036000291452');

  expect(await screen.findByText('10 bags in stock · minimum 5')).toBeOnTheScreen();
});

test('an unknown barcode lets a manager create its material', async () => {
  await renderApp(await createStockPhone([cement], { role: 'manager' }), 'Materials');
  await scanBarcode('4006209701068');

  fireEvent.press(await screen.findByLabelText('Add as a new material'));

  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('4006209701068');
});

test('Home and More show how many materials are low', async () => {
  const phone = await createStockPhone([], { role: 'manager' });
  phone.api.on('GET /home', { inventory: { lowStockCount: 2, lowStockNames: ['Cement', 'Rebar'] } });
  await renderApp(phone);
  expect(await screen.findByText('Cement, Rebar')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('More'));

  expect(await screen.findByText('2 low')).toBeOnTheScreen();
});
