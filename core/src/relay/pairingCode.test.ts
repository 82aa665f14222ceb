import { expect, it } from 'vitest';

import { formatPairingCode, generateBrowserCredentials, parsePairingCode } from './pairingCode';

const credentials = { ...generateBrowserCredentials(), token: 'abc' };
const pairingCode = formatPairingCode(credentials, 'Windows');

it('carries the public key and the SHA-256 hash of the token', () => {
  expect(parsePairingCode(pairingCode)).toEqual({
    id: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    publicKey: credentials.publicKey,
    platform: 'Windows',
  });
});

it.each([
  ['an unrelated QR code', 'https://example.com'],
  ['a truncated code', pairingCode.slice(0, 100)],
])('rejects %s', (_name, text) => {
  expect(parsePairingCode(text)).toBeNull();
});
