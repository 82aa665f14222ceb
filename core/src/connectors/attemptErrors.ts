import { PortalError } from '../portal/PortalError';
import type { AttemptOutcome } from './RegistrationConnector';

export class CaptchaError extends PortalError {
  constructor(url: string) {
    super('unrecognized', `${new URL(url).pathname} returned a CAPTCHA`);
  }
}

/**
 * Rethrows an unexpected error. A portal can register the student and still respond with an error, so
 * only a CAPTCHA or a sign-in prompt shows that a binding request was not processed.
 */
export function classifyAttemptError(
  error: unknown,
  { isBindingSent }: { isBindingSent: boolean },
): AttemptOutcome['reason'] {
  if (error instanceof CaptchaError) return 'captcha';
  if (!(error instanceof PortalError)) throw error;
  if (error.failure === 'session_expired') return 'session_expired';
  if (isBindingSent) return 'ambiguous';
  const isTransient = error.failure === 'unreachable' || error.failure === 'maintenance';
  return isTransient ? 'portal_unavailable' : 'result_unknown';
}
