import type { z } from 'zod';

import type { PortalResponse } from '../../portal/PortalClient';
import { PortalError, type PortalFailure } from '../../portal/PortalError';

export class CaptchaError extends PortalError {
  constructor() {
    super('unrecognized', 'Response contains a CAPTCHA');
  }
}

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

function findFailure(response: PortalResponse): PortalFailure | null {
  if (requiresSignIn(response)) return 'session_expired';
  if (response.status === 503) return 'maintenance';
  if (response.status >= 500 || response.status === 429) return 'unreachable';
  return response.status >= 400 ? 'unrecognized' : null;
}

/** Accepts a success and a redirect to another Banner page. */
export function checkResponse(response: PortalResponse): PortalResponse {
  if (hasCaptcha(response)) throw new CaptchaError();
  const failure = findFailure(response);
  if (failure === null) return response;
  throw new PortalError(
    failure,
    `${new URL(response.url).pathname} returned status ${response.status}`,
  );
}

export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
  if (json.trimStart().startsWith('<')) {
    throw new PortalError('session_expired', 'Body must be JSON, got HTML');
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    // The message of a SyntaxError quotes the body, which can hold personal data.
    const cause = error instanceof SyntaxError ? 'invalid JSON' : String(error);
    throw new PortalError('unrecognized', `Body does not match schema: ${cause}`);
  }
}

export function tryParseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return parseJson(json, schema);
  } catch (error) {
    if (error instanceof PortalError) return null;
    throw error;
  }
}
