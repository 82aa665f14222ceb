import { createAccountFunctions } from './account/createAccountFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createBrowserLinkFunctions } from './browserLink/createBrowserLinkFunctions';
import type { FunctionGroup } from './createCallable';
import { createDiscussionFunctions } from './discussions/createDiscussionFunctions';
import { createRegistrationFunctions } from './registration/createRegistrationFunctions';
import type { ServerServices } from './ServerServices';
import { createUniversityFunctions } from './university/createUniversityFunctions';

export function createFunctions(services: ServerServices): FunctionGroup {
  return {
    ...createAccountFunctions(services),
    ...createBillingFunctions(services),
    ...createBrowserLinkFunctions(services),
    ...createDiscussionFunctions(services),
    ...createRegistrationFunctions(services),
    ...createUniversityFunctions(services),
  };
}
