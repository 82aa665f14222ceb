import { getPortalPath } from '@belfry/core/connectors/getPortalPath';
import {
  BYTES_PER_MEGABYTE,
  MAX_FEED_BYTES,
  MAX_FEED_OCCURRENCE_COUNT,
  MAX_PAGE_COUNT,
  MAX_PORTAL_RESPONSE_BYTES,
} from '@belfry/core/model/limits';
import type { PortalFailure } from '@belfry/core/portal/PortalError';
import type { TFunction } from 'i18next';

import { FEED_PORTAL_KIND, getConnector, type ConnectedPortal } from './connectedPortal';

const LIMITS = {
  responseMegabytes: MAX_PORTAL_RESPONSE_BYTES / BYTES_PER_MEGABYTE,
  feedMegabytes: MAX_FEED_BYTES / BYTES_PER_MEGABYTE,
  eventCount: MAX_FEED_OCCURRENCE_COUNT,
  pageCount: MAX_PAGE_COUNT,
};

/** The university's own name for the portal, such as "TUWEL" for a Moodle. */
export function getPortalName(t: TFunction, { connection, portal }: ConnectedPortal): string {
  if (portal.kind === FEED_PORTAL_KIND) return t('university.calendarLink');
  const { serviceLinks } = connection.institution;
  const link = serviceLinks.find(({ url }) => getPortalPath(portal, url) !== null);
  return link?.label ?? getConnector(portal).displayName;
}

/** For a calendar link or file. */
export function describeCalendarFailure(t: TFunction, failure: PortalFailure): string {
  switch (failure) {
    case 'session_expired':
    case 'maintenance':
    case 'unreachable':
    case 'unrecognized':
      return t(`university.calendarFailures.${failure}`);
    default:
      return t(`university.failures.${failure}`, {
        ...LIMITS,
        portal: t('university.calendarLink'),
      });
  }
}

export function describeFailure(
  t: TFunction,
  target: ConnectedPortal,
  failure: PortalFailure,
): string {
  if (target.portal.kind === FEED_PORTAL_KIND) return describeCalendarFailure(t, failure);
  return t(`university.failures.${failure}`, { ...LIMITS, portal: getPortalName(t, target) });
}
