import { PortalError } from '../portal/PortalError';
import type { PortalTransport } from '../portal/transport';

/** Refuses new requests while `isAborted` is true, also between the steps of one operation. */
export function createAbortableTransport(
  transport: PortalTransport,
  isAborted: () => boolean,
): PortalTransport {
  return (request) =>
    isAborted()
      ? Promise.reject(
          new PortalError('unreachable', `${request.method} was aborted before sending`),
        )
      : transport(request);
}
