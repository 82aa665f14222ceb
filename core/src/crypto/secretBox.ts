import { base64, utf8 } from '@scure/base';
import nacl from 'tweetnacl';

export function generateSecretKey(): Uint8Array {
  return nacl.randomBytes(nacl.secretbox.keyLength);
}

/** XSalsa20-Poly1305. The result is `<base64 nonce>.<base64 ciphertext>`. */
export function encryptText(plaintext: string, key: Uint8Array): string {
  const nonce = nacl.randomBytes(nacl.secretbox.nonceLength);
  const ciphertext = nacl.secretbox(utf8.decode(plaintext), nonce, key);
  return `${base64.encode(nonce)}.${base64.encode(ciphertext)}`;
}

/** Returns null when `key` does not authenticate the result of `encryptText`. */
export function decryptText(encrypted: string, key: Uint8Array): string | null {
  const [nonce = '', ciphertext = ''] = encrypted.split('.');
  const plaintext = nacl.secretbox.open(base64.decode(ciphertext), base64.decode(nonce), key);
  return plaintext === null ? null : utf8.encode(plaintext);
}
