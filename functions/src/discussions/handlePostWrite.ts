import type { Post } from '@belfry/core/model/post';

import type { ServerServices } from '../ServerServices';
import { recountReplies } from './counters';
import { notifyFollowers } from './notifyFollowers';
import { removePost } from './removePost';
import type { ServerMediaStore } from './ServerMediaStore';

/** A post as Firestore holds it, where `createdAt` is a timestamp. firestore.rules validated it. */
export type PostData = Omit<Post, 'createdAt'>;

async function removeAttachments(
  mediaStore: ServerMediaStore | null,
  { authorId, attachments }: PostData,
): Promise<void> {
  if (mediaStore === null || authorId === null) return;
  await Promise.all(attachments.map(({ url }) => mediaStore.removeFile(authorId, url)));
}

/** Also runs for the server's own writes, such as a new vote count, and then does nothing. */
export async function handlePostWrite(
  services: Pick<ServerServices, 'firestore' | 'push' | 'mediaStore'>,
  before: PostData | undefined,
  after: PostData | undefined,
): Promise<void> {
  if (after === undefined) return;
  if (after.deleted && before?.deleted === false) {
    await removePost(services.firestore, after);
    return removeAttachments(services.mediaStore, before);
  }
  if (after.threadId === null || before?.hidden === after.hidden) return;

  await recountReplies(services.firestore, after.threadId);
  if (before === undefined) await notifyFollowers(services, after.threadId, after);
}
