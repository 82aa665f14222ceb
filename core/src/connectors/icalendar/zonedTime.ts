import type { CalendarZones } from './calendarZones';
import type { DateValue } from './dateValue';
import { UTC_ZONE, type FeedZone } from './feedZone';

export interface ZonedTime {
  wallTimeMs: number;
  isDate: boolean;
  zone: FeedZone;
}

function selectZone(value: DateValue, zones: CalendarZones, tzid: string | undefined): FeedZone {
  if (value.isDate) return zones.dateZone;
  if (value.isUtc) return UTC_ZONE;
  return tzid === undefined ? zones.floatingZone : zones.resolveZone(tzid);
}

export function toZonedTime(value: DateValue, zones: CalendarZones, tzid?: string): ZonedTime {
  return {
    wallTimeMs: value.wallTimeMs,
    isDate: value.isDate,
    zone: selectZone(value, zones, tzid),
  };
}

export function getEpochMs(time: ZonedTime): number {
  return time.zone.toEpochMs(time.wallTimeMs);
}

/** A date is the same day in every zone. */
export function convertWallTime(time: ZonedTime, zone: FeedZone): number {
  return time.isDate || time.zone === zone ? time.wallTimeMs : zone.toWallTimeMs(getEpochMs(time));
}
