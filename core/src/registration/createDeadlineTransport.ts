import { PortalError } from '../portal/PortalError';
import type { PortalTransport } from '../portal/transport';
import type { Clock } from '../time/clock';

export interface DeadlineTransport {
  transport: PortalTransport;
  /** Every request of `operation` ends by `deadlineMs`, with `unreachable` if it has no response. */
  runWithDeadline: <Value>(deadlineMs: number, operation: () => Promise<Value>) => Promise<Value>;
}

/** For one session, whose operations run one at a time. */
export function createDeadlineTransport(
  transport: PortalTransport,
  clock: Clock,
): DeadlineTransport {
  let currentDeadlineMs = Infinity;
  return {
    transport: (request) => {
      const timeoutMs = Math.min(request.timeoutMs, currentDeadlineMs - clock.getNowMs());
      if (timeoutMs > 0) return transport({ ...request, timeoutMs });
      return Promise.reject(
        new PortalError('unreachable', `deadlineMs ${currentDeadlineMs} has passed`),
      );
    },
    runWithDeadline: (deadlineMs, operation) => {
      currentDeadlineMs = deadlineMs;
      return operation().finally(() => (currentDeadlineMs = Infinity));
    },
  };
}
