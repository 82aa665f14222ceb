import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceLock } from '../../services/authenticator';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const deviceLock: DeviceLock = {
  authenticate: async (promptMessage) => {
    // `isEnrolledAsync` covers biometrics only, and is false on a phone with just a PIN.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not-enrolled';
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'passed';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
