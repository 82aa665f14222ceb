import { z } from 'zod';

import { BYTES_PER_MEGABYTE } from './limits';
import { documentIdSchema, epochMsSchema } from './primitives';
import { hasMaxLength } from './textLength';

// firestore.rules enforces the same limits.
export const MAX_POST_LENGTH = 4000;
export const MAX_ATTACHMENT_COUNT = 4;
export const MAX_ATTACHMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_VOICE_DURATION_SEC = 300;

export const AUTO_HIDE_REPORT_COUNT = 3;

export const attachmentSchema = z.object({
  id: documentIdSchema,
  kind: z.enum(['image', 'file', 'voice']),
  name: z.string(),
  url: z.string(),
  bytes: z.int(),
  mime: z.string(),
  durationSec: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What an author provides. A draft fails it while an attachment has no `url`. */
export const postContentSchema = z
  .object({
    body: z.string().trim().refine(hasMaxLength(MAX_POST_LENGTH)),
    attachments: z.array(attachmentSchema).max(MAX_ATTACHMENT_COUNT),
  })
  .refine(({ body, attachments }) => body !== '' || attachments.length > 0);

export const postSchema = z.object({
  id: z.string(),
  communityId: z.string(),
  /** The id of the thread's first post; null for that post itself. */
  threadId: z.string().nullable(),
  /** Null once the server has processed the post's deletion. */
  authorId: z.string().nullable(),
  authorName: z.string(),
  body: z.string(),
  attachments: z.array(attachmentSchema),
  edited: z.boolean(),
  /** A deleted first post stays, without content, while its thread has replies. */
  deleted: z.boolean(),
  /** Firestore holds a server timestamp, so that no client can choose its position in a list. */
  createdAt: epochMsSchema,
  // Written only by the server.
  votes: z.int(),
  replyCount: z.int(),
  hidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const NEW_POST_FIELDS = {
  edited: false,
  deleted: false,
  votes: 0,
  replyCount: 0,
  hidden: false,
} satisfies Partial<Post>;

export const DELETED_POST_FIELDS = {
  deleted: true,
  body: '',
  attachments: [],
} satisfies Partial<Post>;

export const reportReasonSchema = z.enum(['spam', 'harassment', 'cheating', 'privacy', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** At `posts/{postId}/reports/{reporterId}`. */
export const reportSchema = z.object({
  postId: z.string(),
  communityId: z.string(),
  reporterId: z.string(),
  reason: reportReasonSchema,
  state: z.enum(['open', 'resolved']),
});
export type Report = z.infer<typeof reportSchema>;

/** Every action also resolves the post's open reports. */
export const moderatePostContract = {
  name: 'moderatePost',
  requestSchema: z.object({
    postId: documentIdSchema,
    action: z.enum(['hide', 'restore', 'resolve']),
  }),
  responseSchema: z.null(),
};
export type ModerationRequest = z.infer<typeof moderatePostContract.requestSchema>;
