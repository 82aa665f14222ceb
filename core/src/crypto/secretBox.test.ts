import { expect, it } from 'vitest';

import { decryptText, encryptText, generateSecretKey } from './secretBox';

it('decrypts text with the key that encrypted it', () => {
  const key = generateSecretKey();

  expect(decryptText(encryptText('Prüfung 🔔', key), key)).toBe('Prüfung 🔔');
});

it('returns null for another key', () => {
  expect(decryptText(encryptText('text', generateSecretKey()), generateSecretKey())).toBeNull();
});
