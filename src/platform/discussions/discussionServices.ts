import type { DiscussionServices } from '../../services/discussions';
import { attachmentFiles } from './attachmentFiles';
import { voiceAudio } from './voiceAudio';

export function createDiscussionServices(): DiscussionServices {
  return { attachmentFiles, voiceAudio };
}
