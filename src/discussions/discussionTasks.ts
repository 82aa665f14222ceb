import type { AccountTask } from '../services/scopes';
import { startDraftUploads } from './composer/draftAttachments';
import { startPostQueue } from './queue/postQueue';
import { startVotePull, startVoteQueue } from './queue/votes';

export const discussionTasks: AccountTask[] = [
  startPostQueue,
  startVoteQueue,
  startVotePull,
  startDraftUploads,
];
