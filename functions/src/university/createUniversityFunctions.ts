import {
  authorizeServerAccessContract,
  revokeServerAccessContract,
} from '@belfry/core/model/serverAccess';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { authorizeServerAccess } from './authorizeServerAccess';
import { maintainSessions } from './maintainSessions';
import { revokeServerAccess } from './revokeServerAccess';
import {
  createSessionServices,
  SECRET_OPTIONS,
  TASK_OPTIONS,
  type ConnectionTask,
} from './SessionServices';

/** Spreads out the imports that follow a popular opening, to spare the portal. */
const MAINTENANCE_OPTIONS = { ...TASK_OPTIONS, rateLimits: { maxConcurrentDispatches: 3 } };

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
    maintainSessions: onTaskDispatched<ConnectionTask>(MAINTENANCE_OPTIONS, ({ data }) =>
      maintainSessions(services, data),
    ),
  };
}
