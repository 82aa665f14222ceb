import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import type { PlatformSignIn } from '../services/Services';

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

const appleSignIn: PlatformSignIn = {
  provider: 'apple',
  requestCredential: async () => {
    const rawNonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      if (identityToken === null) throw new Error('Apple returned no identityToken');
      return {
        credential: new OAuthProvider('apple.com').credential({ idToken: identityToken, rawNonce }),
        displayName: fullName && formatFullName(fullName),
        appleAuthorization:
          authorizationCode && applicationId
            ? { code: authorizationCode, bundleId: applicationId }
            : undefined,
      };
    } catch (error) {
      if (isAppleCancellation(error)) return null;
      throw error;
    }
  },
};

function createGoogleSignIn(webClientId: string): PlatformSignIn {
  GoogleSignin.configure({ webClientId });
  return {
    provider: 'google',
    requestCredential: async () => {
      await GoogleSignin.hasPlayServices();
      // Otherwise Google reuses the last account without showing its account chooser.
      await GoogleSignin.signOut();
      const { data } = await GoogleSignin.signIn();
      return (
        data && {
          credential: GoogleAuthProvider.credential(data.idToken),
          displayName: data.user.name,
        }
      );
    },
  };
}

export function createPlatformSignIn(googleWebClientId: string): PlatformSignIn {
  return Platform.OS === 'ios' ? appleSignIn : createGoogleSignIn(googleWebClientId);
}
