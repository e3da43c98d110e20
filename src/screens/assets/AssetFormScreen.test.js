import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

test('an asset is not saved without a name', async () => {
  const phone = await createPhone({ role: 'manager' });
  await renderApp(phone, 'AssetForm');

  fireEvent.press(await screen.findByLabelText('Save'));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(phone.api.listRequests('POST', '/assets')).toEqual([]);
});

test('an edit sends only the changed field', async () => {
  const phone = await createPhone({ role: 'manager' });
  const truck = buildRecord('Asset', { name: 'Truck', tag: 'NG21 TPR' });
  phone.api.seed('/assets', [truck]);
  await renderApp(phone, 'AssetForm', { id: truck.id });
  fireEvent.changeText(await screen.findByDisplayValue('NG21 TPR'), ' ');

  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() => expect(phone.api.listRequests('PATCH')).toHaveLength(1));
  expect(phone.api.listRequests('PATCH')[0].body).toEqual({
    tag: null,
    previousValues: { tag: 'NG21 TPR' },
    updatedAt: expect.any(String),
  });
});
