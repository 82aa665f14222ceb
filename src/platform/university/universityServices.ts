import type { UniversityServices } from '../../services/university';

export function createUniversityServices(): UniversityServices {
  return {};
}
