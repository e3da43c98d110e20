import { createHash, randomUUID } from 'node:crypto';
import { TextInput, View } from 'react-native';

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

const createMocks = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));

/** The tests' counterpart of `createDeviceServices`. Fire the `code` event on the test ID "scanner" to scan. */
export function createFakeServices(api) {
  const sockets = [];
  const grantedPermission = [{ granted: true, status: 'granted', canAskAgain: true }, jest.fn(), jest.fn()];
  return {
    apiUrl: 'https://api.example',
    httpAdapter: api.adapter,
    sockets,
    WebSocket: class {
      constructor() {
        sockets.push(this);
      }
      send() {}
      close() {}
    },
    SheetTextInput: TextInput,
    camera: {
      Scanner: (props) => <View testID="scanner" {...props} />,
      usePermission: () => grantedPermission,
    },
    crypto: {
      createId: randomUUID,
      digestSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
    },
    documentPicker: createMocks('pickFile'),
    haptics: createMocks('signalSuccess', 'signalError', 'signalImpact', 'signalSelection'),
    linking: createMocks('openSettings', 'openUrl'),
    locale: { getTimeZone: () => 'Europe/Berlin', getCurrency: () => 'EUR', getDecimalSeparator: () => '.' },
    network: createNetwork(),
    screenReader: { useIsEnabled: () => false },
    secureStore: createSecureStore(),
    sharing: createMocks('shareFile', 'shareText'),
  };
}
