import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMaterial, createStockPhone } from '../../../test/inventory';
import { buildRecord, NO_RESPONSE, refuse, renderApp, setOnline } from '../../../test/renderApp';

const cement = buildMaterial();

const buildMovement = (values) =>
  buildRecord('StockMovement', { materialId: cement.id, kind: 'out', qty: '4', ...values });

const listBodies = (phone, method, url) => phone.api.listRequests(method, url).map((request) => request.body);

async function openLogSheet(phone, quantity) {
  await renderApp(phone, 'MaterialDetail', { id: cement.id });
  fireEvent.press(await screen.findByLabelText('Log usage'));
  fireEvent.changeText(await screen.findByLabelText('Quantity'), quantity);
}

describe('logging', () => {
  test('usage is sent with a decimal point and the only active project', async () => {
    const phone = await createStockPhone([cement]);
    await openLogSheet(phone, '2,5');

    fireEvent.press(await screen.findByLabelText('Log 2.5 bags'));

    await screen.findByText('Logged 2.5 bags');
    expect(listBodies(phone, 'POST', '/stock-movements')).toMatchObject([
      { materialId: cement.id, kind: 'used', qty: '2.5', projectId: phone.project.id },
    ]);
  });

  test('the project of the current shift is suggested', async () => {
    const phone = await createStockPhone([cement]);
    const oakfield = buildRecord('Project', { name: 'Oakfield', status: 'active' });
    const [start, end] = [-1, 1].map((hourCount) =>
      new Date(Date.now() + hourCount * 3_600_000).toISOString(),
    );
    phone.api.seed('/projects', [phone.project, oakfield]);
    phone.api.on('GET /home', {
      schedule: { shifts: [buildRecord('HomeScheduleShift', { start, end, projectId: oakfield.id })] },
    });

    await openLogSheet(phone, '1');

    expect(await screen.findByLabelText('Used on project: Oakfield')).toBeOnTheScreen();
  });

  test('usage without a project is not sent', async () => {
    const phone = await createStockPhone([cement]);
    phone.api.seed('/projects', []);
    await openLogSheet(phone, '1');

    fireEvent.press(screen.getByLabelText('Log 1 bag'));

    expect(await screen.findByText('Choose the project that this was used on.')).toBeOnTheScreen();
    expect(listBodies(phone, 'POST', '/stock-movements')).toEqual([]);
  });

  test('usage needs no project while Projects is off', async () => {
    const phone = await createStockPhone([cement], { modules: ['inventory'] });
    await openLogSheet(phone, '1');

    fireEvent.press(screen.getByLabelText('Log 1 bag'));

    await screen.findByText('Logged 1 bag');
    expect(listBodies(phone, 'POST', '/stock-movements')).toMatchObject([{ kind: 'used', projectId: null }]);
  });

  test('a quantity above the stock says what is left and disables the button', async () => {
    await openLogSheet(await createStockPhone([cement]), '11');

    expect(await screen.findByText('Only 10 bags left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Log 11 bags')).toBeDisabled();
  });

  test('crossing the minimum is announced before saving', async () => {
    await openLogSheet(await createStockPhone([cement]), '5');

    fireEvent.press(screen.getByLabelText('One more'));

    expect(
      await screen.findByText('That is under the minimum of 5, so managers will be notified.'),
    ).toBeOnTheScreen();
  });

  test('a refusal keeps the input and shows what is left', async () => {
    const phone = await createStockPhone([cement]);
    const message = 'Not enough Cement: only 4 bags left.';
    phone.api.on(
      'POST /stock-movements',
      refuse(422, 'insufficient_stock', message, { fields: { qty: message } }),
    );
    await openLogSheet(phone, '6');

    fireEvent.press(screen.getByLabelText('Log 6 bags'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  });

  test('offline usage lowers the quantity at once', async () => {
    const phone = await createStockPhone([cement]);
    await openLogSheet(phone, '6');
    await setOnline(phone, false);

    fireEvent.press(screen.getByLabelText('Log 6 bags'));

    expect(await screen.findByText('4 bags')).toBeOnTheScreen();
    expect(screen.getByText('Low stock')).toBeOnTheScreen();
    expect(screen.getByText('To sync')).toBeOnTheScreen();
  });

  test('usage whose response is lost is sent again with the same ID', async () => {
    const phone = await createStockPhone([cement]);
    const responses = [NO_RESPONSE];
    phone.api.on('POST /stock-movements', ({ body }) => responses.shift() ?? body);
    await openLogSheet(phone, '3');

    fireEvent.press(screen.getByLabelText('Log 3 bags'));

    await waitFor(() => expect(listBodies(phone, 'POST', '/stock-movements')).toHaveLength(2));
    const [first, retry] = listBodies(phone, 'POST', '/stock-movements');
    expect(retry).toEqual(first);
  });

  test('Undo cancels the movement', async () => {
    const phone = await createStockPhone([cement]);
    await openLogSheet(phone, '3');
    fireEvent.press(screen.getByLabelText('Log 3 bags'));

    fireEvent.press(await screen.findByText('Undo'));

    await waitFor(() =>
      expect(listBodies(phone, 'PATCH')).toMatchObject([{ qty: '0', previousValues: { qty: '3' } }]),
    );
  });
});

describe('history', () => {
  test('a corrected movement shows its original quantity', async () => {
    const phone = await createStockPhone([cement]);
    phone.api.seed('/stock-movements', [buildMovement({ originalKind: 'out', originalQty: '40' })]);

    await renderApp(phone, 'MaterialDetail', { id: cement.id });

    expect(await screen.findByText(/Corrected, was −40/)).toBeOnTheScreen();
  });

  test('offline, a history that was never loaded is not shown as empty', async () => {
    const phone = await createStockPhone([cement]);
    await renderApp(phone, 'Materials');
    await screen.findByText('Cement');
    await setOnline(phone, false);

    fireEvent.press(screen.getByText('Cement'));

    expect(await screen.findByText('Earlier entries need signal')).toBeOnTheScreen();
    expect(screen.queryByText('No movements yet')).toBeNull();
  });

  test('an employee can open only their own movement', async () => {
    const phone = await createStockPhone([cement]);
    phone.api.seed('/stock-movements', [
      buildMovement({ memberId: phone.member.id }),
      buildMovement({ kind: 'in' }),
    ]);

    await renderApp(phone, 'MaterialDetail', { id: cement.id });

    expect(await screen.findByRole('button', { name: /Stock out/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Stock in/ })).toBeNull();
  });

  test('a correction previews only the difference', async () => {
    const phone = await createStockPhone([cement]);
    phone.api.seed('/stock-movements', [buildMovement({ memberId: phone.member.id })]);
    await renderApp(phone, 'MaterialDetail', { id: cement.id });
    fireEvent.press(await screen.findByText('Stock out'));

    fireEvent.changeText(await screen.findByLabelText('Quantity'), '1');

    expect(await screen.findByText('This makes 13 bags')).toBeOnTheScreen();
  });
});

test('a stock count shows the difference and sends the counted quantity', async () => {
  const phone = await createStockPhone([cement], { role: 'manager' });
  await renderApp(phone, 'MaterialDetail', { id: cement.id });
  fireEvent.press(await screen.findByText('Count stock'));
  fireEvent.changeText(await screen.findByLabelText('Counted quantity'), '7');
  await screen.findByText('3 bags missing');

  fireEvent.press(screen.getByLabelText('Save count'));

  await screen.findByText('Counted 7 bags');
  expect(listBodies(phone, 'POST', '/stock-counts')).toMatchObject([
    { materialId: cement.id, countedQuantity: '7' },
  ]);
});

test('a used-up material can be archived', async () => {
  const material = buildMaterial({ quantity: '0', lowStock: true });
  const phone = await createStockPhone([material], { role: 'manager' });
  await renderApp(phone, 'MaterialDetail', { id: material.id });
  fireEvent.press(await screen.findByLabelText('More actions'));

  fireEvent.press(await screen.findByText('Archive material'));

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
  await waitFor(() => expect(listBodies(phone, 'PATCH')).toMatchObject([{ archived: true }]));
});
