import { z } from 'zod';

import { documentIdSchema, epochMsSchema } from './primitives';
import { createRefusableSchema } from './refusable';

const communitySummarySchema = z.object({
  id: z.string(),
  kind: z.enum(['subject', 'university']),
  institutionId: z.string(),
  /** The shared course at `courses/{courseId}`. Null for a university's community, as is `code`. */
  courseId: z.string().nullable(),
  code: z.string().nullable(),
  title: z.string(),
});
export type CommunitySummary = z.infer<typeof communitySummarySchema>;

/** Exists from the first join. The server derives both added fields from the memberships. */
export const communitySchema = communitySummarySchema.extend({
  memberCount: z.int(),
  moderatorIds: z.array(z.string()),
});
export type Community = z.infer<typeof communitySchema>;

export const membershipSchema = z.object({
  communityId: z.string(),
  userId: z.string(),
  role: z.enum(['member', 'moderator']),
  joinedAt: epochMsSchema,
  /** A copy, so that one query lists a student's communities. */
  community: communitySummarySchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(userId: string, communityId: string): string {
  return `${userId}_${communityId}`;
}

/** At `users/{uid}/blockedUsers/{blockedUserId}`. */
export const blockedUserSchema = z.object({ blockedUserId: z.string(), displayName: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const joinCommunityContract = {
  name: 'joinCommunity',
  requestSchema: z.object({ communityId: documentIdSchema }),
  responseSchema: createRefusableSchema(['not_eligible']),
};
export type JoinCommunityResponse = z.infer<typeof joinCommunityContract.responseSchema>;

export const leaveCommunityContract = {
  name: 'leaveCommunity',
  requestSchema: z.object({ communityId: documentIdSchema }),
  responseSchema: z.null(),
};
