import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMaterial, createStockPhone } from '../../../test/inventory';
import { refuse, renderApp } from '../../../test/renderApp';

async function openForm(material) {
  const phone = await createStockPhone(material ? [material] : [], { role: 'manager' });
  await renderApp(phone, 'MaterialForm', { id: material?.id });
  await screen.findByLabelText('Name');
  return phone;
}

function saveFields(textsByLabel) {
  Object.entries(textsByLabel).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  fireEvent.press(screen.getByLabelText('Save'));
}

test('decimal commas are saved as decimal points', async () => {
  const phone = await openForm();

  saveFields({ Name: 'Sand', Unit: 't', 'In stock now': '2,5', 'Unit cost (EUR)': '27,83' });

  await waitFor(() =>
    expect(phone.api.listRequests('POST', '/materials')).toMatchObject([
      { body: { quantity: '2.5', unitCost: '27.83', minQuantity: '0' } },
    ]),
  );
});

test('saving a second time leaves the numbers as they are', async () => {
  const phone = await openForm(buildMaterial({ minQuantity: '2.5', unitCost: '27.83' }));

  saveFields({ Name: 'Sharp sand', 'Unit cost (EUR)': '27,83' });

  await waitFor(() => expect(phone.api.listRequests('PATCH')).toHaveLength(1));
  expect(phone.api.listRequests('PATCH')[0].body).toEqual({
    name: 'Sharp sand',
    previousValues: { name: 'Cement' },
    updatedAt: expect.any(String),
  });
});

test('an invalid number is explained beside its field', async () => {
  const phone = await openForm();

  saveFields({ Name: 'Sand', Unit: 't', Minimum: '1.2.3' });

  expect(await screen.findByText('Enter a number with at most 3 decimals, such as 2.5.')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST', '/materials')).toEqual([]);
});

test('a barcode that is in use keeps the form open', async () => {
  const phone = await openForm();
  const message = 'Another material already has this barcode.';
  phone.api.on('POST /materials', refuse(422, 'invalid_value', message, { fields: { barcode: message } }));

  saveFields({ Name: 'Sand', Unit: 't', Barcode: '123' });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sand');
});

test('the camera fills in the barcode', async () => {
  await openForm();
  fireEvent.press(screen.getByLabelText('Scan barcode'));

  fireEvent(await screen.findByTestId('scanner'), 'code', '4006209701068');

  await waitFor(() => expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4006209701068'));
});
