import type { FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';

export function createUniversityFunctions(_services: ServerServices): FunctionGroup {
  return {};
}
