import type { RegistrationServices } from '../../src/services/registration';

export function createFakeRegistrationServices(): RegistrationServices {
  return { setKeepAwake: async () => {} };
}
