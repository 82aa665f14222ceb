import { z } from 'zod';

/** Milliseconds since the Unix epoch. Every stored field whose name ends in `At` has this type. */
export const epochMsSchema = z.number();

/** A single Firestore path segment. */
export const documentIdSchema = z.string().regex(/^[\w-]{1,200}$/);

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

/** The half-open interval `[startsAt, endsAt)`. */
export const timeRangeSchema = z.object({ startsAt: epochMsSchema, endsAt: epochMsSchema });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export type Unsubscribe = () => void;
