import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'clock';
const SAVE_INTERVAL_MS = 60_000;
const SAVE_OFFSET_CHANGE_MS = 1000;

/** The server's time as well as the phone can know it. Times are Unix milliseconds. */
export function createClock() {
  let state = { offset: 0, latestServerTime: 0 };
  let savedState = state;

  async function restore() {
    state = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? state;
    savedState = state;
  }

  // The server read its clock between `sentAt` and now, which bounds the offset. Moving the offset
  // only into those bounds keeps a slow response from spoiling a good estimate.
  function recordServerTime(serverTime, sentAt) {
    if (!serverTime) return;
    const offset = Math.min(Math.max(state.offset, serverTime - Date.now()), serverTime - sentAt);
    state = { offset, latestServerTime: serverTime };
    const hasOffsetMoved = Math.abs(offset - savedState.offset) > SAVE_OFFSET_CHANGE_MS;
    if (hasOffsetMoved || serverTime - savedState.latestServerTime > SAVE_INTERVAL_MS) {
      savedState = state;
      // If this write fails, the next response corrects the clock again.
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => {});
    }
  }

  const getNow = () => Math.max(Date.now() + state.offset, state.latestServerTime);

  return { restore, recordServerTime, getNow };
}
