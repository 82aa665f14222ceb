import type { MediaStore } from '../../../src/services/discussions';

export function createFakeMediaStore(): MediaStore {
  return {};
}
