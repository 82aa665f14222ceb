export type PortalFailure =
  | 'session_expired'
  | 'action_required'
  | 'maintenance'
  | 'unreachable'
  | 'unrecognized'
  | 'response_too_large'
  | 'feed_too_large'
  | 'too_many_events'
  | 'too_many_pages';

/** An expected failure of a portal. `message` never contains a cookie, token or query string. */
export class PortalError extends Error {
  override readonly name = 'PortalError';
  readonly failure: PortalFailure;

  constructor(failure: PortalFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export type PortalResult<Value> =
  { ok: true; value: Value } | { ok: false; failure: PortalFailure };

/** Converts a `PortalError` into a result; any other error is unexpected and propagates. */
export async function toPortalResult<Value>(
  operation: Promise<Value>,
): Promise<PortalResult<Value>> {
  try {
    return { ok: true, value: await operation };
  } catch (error) {
    if (error instanceof PortalError) return { ok: false, failure: error.failure };
    throw error;
  }
}
