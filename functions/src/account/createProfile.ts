import { createInitialUser, type User } from '@belfry/core/model/user';
import { HttpsError } from 'firebase-functions/https';

import type { ServerServices } from '../ServerServices';

/** The Auth record is read so that the unexpired token of a deleted account creates nothing. */
export async function createProfile(
  { auth, firestore, clock }: Pick<ServerServices, 'auth' | 'firestore' | 'clock'>,
  userId: string,
  profile: Pick<User, 'displayName' | 'locale'>,
): Promise<null> {
  const authUser = await auth.getUser(userId);
  if (authUser.disabled) throw new HttpsError('permission-denied', `User ${userId} is disabled`);

  const user = createInitialUser(userId, {
    ...profile,
    email: authUser.email ?? '',
    createdAt: clock.getNowMs(),
  });
  await firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(firestore.doc(`users/${userId}`));
    if (!existing.exists) transaction.create(existing.ref, user);
  });
  return null;
}
