import { scryptAsync } from '@noble/hashes/scrypt.js';
import { base64, utf8 } from '@scure/base';
import nacl from 'tweetnacl';
import { z } from 'zod';

import { otpEntryInputSchema } from '../otpEntry';

const FORMAT_NAME = 'belfry-codes';
const FORMAT_VERSION = 1;
const SALT_LENGTH = 16;

/** Part of `FORMAT_VERSION`, and not read from the file, which could demand any amount of memory. */
const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 1, dkLen: nacl.secretbox.keyLength };

/** The longest time for which the key derivation blocks rendering and touches. */
const TIME_SLICE_MS = 40;

const backupEntrySchema = otpEntryInputSchema.extend({ linkedHosts: z.array(z.string()) });
type BackupEntry = z.infer<typeof backupEntrySchema>;

const bytesSchema = z.string().transform((text) => base64.decode(text));
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });
const backupSchema = z.object({
  salt: bytesSchema.refine((salt) => salt.length === SALT_LENGTH),
  nonce: bytesSchema.refine((nonce) => nonce.length === nacl.secretbox.nonceLength),
  ciphertext: bytesSchema,
});
export type Backup = z.infer<typeof backupSchema>;

type BackupFileError = 'not-a-backup' | 'damaged' | 'newer-version';
export type BackupFileResult = { ok: true; backup: Backup } | { ok: false; error: BackupFileError };

/** Receives the completed part of the key derivation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Keyboards differ in how they compose accents, and some add a space after a word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

function deriveKey(
  passphrase: string,
  salt: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  return scryptAsync(utf8.decode(normalizePassphrase(passphrase)), salt, {
    ...SCRYPT_PARAMETERS,
    asyncTick: TIME_SLICE_MS,
    onProgress,
  });
}

/** Returns the text of the backup file. */
export async function encryptBackup(
  entries: BackupEntry[],
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const salt = nacl.randomBytes(SALT_LENGTH);
  const nonce = nacl.randomBytes(nacl.secretbox.nonceLength);
  const key = await deriveKey(passphrase, salt, onProgress);
  const plaintext = JSON.stringify(z.array(backupEntrySchema).parse(entries));
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    salt: base64.encode(salt),
    nonce: base64.encode(nonce),
    ciphertext: base64.encode(nacl.secretbox(utf8.decode(plaintext), nonce, key)),
  });
}

export function parseBackupFile(text: string): BackupFileResult {
  if (!text.includes(FORMAT_NAME)) return { ok: false, error: 'not-a-backup' };
  try {
    // `trim` also removes the byte order mark that some editors add.
    const json: unknown = JSON.parse(text.trim());
    if (headerSchema.parse(json).version > FORMAT_VERSION) {
      return { ok: false, error: 'newer-version' };
    }
    return { ok: true, backup: backupSchema.parse(json) };
  } catch {
    return { ok: false, error: 'damaged' };
  }
}

/** Null when the passphrase is wrong or the ciphertext was altered; the two are indistinguishable. */
export async function decryptBackup(
  { salt, nonce, ciphertext }: Backup,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<BackupEntry[] | null> {
  const key = await deriveKey(passphrase, salt, onProgress);
  const plaintext = nacl.secretbox.open(ciphertext, nonce, key);
  if (plaintext === null) return null;
  return z.array(backupEntrySchema).parse(JSON.parse(utf8.encode(plaintext)));
}
