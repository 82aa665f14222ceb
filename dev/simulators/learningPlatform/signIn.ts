import { createRedirect, type SimulatorRequest, type SimulatorResponse } from '../http';
import type { IdentityProvider } from '../identityProvider';
import { createSession, type PlatformState } from './state';

export function formatSessionCookie(name: string, token: string): string {
  return `${name}=${token}; path=/; HttpOnly; SameSite=Lax`;
}

/** After the sign-in, the browser returns to `url`. */
export function redirectToLogin(loginPath: string, url: URL): SimulatorResponse {
  return createRedirect(`${loginPath}?return_to=${encodeURIComponent(url.pathname + url.search)}`);
}

/** Sets the session cookie before the sign-in too, so that the cookie alone proves nothing. */
export function handleLoginRequest(
  state: PlatformState,
  { url, arrivedAt }: SimulatorRequest,
  identityProvider: IdentityProvider,
  cookieName: string,
): SimulatorResponse {
  const username = identityProvider.redeemTicket(url.searchParams.get('ticket'));
  if (username === undefined) {
    const anonymousCookie = formatSessionCookie(cookieName, 'anonymous');
    return createRedirect(identityProvider.getSignInUrl(url.href), [anonymousCookie]);
  }
  const cookie = formatSessionCookie(cookieName, createSession(state, username, arrivedAt));
  return createRedirect(url.origin + (url.searchParams.get('return_to') ?? '/'), [cookie]);
}
