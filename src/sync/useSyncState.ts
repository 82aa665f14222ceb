import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../services/scopes';
import type { OutboxEntry } from './outboxEntry';

type SyncState = 'synced' | 'pending' | 'failed';

function getSyncState(entries: OutboxEntry[]): SyncState {
  if (entries.length === 0) return 'synced';
  return entries.every((entry) => entry.state === 'pending') ? 'pending' : 'failed';
}

interface SyncStatus {
  state: SyncState;
  /** Changes whenever the oldest entry is acknowledged, which tells a long queue from a stalled one. */
  oldestEntryId: string | undefined;
  retry: () => void;
}

/** The state of the outbox entries of `documentKeys`, or of the whole outbox. */
export function useSyncState(documentKeys?: string[]): SyncStatus {
  const { outbox } = useAccount();
  const listEntries = (): OutboxEntry[] =>
    outbox.listEntries(documentKeys && new Set(documentKeys));
  const status = useStore(
    outbox.store,
    useShallow(() => {
      const entries = listEntries();
      return { state: getSyncState(entries), oldestEntryId: entries[0]?.id };
    }),
  );
  return { ...status, retry: () => outbox.retry(listEntries()) };
}
