import { z } from 'zod';

import { institutionSchema } from './institution';
import { epochMsSchema, languageSchema } from './primitives';
import { syncedRecordSchema } from './syncedRecord';

const portalStateSchema = z.object({
  status: z.enum(['active', 'expired', 'revoked']),
  /** The last successful request plus the portal's idle timeout; null without an idle timeout. */
  sessionExpiresAt: epochMsSchema.nullable(),
  lastImportAt: epochMsSchema.nullable(),
});
export type PortalState = z.infer<typeof portalStateSchema>;

export const connectionSchema = syncedRecordSchema.extend({
  institutionId: z.string(),
  /**
   * The owner's copy, for offline use and unlisted universities. The server never requests its
   * URLs: it reads `institutions/{institutionId}`.
   */
  institution: institutionSchema,
  isListed: z.boolean(),
  /** Fixed at creation, so that changing the app's language does not rewrite imported titles. */
  portalLanguage: languageSchema,
  /** The phone's sessions, by portal kind. */
  portals: z.record(z.string(), portalStateSchema),
  automationNoticeAccepted: z.boolean(),
  /** Written only by the server. */
  serverAuthorized: z.boolean(),
  /** The server's session with the registration portal. Written only by the server. */
  serverSession: portalStateSchema.nullable(),
});
export type Connection = z.infer<typeof connectionSchema>;

export function getConnectionId(userId: string, institutionId: string): string {
  return `${userId}_${institutionId}`;
}
