import type { AuthenticatorServices } from '../../services/authenticator';

export function createAuthenticatorServices(): AuthenticatorServices {
  return {};
}
