import type { Portal } from '../model/institution';
import type { JobKind, JobOptions, JobReason } from '../model/job';
import type { CatalogueCourse, Enrolment, RegistrationTarget } from '../model/catalogue';
import type { PortalContext } from './portalContext';

export interface RegistrationRequest {
  targetExternalId: string;
  options: JobOptions;
  pin: string | null;
}

export interface AttemptOutcome {
  /**
   * `ambiguous`: a binding request was sent and its effect is unknown, so the enrolment must be read
   * before anything is sent again. `portal_unavailable` and `not_open`: nothing binding was sent.
   */
  reason: Exclude<JobReason, 'access_not_ready' | 'app_closed' | 'no_network'> | 'ambiguous';
  portalMessage: string | null;
}

export interface RegistrationConnector {
  kinds: JobKind[];
  /** True when one attempt takes several requests; otherwise an attempt gets exactly one. */
  submitsInBatch: boolean;
  /** A small resource whose HEAD response has a `Date` header and needs no session. */
  getClockUrl: (portal: Portal) => string;
  /** An empty `query` lists the student's own courses, where the portal has such a list. */
  searchCourses: (context: PortalContext, query: string) => Promise<CatalogueCourse[]>;
  listTargets: (
    context: PortalContext,
    course: CatalogueCourse,
    kind: JobKind,
  ) => Promise<RegistrationTarget[]>;
  /** Null when the target no longer exists. */
  findTarget: (
    context: PortalContext,
    targetExternalId: string,
  ) => Promise<RegistrationTarget | null>;
  /** Sends the requests that the protocol allows before the opening. */
  prepareAttempt?: (context: PortalContext, requests: RegistrationRequest[]) => Promise<void>;
  /** One attempt without retries. Returns one outcome per request, never a `PortalError`. */
  attemptRegistration: (
    context: PortalContext,
    requests: RegistrationRequest[],
  ) => Promise<AttemptOutcome[]>;
  /** Sends nothing binding. */
  readEnrolment: (context: PortalContext, request: RegistrationRequest) => Promise<Enrolment>;
}
