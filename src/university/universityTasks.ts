import type { Unsubscribe } from '@belfry/core/model/primitives';

import { combineUnsubscribes } from '../services/combineUnsubscribes';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope, AccountTask } from '../services/scopes';
import { watchInstitutions } from './connect/institutions';
import { listConnectedPortals } from './connectedPortal';
import { getConnectionCollection, listConnections } from './connectionCollection';
import { startImportScheduler } from './imports/startImportScheduler';
import { getLocalStateStore } from './sessions/portalStates';
import { cancelSilentSignIn } from './sessions/silentSignIn';
import { readStoredSession } from './sessions/storedSessions';

/** Signs this phone out of a connection that was removed on any phone. */
function watchRemovedConnections(account: AccountScope): Unsubscribe {
  const { browserCookies, logger } = account.services;
  const stateStore = getLocalStateStore(account);
  return getConnectionCollection(account).store.subscribe(({ records }) => {
    const removedStates = [...stateStore.getState().records.values()].filter(
      ({ connectionId }) => records.get(connectionId)?.deleted,
    );
    if (removedStates.length === 0) return;
    stateStore.removeRecords(removedStates.map(({ id }) => id));
    // The identity provider's hosts are unknown. Other portals' cookies are restored when needed.
    runInBackground(logger, 'Clearing cookies', browserCookies.clearCookies());
  });
}

function openSessions(account: AccountScope): Unsubscribe {
  const { browserCookies, logger } = account.services;
  account.signOutHandlers.push(browserCookies.clearCookies);
  // Reading removes a session that can no longer be decrypted, so that the app asks for a sign-in.
  for (const target of listConnections(account).flatMap(listConnectedPortals)) {
    runInBackground(logger, 'Reading a session', readStoredSession(account, target));
  }
  return combineUnsubscribes([
    // A suspended page makes no progress, and would look as if it waited for the student.
    account.services.appState.subscribe(({ status }) => {
      if (status === 'background') cancelSilentSignIn(account);
    }),
    () => cancelSilentSignIn(account),
  ]);
}

export const universityTasks: AccountTask[] = [
  openSessions,
  watchRemovedConnections,
  watchInstitutions,
  startImportScheduler,
];
