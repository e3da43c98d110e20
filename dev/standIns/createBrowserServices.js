import { TextInput } from 'react-native';

import { crypto } from '../../src/services/crypto';
import { haptics } from '../../src/services/haptics';
import { locale } from '../../src/services/locale';
import { documentPicker, sharing } from './files';
import { camera } from './imageCamera';

const secureStore = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const network = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    const subscription = new AbortController();
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const linking = {
  openSettings: async () => console.info('openSettings'),
  openUrl: async (url) => console.info('openUrl', url),
};

/** The browser's counterpart of `createDeviceServices`. */
export function createBrowserServices(apiUrl) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    WebSocket,
    SheetTextInput: TextInput,
    camera,
    crypto,
    documentPicker,
    haptics,
    linking,
    locale,
    network,
    // A browser does not reveal whether a screen reader is on.
    screenReader: { useIsEnabled: () => false },
    secureStore,
    sharing,
  };
}
