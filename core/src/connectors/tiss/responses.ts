import type { PortalResponse } from '../../portal/PortalClient';
import { PortalError, type PortalFailure } from '../../portal/PortalError';
import { CaptchaError } from '../attemptErrors';
import { assertPortalAvailable } from '../parsePortalData';

export const SIGN_IN_PATH = '/admin/authentifizierung';

const LOGOUT_LINK_PATTERN = /<a\b[^>]*(?:toolLogout|logoutLink)/;
const LOGIN_LINK_CLASS = 'toolLogin';
const CAPTCHA_MARKERS = ['captcha', 'Captcha', 'cf-turnstile'];
const CAPTCHA_ELEMENT_PATTERN = new RegExp(
  `<[^>]* (?:class|id|name)="[^">]*(?:${CAPTCHA_MARKERS.join('|')})`,
);

function hasCaptcha(html: string): boolean {
  // Without a JIT, the substring search is much faster than the pattern.
  return (
    CAPTCHA_MARKERS.some((marker) => html.includes(marker)) && CAPTCHA_ELEMENT_PATTERN.test(html)
  );
}

function getErrorCode(response: PortalResponse): string | null {
  return new URL(response.redirectUrl ?? response.url).searchParams.get('errorCode');
}

function isSignInRedirect({ url, redirectUrl }: PortalResponse): boolean {
  if (redirectUrl === null) return false;
  const { origin, pathname } = new URL(redirectUrl);
  return pathname.includes(SIGN_IN_PATH) || origin !== new URL(url).origin;
}

export function isNotFound(response: PortalResponse): boolean {
  return response.status === 404 || getErrorCode(response) === '404';
}

/** Throws a `PortalError` for any response but a successful one. */
export function readBody(response: PortalResponse): string {
  const { status, body } = response;
  const createError = (failure: PortalFailure): PortalError =>
    new PortalError(failure, `${new URL(response.url).pathname} returned status ${status}`);
  if (hasCaptcha(body)) throw new CaptchaError(response.url);
  if (status === 401 || isSignInRedirect(response)) {
    throw createError('session_expired');
  }
  assertPortalAvailable(response);
  if (response.redirectUrl !== null || getErrorCode(response) !== null) {
    throw createError('unreachable');
  }
  if (status !== 200) throw createError('unrecognized');
  return body;
}

/** The logout link is the proof of a session: TISS also serves some pages to guests. */
export function readSignedInPage(response: PortalResponse): string {
  const html = readBody(response);
  if (LOGOUT_LINK_PATTERN.test(html)) return html;
  throw new PortalError(
    html.includes(LOGIN_LINK_CLASS) ? 'session_expired' : 'unrecognized',
    `${new URL(response.url).pathname} has no logout link`,
  );
}
