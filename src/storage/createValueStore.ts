import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage } from './ScopedStorage';

/** A zustand store whose whole state is stored under one key. */
export function createValueStore<State extends object>(
  storage: ScopedStorage,
  options: { key: string; schema: z.ZodType<State>; initialState: NoInfer<State> },
): StoreApi<State> {
  const { key, schema, initialState } = options;
  const store = createStore<State>(() => storage.read(key, schema) ?? initialState);
  store.subscribe(() => storage.write(key, store.getState));
  return store;
}
