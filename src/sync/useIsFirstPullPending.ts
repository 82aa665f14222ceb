import type { SyncedRecord } from '@belfry/core/model/syncedRecord';
import { useStore } from 'zustand';

import type { SyncedCollection } from './SyncedCollection';
import { useIsOnline } from './useIsOnline';

/** True while an empty `collection` on a new phone may still receive records from the server. */
export function useIsFirstPullPending<Value extends SyncedRecord>(
  collection: SyncedCollection<Value>,
): boolean {
  const isOnline = useIsOnline();
  return useStore(collection.listenerState, (state) => state.isFirstPullPending) && isOnline;
}
