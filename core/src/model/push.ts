import { z } from 'zod';

import { jobReasonSchema } from './job';
import { epochMsSchema, type Unsubscribe } from './primitives';
import type { NotificationCategory, NotificationPreferences } from './user';

/** `id` is derived from the cause, so a sender that runs twice delivers one push. */
const basePayloadSchema = z.object({ id: z.string() });

/** A payload holds codes and names only; the app translates it. */
const pushPayloadSchema = z.discriminatedUnion('type', [
  basePayloadSchema.extend({
    type: z.enum(['job_result', 'job_check_failed']),
    jobId: z.string(),
    targetTitle: z.string(),
    reason: jobReasonSchema,
  }),
  basePayloadSchema.extend({
    type: z.literal('session_expired'),
    connectionId: z.string(),
    institutionName: z.string(),
  }),
  basePayloadSchema.extend({ type: z.literal('import_changes'), changeCount: z.int() }),
  basePayloadSchema.extend({
    type: z.literal('reply'),
    communityId: z.string(),
    communityTitle: z.string(),
    threadId: z.string(),
  }),
  basePayloadSchema.extend({
    type: z.literal('code_request'),
    requestId: z.string(),
    browserName: z.string(),
  }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** A delivered push, at `users/{uid}/notifications/{payload.id}`. */
export const storedNotificationSchema = z.object({
  payload: pushPayloadSchema,
  sentAt: epochMsSchema,
  read: z.boolean(),
});
export type StoredNotification = z.infer<typeof storedNotificationSchema>;

export interface Push {
  /** Starts delivery of the pushes of `userId` to this phone. */
  register: (userId: string) => Unsubscribe;
  onReceive: (listener: (payload: PushPayload) => void) => Unsubscribe;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}
export type PushReceiver = Pick<Push, 'register' | 'onReceive'>;
export type PushSender = Pick<Push, 'send'>;

/** A code request answers the student's own click, so no preference turns it off. */
const CATEGORY_BY_TYPE: Record<PushPayload['type'], NotificationCategory | null> = {
  job_result: 'registration',
  job_check_failed: 'registration',
  session_expired: 'session',
  import_changes: 'changes',
  reply: 'replies',
  code_request: null,
};

export function isPushEnabled(payload: PushPayload, preferences: NotificationPreferences): boolean {
  const category = CATEGORY_BY_TYPE[payload.type];
  return category === null || preferences[category];
}
