import type { Connector, SignInConnector } from '@belfry/core/connectors/Connector';
import { findConnector } from '@belfry/core/connectors/registry';
import type { Connection } from '@belfry/core/model/connection';
import type { Institution, Portal } from '@belfry/core/model/institution';

export const FEED_PORTAL_KIND = 'icalendar';
/** The source of a picked .ics file. It has no connector and no session. */
export const FILE_PORTAL_KIND = 'file';
type CalendarKind = typeof FEED_PORTAL_KIND | typeof FILE_PORTAL_KIND;

export function isCalendarKind(portalKind: string): portalKind is CalendarKind {
  return portalKind === FEED_PORTAL_KIND || portalKind === FILE_PORTAL_KIND;
}

export function findCalendarKind({ institution }: Connection): CalendarKind | undefined {
  return institution.portals.map(({ kind }) => kind).find(isCalendarKind);
}

export interface ConnectedPortal {
  connection: Connection;
  portal: Portal;
}

export function getPortalKey({ connection, portal }: ConnectedPortal): string {
  return `${connection.id}/${portal.kind}`;
}

export function listSupportedPortals({ portals, connectorSupports }: Institution): Portal[] {
  if (!Object.values(connectorSupports).includes(true)) return [];
  return portals.filter(({ kind }) => findConnector(kind) !== undefined);
}

export function listConnectedPortals(connection: Connection): ConnectedPortal[] {
  return listSupportedPortals(connection.institution).map((portal) => ({ connection, portal }));
}

export function getConnector({ kind }: Portal): Connector {
  const connector = findConnector(kind);
  if (connector === undefined) throw new Error(`Portal kind ${kind} has no connector`);
  return connector;
}

export function hasSignIn({ portal }: ConnectedPortal): boolean {
  return getConnector(portal).signIn !== undefined;
}

export function getSignInConnector(portal: Portal): SignInConnector {
  const { signIn } = getConnector(portal);
  if (signIn === undefined) throw new Error(`Portal kind ${portal.kind} has no sign-in`);
  return signIn;
}

export function isPortalUrl(portal: Portal, url: string): boolean {
  return URL.canParse(url) && new URL(url).origin === new URL(portal.baseUrl).origin;
}
