import { decryptText, encryptText } from '@belfry/core/crypto/secretBox';

import { memoizeByScope, type AccountScope } from '../../services/scopes';
import { createSecureKey, readSecureKey } from '../../storage/secureKeys';
import { createSerialQueue } from '../createSerialQueue';

/** Two concurrent encryptions must not each create a key. */
const getKeyQueue = memoizeByScope((_account: AccountScope) => createSerialQueue());

function getKeyName(account: AccountScope): string {
  return `portalSessionKey.${account.userId}`;
}

export function encryptWithSessionKey(account: AccountScope, plaintext: string): Promise<string> {
  const { secureStore } = account.services;
  return getKeyQueue(account)(async () => {
    const key = await readSecureKey(secureStore, getKeyName(account));
    return encryptText(plaintext, key ?? (await createSecureKey(secureStore, getKeyName(account))));
  });
}

/** Null when the key is gone, as after a sign-out or a restored backup. */
export function decryptWithSessionKey(
  account: AccountScope,
  encrypted: string,
): Promise<string | null> {
  return getKeyQueue(account)(async () => {
    const key = await readSecureKey(account.services.secureStore, getKeyName(account));
    return key === null ? null : decryptText(encrypted, key);
  });
}

export function removeSessionKey(account: AccountScope): Promise<void> {
  return getKeyQueue(account)(() => account.services.secureStore.removeItem(getKeyName(account)));
}
