import { FirebaseError } from 'firebase/app';

/** The callable SDK reports a failed `fetch` as `internal`. */
const NETWORK_CODES = ['network-request-failed', 'unavailable', 'deadline-exceeded', 'internal'];
const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found', 'failed-precondition'];

/** The code of a Firebase error without its `auth/` or `functions/` prefix; otherwise null. */
export function getFirebaseErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code.replace(/^\w+\//, '') : null;
}

export function isNetworkError(error: unknown): boolean {
  return NETWORK_CODES.includes(getFirebaseErrorCode(error) ?? '');
}

/** True when sending the same request again gives the same error. */
export function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getFirebaseErrorCode(error) ?? '');
}
