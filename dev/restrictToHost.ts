import { PortalError } from '@belfry/core/portal/PortalError';
import type { PortalTransport } from '@belfry/core/portal/transport';

/** Keeps development and test code from contacting a real university. */
export function restrictToHost(transport: PortalTransport, allowedHost: string): PortalTransport {
  return async (request) => {
    const { hostname } = new URL(request.url);
    if (hostname !== allowedHost) {
      throw new PortalError('unreachable', `hostname must be ${allowedHost}, got ${hostname}`);
    }
    return transport(request);
  };
}
