import { z } from 'zod';

/** A cookie of the portal's host. A portal can have several cookies with one name and different paths. */
const portalCookieSchema = z.object({ name: z.string(), value: z.string(), path: z.string() });
export type PortalCookie = z.infer<typeof portalCookieSchema>;

/** The credentials for one portal. It is stored only in encrypted form. */
export const portalSessionSchema = z.object({
  cookies: z.array(portalCookieSchema),
  /** Connector-specific values that outlive one operation, such as a feed URL. */
  values: z.record(z.string(), z.string()),
});
export type PortalSession = z.infer<typeof portalSessionSchema>;
