import { groupBy } from '../../import/groupBy';
import type { TimeRange } from '../../model/primitives';
import { DAY_MS } from '../../time/durations';
import { getMidnightMs } from '../../time/wallTime';
import type { EventDuration, EventSchedule, Period } from './eventSchedule';
import { expandRule } from './expandRule';
import { UTC_ZONE } from './feedZone';
import type { RecurrenceRule } from './recurrenceRule';
import type { SpendSteps } from './stepBudget';
import { convertWallTime, getEpochMs, type ZonedTime } from './zonedTime';

/**
 * The wall times at which a period of `duration` can start and overlap `range`, in any zone.
 * Filtering by it first avoids slow zone conversions for the rest of a feed.
 */
function getWallRange(range: TimeRange, duration: EventDuration): TimeRange {
  return {
    startsAt: range.startsAt - duration.wallMs - duration.elapsedMs - DAY_MS,
    endsAt: range.endsAt + DAY_MS,
  };
}

export function isNearRange({ start, duration }: Period, range: TimeRange): boolean {
  const { startsAt, endsAt } = getWallRange(range, duration);
  return start.wallTimeMs >= startsAt - DAY_MS && start.wallTimeMs < endsAt;
}

/** The exclusive end of `rule`, as a wall time in the zone of DTSTART. */
function getRuleEndMs(
  { until }: RecurrenceRule,
  schedule: EventSchedule,
  wallRange: TimeRange,
): number {
  if (until === null || until.wallTimeMs > wallRange.endsAt + DAY_MS) return wallRange.endsAt;
  if (until.wallTimeMs < wallRange.startsAt - 2 * DAY_MS) return wallRange.startsAt;
  // A date includes that whole local day.
  const wallTimeMs = until.wallTimeMs + (until.isDate ? DAY_MS : 1);
  const zone = until.isUtc ? UTC_ZONE : schedule.localZone;
  return convertWallTime({ wallTimeMs, zone, isDate: false }, schedule.start.zone);
}

/** The periods of DTSTART, RRULE and RDATE that can overlap `range`, before exclusions. */
export function listPeriods(
  schedule: EventSchedule,
  range: TimeRange,
  spendSteps: SpendSteps,
): Period[] {
  const { start, duration } = schedule;
  const wallRange = getWallRange(range, duration);
  const ruleTimes = schedule.rules.flatMap((rule) => {
    const endsAt = getRuleEndMs(rule, schedule, wallRange);
    return expandRule(rule, start.wallTimeMs, { ...wallRange, endsAt }, spendSteps);
  });
  const periods = [...new Set([start.wallTimeMs, ...ruleTimes])].map((wallTimeMs) => ({
    start: { wallTimeMs, isDate: start.isDate, zone: start.zone },
    duration,
  }));
  return [...periods, ...schedule.additions].filter((period) => isNearRange(period, range));
}

/**
 * Returns the lookup from an EXDATE or RECURRENCE-ID to the `periods` that it refers to. A date
 * refers to its local day. So does a time that matches no start, as HIS writes it, when that day has
 * one period. A series in UTC needs an exact match, because NUSMods lists unrelated times.
 */
export function createPeriodLookup(
  periods: Period[],
  { start, localZone }: EventSchedule,
): (time: ZonedTime) => Period[] {
  const getLocalDayMs = (time: ZonedTime): number => {
    // Outlook refers to an all-day occurrence by midnight in the organizer's zone.
    const isMidnightOfDate = start.isDate && time.wallTimeMs === getMidnightMs(time.wallTimeMs);
    return isMidnightOfDate ? time.wallTimeMs : getMidnightMs(convertWallTime(time, localZone));
  };
  const periodsByStart = groupBy(periods, (period) => getEpochMs(period.start));
  const periodsByDay = groupBy(periods, (period) => getLocalDayMs(period.start));

  return (time) => {
    const dayPeriods = periodsByDay.get(getLocalDayMs(time)) ?? [];
    if (time.isDate || start.isDate) return dayPeriods;
    const canMatchDay = start.zone !== UTC_ZONE && dayPeriods.length === 1;
    return periodsByStart.get(getEpochMs(time)) ?? (canMatchDay ? dayPeriods : []);
  };
}
