import type { Portal } from '../model/institution';

/** The path of the absolute `url` below `portal.baseUrl`; null for a URL outside the portal. */
export function getPortalPath(portal: Portal, url: string): string | null {
  const location = url.replace(/[?#].*/, '');
  if (location === portal.baseUrl) return '/';
  return location.startsWith(`${portal.baseUrl}/`) ? location.slice(portal.baseUrl.length) : null;
}
