import type { JobMode, RegistrationJob } from '@belfry/core/model/job';
import { getServerAccessFailure } from '@belfry/core/registration/jobStates';

import { useDevice } from '../services/scopes';
import { useIsOnline } from '../sync/useIsOnline';
import { useNowMs } from '../ui/useNowMs';
import { getDeviceId } from './local/deviceId';
import { needsLaterReconnect } from './needsLaterReconnect';
import { useHasPhoneSession } from './phoneSession';
import { useRegistrationConnection } from './registrationConnections';

/** A cause of failure that the student can remove before `runAt`. */
export type ReadinessProblem =
  'not_connected' | 'access_not_ready' | 'session_expired' | 'no_network';

export function useAccessProblem(mode: JobMode, connectionId: string): ReadinessProblem | null {
  const connection = useRegistrationConnection(connectionId);
  const hasPhoneSession = useHasPhoneSession(connection);
  const nowMs = useNowMs();
  if (connection === undefined) return 'not_connected';
  if (mode === 'server') return getServerAccessFailure(connection, nowMs);
  return hasPhoneSession ? null : 'session_expired';
}

export function useRunsOnOtherPhone(job: RegistrationJob): boolean {
  const device = useDevice();
  return job.mode === 'local' && job.deviceId !== getDeviceId(device);
}

export function useJobProblem(job: RegistrationJob): ReadinessProblem | null {
  const accessProblem = useAccessProblem(job.mode, job.connectionId);
  const runsOnOtherPhone = useRunsOnOtherPhone(job);
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  if (runsOnOtherPhone || (job.state !== 'scheduled' && job.state !== 'preparing')) return null;
  if (accessProblem === 'session_expired' && needsLaterReconnect(job, nowMs)) return null;
  return job.mode === 'local' && !isOnline ? 'no_network' : accessProblem;
}
