import type { z } from 'zod';

import type { PortalResponse } from '../../portal/PortalClient';
import { PortalError } from '../../portal/PortalError';
import { CaptchaError } from '../attemptErrors';
import { assertPortalAvailable, parsePortalJson } from '../parsePortalData';

/** reCAPTCHA, hCaptcha and Turnstile widgets have `data-sitekey`; firewalls set a header. */
function hasCaptcha({ headers, body }: PortalResponse): boolean {
  return (
    'x-amzn-waf-action' in headers || 'cf-mitigated' in headers || body.includes('data-sitekey=')
  );
}

/** The page text is no evidence: every page embeds "Session expired." in its message map. */
function requiresSignIn({ status, headers, redirectUrl }: PortalResponse): boolean {
  if (redirectUrl !== null) return !new URL(redirectUrl).pathname.includes('/ssb/');
  return status === 401 || headers['x-login-page'] === 'true';
}

/** Accepts a success and a redirect to another Banner page. */
export function checkResponse(response: PortalResponse): PortalResponse {
  if (hasCaptcha(response)) throw new CaptchaError(response.url);
  assertPortalAvailable(response);
  const isSignedOut = requiresSignIn(response);
  if (!isSignedOut && response.status < 400) return response;
  throw new PortalError(
    isSignedOut ? 'session_expired' : 'unrecognized',
    `${new URL(response.url).pathname} returned status ${response.status}`,
  );
}

export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
  if (json.trimStart().startsWith('<')) {
    throw new PortalError('session_expired', 'Body must be JSON, got HTML');
  }
  return parsePortalJson(schema, json);
}

export function tryParseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return parseJson(json, schema);
  } catch (error) {
    if (error instanceof PortalError) return null;
    throw error;
  }
}
