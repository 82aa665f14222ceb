import { getImportRange } from '@belfry/core/import/getImportRange';
import type { PortalFailure } from '@belfry/core/portal/PortalError';
import { createAbortableTransport } from '@belfry/core/registration/createAbortableTransport';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { getConnector, getPortalKey, type ConnectedPortal } from '../connectedPortal';
import { getConnectionCollection } from '../connectionCollection';
import { createSerialQueue } from '../createSerialQueue';
import { runWithPortal } from '../portalSessions';
import { canWorkOnPortal, isHeldForRegistration } from '../sessions/portalHolds';
import { findLocalState, updateLocalState } from '../sessions/portalStates';
import { applySnapshot, waitForCurrentRecords, waitForFirstPulls } from './applySnapshot';
import { canImport } from './importSchedule';

/** The queued and running imports, by portal key. */
export const getPendingImportStore = memoizeByScope((_account: AccountScope) =>
  createStore<Partial<Record<string, Promise<void>>>>(() => ({})),
);

const getImportQueue = memoizeByScope((_account: AccountScope) => createSerialQueue());

export function recordImportAttempt(
  account: AccountScope,
  target: ConnectedPortal,
  failure: PortalFailure | null,
): void {
  const failureCount = findLocalState(account, target)?.importFailureCount ?? 0;
  updateLocalState(account, target, {
    lastImportAttemptAt: account.services.clock.getNowMs(),
    importFailure: failure,
    importFailureCount: failure === null ? 0 : failureCount + 1,
  });
}

async function runImport(account: AccountScope, queuedTarget: ConnectedPortal): Promise<void> {
  await waitForFirstPulls(account);
  // The pulled connection can have another portal language than the queued one.
  const connection = getConnectionCollection(account).find(queuedTarget.connection.id);
  if (connection === undefined) return;
  const target = { ...queuedTarget, connection };
  if (!canImport(findLocalState(account, target)) || !canWorkOnPortal(account, target)) return;

  const range = getImportRange(account.services.clock.getNowMs());
  const isAborted = (): boolean => isHeldForRegistration(account, target);
  const result = await runWithPortal(
    account,
    target,
    (context) => getConnector(target.portal).fetchSnapshot(context, range),
    createAbortableTransport(account.services.transport, isAborted),
  );
  if (result.ok) await waitForCurrentRecords(account);
  // A merge blocks the JavaScript thread, which would delay the registration's timers.
  if (isAborted()) return;
  // Closing the app, losing the network or opening the browser is no failure of the portal.
  if (!result.ok && !canWorkOnPortal(account, target)) return;
  if (result.ok) applySnapshot(account, target, result.value, range);
  recordImportAttempt(account, target, result.ok ? null : result.failure);
}

function queueImport(account: AccountScope, target: ConnectedPortal): Promise<void> {
  const store = getPendingImportStore(account);
  const portalKey = getPortalKey(target);
  const pendingImport =
    store.getState()[portalKey] ??
    getImportQueue(account)(() => runImport(account, target))
      .catch((error: unknown) => {
        account.services.logger.logError(`Importing from ${target.portal.kind} failed`, error);
        recordImportAttempt(account, target, 'unrecognized');
      })
      .finally(() => store.setState({ [portalKey]: undefined }));
  store.setState({ [portalKey]: pendingImport });
  return pendingImport;
}

/**
 * Imports one portal at a time, and joins an import that is already pending. Never rejects: a
 * failure is stored in the portal's local state.
 */
export async function importPortals(
  account: AccountScope,
  targets: ConnectedPortal[],
): Promise<void> {
  await Promise.all(targets.map((target) => queueImport(account, target)));
}
