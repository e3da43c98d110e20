import AsyncStorage from '@react-native-async-storage/async-storage';

import { ALL_MODULES, buildRecord } from './contract';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

const createdApis = [];

afterEach(() => {
  expect(createdApis.splice(0).flatMap((api) => api.contractErrors)).toEqual([]);
});

/** Returns a fake `api` and `services`, with the stored session of `member` unless `isSignedIn` is false. */
export async function createPhone({ role = 'employee', modules = ALL_MODULES, isSignedIn = true } = {}) {
  const api = createFakeApi();
  const services = createFakeServices(api);
  const member = buildRecord('Member', {
    name: 'Test Member',
    email: 'member@example.com',
    role,
    active: true,
  });
  const company = buildRecord('Company', {
    name: 'Test Company',
    modules,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    leaveDaysPerYear: 20,
  });
  createdApis.push(api);
  api.on('GET /me', () => ({ member, company }));
  api.seed('/members', [member]);
  if (isSignedIn) {
    await services.secureStore.setItem(
      'tokens',
      JSON.stringify({ accessToken: 'access-1', refreshToken: 'refresh-1' }),
    );
    await AsyncStorage.setItem('profile', JSON.stringify({ member, company }));
  }
  return { api, services, member, company };
}
