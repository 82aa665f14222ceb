import type { Portal } from '../../model/institution';
import { getPortalPath } from '../getPortalPath';

/** A URL outside the site belongs to its identity provider. */
export function isSignInUrl(portal: Portal, url: string): boolean {
  const path = getPortalPath(portal, url);
  return path === null || /^\/login(\/|$)/.test(path);
}
