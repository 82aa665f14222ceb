import { base64 } from '@scure/base';
import nacl from 'tweetnacl';
import { z } from 'zod';

import { decryptText, encryptText } from '../crypto/secretBox';

const MAX_ENTRY_NAME_LENGTH = 80;

const codePayloadSchema = z.object({
  code: z.string().regex(/^(\d{6}|\d{8})$/),
  entryName: z.string(),
  /** The origin that the student approved; null for a code that the browser did not request. */
  origin: z.string().nullable(),
});
export type CodePayload = z.infer<typeof codePayloadSchema>;

/** A NaCl box from an ephemeral key pair: `<base64 ephemeral public key>:<encryptText result>`. */
export function sealCode(payload: CodePayload, browserPublicKey: string): string {
  const ephemeral = nacl.box.keyPair();
  const sharedKey = nacl.box.before(base64.decode(browserPublicKey), ephemeral.secretKey);
  const entryName = [...payload.entryName].slice(0, MAX_ENTRY_NAME_LENGTH).join('');
  const encrypted = encryptText(JSON.stringify({ ...payload, entryName }), sharedKey);
  return `${base64.encode(ephemeral.publicKey)}:${encrypted}`;
}

/** Null when `sealedCode` was sealed for another browser. */
export function openSealedCode(sealedCode: string, browserSecretKey: string): CodePayload | null {
  const [publicKey = '', encrypted = ''] = sealedCode.split(':');
  const sharedKey = nacl.box.before(base64.decode(publicKey), base64.decode(browserSecretKey));
  const plaintext = decryptText(encrypted, sharedKey);
  return plaintext === null ? null : codePayloadSchema.parse(JSON.parse(plaintext));
}
