import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex, utf8 } from '@scure/base';
import nacl from 'tweetnacl';
import type { z } from 'zod';

import { pairedBrowserSchema } from '../model/pairedBrowser';

/** Not an app link, so that no message or web page can start a pairing. */
const PAIRING_CODE_PREFIX = 'belfry-pair-v1';
const TOKEN_BYTE_COUNT = 32;

const pairingOfferSchema = pairedBrowserSchema.pick({ id: true, publicKey: true, platform: true });
export type PairingOffer = z.infer<typeof pairingOfferSchema>;

/** All in Base64. Only the relay receives `token`, and `secretKey` never leaves the browser. */
export interface BrowserCredentials {
  token: string;
  publicKey: string;
  secretKey: string;
}

export function generateBrowserCredentials(): BrowserCredentials {
  const { publicKey, secretKey } = nacl.box.keyPair();
  return {
    token: base64.encode(nacl.randomBytes(TOKEN_BYTE_COUNT)),
    publicKey: base64.encode(publicKey),
    secretKey: base64.encode(secretKey),
  };
}

export function getBrowserId(token: string): string {
  return hex.encode(sha256(utf8.decode(token)));
}

/** The text of the extension's QR code. */
export function formatPairingCode(credentials: BrowserCredentials, platform: string): string {
  const { token, publicKey } = credentials;
  return [PAIRING_CODE_PREFIX, getBrowserId(token), publicKey, platform].join(':');
}

export function parsePairingCode(text: string): PairingOffer | null {
  const [prefix, id, publicKey, platform] = text.trim().split(':');
  if (prefix !== PAIRING_CODE_PREFIX) return null;
  return pairingOfferSchema.safeParse({ id, publicKey, platform }).data ?? null;
}
