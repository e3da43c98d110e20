import { createSlice } from '@reduxjs/toolkit';

import { signedOut, siteDisplayEntered } from './authSlice';

/** The signed-in member's changes, oldest first. `src/offline/queueStorage.js` holds the durable copy. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    queueLoaded: (state, { payload }) => payload,
    changeStored(state, { payload }) {
      const index = state.findIndex((change) => change.sequence >= payload.sequence);
      if (index === -1) state.push(payload);
      else state.splice(index, state[index].id === payload.id ? 1 : 0, payload);
    },
    changesRemoved: (state, { payload }) => state.filter((change) => !payload.includes(change.id)),
  },
  extraReducers(builder) {
    builder.addCase(signedOut, () => []).addCase(siteDisplayEntered, () => []);
  },
});

export const { queueLoaded, changeStored, changesRemoved } = queueSlice.actions;
