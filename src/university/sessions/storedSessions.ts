import { portalSessionSchema } from '@belfry/core/portal/session';
import { z } from 'zod';

import type { AccountScope } from '../../services/scopes';
import { getPortalKey, type ConnectedPortal } from '../connectedPortal';
import {
  findLocalState,
  getLocalStateStore,
  isStillConnected,
  NO_IMPORT_ATTEMPT,
} from './portalStates';
import { decryptWithSessionKey, encryptWithSessionKey } from './sessionKey';

const storedSessionSchema = z.object({
  session: portalSessionSchema,
  /** What the browser needs, besides a `PortalCookie`, to restore a cookie as the portal set it. */
  cookieAttributes: z.array(
    z.object({ name: z.string(), domain: z.string().optional(), httpOnly: z.boolean() }),
  ),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** A session that can no longer be decrypted is removed, and reads as null. */
export async function readStoredSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<StoredSession | null> {
  const state = findLocalState(account, target);
  if (state === undefined) return null;
  const text = await decryptWithSessionKey(account, state.encryptedSession);
  if (text !== null) return storedSessionSchema.parse(JSON.parse(text));
  getLocalStateStore(account).removeRecords([state.id]);
  return null;
}

export async function writeStoredSession(
  account: AccountScope,
  target: ConnectedPortal,
  stored: StoredSession,
): Promise<void> {
  if (!isStillConnected(account, target)) return;
  const encryptedSession = await encryptWithSessionKey(account, JSON.stringify(stored));
  getLocalStateStore(account).putRecords([
    {
      id: getPortalKey(target),
      connectionId: target.connection.id,
      isExpired: false,
      idleTimeoutMs: null,
      sessionExpiresAt: null,
      ...NO_IMPORT_ATTEMPT,
      ...findLocalState(account, target),
      encryptedSession,
      hasFeedUrl: stored.session.values.feedUrl !== undefined,
    },
  ]);
}
