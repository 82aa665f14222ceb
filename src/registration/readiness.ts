import type { JobMode, RegistrationJob } from '@belfry/core/model/job';
import { getServerAccessFailure } from '@belfry/core/registration/jobStates';

import { useDevice } from '../services/scopes';
import { useIsOnline } from '../sync/useIsOnline';
import { useNowMs } from '../ui/useNowMs';
import { getDeviceId } from './local/deviceId';
import { useRegistrationConnection, type RegistrationConnection } from './registrationConnections';

/** A cause of failure that the student can remove before `runAt`. */
export type ReadinessProblem =
  'not_connected' | 'access_not_ready' | 'session_expired' | 'no_network';

export function findReadinessProblem(
  mode: JobMode,
  connection: RegistrationConnection | undefined,
  { isOnline, nowMs }: { isOnline: boolean; nowMs: number },
): ReadinessProblem | null {
  if (connection === undefined) return 'not_connected';
  if (mode === 'server') return getServerAccessFailure(connection, nowMs);
  if (!isOnline) return 'no_network';
  const portalState = connection.portals[connection.registrationPortal.portal.kind];
  return portalState?.status === 'active' ? null : 'session_expired';
}

export function useRunsOnOtherPhone(job: RegistrationJob): boolean {
  const device = useDevice();
  return job.mode === 'local' && job.deviceId !== getDeviceId(device);
}

export function useJobProblem(job: RegistrationJob): ReadinessProblem | null {
  const connection = useRegistrationConnection(job.connectionId);
  const conditions = { isOnline: useIsOnline(), nowMs: useNowMs() };
  const runsOnOtherPhone = useRunsOnOtherPhone(job);
  const isWaiting = job.state === 'scheduled' || job.state === 'preparing';
  return isWaiting && !runsOnOtherPhone
    ? findReadinessProblem(job.mode, connection, conditions)
    : null;
}
