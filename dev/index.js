import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';

const API_PORT = 8080;

// Each branch requires its own modules, because react-native-share throws on import in a browser.
function createServices() {
  if (Platform.OS === 'web') {
    // A sheet that is sliding in from below would otherwise let the whole page scroll.
    document.getElementById('root').style.overflow = 'clip';
    const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
    return require('./standIns/createBrowserServices').createBrowserServices(apiUrl);
  }
  // The API runs on the computer from which the phone loaded this bundle.
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return require('../src/services/createDeviceServices').createDeviceServices(
    `http://${hostname}:${API_PORT}`,
  );
}

const services = createServices();

registerRootComponent(function ShiftyardDevEntryPoint() {
  return <App services={services} />;
});
