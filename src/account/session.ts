import { QueryClient } from '@tanstack/react-query';
import { signOut as signOutOfFirebase } from 'firebase/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { removeDraftFiles } from '../discussions/composer/draftAttachments';
import { memoizeByScope, type AccountScope, type DeviceScope } from '../services/scopes';
import { createRecordStore } from '../storage/createRecordStore';
import { createValueStore } from '../storage/createValueStore';
import { ScopedStorage } from '../storage/ScopedStorage';
import { Outbox } from '../sync/Outbox';
import { removeSessionKey } from '../university/sessions/sessionKey';

/** Firebase Auth restores its user only after a network request, so the app stores the id itself. */
const getSignedInUserStore = memoizeByScope((device: DeviceScope) =>
  createValueStore(device.storage, {
    key: 'signedInUser',
    schema: z.object({ userId: z.string().nullable() }),
    initialState: { userId: null },
  }),
);

export const getSessionStore = memoizeByScope((_device: DeviceScope) =>
  createStore<{ account: AccountScope | null }>(() => ({ account: null })),
);

/** The students who are signed out and whose records are still on this phone. */
export const getRetainedAccountStore = memoizeByScope((device: DeviceScope) =>
  createRecordStore(device.storage, {
    name: 'retainedAccounts',
    schema: z.object({ id: z.string() }),
  }),
);

export async function loadAccount(device: DeviceScope, userId: string): Promise<AccountScope> {
  const { services } = device;
  const storage = await ScopedStorage.open(services, `account/${userId}/`);
  return {
    userId,
    device,
    services,
    storage,
    outbox: new Outbox(services, storage),
    queryClient: new QueryClient({
      // A query without a network fails with a message and Retry, instead of pausing.
      defaultOptions: {
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      },
    }),
    signOutHandlers: [],
  };
}

export async function openAccount(device: DeviceScope, userId: string): Promise<void> {
  const account = await loadAccount(device, userId);
  getRetainedAccountStore(device).removeRecords([userId]);
  getSignedInUserStore(device).setState({ userId });
  getSessionStore(device).setState({ account });
}

export async function restoreAccount(device: DeviceScope): Promise<void> {
  const { userId } = getSignedInUserStore(device).getState();
  if (userId !== null) await openAccount(device, userId);
}

/** Removes the account's records, and the key and the files that they refer to. */
export async function removeStoredAccount(account: AccountScope): Promise<void> {
  await Promise.all([account.storage.clear(), removeSessionKey(account)]);
  removeDraftFiles(account);
}

/** With `keepsStorage`, unsent changes are sent after the same student's next sign-in. */
export async function closeAccount(
  device: DeviceScope,
  options: { keepsStorage: boolean },
): Promise<void> {
  const { firebase, logger } = device.services;
  const { account } = getSessionStore(device).getState();
  if (account === null) return;
  getSessionStore(device).setState({ account: null });
  getSignedInUserStore(device).setState({ userId: null });
  if (options.keepsStorage) getRetainedAccountStore(device).putRecords([{ id: account.userId }]);

  const results = await Promise.allSettled([
    signOutOfFirebase(firebase.auth),
    options.keepsStorage ? account.storage.close() : removeStoredAccount(account),
    ...account.signOutHandlers.map((handleSignOut) => handleSignOut()),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') logger.logError('A sign-out step failed', result.reason);
  }
}

/** Removes the account's data, cookies, reminders and widget content from the phone. */
export function signOut(device: DeviceScope): Promise<void> {
  return closeAccount(device, { keepsStorage: false });
}
