import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import type { TimeRange } from '../../model/primitives';
import { getOffsetMs } from '../../time/wallTime';
import { getChildren, getText, type CalendarComponent } from './calendarComponent';
import { createDefinedZone } from './createDefinedZone';
import { createNamedZone, UTC_ZONE, type FeedZone } from './feedZone';
import type { SpendSteps } from './stepBudget';

export interface CalendarZones {
  /** The zone of all-day events. */
  dateZone: FeedZone;
  /** The zone of times without `Z` or TZID. */
  floatingZone: FeedZone;
  /** An unknown `tzid` gives `floatingZone`. */
  resolveZone: (tzid: string) => FeedZone;
}

type FindZone = (tzid: string) => FeedZone | undefined;

/** The CLDR territory that marks the default IANA zone of a Windows zone. */
const DEFAULT_TERRITORY = '001';
/** Looking up a name constructs an `Intl.DateTimeFormat`, which is slow on the phone. */
const ZONE_LOOKUP_STEP_COUNT = 10_000;
/** An IANA name or an offset. `getOffsetMs` would read "(UTC+01:00) Berlin" as a fixed offset. */
const ZONE_NAME =
  /^(?:[a-z]+(?:\/[a-z_-]+)*|[a-z]{3}\d[a-z]{3}|(?:Etc\/)?(?:GMT|UTC)?[+-][\d:]{1,5})$/i;
/** As in "/mozilla.org/20070129_1/Europe/Vienna". */
const VENDOR_PREFIX = /^\/(?:[^/]*\.[^/]*\/(?:(?:\d[^/]*|Tzfile)\/)?)?/;

function findNamedZone(tzid: string, range: TimeRange): FeedZone | undefined {
  if (/^(?:UTC|Z)$/i.test(tzid)) return UTC_ZONE;
  const windowsZone = WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) =>
      territory === DEFAULT_TERRITORY && windowsName.toLowerCase() === tzid.toLowerCase(),
  );
  const name = windowsZone?.iana[0] ?? tzid.replace(VENDOR_PREFIX, '');
  const isKnown = ZONE_NAME.test(name) && !Number.isNaN(getOffsetMs(range.startsAt, name));
  return isKnown ? createNamedZone(name) : undefined;
}

function memoizeLookup(findZone: FindZone): FindZone {
  const zonesById = new Map<string, FeedZone | undefined>();
  return (tzid) => {
    if (!zonesById.has(tzid)) zonesById.set(tzid, findZone(tzid));
    return zonesById.get(tzid);
  };
}

/**
 * Returns the function that reads the zones of each VCALENDAR in one feed. A known name takes
 * precedence over its VTIMEZONE, whose rules can be outdated or incomplete.
 */
export function createZoneReader(
  timeZone: string,
  range: TimeRange,
  spendSteps: SpendSteps,
): (calendar: CalendarComponent) => CalendarZones {
  const dateZone = createNamedZone(timeZone);
  const findKnownZone = memoizeLookup((tzid) => {
    spendSteps(ZONE_LOOKUP_STEP_COUNT);
    return findNamedZone(tzid, range);
  });

  return (calendar) => {
    const definitions = new Map(
      getChildren(calendar, 'vtimezone').map((child) => [getText(child, 'tzid'), child]),
    );
    const findZone = memoizeLookup((tzid) => {
      const definition = definitions.get(tzid);
      return (
        findKnownZone(tzid) ?? (definition && createDefinedZone(definition, range, spendSteps))
      );
    });
    const calendarTzid = getText(calendar, 'x-wr-timezone');
    const floatingZone = (calendarTzid === null ? undefined : findZone(calendarTzid)) ?? dateZone;
    return { dateZone, floatingZone, resolveZone: (tzid) => findZone(tzid.trim()) ?? floatingZone };
  };
}
