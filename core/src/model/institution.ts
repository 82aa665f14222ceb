import { z } from 'zod';

const portalSchema = z.object({
  /** A key of the connector registry. An institution has at most one portal of each kind. */
  kind: z.string(),
  /** Without a trailing slash; it can contain a path. */
  baseUrl: z.string(),
  /** Connector-specific settings, such as Banner's `mepCode`. */
  options: z.record(z.string(), z.string()).optional(),
});
export type Portal = z.infer<typeof portalSchema>;

export const institutionSchema = z.object({
  id: z.string(),
  name: z.string(),
  countryCode: z.string().length(2),
  timeZone: z.string(),
  portalUrl: z.string(),
  portals: z.array(portalSchema),
  serviceLinks: z.array(z.object({ label: z.string(), url: z.string() })),
  connectorSupports: z.object({
    timetable: z.boolean(),
    coursework: z.boolean(),
    registration: z.boolean(),
  }),
});
export type Institution = z.infer<typeof institutionSchema>;
