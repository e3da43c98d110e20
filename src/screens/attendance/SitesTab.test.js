import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRecord, createPhone, renderApp } from '../../../test/renderApp';

const SITE = buildRecord('Site', { name: 'Riverside gate', active: true, qrSecret: 'riverside-secret' });
const OTHER_SITE = buildRecord('Site', { name: 'Main yard', active: true, qrSecret: 'yard-secret' });

async function renderSites(sites, routeName = 'Admin', params = { tab: 'sites' }) {
  const phone = await createPhone({ role: 'admin', modules: ['attendance'] });
  phone.api.seed(
    '/sites',
    sites.map((site) => ({ ...site })),
  );
  await renderApp(phone, routeName, params);
  return phone;
}

const readStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('the first site is added from the empty state', async () => {
  await renderSites([]);
  fireEvent.press(await screen.findByText('Create first site'));
  fireEvent.changeText(await screen.findByLabelText('Site name'), 'North gate');

  fireEvent.press(screen.getByText('Add site'));

  expect(await screen.findByLabelText('Show code of North gate')).toBeOnTheScreen();
});

test('a site that is switched off has no code to show', async () => {
  await renderSites([SITE]);

  fireEvent.press(await screen.findByLabelText('Riverside gate active'));

  await screen.findByText('Off · codes are refused');
  expect(screen.getByLabelText('Show code of Riverside gate')).toBeDisabled();
});

test('a secret is replaced only after confirmation', async () => {
  const phone = await renderSites([SITE]);
  const listReplacements = () => phone.api.listRequests('POST', `/sites/${SITE.id}/replace-secret`);
  fireEvent.press(await screen.findByLabelText('Edit Riverside gate'));
  fireEvent.press(await screen.findByText('Lost display? Replace secret'));
  const confirmButton = await screen.findByText('Replace secret');
  expect(listReplacements()).toEqual([]);

  fireEvent.press(confirmButton);

  await waitFor(() => expect(listReplacements()).toHaveLength(1));
});

test('a site display keeps no login and no other site’s secret', async () => {
  const phone = await renderSites([SITE, OTHER_SITE], 'SiteQr', { id: SITE.id });
  await waitFor(async () => expect(await readStorage()).toContain('yard-secret'));
  fireEvent.press(screen.getByLabelText('Use this device as the site display'));

  fireEvent.press(await screen.findByText('Sign out and show code'));

  await screen.findByLabelText('Stop site display');
  await waitFor(async () => expect(await readStorage()).not.toContain('-secret'));
  expect(await phone.services.secureStore.getItem('tokens')).toBeNull();
});
