import { SECOND_MS } from '@belfry/core/time/durations';
import type { Config, User } from 'firebase/auth';

import type { AppleAuthorization } from '../services/Services';

const TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Sends the request of Firebase's iOS SDK. The JavaScript SDK's `revokeAccessToken` accepts only an
 * access token, and the native sign-in returns an authorization code instead.
 */
export async function revokeAppleSignIn(
  { apiScheme, apiHost, apiKey }: Config,
  user: User,
  { code, bundleId }: AppleAuthorization,
): Promise<void> {
  const idToken = await user.getIdToken();
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken failed with status ${response.status}`);
}
