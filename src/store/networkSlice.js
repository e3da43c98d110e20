import { createSlice } from '@reduxjs/toolkit';

/** `isLive` is true while the WebSocket is connected. */
export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true, isLive: false },
  reducers: {
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
    },
    liveConnectionChanged(state, { payload }) {
      state.isLive = payload;
    },
  },
});

export const { connectivityChanged, liveConnectionChanged } = networkSlice.actions;
