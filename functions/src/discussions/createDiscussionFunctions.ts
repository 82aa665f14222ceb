import type { FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';

export function createDiscussionFunctions(_services: ServerServices): FunctionGroup {
  return {};
}
