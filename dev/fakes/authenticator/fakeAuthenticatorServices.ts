import type { AuthenticatorServices } from '../../../src/services/authenticator';

export function createFakeAuthenticatorServices(): AuthenticatorServices {
  return {};
}
