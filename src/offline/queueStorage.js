import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stored with each change. A release that alters the shape raises it and upgrades in `loadChanges`. */
export const QUEUE_FORMAT_VERSION = 1;

// Each change has its own key, so a long queue never meets Android's size limit for one entry.
const getMemberPrefix = (memberId) => `queue/${memberId}/`;
const getKey = (change) => getMemberPrefix(change.memberId) + change.id;

export async function loadChanges(memberId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getMemberPrefix(memberId)));
  const entries = await AsyncStorage.multiGet(keys);
  return entries
    .map(([, json]) => JSON.parse(json))
    .sort((first, second) => first.sequence - second.sequence);
}

/** If storage is full, `freeSpace` gives up the cache, which can be loaded again, for the change. */
export async function saveChange(change, freeSpace) {
  const write = () => AsyncStorage.setItem(getKey(change), JSON.stringify(change));
  try {
    await write();
  } catch {
    await freeSpace();
    await write();
  }
}

export function deleteChange(change) {
  return AsyncStorage.removeItem(getKey(change));
}
