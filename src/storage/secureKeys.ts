import { generateSecretKey } from '@belfry/core/crypto/secretBox';
import { base64 } from '@scure/base';

import type { SecureStore } from '../services/device';

export async function readSecureKey(store: SecureStore, name: string): Promise<Uint8Array | null> {
  const encodedKey = await store.getItem(name);
  return encodedKey === null ? null : base64.decode(encodedKey);
}

/** Replaces any key of that name, which makes its ciphertexts unreadable. */
export async function createSecureKey(store: SecureStore, name: string): Promise<Uint8Array> {
  const key = generateSecretKey();
  await store.setItem(name, base64.encode(key));
  return key;
}
