import { z } from 'zod';

import { portalSessionSchema } from '../portal/session';
import { documentIdSchema } from './primitives';
import { createRefusableSchema } from './refusable';

const MAX_SESSION_JSON_LENGTH = 50_000;

/**
 * Transfers the session with the connection's registration portal to the server, which verifies it
 * first. Calling it again replaces an expired session.
 */
export const authorizeServerAccessContract = {
  name: 'authorizeServerAccess',
  requestSchema: z.object({
    connectionId: documentIdSchema,
    session: portalSessionSchema.refine(
      (session) => JSON.stringify(session).length <= MAX_SESSION_JSON_LENGTH,
      `session must serialize to at most ${MAX_SESSION_JSON_LENGTH} characters`,
    ),
  }),
  responseSchema: createRefusableSchema([
    'not_connected',
    'not_supported',
    'session_expired',
    'portal_unavailable',
  ]),
};
export type AuthorizeRequest = z.infer<typeof authorizeServerAccessContract.requestSchema>;
export type AuthorizeResponse = z.infer<typeof authorizeServerAccessContract.responseSchema>;

/** Deletes the server's session. Open Server Mode jobs then fail with `access_not_ready`. */
export const revokeServerAccessContract = {
  name: 'revokeServerAccess',
  requestSchema: z.object({ connectionId: documentIdSchema }),
  responseSchema: z.null(),
};
