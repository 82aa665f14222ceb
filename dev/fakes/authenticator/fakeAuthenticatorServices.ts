import type {
  AuthenticatorServices,
  DeviceLock,
  LockCheckResult,
  SensitiveClipboard,
} from '../../../src/services/authenticator';
import { createFakeQrScanner, type FakeQrScanner } from './fakeQrScanner';

interface FakeAuthenticatorServices extends AuthenticatorServices {
  deviceLock: DeviceLock & { result: LockCheckResult; promptCount: number };
  sensitiveClipboard: SensitiveClipboard & { text: string };
  qrScanner: FakeQrScanner;
  screenProtection: { isEnabled: boolean };
}

export function createFakeAuthenticatorServices(): FakeAuthenticatorServices {
  const deviceLock: FakeAuthenticatorServices['deviceLock'] = {
    result: 'passed',
    promptCount: 0,
    authenticate: async () => {
      deviceLock.promptCount += 1;
      return deviceLock.result;
    },
  };
  const sensitiveClipboard: FakeAuthenticatorServices['sensitiveClipboard'] = {
    text: '',
    copyText: async (text) => {
      sensitiveClipboard.text = text;
    },
    removeText: async (text) => {
      if (sensitiveClipboard.text === text) sensitiveClipboard.text = '';
    },
  };
  const screenProtection = { isEnabled: false };
  return {
    deviceLock,
    sensitiveClipboard,
    qrScanner: createFakeQrScanner(),
    screenProtection,
    setScreenProtection: async (isEnabled) => {
      screenProtection.isEnabled = isEnabled;
    },
  };
}
