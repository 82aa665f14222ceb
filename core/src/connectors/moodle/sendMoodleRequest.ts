import type { Portal } from '../../model/institution';
import type { PortalRequest, PortalResponse } from '../../portal/PortalClient';
import { PortalError } from '../../portal/PortalError';
import { getPortalPath } from '../getPortalPath';
import { assertPortalAvailable } from '../parsePortalData';
import type { PortalContext } from '../portalContext';

const SIGN_IN_PATH_PATTERN = /^\/(login|auth|admin\/tool\/mfa)(\/|$)/;
const POLICY_PATH_PATTERN = /^\/(user\/policy\.php|admin\/tool\/policy\/)/;

/** A URL outside the site belongs to its identity provider. */
export function classifyUrl(portal: Portal, url: string): 'signIn' | 'policy' | 'content' {
  const path = getPortalPath(portal, url);
  if (path === null || SIGN_IN_PATH_PATTERN.test(path)) return 'signIn';
  return POLICY_PATH_PATTERN.test(path) ? 'policy' : 'content';
}

/** Rejects for the failures that every path shares. A redirect to a content page is returned. */
export async function sendMoodleRequest(
  { client, portal }: PortalContext,
  path: string,
  request: Omit<PortalRequest, 'url'> = {},
): Promise<PortalResponse> {
  const response = await client.send({ ...request, url: portal.baseUrl + path, redirect: 'none' });
  assertPortalAvailable(response);
  const target = response.redirectUrl && classifyUrl(portal, response.redirectUrl);
  if (target === 'signIn') throw new PortalError('session_expired', 'Redirected to sign-in');
  if (target === 'policy') throw new PortalError('action_required', 'Redirected to site policy');
  return response;
}
