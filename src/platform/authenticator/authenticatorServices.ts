import type { AuthenticatorServices } from '../../services/authenticator';
import { deviceLock } from './deviceLock';
import { qrScanner } from './qrScanner';
import { sensitiveClipboard } from './sensitiveClipboard';
import { setScreenProtection } from './setScreenProtection';

export function createAuthenticatorServices(): AuthenticatorServices {
  return { deviceLock, qrScanner, sensitiveClipboard, setScreenProtection };
}
