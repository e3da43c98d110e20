import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`);
}
const services = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
