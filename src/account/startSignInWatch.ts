import { checkAccountDeletionContract } from '@belfry/core/model/accountDeletion';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { onAuthStateChanged } from 'firebase/auth';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { runInBackground } from '../services/runInBackground';
import type { DeviceScope } from '../services/scopes';
import { callFunction } from '../sync/callFunction';
import { closeAccount, getRetainedAccountStore, loadAccount, removeStoredAccount } from './session';

export async function removeDeletedAccounts(device: DeviceScope): Promise<void> {
  const { services } = device;
  if (!services.network.getState().isOnline) return;
  const store = getRetainedAccountStore(device);
  for (const userId of store.getState().records.keys()) {
    const { isDeleted } = await callFunction(services, checkAccountDeletionContract, { userId });
    if (!isDeleted) continue;
    await removeStoredAccount(await loadAccount(device, userId));
    store.removeRecords([userId]);
  }
}

/**
 * Firebase ends a sign-in when the password is changed or the account is deleted elsewhere. The
 * account's records stay on the phone until the server confirms a deletion.
 */
export function startSignInWatch(device: DeviceScope): Unsubscribe {
  const { firebase, logger, network } = device.services;

  async function handleAuthState(isSignedIn: boolean): Promise<void> {
    if (!isSignedIn) await closeAccount(device, { keepsStorage: true });
    await removeDeletedAccounts(device);
  }

  return combineUnsubscribes([
    // This listener is also called once at each start.
    onAuthStateChanged(firebase.auth, (user) =>
      runInBackground(logger, 'Applying the sign-in state', handleAuthState(user !== null)),
    ),
    network.subscribe(() =>
      runInBackground(logger, 'Removing deleted accounts', removeDeletedAccounts(device)),
    ),
  ]);
}
