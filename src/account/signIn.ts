import { MAX_DISPLAY_NAME_LENGTH } from '@belfry/core/model/limits';
import { createProfileContract } from '@belfry/core/model/user';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  updateProfile,
  type User,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';

import type { DeviceScope } from '../services/scopes';
import { getAppLanguage } from '../settings/deviceSettings';
import { assertOnline, callFunction } from '../sync/callFunction';
import { getFirebaseErrorCode } from '../sync/firebaseErrors';
import { openAccount } from './session';

interface Credentials {
  email: string;
  password: string;
}

/** Every sign-in creates a missing profile, which completes an interrupted sign-up. */
async function completeSignIn(device: DeviceScope, user: User): Promise<void> {
  const { services, i18n } = device;
  const profile = await getDoc(doc(services.firebase.firestore, 'users', user.uid));
  if (!profile.exists()) {
    const displayName = user.displayName?.trim() || i18n.t('account.defaultName');
    await callFunction(services, createProfileContract, {
      displayName: displayName.slice(0, MAX_DISPLAY_NAME_LENGTH),
      locale: getAppLanguage(device),
    });
  }
  await openAccount(device, user.uid);
}

export async function signInWithEmail(
  device: DeviceScope,
  { email, password }: Credentials,
): Promise<void> {
  assertOnline(device.services);
  const { user } = await signInWithEmailAndPassword(device.services.firebase.auth, email, password);
  await completeSignIn(device, user);
}

export async function signUpWithEmail(
  device: DeviceScope,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<void> {
  assertOnline(device.services);
  const { auth } = device.services.firebase;
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  await updateProfile(user, { displayName });
  await completeSignIn(device, user);
}

export async function signInWithPlatform(device: DeviceScope): Promise<void> {
  const { firebase, platformSignIn } = device.services;
  assertOnline(device.services);
  const result = await platformSignIn.requestCredential();
  if (result === null) return;
  const { user } = await signInWithCredential(firebase.auth, result.credential);
  // Apple gives the name only once, and outside the token.
  if (!user.displayName) await updateProfile(user, { displayName: result.displayName });
  await completeSignIn(device, user);
}

/** Resolves for an unknown address too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(device: DeviceScope, email: string): Promise<void> {
  const { auth } = device.services.firebase;
  assertOnline(device.services);
  auth.languageCode = getAppLanguage(device);
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getFirebaseErrorCode(error) !== 'user-not-found') throw error;
  }
}
