import { z } from 'zod';

import { MINUTE_MS } from '../time/durations';
import { documentIdSchema, epochMsSchema } from './primitives';

export const REQUEST_LIFETIME_MS = 2 * MINUTE_MS;
export const REPLY_LIFETIME_MS = MINUTE_MS;

/** As a browser serializes it: ASCII only, so a look-alike host appears as Punycode. */
export const originSchema = z.string().regex(/^https?:\/\/[a-z0-9._:[\]-]{1,260}$/);

const messageSchema = z.object({
  userId: z.string(),
  browserId: z.string(),
  expiresAt: epochMsSchema,
});

/** A browser's request for a code, at `relayMessages/{id}`. */
export const codeRequestSchema = messageSchema.extend({
  kind: z.literal('request'),
  id: documentIdSchema,
  browserName: z.string(),
  origin: originSchema,
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The phone's latest message to a browser, at `relayMessages/reply_{browserId}`. */
export const codeReplySchema = messageSchema.extend({
  kind: z.literal('reply'),
  /** Null for a code that the browser did not request. */
  requestId: documentIdSchema.nullable(),
  /** Null when the student declined the request. */
  sealedCode: z.string().max(2000).nullable(),
});
export type CodeReply = z.infer<typeof codeReplySchema>;

export function getOriginHost(origin: string): string {
  return origin.replace(/^https?:\/\//, '');
}
