import type { RegistrationServices } from '../services/registration';

export function createRegistrationServices(): RegistrationServices {
  return {};
}
