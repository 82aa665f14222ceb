import { useStore } from 'zustand';

import { useAccount } from '../services/scopes';
import type { OutboxEntry } from './outboxEntry';

export type SyncState = 'synced' | 'pending' | 'failed';

function getSyncState(entries: OutboxEntry[]): SyncState {
  if (entries.length === 0) return 'synced';
  return entries.every((entry) => entry.state === 'pending') ? 'pending' : 'failed';
}

/** The state of the outbox entries of `documentKeys`, or of the whole outbox. */
export function useSyncState(documentKeys?: string[]): { state: SyncState; retry: () => void } {
  const { outbox } = useAccount();
  const isIncluded = (entry: OutboxEntry): boolean =>
    documentKeys?.includes(entry.documentKey) ?? true;
  const state = useStore(outbox.store, ({ records }) =>
    getSyncState([...records.values()].filter(isIncluded)),
  );
  return { state, retry: () => outbox.retry(outbox.listEntries().filter(isIncluded)) };
}
