import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { epochMsSchema, languageSchema } from './primitives';

const planSchema = z.enum(['free', 'lite', 'pro']);
export type Plan = z.infer<typeof planSchema>;

const notificationPreferencesSchema = z.object({
  registration: z.boolean(),
  session: z.boolean(),
  changes: z.boolean(),
  replies: z.boolean(),
  deadlines: z.boolean(),
  exams: z.boolean(),
  classes: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
export type NotificationCategory = keyof NotificationPreferences;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  plan: planSchema,
  planExpiresAt: epochMsSchema.nullable(),
  credits: z.int().nonnegative(),
  locale: languageSchema,
  createdAt: epochMsSchema,
  preferences: z.object({
    primaryConnectionId: z.string().nullable(),
    notifications: notificationPreferencesSchema,
  }),
});
export type User = z.infer<typeof userSchema>;

export const DEFAULT_PREFERENCES: User['preferences'] = {
  primaryConnectionId: null,
  notifications: {
    registration: true,
    session: true,
    changes: true,
    replies: true,
    deadlines: true,
    exams: true,
    classes: false,
  },
};

/** A profile on the Free plan, without credits. */
export function createInitialUser(
  id: string,
  details: Partial<Pick<User, 'email' | 'displayName' | 'locale' | 'createdAt'>> = {},
): User {
  return {
    id,
    email: '',
    displayName: '',
    plan: 'free',
    planExpiresAt: null,
    credits: 0,
    locale: 'en',
    createdAt: 0,
    preferences: DEFAULT_PREFERENCES,
    ...details,
  };
}

/** A plan past `planExpiresAt` counts as Free. */
export function getActivePlan(user: Pick<User, 'plan' | 'planExpiresAt'>, nowMs: number): Plan {
  return user.planExpiresAt !== null && user.planExpiresAt <= nowMs ? 'free' : user.plan;
}

/** Creates `users/{uid}` unless it exists. */
export const createProfileContract = {
  name: 'createProfile',
  requestSchema: z.object({
    displayName: z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
    locale: languageSchema,
  }),
  responseSchema: z.null(),
};
