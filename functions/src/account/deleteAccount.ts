import type { DeleteAccountResponse } from '@belfry/core/model/accountDeletion';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { logger } from 'firebase-functions';

import type { ServerServices } from '../ServerServices';
import { deleteJobs, deleteOwnedDocuments, deleteUserData } from './deleteUserData';

export const DELETION_TIMEOUT_SEC = 540;
const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Holds one document, whose id is the user id, for each unfinished deletion. */
const DELETIONS_COLLECTION = 'accountDeletions';

type DeletionServices = Pick<ServerServices, 'auth' | 'firestore' | 'clock' | 'mediaStore'>;

function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/** After this, nothing acts in the user's name at a university, and the user can write nothing. */
async function startDeletion(
  { auth, firestore, clock }: DeletionServices,
  userId: string,
): Promise<void> {
  await firestore.collection(DELETIONS_COLLECTION).doc(userId).set({ startedAt: clock.getNowMs() });
  await deleteOwnedDocuments(firestore, 'connectionSecrets', userId);
  // `createProfile` refuses a disabled user, so the profile cannot be created again.
  await auth.updateUser(userId, { disabled: true }).catch(ignoreMissingUser);
  await firestore.doc(`users/${userId}`).delete();
  await deleteJobs(firestore, userId);
}

/** Deleting the Auth user triggers `deleteAccount`, so the caller does not wait for all the data. */
export async function requestAccountDeletion(
  services: DeletionServices,
  userId: string,
  signedInAt: number,
): Promise<DeleteAccountResponse> {
  const isSignInRecent = services.clock.getNowMs() - signedInAt <= MAX_SIGN_IN_AGE_MS;
  if (!isSignInRecent) return { ok: false, refusal: 'recent_sign_in_required' };

  await startDeletion(services, userId);
  await services.auth.deleteUser(userId).catch(ignoreMissingUser);
  return { ok: true };
}

/** Runs every step, so it both resumes a deletion and handles a user deleted in the console. */
export async function deleteAccount(services: DeletionServices, userId: string): Promise<void> {
  await startDeletion(services, userId);
  await deleteUserData(services, userId);
  await services.auth.deleteUser(userId).catch(ignoreMissingUser);
  await services.firestore.collection(DELETIONS_COLLECTION).doc(userId).delete();
}

/** Skips deletions that can still be running. One that fails again blocks no other. */
export async function resumeAccountDeletions(services: DeletionServices): Promise<void> {
  const interrupted = await services.firestore
    .collection(DELETIONS_COLLECTION)
    .where('startedAt', '<', services.clock.getNowMs() - DELETION_TIMEOUT_SEC * 1000)
    .get();
  for (const { id: userId } of interrupted.docs) {
    await deleteAccount(services, userId).catch((error: unknown) =>
      logger.error(`Deleting user ${userId} failed`, error),
    );
  }
}
