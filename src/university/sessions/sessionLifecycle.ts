import type { Connection } from '@belfry/core/model/connection';

import { presentPush } from '../../notifications/pushDelivery';
import type { AccountScope } from '../../services/scopes';
import { listConnectedPortals, type ConnectedPortal } from '../connectedPortal';
import {
  findLocalState,
  isStillConnected,
  NO_IMPORT_ATTEMPT,
  updateLocalState,
  updateSyncedState,
} from './portalStates';
import { readStoredSession, writeStoredSession, type StoredSession } from './storedSessions';

export interface VerifiedSession extends StoredSession {
  idleTimeoutMs: number | null;
}

function getExpiryPushId(connection: Connection): string {
  return `session_expired_${connection.id}`;
}

function hasExpiredPortal(account: AccountScope, connection: Connection): boolean {
  return listConnectedPortals(connection).some(
    (target) => findLocalState(account, target)?.isExpired,
  );
}

export function setSessionExpiry(
  account: AccountScope,
  target: ConnectedPortal,
  sessionExpiresAt: number | null,
): void {
  updateLocalState(account, target, { isExpired: false, sessionExpiresAt });
  updateSyncedState(account, target, { status: 'active', sessionExpiresAt });
}

/** Follows a request that the portal accepted, which restarted its idle timer. */
export function extendSession(account: AccountScope, target: ConnectedPortal): void {
  const idleTimeoutMs = findLocalState(account, target)?.idleTimeoutMs ?? null;
  const nowMs = account.services.clock.getNowMs();
  setSessionExpiry(account, target, idleTimeoutMs === null ? null : nowMs + idleTimeoutMs);
}

export async function activateSession(
  account: AccountScope,
  target: ConnectedPortal,
  { idleTimeoutMs, ...stored }: VerifiedSession,
): Promise<void> {
  const wasExpired = findLocalState(account, target)?.isExpired ?? false;
  await writeStoredSession(account, target, stored);
  updateLocalState(account, target, { idleTimeoutMs, ...(wasExpired ? NO_IMPORT_ATTEMPT : {}) });
  extendSession(account, target);
  if (wasExpired && !hasExpiredPortal(account, target.connection)) {
    await account.services.localNotifications.remove(getExpiryPushId(target.connection));
  }
}

/** Activates a session that the browser obtained by itself, and keeps the stored feed URL. */
export async function replaceSession(
  account: AccountScope,
  target: ConnectedPortal,
  verified: VerifiedSession,
): Promise<void> {
  const feedUrl = (await readStoredSession(account, target))?.session.values.feedUrl;
  const values = { ...verified.session.values, ...(feedUrl === undefined ? {} : { feedUrl }) };
  await activateSession(account, target, { ...verified, session: { ...verified.session, values } });
}

/** The portals of a university tend to expire together, so only the first one sends a push. */
export function expireSession(account: AccountScope, target: ConnectedPortal): void {
  if (!isStillConnected(account, target)) return;
  const { connection } = target;
  const wasAnnounced = hasExpiredPortal(account, connection);
  updateLocalState(account, target, { isExpired: true });
  updateSyncedState(account, target, { status: 'expired' });
  if (wasAnnounced) return;
  presentPush(account, {
    type: 'session_expired',
    id: getExpiryPushId(connection),
    connectionId: connection.id,
    institutionName: connection.institution.name,
  });
}
