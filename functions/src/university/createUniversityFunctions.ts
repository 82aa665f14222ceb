import {
  authorizeServerAccessContract,
  revokeServerAccessContract,
} from '@belfry/core/model/serverAccess';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { authorizeServerAccess } from './authorizeServerAccess';
import { maintainSession } from './maintainSession';
import { processConnections } from './processConnections';
import { revokeServerAccess } from './revokeServerAccess';
import {
  createSessionServices,
  SECRET_OPTIONS,
  TASK_OPTIONS,
  type ConnectionTask,
} from './SessionServices';

export function createUniversityFunctions(serverServices: ServerServices): FunctionGroup {
  const services = createSessionServices(serverServices);
  return {
    authorizeServerAccess: createCallable(
      authorizeServerAccessContract,
      (userId, request) => authorizeServerAccess(services, userId, request),
      SECRET_OPTIONS,
    ),
    revokeServerAccess: createCallable(revokeServerAccessContract, (userId, request) =>
      revokeServerAccess(services, userId, request),
    ),
    maintainSessions: onTaskDispatched<ConnectionTask>(TASK_OPTIONS, ({ data }) =>
      processConnections(data.connectionIds, (connectionId) =>
        maintainSession(services, connectionId),
      ),
    ),
  };
}
