import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import type { PortalTransport } from '@belfry/core/portal/transport';

export const nodeTransport: PortalTransport = createFetchTransport(fetch);
