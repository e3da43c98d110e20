import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { authSlice } from './authSlice';
import { networkSlice } from './networkSlice';
import { queueSlice } from './queueSlice';

export function createStore() {
  return configureStore({
    reducer: combineSlices(authSlice, networkSlice, queueSlice),
    // These development checks walk the whole queue on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
