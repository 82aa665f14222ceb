import { deleteAccountContract } from '@belfry/core/model/accountDeletion';
import type { Unsubscribe } from '@belfry/core/model/primitives';
import { reauthenticateWithCredential, type AuthCredential, type User } from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { runInBackground } from '../services/runInBackground';
import type { AccountScope, DeviceScope } from '../services/scopes';
import type { AppleAuthorization, Services } from '../services/Services';
import { assertOnline, callFunction } from '../sync/callFunction';
import { listenToDocument } from '../sync/listeners';
import { revokeAppleSignIn } from './revokeAppleSignIn';
import { signOut } from './session';

export interface Reauthentication {
  credential: AuthCredential;
  appleAuthorization?: AppleAuthorization;
}

async function getAuthUser({ firebase: { auth } }: Services): Promise<User> {
  await auth.authStateReady();
  if (auth.currentUser === null) throw new Error('auth.currentUser is null');
  return auth.currentUser;
}

/** How the student can sign in again on this phone. */
export async function getSignInMethod(services: Services): Promise<'platform' | 'password'> {
  const { providerData } = await getAuthUser(services);
  const platformProviderId = `${services.platformSignIn.provider}.com`;
  const usesPlatform = providerData.some(({ providerId }) => providerId === platformProviderId);
  return usesPlatform ? 'platform' : 'password';
}

export async function deleteAccount(
  device: DeviceScope,
  { credential, appleAuthorization }: Reauthentication,
): Promise<void> {
  const { services } = device;
  assertOnline(services);
  const { user } = await reauthenticateWithCredential(await getAuthUser(services), credential);
  if (appleAuthorization !== undefined) {
    // The revocation needs the account, and its failure must not prevent the deletion.
    await revokeAppleSignIn(services.firebase.auth.config, user, appleAuthorization).catch(
      (error: unknown) => services.logger.logError('Revoking Sign in with Apple failed', error),
    );
  }
  const response = await callFunction(services, deleteAccountContract, null);
  if (!response.ok) throw new Error(`deleteAccount was refused: ${response.refusal}`);
  await signOut(device);
}

/** Clears this phone when the account is deleted elsewhere, or the callable's response was lost. */
export function startDeletionWatch({ device, services, userId }: AccountScope): Unsubscribe {
  const { firebase, logger } = services;
  return listenToDocument(doc(firebase.firestore, 'users', userId), {
    next: (snapshot) => {
      if (snapshot.metadata.fromCache || snapshot.exists()) return;
      runInBackground(logger, 'Clearing a deleted account', signOut(device));
    },
    error: (error) => logger.logError('Watching for account deletion failed', error),
  });
}
