import type { PortalContext } from '../connectors/portalContext';
import type { RegistrationRequest } from '../connectors/RegistrationConnector';
import type { RegistrationPortal } from '../connectors/registry';
import type { JobResult, RegistrationJob } from '../model/job';
import type { JobEvent } from '../model/jobLog';
import type { DeadlineTransport } from './createDeadlineTransport';

export type RunnableJob = RegistrationRequest & Pick<RegistrationJob, 'id' | 'runAt'>;

/** What checks the jobs of one connection. */
export interface JobChecker {
  registrationPortal: RegistrationPortal;
  context: PortalContext;
  /** Called between time-critical requests, so it must defer any slow work. */
  onEvent: (jobId: string, event: JobEvent) => void;
}

/** What runs the jobs of one connection: a server worker or the phone. */
export interface JobRunner extends JobChecker, Pick<DeadlineTransport, 'runWithDeadline'> {
  /** How late a timer of `context.clock` can fire. */
  timerResolutionMs: number;
  /** Later requests are built at once, and sent when `sendSignal` resolves. */
  holdRequests: (sendSignal: Promise<void>) => void;
  /** Once true, the run ends, and a job without an outcome gets no result. */
  isAborted: () => boolean;
  /** Called at most once for each job, under the same constraint as `onEvent`. */
  onResult: (jobId: string, result: JobResult) => void;
}
