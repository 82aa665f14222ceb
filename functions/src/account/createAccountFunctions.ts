import { createProfileContract } from '@belfry/core/model/user';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { createProfile } from './createProfile';

export function createAccountFunctions(services: ServerServices): FunctionGroup {
  return {
    createProfile: createCallable(createProfileContract, (userId, request) =>
      createProfile(services, userId, request),
    ),
  };
}
