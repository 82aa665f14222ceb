import { decryptText, encryptText } from '@belfry/core/crypto/secretBox';
import { portalSessionSchema } from '@belfry/core/portal/session';
import { z } from 'zod';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { createSecureKey, readSecureKey } from '../../storage/secureKeys';
import { getPortalKey, type ConnectedPortal } from '../connectedPortal';
import { createSerialQueue } from '../createSerialQueue';
import {
  findLocalState,
  getLocalStateStore,
  isStillConnected,
  NO_IMPORT_ATTEMPT,
} from './portalStates';

const storedSessionSchema = z.object({
  session: portalSessionSchema,
  /** What the browser needs, besides a `PortalCookie`, to restore a cookie as the portal set it. */
  cookieAttributes: z.array(
    z.object({ name: z.string(), domain: z.string().optional(), httpOnly: z.boolean() }),
  ),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** Two concurrent writes must not each create a key. */
const getKeyQueue = memoizeByScope((_account: AccountScope) => createSerialQueue());

function getKeyName(account: AccountScope): string {
  return `portalSessionKey.${account.userId}`;
}

/** A session whose key is gone, as after a restored backup, is removed and reads as null. */
export function readStoredSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<StoredSession | null> {
  return getKeyQueue(account)(async () => {
    const state = findLocalState(account, target);
    if (state === undefined) return null;
    const key = await readSecureKey(account.services.secureStore, getKeyName(account));
    const text = key === null ? null : decryptText(state.encryptedSession, key);
    if (text !== null) return storedSessionSchema.parse(JSON.parse(text));
    getLocalStateStore(account).removeRecords([state.id]);
    return null;
  });
}

export function writeStoredSession(
  account: AccountScope,
  target: ConnectedPortal,
  stored: StoredSession,
): Promise<void> {
  const { secureStore } = account.services;
  return getKeyQueue(account)(async () => {
    if (!isStillConnected(account, target)) return;
    const key =
      (await readSecureKey(secureStore, getKeyName(account))) ??
      (await createSecureKey(secureStore, getKeyName(account)));
    getLocalStateStore(account).putRecords([
      {
        id: getPortalKey(target),
        connectionId: target.connection.id,
        isExpired: false,
        idleTimeoutMs: null,
        sessionExpiresAt: null,
        ...NO_IMPORT_ATTEMPT,
        ...findLocalState(account, target),
        encryptedSession: encryptText(JSON.stringify(stored), key),
        hasFeedUrl: stored.session.values.feedUrl !== undefined,
      },
    ]);
  });
}

export function removeSessionKey(account: AccountScope): Promise<void> {
  return getKeyQueue(account)(() => account.services.secureStore.removeItem(getKeyName(account)));
}
