import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type {
  ReceiptVerifier,
  VerifiedTransaction,
} from '../../functions/src/billing/ReceiptVerifier';

const SIGNING_KEY = 'fake-store-key';

function signPayload(payload: string): string {
  return `${bytesToHex(sha256(utf8ToBytes(SIGNING_KEY + payload)))}.${payload}`;
}

export function createFakeReceipt(transaction: VerifiedTransaction): string {
  return signPayload(JSON.stringify(transaction));
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => {
    const payload = receipt.slice(receipt.indexOf('.') + 1);
    return receipt === signPayload(payload) ? (JSON.parse(payload) as VerifiedTransaction) : null;
  },
};
