import { z } from 'zod';

import { MAX_BROWSER_COUNT_BY_PLAN } from './plans';
import { epochMsSchema } from './primitives';
import type { Plan } from './user';

export const MAX_BROWSER_NAME_LENGTH = 40;

/** `pairedBrowsers/{id}`. */
export const pairedBrowserSchema = z.object({
  /** The SHA-256 hash of the browser's token, in hexadecimal. */
  id: z.string().regex(/^[0-9a-f]{64}$/),
  userId: z.string(),
  name: z.string().trim().min(1).max(MAX_BROWSER_NAME_LENGTH),
  platform: z.string().regex(/^\w{1,20}$/),
  /** A Curve25519 key in Base64. */
  publicKey: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
  pairedAt: epochMsSchema,
  lastRequestAt: epochMsSchema.nullable(),
  revoked: z.boolean(),
});
export type PairedBrowser = z.infer<typeof pairedBrowserSchema>;

/** The newest browsers that `plan` covers. It is derived, so that a plan change needs no write. */
export function selectActiveBrowserIds(browsers: PairedBrowser[], plan: Plan): string[] {
  return browsers
    .filter((browser) => !browser.revoked)
    .sort((first, second) => second.pairedAt - first.pairedAt)
    .slice(0, MAX_BROWSER_COUNT_BY_PLAN[plan])
    .map((browser) => browser.id);
}
