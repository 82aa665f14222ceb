import type { DiscussionServices } from '../../services/discussions';

export function createDiscussionServices(): DiscussionServices {
  return {};
}
