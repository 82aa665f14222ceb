import { DAY_MS, WEEK_MS } from '../../time/durations';
import type { RecurrenceRule } from './recurrenceRule';

/** Wall times; the end is exclusive. */
type Bounds = [startMs: number, endMs: number];

function getMonthBounds(day: Date): Bounds {
  const year = day.getUTCFullYear();
  return [Date.UTC(year, day.getUTCMonth()), Date.UTC(year, day.getUTCMonth() + 1)];
}

function getYearBounds(day: Date): Bounds {
  return [Date.UTC(day.getUTCFullYear(), 0), Date.UTC(day.getUTCFullYear() + 1, 0)];
}

/** `position` counts units of `unitMs`: 1 is the first inside `bounds`, and -1 the last. */
function isAtPosition(day: Date, position: number, bounds: Bounds, unitMs: number): boolean {
  const [startMs, endMs] = bounds;
  return position > 0
    ? position === Math.floor((day.getTime() - startMs) / unitMs) + 1
    : position === Math.floor((day.getTime() - endMs) / unitMs);
}

export function getWeekStartMs(midnightMs: number, firstWeekday: number): number {
  return midnightMs - ((new Date(midnightMs).getUTCDay() - firstWeekday + 7) % 7) * DAY_MS;
}

function matchesWeekday({ weekdays, frequency, parts }: RecurrenceRule, day: Date): boolean {
  if (weekdays === undefined) return true;
  const getBounds = frequency === 'YEARLY' && !parts.BYMONTH ? getYearBounds : getMonthBounds;
  return weekdays.some(
    ({ weekday, position }) =>
      weekday === day.getUTCDay() &&
      (position === 0 || isAtPosition(day, position, getBounds(day), WEEK_MS)),
  );
}

function matchesPositions(
  day: Date,
  positions: number[] | undefined,
  getBounds: (day: Date) => Bounds,
  unitMs: number,
): boolean {
  if (positions === undefined) return true;
  const bounds = getBounds(day);
  return positions.some((position) => isAtPosition(day, position, bounds, unitMs));
}

/** A week belongs to the year of its fourth day. */
function matchesWeekNumber({ parts, firstWeekday }: RecurrenceRule, day: Date): boolean {
  if (parts.BYWEEKNO === undefined) return true;
  const fourthDay = new Date(getWeekStartMs(day.getTime(), firstWeekday) + 3 * DAY_MS);
  return matchesPositions(fourthDay, parts.BYWEEKNO, getYearBounds, WEEK_MS);
}

/** True when the day at `midnightMs` satisfies every rule part that selects days. */
export function matchesRuleDay(rule: RecurrenceRule, midnightMs: number): boolean {
  const day = new Date(midnightMs);
  return (
    matchesWeekday(rule, day) &&
    (rule.parts.BYMONTH?.includes(day.getUTCMonth() + 1) ?? true) &&
    matchesPositions(day, rule.parts.BYMONTHDAY, getMonthBounds, DAY_MS) &&
    matchesPositions(day, rule.parts.BYYEARDAY, getYearBounds, DAY_MS) &&
    matchesWeekNumber(rule, day)
  );
}
