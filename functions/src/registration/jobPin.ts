import { decryptText, encryptText } from '@belfry/core/crypto/secretBox';
import type { RegistrationJob } from '@belfry/core/model/job';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { SessionServices } from '../university/SessionServices';

/** No connection id contains a colon. */
export function getPinReference(firestore: Firestore, jobId: string): DocumentReference {
  return firestore.doc(`connectionSecrets/pin:${jobId}`);
}

export function storePin(
  services: SessionServices,
  transaction: Transaction,
  { id, userId }: RegistrationJob,
  pin: string,
): void {
  const encryptedPin = encryptText(pin, services.getEncryptionKey());
  transaction.create(getPinReference(services.firestore, id), { userId, encryptedPin });
}

export async function readPin(services: SessionServices, jobId: string): Promise<string | null> {
  const snapshot = await getPinReference(services.firestore, jobId).get();
  if (!snapshot.exists) return null;
  return decryptText(String(snapshot.get('encryptedPin')), services.getEncryptionKey());
}
