import type { KeyValueStore, SecureStore } from '../../src/services/device';

/** A `Map` in tests, and `localStorage` in the preview. */
export interface StringMap {
  keys: () => Iterable<string>;
  get: (key: string) => string | null | undefined;
  set: (key: string, value: string) => unknown;
  delete: (key: string) => unknown;
}

export function createFakeKeyValueStore(
  values: StringMap = new Map<string, string>(),
): KeyValueStore {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createFakeSecureStore(values: StringMap = new Map<string, string>()): SecureStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store rejects the key ${key}`);
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
}
