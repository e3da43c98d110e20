import { act, render } from '@testing-library/react-native';

import { App } from '../src/App';
import { AREAS } from '../src/screens/areas';

export { buildRecord } from './contract';
export { createPhone } from './createPhone';
export { NO_RESPONSE, refuse } from './fakeApi';

const TAB_NAMES = AREAS.flatMap((area) => area.tabs ?? []).map((tab) => tab.name);

function getNavigationState(name, params) {
  if (!name) return undefined;
  if (TAB_NAMES.includes(name)) return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
  return { index: 1, routes: [{ name: 'Tabs' }, { name, params }] };
}

/** Starts the whole app on `phone`, at the route `routeName` if given. Render again to simulate a restart. */
export async function renderApp(phone, routeName, params) {
  const view = render(
    <App services={phone.services} initialNavigationState={getNavigationState(routeName, params)} />,
  );
  await act(async () => {});
  return view;
}

export const setOnline = (phone, isOnline) => act(async () => phone.services.network.setOnline(isOnline));

/** Delivers `message` as if it came over the WebSocket. */
export const sendLiveMessage = (phone, message) =>
  act(async () => phone.services.sockets.at(-1).onmessage({ data: JSON.stringify(message) }));
