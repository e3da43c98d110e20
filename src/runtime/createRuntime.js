import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApiClient } from '../api/apiClient';
import { createHttpClient } from '../api/httpClient';
import { createLiveConnection } from '../api/liveConnection';
import { createQueryClient } from '../api/queryClient';
import { createCacheStorage } from '../offline/cacheStorage';
import { createChangeStore } from '../offline/changeStore';
import { createQueue } from '../offline/queue';
import { createStore } from '../store/createStore';
import { connectivityChanged } from '../store/networkSlice';
import { createClock } from './clock';
import { createSession } from './session';

/** Builds the long-lived objects of the app on top of the `services` that the entry point passed in. */
export function createRuntime(services) {
  const store = createStore();
  const queryClient = createQueryClient();
  const clock = createClock();
  const cacheStorage = createCacheStorage(queryClient);
  const changeStore = createChangeStore({ store, cacheStorage });
  const sendRequest = createHttpClient(services, clock);
  const session = createSession({
    secureStore: services.secureStore,
    sendRequest,
    store,
    queryClient,
    cacheStorage,
    changeStore,
  });
  const api = createApiClient(sendRequest, session);
  const queue = createQueue({
    api,
    queryClient,
    store,
    changeStore,
    clock,
    createId: services.crypto.createId,
  });
  const live = createLiveConnection({ services, session, store });

  /** Restores the stored session and follows the phone's state. Returns the function that stops it. */
  function start() {
    const stopCacheStorage = cacheStorage.start();
    const unsubscribeNetwork = services.network.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      store.dispatch(connectivityChanged(isOnline));
    });
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    clock.restore().finally(session.restore);
    return () => {
      stopCacheStorage();
      unsubscribeNetwork();
      appStateSubscription.remove();
      queue.stop();
    };
  }

  return { services, store, queryClient, clock, session, api, queue, live, start };
}
