import { OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import type { PlatformSignIn } from '../../src/services/Services';

/** The Auth emulator accepts JSON claims as an `idToken`. */
export function createFakePlatformSignIn(email = 'platform@belfry.test'): PlatformSignIn {
  const provider = Platform.OS === 'android' ? 'google' : 'apple';
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  return {
    provider,
    requestCredential: async () => ({
      credential: new OAuthProvider(`${provider}.com`).credential({ idToken }),
      displayName: 'Platform Student',
    }),
  };
}
