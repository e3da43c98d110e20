import { createSlice } from '@reduxjs/toolkit';

const signedOutState = { status: 'signedOut', member: null, company: null, siteDisplay: null };

/** `status` is `restoring`, `signedOut`, `signedIn` or `siteDisplay`. Tokens are not in the store. */
export const authSlice = createSlice({
  name: 'auth',
  initialState: { ...signedOutState, status: 'restoring' },
  reducers: {
    profileReceived: (state, { payload: { member, company } }) => ({
      ...signedOutState,
      status: 'signedIn',
      member,
      company,
    }),
    signedOut: () => signedOutState,
    siteDisplayEntered: (state, { payload }) => ({
      ...signedOutState,
      status: 'siteDisplay',
      siteDisplay: payload,
    }),
  },
});

export const { profileReceived, signedOut, siteDisplayEntered } = authSlice.actions;
