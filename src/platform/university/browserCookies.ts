import CookieManager, {
  isCookieManagerError,
  type Cookie,
} from '@preeternal/react-native-cookie-manager';
import { Platform } from 'react-native';

import type { BrowserCookie, BrowserCookies } from '../../services/university';

/** Read directly, because the copy to Foundation's store can miss a `Set-Cookie`. */
const WEBKIT_STORE = { iosCookieStore: 'webKit' } as const;

/** iOS also returns cookies of other paths, and the host-only cookies of parent domains. */
function isSentTo({ hostname, pathname }: URL, { domain, path }: Cookie): boolean {
  const matchesHost = !domain || domain.startsWith('.') || domain.toLowerCase() === hostname;
  return matchesHost && pathname.startsWith(path ?? '/');
}

async function listCookies(url: string): Promise<BrowserCookie[]> {
  const cookies = await CookieManager.getAsArray(url, WEBKIT_STORE);
  return cookies
    .filter((cookie) => isSentTo(new URL(url), cookie))
    .map(({ name, value, path, domain, httpOnly }) => ({
      name,
      value,
      // Android returns null for a missing attribute.
      path: path ?? undefined,
      domain: domain?.startsWith('.') ? domain : undefined,
      httpOnly: httpOnly ?? false,
    }));
}

async function writeCookie(
  url: string,
  cookie: BrowserCookie & Pick<Cookie, 'maxAge'>,
): Promise<void> {
  const secure = url.startsWith('https:');
  if (Platform.OS === 'ios') {
    await CookieManager.set(url, { ...cookie, secure }, WEBKIT_STORE);
    return;
  }
  // On Android `set` always adds `Domain`. The portal could then not replace the cookie with a
  // host-only one, and would keep receiving the old value.
  const parts = [
    `${cookie.name}=${cookie.value}`,
    `Path=${cookie.path ?? '/'}`,
    cookie.domain !== undefined && `Domain=${cookie.domain}`,
    cookie.maxAge !== undefined && `Max-Age=${cookie.maxAge}`,
    cookie.httpOnly && 'HttpOnly',
    secure && 'Secure',
  ];
  await CookieManager.setFromResponse(url, parts.filter(Boolean).join('; '));
}

async function removeCookie(url: string, cookie: BrowserCookie): Promise<void> {
  try {
    await CookieManager.clearByName(url, cookie.name, WEBKIT_STORE);
  } catch (error) {
    // An old Android System WebView cannot delete by name.
    if (!isCookieManagerError(error) || error.code !== 'not_supported') throw error;
    await writeCookie(url, { ...cookie, maxAge: 0 });
  }
}

export const browserCookies: BrowserCookies = {
  listCookies,
  setCookie: writeCookie,
  removeCookie,
  clearCookies: async () => {
    await CookieManager.clearAllStores();
  },
};
