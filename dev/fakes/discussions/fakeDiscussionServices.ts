import type { DiscussionServices } from '../../../src/services/discussions';

export function createFakeDiscussionServices(): DiscussionServices {
  return {};
}
