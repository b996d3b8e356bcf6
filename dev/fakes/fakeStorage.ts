import type { KeyValueStorage, SecureStorage } from '../../src/services/storage/types';

export interface FakeStorage extends KeyValueStorage, SecureStorage {
  values: Map<string, string>;
}

export function createFakeKeyValueStorage(values = new Map<string, string>()): FakeStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key: ${key}`);
  return key;
}

/** Adds the key rule of expo-secure-store to `storage`. */
export function createFakeSecureStorage<Storage extends SecureStorage>(storage: Storage): Storage {
  return {
    ...storage,
    getItem: async (key) => storage.getItem(validateKey(key)),
    setItem: async (key, value) => storage.setItem(validateKey(key), value),
    removeItem: async (key) => storage.removeItem(validateKey(key)),
  };
}
