import ICAL from 'ical.js';

import { DAY_MS, SECOND_MS, WEEK_MS } from '../../time/durations';
import { getMidnightMs } from '../../time/wallTime';
import { getProperties, getText, getValues, type CalendarComponent } from './calendarComponent';
import type { CalendarZones } from './calendarZones';
import { parseDateValue } from './dateValue';
import { UTC_ZONE, type FeedZone } from './feedZone';
import { parseRecurrenceRule, type RecurrenceRule } from './recurrenceRule';
import { convertWallTime, toZonedTime, type ZonedTime } from './zonedTime';

/** `wallMs` is added to the clock reading, so a day can last 23 hours; `elapsedMs` to the instant. */
export interface EventDuration {
  wallMs: number;
  elapsedMs: number;
}

export interface Period {
  start: ZonedTime;
  duration: EventDuration;
}

export interface EventSchedule extends Period {
  /** The zone in which a date or a floating time of this event is read. */
  localZone: FeedZone;
  rules: RecurrenceRule[];
  /** RDATE */
  additions: Period[];
  /** EXDATE */
  exclusions: ZonedTime[];
  recurrenceId: ZonedTime | null;
}

/** `periodEnd` is the text after the slash of a PERIOD value. */
type TimeValue = ZonedTime & { periodEnd: string | null };

const ZERO_DURATION: EventDuration = { wallMs: 0, elapsedMs: 0 };
const DURATION_VALUE = /^\+?P(?=T?\d)(?:\d{1,4}W)?(?:\d{1,5}D)?(?:T(?:\d{1,7}[HMS]){0,3})?$/i;

function parseDuration(text: string | null): EventDuration | null {
  if (text === null || !DURATION_VALUE.test(text)) return null;
  const duration = ICAL.Duration.fromString(text.toUpperCase());
  const wallMs = duration.weeks * WEEK_MS + duration.days * DAY_MS;
  return { wallMs, elapsedMs: duration.toSeconds() * SECOND_MS - wallMs };
}

function getDuration(
  start: ZonedTime,
  endWallTimeMs: number | undefined,
  durationText: string | null,
): EventDuration {
  const duration =
    endWallTimeMs === undefined
      ? (parseDuration(durationText) ?? ZERO_DURATION)
      : { wallMs: Math.max(0, endWallTimeMs - start.wallTimeMs), elapsedMs: 0 };
  if (!start.isDate) return duration;
  const dayCount = Math.max(1, Math.ceil((duration.wallMs + duration.elapsedMs) / DAY_MS));
  return { wallMs: dayCount * DAY_MS, elapsedMs: 0 };
}

function toAddedPeriod(time: TimeValue, { start, duration }: Period): Period {
  if (time.periodEnd !== null) {
    const endWallTimeMs = parseDateValue(time.periodEnd)?.wallTimeMs;
    return { start: time, duration: getDuration(time, endWallTimeMs, time.periodEnd) };
  }
  if (!time.isDate && !start.isDate) return { start: time, duration };
  const timeOfDayMs = start.wallTimeMs - getMidnightMs(start.wallTimeMs);
  return {
    start: { ...start, wallTimeMs: getMidnightMs(time.wallTimeMs) + timeOfDayMs },
    duration,
  };
}

/** An invalid value is null. */
function readTimes(
  event: CalendarComponent,
  name: string,
  zones: CalendarZones,
): (TimeValue | null)[] {
  return getProperties(event, name).flatMap((property) =>
    getValues(property).map((text) => {
      const [startText = '', periodEnd = null] = text.split('/');
      const value = parseDateValue(startText);
      return value && { ...toZonedTime(value, zones, property.parameters.tzid), periodEnd };
    }),
  );
}

function hasNoNull<Value>(values: (Value | null)[]): values is Value[] {
  return !values.includes(null);
}

/** Null when `event` has no start, or an invalid value that decides when it takes place. */
export function readSchedule(event: CalendarComponent, zones: CalendarZones): EventSchedule | null {
  // The cancellation of one occurrence can omit DTSTART.
  const [start] = readTimes(
    event,
    event.properties.has('dtstart') ? 'dtstart' : 'recurrence-id',
    zones,
  );
  if (!start || event.hasMalformedProperty) return null;

  const localZone = start.zone === UTC_ZONE ? zones.floatingZone : start.zone;
  const localZones = { ...zones, floatingZone: localZone };
  const [end] = readTimes(event, 'dtend', localZones);
  const [recurrenceId] = readTimes(event, 'recurrence-id', localZones);
  const addedTimes = readTimes(event, 'rdate', localZones);
  const exclusions = readTimes(event, 'exdate', localZones);
  const rules = getProperties(event, 'rrule').flatMap(getValues).map(parseRecurrenceRule);
  if (end === null || recurrenceId === null) return null;
  if (!hasNoNull(addedTimes) || !hasNoNull(exclusions) || !hasNoNull(rules)) return null;

  const endWallTimeMs = end && convertWallTime(end, start.zone);
  const duration = getDuration(start, endWallTimeMs, getText(event, 'duration'));
  const additions = addedTimes.map((time) => toAddedPeriod(time, { start, duration }));
  return {
    start,
    duration,
    localZone,
    rules,
    additions,
    exclusions,
    recurrenceId: recurrenceId ?? null,
  };
}
