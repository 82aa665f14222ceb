import type { FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';

export function createBillingFunctions(_services: ServerServices): FunctionGroup {
  return {};
}
