import { z } from 'zod';
import { useStore } from 'zustand';

import { memoizeByScope, useDevice, type DeviceScope } from '../../services/scopes';
import { createValueStore } from '../../storage/createValueStore';
import { useEntries, type AuthEntry } from '../vault/entries';

const getReminderStore = memoizeByScope((device: DeviceScope) =>
  createValueStore(device.storage, {
    key: 'backupReminder',
    schema: z.object({ dismissedEntryIds: z.array(z.string()) }),
    initialState: { dismissedEntryIds: [] },
  }),
);

/** The reminder returns when an entry other than `entries` is added. */
export function dismissBackupReminder(device: DeviceScope, entries: AuthEntry[]): void {
  getReminderStore(device).setState(({ dismissedEntryIds }) => ({
    dismissedEntryIds: [...new Set([...dismissedEntryIds, ...entries.map((entry) => entry.id)])],
  }));
}

export function useNeedsBackupReminder(): boolean {
  const { dismissedEntryIds } = useStore(getReminderStore(useDevice()));
  return useEntries().some((entry) => !dismissedEntryIds.includes(entry.id));
}
