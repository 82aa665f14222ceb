import type { PortalState } from '@belfry/core/model/connection';
import { epochMsSchema } from '@belfry/core/model/primitives';
import type { PortalFailure } from '@belfry/core/portal/PortalError';
import { z } from 'zod';

import { getSessionStore } from '../../account/session';
import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { createRecordStore } from '../../storage/createRecordStore';
import { getPortalKey, type ConnectedPortal } from '../connectedPortal';
import { getConnectionCollection } from '../connectionCollection';

/** This phone's session with one portal. Each phone has its own, so it is not synced. */
const localPortalStateSchema = z.object({
  /** The result of `getPortalKey`. */
  id: z.string(),
  connectionId: z.string(),
  encryptedSession: z.string(),
  /** A feed URL needs no cookies, so it outlives the browser session. */
  hasFeedUrl: z.boolean(),
  isExpired: z.boolean(),
  idleTimeoutMs: z.number().nullable(),
  sessionExpiresAt: epochMsSchema.nullable(),
  lastImportAttemptAt: epochMsSchema.nullable(),
  importFailure: z.custom<PortalFailure>((value) => typeof value === 'string').nullable(),
  /** Consecutive failed imports. */
  importFailureCount: z.int(),
});
export type LocalPortalState = z.infer<typeof localPortalStateSchema>;

export const NO_IMPORT_ATTEMPT = {
  lastImportAttemptAt: null,
  importFailure: null,
  importFailureCount: 0,
};

export const getLocalStateStore = memoizeByScope((account: AccountScope) =>
  createRecordStore(account.storage, { name: 'portalStates', schema: localPortalStateSchema }),
);

export function findLocalState(
  account: AccountScope,
  target: ConnectedPortal,
): LocalPortalState | undefined {
  return getLocalStateStore(account).getState().records.get(getPortalKey(target));
}

/** Does nothing when this phone has no session with the portal. */
export function updateLocalState(
  account: AccountScope,
  target: ConnectedPortal,
  changes: Partial<LocalPortalState>,
): void {
  const state = findLocalState(account, target);
  if (state !== undefined) getLocalStateStore(account).putRecords([{ ...state, ...changes }]);
}

/** False after a removal or a sign-out, either of which can happen during a request. */
export function isStillConnected(account: AccountScope, { connection }: ConnectedPortal): boolean {
  const isSignedIn = getSessionStore(account.device).getState().account === account;
  return isSignedIn && getConnectionCollection(account).find(connection.id)?.deleted === false;
}

/** Writes the whole entry, because another phone can have removed it. */
export function updateSyncedState(
  account: AccountScope,
  target: ConnectedPortal,
  changes: Partial<PortalState>,
): void {
  if (!isStillConnected(account, target)) return;
  const { connection, portal } = target;
  const connections = getConnectionCollection(account);
  const state: PortalState = {
    status: 'active',
    sessionExpiresAt: null,
    lastImportAt: null,
    ...connections.find(connection.id)?.portals[portal.kind],
    ...changes,
  };
  connections.update(connection.id, { [`portals.${portal.kind}`]: state });
}
