import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirebaseErrorCode, isNetworkError } from '../sync/firebaseErrors';
import { useAsyncAction } from '../ui/useAsyncAction';

const MESSAGE_KEYS = new Map(
  Object.entries({
    'invalid-credential': 'account.errors.wrongPassword',
    'wrong-password': 'account.errors.wrongPassword',
    'user-not-found': 'account.errors.wrongPassword',
    'user-mismatch': 'account.errors.otherAccount',
    'invalid-email': 'account.errors.invalidEmail',
    'email-already-in-use': 'account.errors.emailInUse',
    'account-exists-with-different-credential': 'account.errors.emailInUse',
    'too-many-requests': 'account.errors.tooManyAttempts',
    'user-disabled': 'account.errors.disabled',
  } as const),
);

interface AuthAction {
  run: () => void;
  isRunning: boolean;
  /** The message for the last expected failure, such as a wrong password. */
  errorMessage: string | null;
}

export function useAuthAction(action: () => Promise<unknown>): AuthAction {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { run, isRunning } = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      const messageKey = isNetworkError(error)
        ? 'common.errors.network'
        : MESSAGE_KEYS.get(getFirebaseErrorCode(error) ?? '');
      if (messageKey === undefined) throw error;
      setErrorMessage(t(messageKey));
    }
  });
  return { run, isRunning, errorMessage };
}
