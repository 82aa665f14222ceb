import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';

const COLLECTION_NAME = 'relayMessages';

export function getRequestReference(firestore: Firestore, requestId: string): DocumentReference {
  return firestore.collection(COLLECTION_NAME).doc(requestId);
}

export function getReplyReference(firestore: Firestore, browserId: string): DocumentReference {
  return firestore.collection(COLLECTION_NAME).doc(`reply_${browserId}`);
}

/** It reads, so it must precede the other writes of `transaction`. */
export async function deleteBrowserMessages(
  firestore: Firestore,
  transaction: Transaction,
  browserId: string,
): Promise<void> {
  const query = firestore.collection(COLLECTION_NAME).where('browserId', '==', browserId);
  for (const message of (await transaction.get(query)).docs) transaction.delete(message.ref);
}

/** The transaction keeps it from deleting a new reply that has just replaced an expired one. */
export function deleteExpiredMessages({ firestore, clock }: ServerServices): Promise<void> {
  const query = firestore.collection(COLLECTION_NAME).where('expiresAt', '<=', clock.getNowMs());
  return firestore.runTransaction(async (transaction) => {
    for (const message of (await transaction.get(query)).docs) transaction.delete(message.ref);
  });
}
