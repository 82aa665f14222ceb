import type { PortalTransport } from '@belfry/core/portal/transport';

import type { NodeTransportRequest } from './nodeTransport';

export interface HoldingTransport {
  transport: PortalTransport;
  /** Later requests are built and get a connection, and are sent when `sendSignal` resolves. */
  holdRequests: (sendSignal: Promise<void>) => void;
}

/** `transport` must pass its requests on to `nodeTransport`; any other would send them at once. */
export function createHoldingTransport(transport: PortalTransport): HoldingTransport {
  let currentSignal: Promise<void> | undefined;
  return {
    transport: (request) => {
      const heldRequest: NodeTransportRequest = { ...request, sendSignal: currentSignal };
      return transport(heldRequest);
    },
    holdRequests: (sendSignal) => {
      currentSignal = sendSignal;
    },
  };
}
