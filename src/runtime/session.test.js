import { createPhone } from '../../test/createPhone';
import { NO_RESPONSE, refuse } from '../../test/fakeApi';
import { startRuntime } from '../../test/startRuntime';

async function startWithExpiredToken(refreshHandler) {
  const phone = await createPhone();
  phone.api.on('GET /home', ({ headers }) =>
    headers.Authorization === 'Bearer access-1' ? refuse(401, 'unauthenticated') : {},
  );
  phone.api.on('POST /auth/refresh', refreshHandler);
  return { phone, runtime: await startRuntime(phone) };
}

const getStatus = (runtime) => runtime.store.getState().auth.status;

test('concurrent requests share one refresh', async () => {
  const { phone, runtime } = await startWithExpiredToken({ accessToken: 'access-2' });

  await Promise.all([runtime.api.get('/home'), runtime.api.get('/home')]);

  expect(phone.api.listRequests('POST', '/auth/refresh')).toHaveLength(1);
});

test('a 401 from the refresh route signs out', async () => {
  const { runtime } = await startWithExpiredToken(refuse(401, 'unauthenticated'));

  await expect(runtime.api.get('/home')).rejects.toMatchObject({ status: 401 });

  expect(getStatus(runtime)).toBe('signedOut');
});

test.each([
  ['no response', () => NO_RESPONSE],
  ['a 500', refuse(500, 'internal')],
  ['a 403', refuse(403, 'https_required')],
])('%s from the refresh route neither signs out nor counts as a refusal', async (_, handler) => {
  const { runtime } = await startWithExpiredToken(handler);

  await expect(runtime.api.get('/home')).rejects.toMatchObject({ isRefusal: false });

  expect(getStatus(runtime)).toBe('signedIn');
});

test('the site display returns after a restart, without the tokens', async () => {
  const phone = await createPhone({ role: 'admin' });
  await (await startRuntime(phone)).session.enterSiteDisplay({ siteName: 'Gate' });

  const restarted = await startRuntime(phone);

  expect(restarted.store.getState().auth).toMatchObject({
    status: 'siteDisplay',
    siteDisplay: { siteName: 'Gate' },
  });
  expect(await phone.services.secureStore.getItem('tokens')).toBeNull();
});
