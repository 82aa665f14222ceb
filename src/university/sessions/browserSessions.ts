import { exportSession } from '@belfry/core/connectors/portalContext';
import type { Portal } from '@belfry/core/model/institution';
import { toPortalResult, type PortalResult } from '@belfry/core/portal/PortalError';
import type { PortalCookie } from '@belfry/core/portal/session';

import type { AccountScope } from '../../services/scopes';
import type { BrowserCookie, BrowserCookies } from '../../services/university';
import { generateId } from '../../storage/generateId';
import { getSignInConnector, type ConnectedPortal } from '../connectedPortal';
import { createPhoneContext } from './createPhoneContext';
import { findLocalState } from './portalStates';
import { replaceSession, type VerifiedSession } from './sessionLifecycle';
import { readStoredSession } from './storedSessions';

/** The URL is unique, because a cached redirect would replay an old SAML request. */
export function createEntryUrl(portal: Portal): string {
  const url = new URL(getSignInConnector(portal).getEntryUrl(portal));
  url.searchParams.set('_', generateId());
  return url.href;
}

function includesCookie(cookies: PortalCookie[], cookie: Omit<PortalCookie, 'path'>): boolean {
  return cookies.some(({ name, value }) => name === cookie.name && value === cookie.value);
}

/** A cookie without a path gets that of the first, and so shortest, URL that carries it. */
async function listPortalCookies(
  browserCookies: BrowserCookies,
  portal: Portal,
): Promise<(BrowserCookie & PortalCookie)[]> {
  const cookies: (BrowserCookie & PortalCookie)[] = [];
  for (const url of getSignInConnector(portal).getCookieUrls(portal)) {
    for (const cookie of await browserCookies.listCookies(url)) {
      if (includesCookie(cookies, cookie)) continue;
      cookies.push({ ...cookie, path: cookie.path ?? new URL(url).pathname });
    }
  }
  return cookies;
}

function getCookieUrl(portal: Portal, cookie: PortalCookie): string {
  return new URL(portal.baseUrl).origin + cookie.path;
}

/** Succeeds only if the portal proves that the browser's cookies belong to a signed-in student. */
export async function verifyBrowserSession(
  { services }: AccountScope,
  target: ConnectedPortal,
): Promise<PortalResult<VerifiedSession>> {
  const cookies = await listPortalCookies(services.browserCookies, target.portal);
  const context = createPhoneContext(services, target, { cookies, values: {} });
  const result = await toPortalResult(getSignInConnector(target.portal).verifySession(context));
  if (!result.ok) return result;
  const cookieAttributes = cookies.map(({ name, domain, httpOnly }) => ({
    name,
    domain,
    httpOnly,
  }));
  return {
    ok: true,
    value: { ...result.value, session: exportSession(context), cookieAttributes },
  };
}

/** The browser loses its session cookies when the app is closed, and imports can rotate them. */
export async function restoreBrowserSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<void> {
  const { browserCookies } = account.services;
  const stored = await readStoredSession(account, target);
  if (stored === null || findLocalState(account, target)?.isExpired) return;
  const currentCookies = await listPortalCookies(browserCookies, target.portal);
  for (const cookie of stored.session.cookies) {
    if (includesCookie(currentCookies, cookie)) continue;
    const attributes = stored.cookieAttributes.find(({ name }) => name === cookie.name);
    const url = getCookieUrl(target.portal, cookie);
    await browserCookies.setCookie(url, { httpOnly: true, ...attributes, ...cookie });
  }
}

/** Stores the browser's session if the portal changed its cookies, or the student signed in again. */
export async function captureBrowserSession(
  account: AccountScope,
  target: ConnectedPortal,
): Promise<void> {
  const stored = await readStoredSession(account, target);
  if (stored === null) return;
  const cookies = await listPortalCookies(account.services.browserCookies, target.portal);
  if (cookies.every((cookie) => includesCookie(stored.session.cookies, cookie))) return;
  const result = await verifyBrowserSession(account, target);
  if (result.ok) await replaceSession(account, target, result.value);
}

/** Leaves the identity provider's cookies, so that single sign-on still works. */
export async function removeBrowserSession(account: AccountScope, portal: Portal): Promise<void> {
  const { browserCookies } = account.services;
  for (const cookie of await listPortalCookies(browserCookies, portal)) {
    await browserCookies.removeCookie(getCookieUrl(portal, cookie), cookie);
  }
}
