import type { PortalContext } from '@belfry/core/connectors/portalContext';
import type { RegistrationConnector } from '@belfry/core/connectors/RegistrationConnector';
import type { CatalogueCourse, RegistrationTarget } from '@belfry/core/model/catalogue';
import type { JobKind, RegistrationJob } from '@belfry/core/model/job';
import { PortalError } from '@belfry/core/portal/PortalError';
import { createAbortableTransport } from '@belfry/core/registration/createAbortableTransport';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount, type AccountScope } from '../../services/scopes';
import { runWithPortal } from '../../university/portalSessions';
import { isHeldForRegistration } from '../../university/sessions/portalHolds';
import { findRegistrationConnection, toConnectedPortal } from '../registrationConnections';

const STALE_TIME_MS = 2 * MINUTE_MS;

/** Like an import, it sends nothing while a Local Mode job holds the portal. */
async function readCatalogue<Value>(
  account: AccountScope,
  connectionId: string,
  operation: (connector: RegistrationConnector, context: PortalContext) => Promise<Value>,
): Promise<Value> {
  const connection = findRegistrationConnection(account, connectionId);
  if (connection === undefined) throw new Error(`Connection ${connectionId} has no catalogue`);
  const portal = toConnectedPortal(connection);
  const result = await runWithPortal(
    account,
    portal,
    (context) => operation(connection.registrationPortal.registration, context),
    createAbortableTransport(account.services.transport, () =>
      isHeldForRegistration(account, portal),
    ),
  );
  if (result.ok) return result.value;
  throw new PortalError(result.failure, `Reading the catalogue failed: ${result.failure}`);
}

export function useCourseSearch(
  connectionId: string,
  query: string,
): UseQueryResult<CatalogueCourse[]> {
  const account = useAccount();
  return useQuery({
    queryKey: ['catalogue', connectionId, 'courses', query],
    queryFn: () =>
      readCatalogue(account, connectionId, (connector, context) =>
        connector.searchCourses(context, query),
      ),
    staleTime: STALE_TIME_MS,
    // A failed query runs again when the student returns from the portal's sign-in.
    enabled: useIsFocused(),
  });
}

export function useTargets(
  connectionId: string,
  course: CatalogueCourse,
  kind: JobKind,
): UseQueryResult<RegistrationTarget[]> {
  const account = useAccount();
  return useQuery({
    queryKey: ['catalogue', connectionId, 'targets', course.externalId, kind],
    queryFn: () =>
      readCatalogue(account, connectionId, (connector, context) =>
        connector.listTargets(context, course, kind),
      ),
    staleTime: STALE_TIME_MS,
    enabled: useIsFocused(),
  });
}

/** Reads the target once for each form that repeats `job`. The data is null when the target is gone. */
export function useJobTarget(
  job: RegistrationJob | undefined,
): UseQueryResult<RegistrationTarget | null> {
  const account = useAccount();
  return useQuery({
    queryKey: ['catalogue', job?.connectionId, 'target', job?.targetExternalId],
    queryFn: job
      ? () =>
          readCatalogue(account, job.connectionId, (connector, context) =>
            connector.findTarget(context, job.targetExternalId),
          )
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    enabled: useIsFocused(),
  });
}
