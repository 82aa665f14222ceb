import type { RegistrationJob } from '@belfry/core/model/job';
import { checkJobs, toFailureReason } from '@belfry/core/registration/checkJobs';

import type { AccountScope } from '../../services/scopes';
import { runWithPortal, verifyPortalSession } from '../../university/portalSessions';
import { isHeldForRegistration } from '../../university/sessions/portalHolds';
import { hasPhoneSession } from '../phoneSession';
import { toConnectedPortal, type RegistrationConnection } from '../registrationConnections';
import { reportEvent } from './jobReports';
import type { Blocker } from './planLocalJobs';

/** An `inactive` app, as under Control Centre, keeps running. */
export function findBlocker(
  account: AccountScope,
  connection: RegistrationConnection | undefined,
): Blocker | null {
  const { appState, network } = account.services;
  if (appState.getState().status === 'background') return 'app_closed';
  if (connection === undefined) return 'access_not_ready';
  if (!network.getState().isOnline) return 'no_network';
  return hasPhoneSession(account, connection) ? null : 'session_expired';
}

/** Logs the checks that need no request. */
export function reportDeviceCheck(
  account: AccountScope,
  jobId: string,
  blocker: Blocker | null,
): void {
  const at = account.services.clock.getNowMs();
  const isDeviceFailure = blocker === 'app_closed' || blocker === 'no_network';
  reportEvent(account, jobId, {
    step: 'device_check',
    at,
    failure: isDeviceFailure ? blocker : null,
  });
  if (blocker !== null && !isDeviceFailure)
    reportEvent(account, jobId, { step: 'session_check', at, failure: blocker });
}

/** Renews the session if necessary, and checks it and the targets. A failure ends no job. */
export async function checkPortal(
  account: AccountScope,
  connection: RegistrationConnection,
  jobs: RegistrationJob[],
): Promise<void> {
  const portal = toConnectedPortal(connection);
  const verification = await verifyPortalSession(account, portal);
  if (!verification.ok) {
    const at = account.services.clock.getNowMs();
    const failure = toFailureReason(verification.failure);
    for (const { id } of jobs) reportEvent(account, id, { step: 'session_check', at, failure });
    return;
  }
  // A run that has started meanwhile does its own check, and no request may overlap its requests.
  if (isHeldForRegistration(account, portal)) return;
  await runWithPortal(account, portal, (context) =>
    checkJobs(
      {
        registrationPortal: connection.registrationPortal,
        context,
        onEvent: (jobId, event) => reportEvent(account, jobId, event),
      },
      jobs,
    ),
  );
}
