import type { PortalTransport } from '@belfry/core/portal/transport';

import type { UniversityServices } from '../../../src/services/university';

export function createFakeUniversityServices(_transport: PortalTransport): UniversityServices {
  return {};
}
