import type { FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';

export function createRegistrationFunctions(_services: ServerServices): FunctionGroup {
  return {};
}
