import { scryptSync } from 'node:crypto';

import nacl from 'tweetnacl';
import { expect, it } from 'vitest';

import { decryptBackup, encryptBackup, parseBackupFile } from './backupFile';

const PASSPHRASE = 'grüne Türme läuten';
const ENTRY = {
  issuer: 'Bücherei',
  label: 'zoë',
  secret: 'JBSWY3DPEHPK3PXP',
  algorithm: 'SHA256',
  digits: 8,
  periodSec: 60,
  linkedHosts: ['login.example'],
};
const fileText = await encryptBackup([ENTRY], PASSPHRASE);
const { backup } = parseBackupFile(fileText);

it.each([
  ['as chosen', PASSPHRASE],
  ['with decomposed accents and a trailing space', `${PASSPHRASE.normalize('NFD')} `],
])('restores every field with the passphrase %s', async (_name, passphrase) => {
  expect(await decryptBackup(backup, passphrase)).toEqual([ENTRY]);
});

it('opens with the documented parameters in an independent scrypt', () => {
  const key = scryptSync(PASSPHRASE, backup.salt, 32, { N: 32768, r: 8, p: 1, maxmem: 2 ** 26 });

  const plaintext = nacl.secretbox.open(backup.ciphertext, backup.nonce, key);

  expect(JSON.parse(Buffer.from(plaintext).toString())).toEqual([ENTRY]);
});

it('holds no secret or name in clear text', () => {
  expect(fileText).not.toMatch(/JBSWY3DPEHPK3PXP|Bücherei|login\.example/);
});

it('parses a file that an editor saved with a byte order mark and a line ending', () => {
  expect(parseBackupFile(`\ufeff${fileText}\r\n`)).toEqual({ ok: true, backup });
});

it.each([
  ['an empty file', '', 'not-a-backup'],
  ['other JSON', '{"version":1}', 'not-a-backup'],
  ['a truncated file', fileText.slice(0, -20), 'damaged'],
  ['invalid Base64', fileText.replace('"salt":"', '"salt":"!'), 'damaged'],
  ['a later format', '{"format":"belfry-codes","version":2}', 'newer-version'],
])('rejects %s', (_name, text, error) => {
  expect(parseBackupFile(text)).toEqual({ ok: false, error });
});
