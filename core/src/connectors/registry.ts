import type { Institution, Portal } from '../model/institution';
import { bannerConnector } from './banner/bannerConnector';
import { canvasConnector } from './canvas/canvasConnector';
import { icalendarConnector } from './icalendar/icalendarConnector';
import { moodleConnector } from './moodle/moodleConnector';
import { tissConnector } from './tiss/tissConnector';
import type { Connector, SignInConnector } from './Connector';
import type { RegistrationConnector } from './RegistrationConnector';

const CONNECTORS = new Map<string, Connector>([
  ['banner', bannerConnector],
  ['canvas', canvasConnector],
  ['icalendar', icalendarConnector],
  ['moodle', moodleConnector],
  ['tiss', tissConnector],
]);

/** Undefined for a kind that the institution list names and this version does not implement. */
export function findConnector(portalKind: string): Connector | undefined {
  return CONNECTORS.get(portalKind);
}

export interface RegistrationPortal {
  portal: Portal;
  connector: Connector;
  signIn: SignInConnector;
  registration: RegistrationConnector;
}

export function findRegistrationPortal(institution: Institution): RegistrationPortal | undefined {
  if (!institution.connectorSupports.registration) return undefined;
  for (const portal of institution.portals) {
    const connector = findConnector(portal.kind);
    if (connector?.signIn && connector.registration) {
      return { portal, connector, signIn: connector.signIn, registration: connector.registration };
    }
  }
  return undefined;
}
