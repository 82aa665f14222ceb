import type { Portal } from '../model/institution';
import type { Language } from '../model/primitives';
import { PortalClient } from '../portal/PortalClient';
import type { PortalSession } from '../portal/session';
import type { PortalTransport } from '../portal/transport';
import type { Clock } from '../time/clock';

interface PortalSettings {
  portal: Portal;
  timeZone: string;
  language: Language;
  clock: Clock;
}

/** One student's session with one portal. */
export interface PortalContext extends PortalSettings {
  client: PortalClient;
  /** A connector may add entries; they are stored with the session. */
  sessionValues: Record<string, string>;
}

export function createPortalContext({
  transport,
  session,
  ...settings
}: PortalSettings & { transport: PortalTransport; session: PortalSession }): PortalContext {
  return {
    ...settings,
    client: new PortalClient(transport, settings.portal.baseUrl, session.cookies),
    sessionValues: { ...session.values },
  };
}

/** Portals rotate cookies, so the session is stored again after each operation. */
export function exportSession(context: PortalContext): PortalSession {
  return { cookies: context.client.getCookies(), values: { ...context.sessionValues } };
}
