// AsyncStorage, seen as one account's folder. Keys are `whb:<format>:<account>:<key>`.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise it only with a step in `openAccount` that moves the earlier format's keys, and a test of that step. */
const FORMAT = 1;
const ROOT = `whb:${FORMAT}:`;

export function accountDisk(accountId, storage = AsyncStorage) {
  const prefix = `${ROOT}${accountId}:`;
  const keys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  // AsyncStorage refuses an empty batch.
  const remove = async (names) => names.length > 0 && storage.multiRemove(names.map((key) => prefix + key));

  return {
    keys,
    remove,
    /** This account's name for a raw storage key, or '' if it is not this account's. */
    nameOf: (rawKey) => (rawKey.startsWith(prefix) ? rawKey.slice(prefix.length) : ''),
    get: (key) => storage.getItem(prefix + key),
    getMany: async (names) =>
      names.length === 0 ? [] : (await storage.multiGet(names.map((key) => prefix + key))).map(([, value]) => value),
    set: (key, value) => storage.setItem(prefix + key, value),
    setMany: async (pairs) => pairs.length > 0 && storage.multiSet(pairs.map(([key, value]) => [prefix + key, value])),
    removeWhere: async (test) => remove((await keys()).filter(test)),
  };
}

/** Clears what other accounts left behind, except changes that they have yet to send. */
export async function clearOtherAccounts(accountId) {
  const stale = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${accountId}:`) && !key.includes(':outbox:'),
  );
  if (stale.length > 0) await AsyncStorage.multiRemove(stale);
}
