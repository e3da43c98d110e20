import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../api/ApiError';
import { profileReceived, signedOut, siteDisplayEntered } from '../store/authSlice';

const TOKENS_KEY = 'tokens';
const SITE_DISPLAY_KEY = 'siteDisplay';
const PROFILE_KEY = 'profile';

const getPermissions = ({ member, company }) =>
  JSON.stringify([member.role, company.modules, company.timeZone]);

/** Owns who is signed in. Tokens live in the secure store, and the profile in AsyncStorage. */
export function createSession({ secureStore, sendRequest, store, queryClient, cacheStorage, changeStore }) {
  let tokens = null;
  let pendingRefresh = null;

  async function saveTokens({ accessToken, refreshToken }) {
    tokens = { accessToken, refreshToken };
    await secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  /** Opens the stored session without the network. */
  async function restore() {
    // An entry that cannot be decrypted, as after a restored backup, counts as absent.
    const readSecret = async (key) => JSON.parse(await secureStore.getItem(key).catch(() => null));
    const [siteDisplay, storedTokens, profileJson] = await Promise.all([
      readSecret(SITE_DISPLAY_KEY),
      readSecret(TOKENS_KEY),
      AsyncStorage.getItem(PROFILE_KEY),
    ]);
    if (siteDisplay) return store.dispatch(siteDisplayEntered(siteDisplay));
    if (!storedTokens || !profileJson) return store.dispatch(signedOut());
    const profile = JSON.parse(profileJson);
    tokens = storedTokens;
    await Promise.all([
      changeStore.load(profile.member.id),
      cacheStorage.restore().catch(cacheStorage.clear),
    ]);
    return store.dispatch(profileReceived(profile));
  }

  /** Takes the response of sign-in or sign-up. */
  async function signIn({ member, company, ...issuedTokens }) {
    queryClient.clear();
    await cacheStorage.clear();
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ member, company }));
    await saveTokens(issuedTokens);
    await changeStore.load(member.id);
    store.dispatch(profileReceived({ member, company }));
  }

  /** Takes the response of `GET /me`. */
  async function updateProfile(profile) {
    const current = store.getState().auth;
    if (current.member?.id !== profile.member.id) return;
    store.dispatch(profileReceived(profile));
    // Cached answers can hold, or lack, fields that depend on the role and the modules.
    if (getPermissions(current) !== getPermissions(profile)) {
      queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'profile' });
      await cacheStorage.clear();
    }
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
  }

  /** Forgets the member and the cache. Unsent changes stay in storage for the member's next sign-in. */
  async function clearSession(action) {
    tokens = null;
    store.dispatch(action);
    queryClient.clear();
    await Promise.all([
      secureStore.removeItem(TOKENS_KEY),
      AsyncStorage.removeItem(PROFILE_KEY),
      cacheStorage.clear(),
    ]);
  }

  async function endSession(action) {
    if (tokens) {
      // Signing out must work offline. The phone then only forgets the token, which expires by itself.
      sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken: tokens.refreshToken } }).catch(
        () => {},
      );
    }
    await clearSession(action);
  }

  async function requestNewTokens() {
    const used = tokens;
    try {
      const issued = await sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: used.refreshToken },
      });
      if (tokens !== used) throw new ApiError(401);
      await saveTokens(issued);
      return issued.accessToken;
    } catch (error) {
      if (error.status === 401 && tokens === used) await clearSession(signedOut());
      // The caller's own request was not judged, so no failure here may look like its refusal.
      throw error.isOutage ? error : new ApiError(503);
    }
  }

  /** Returns a token that is newer than `expiredToken`. Concurrent callers share one request. */
  async function refreshAccessToken(expiredToken) {
    if (!tokens) throw new ApiError(401);
    if (tokens.accessToken !== expiredToken) return tokens.accessToken;
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Signs out and keeps only `siteDisplay`, which the app then shows, also after a restart. */
  async function enterSiteDisplay(siteDisplay) {
    await secureStore.setItem(SITE_DISPLAY_KEY, JSON.stringify(siteDisplay));
    await endSession(siteDisplayEntered(siteDisplay));
  }

  async function leaveSiteDisplay() {
    await secureStore.removeItem(SITE_DISPLAY_KEY);
    store.dispatch(signedOut());
  }

  return {
    restore,
    signIn,
    signOut: () => endSession(signedOut()),
    updateProfile,
    refreshAccessToken,
    enterSiteDisplay,
    leaveSiteDisplay,
    getAccessToken: () => tokens?.accessToken,
    getMemberId: () => store.getState().auth.member?.id,
  };
}
