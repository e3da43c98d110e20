import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** "Online" means that the API answers. By default NetInfo would probe a Google host instead. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    /** Calls `onChange(isOnline)` now and on every change. Returns the function that unsubscribes. */
    subscribe(onChange) {
      const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
        onChange(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS reports no change that happened while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') NetInfo.refresh();
      });
      return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
