import type { FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';

export function createBrowserLinkFunctions(_services: ServerServices): FunctionGroup {
  return {};
}
