import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';

import { deleteDiscussionData } from '../discussions/deleteDiscussionData';
import type { ServerServices } from '../ServerServices';

const BATCH_SIZE = 400;

/** A session can be handed over while its connection exists, so `connectionSecrets` follows. */
const OWNED_COLLECTIONS = [
  'pairedBrowsers',
  'relayMessages',
  'connections',
  'connectionSecrets',
  'events',
  'coursework',
  'attendance',
  'creditLedger',
];

/** `addWrite` must delete the document or change its `userId`, or the loop does not end. */
async function writeOwnedDocuments(
  firestore: Firestore,
  collectionId: string,
  userId: string,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const query = firestore.collection(collectionId).where('userId', '==', userId).limit(BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    for (const document of page.docs) addWrite(batch, document.ref);
    await batch.commit();
  }
}

export function deleteOwnedDocuments(
  firestore: Firestore,
  collectionId: string,
  userId: string,
): Promise<void> {
  return writeOwnedDocuments(firestore, collectionId, userId, (batch, reference) =>
    batch.delete(reference),
  );
}

/** This cancels open jobs in every state: no dispatcher, worker or phone starts a missing job. */
export async function deleteJobs(firestore: Firestore, userId: string): Promise<void> {
  const jobs = await firestore.collection('jobs').where('userId', '==', userId).get();
  await Promise.all(jobs.docs.map((job) => firestore.recursiveDelete(job.ref)));
}

/** Idempotent. The hashes of redeemed transactions stay, so that no credit is granted again. */
export async function deleteUserData(
  services: Pick<ServerServices, 'firestore' | 'clock' | 'mediaStore'>,
  userId: string,
): Promise<void> {
  const { firestore } = services;
  for (const collectionId of OWNED_COLLECTIONS) {
    await deleteOwnedDocuments(firestore, collectionId, userId);
  }
  await writeOwnedDocuments(firestore, 'redeemedTransactions', userId, (batch, reference) =>
    batch.update(reference, { userId: null }),
  );
  await deleteDiscussionData(services, userId);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await services.mediaStore?.removeAllFiles(userId);
}
