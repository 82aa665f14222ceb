import { parseCalendarFile } from '@belfry/core/connectors/icalendar/parseCalendarFile';
import { getImportRange } from '@belfry/core/import/getImportRange';
import type { PortalSnapshot } from '@belfry/core/import/snapshot';
import type { Connection } from '@belfry/core/model/connection';
import type { Institution, Portal } from '@belfry/core/model/institution';
import { MAX_FEED_BYTES } from '@belfry/core/model/limits';
import type { TimeRange } from '@belfry/core/model/primitives';
import { deriveRecordId } from '@belfry/core/model/syncedRecord';
import type { PortalAddressKind } from '@belfry/core/portal/parsePortalAddress';
import { PortalError, toPortalResult, type PortalResult } from '@belfry/core/portal/PortalError';
import type { PortalSession } from '@belfry/core/portal/session';

import type { PickedFile } from '../../services/device';
import type { AccountScope } from '../../services/scopes';
import {
  FEED_PORTAL_KIND,
  FILE_PORTAL_KIND,
  getConnector,
  isCalendarKind,
  type ConnectedPortal,
} from '../connectedPortal';
import { createConnection, saveConnection } from '../connections';
import { applySnapshot, waitForFirstPulls } from '../imports/applySnapshot';
import { recordImportAttempt } from '../imports/importQueue';
import { createPhoneContext } from '../sessions/createPhoneContext';
import { activateSession } from '../sessions/sessionLifecycle';

/** The ISO 3166 user-assigned code for an unknown country. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';

export type UnlistedSource =
  { kind: PortalAddressKind; url: string } | { kind: typeof FILE_PORTAL_KIND; file: PickedFile };

/** A feed URL is a credential, so the synced portal holds only its origin. */
function toPortal(source: UnlistedSource): Portal {
  if (source.kind === FILE_PORTAL_KIND) return { kind: source.kind, baseUrl: '' };
  const baseUrl = source.kind === FEED_PORTAL_KIND ? new URL(source.url).origin : source.url;
  return { kind: source.kind, baseUrl };
}

/** The same source gives the same connection. Without `region`, the phone's country and zone apply. */
export function createUnlistedConnection(
  account: AccountScope,
  { name, source }: { name: string; source: UnlistedSource },
  region?: Pick<Institution, 'countryCode' | 'timeZone'>,
): Connection {
  const { regionCode, timeZone } = account.services.locale.getState();
  const portal = toPortal(source);
  const sourceKey = source.kind === FILE_PORTAL_KIND ? `${name}/${source.file.name}` : source.url;
  const institution: Institution = {
    id: deriveRecordId(account.userId, 'institution', source.kind, sourceKey),
    name,
    countryCode:
      region?.countryCode ?? (regionCode?.length === 2 ? regionCode : UNKNOWN_COUNTRY_CODE),
    timeZone: region?.timeZone ?? timeZone,
    portalUrl: portal.baseUrl,
    portals: [portal],
    serviceLinks: isCalendarKind(portal.kind)
      ? []
      : [{ label: getConnector(portal).displayName, url: portal.baseUrl }],
    connectorSupports: { timetable: true, coursework: true, registration: false },
  };
  return createConnection(account, { institution, isListed: false });
}

function createFeedSession(feedUrl: string): PortalSession {
  return { cookies: [], values: { feedUrl } };
}

async function readCalendar(
  { services }: AccountScope,
  target: ConnectedPortal,
  source: UnlistedSource,
  range: TimeRange,
): Promise<PortalSnapshot> {
  if (source.kind !== FILE_PORTAL_KIND) {
    const context = createPhoneContext(services, target, createFeedSession(source.url));
    return getConnector(target.portal).fetchSnapshot(context, range);
  }
  const { bytes, uri } = source.file;
  if (bytes > MAX_FEED_BYTES) {
    throw new PortalError('feed_too_large', `bytes must be <= ${MAX_FEED_BYTES}, got ${bytes}`);
  }
  const { timeZone } = target.connection.institution;
  return parseCalendarFile(await services.files.readText(uri), { timeZone, range });
}

/** Imports a calendar link or file. Nothing is saved unless it can be read. */
export async function importCalendar(
  account: AccountScope,
  connection: Connection,
  source: UnlistedSource,
): Promise<PortalResult<unknown>> {
  const portal = toPortal(source);
  const institution = { ...connection.institution, portalUrl: portal.baseUrl, portals: [portal] };
  const target = { connection: { ...connection, institution }, portal };
  const range = getImportRange(account.services.clock.getNowMs());
  const result = await toPortalResult(readCalendar(account, target, source, range));
  if (!result.ok) return result;

  await waitForFirstPulls(account);
  saveConnection(account, target.connection);
  if (source.kind !== FILE_PORTAL_KIND) {
    const session = createFeedSession(source.url);
    await activateSession(account, target, { session, cookieAttributes: [], idleTimeoutMs: null });
  }
  applySnapshot(account, target, result.value, range);
  recordImportAttempt(account, target, null);
  return result;
}
