/**
 * Expands an RRULE in wall time (RFC 5545, section 3.3.10). The iterator of ical.js is not used
 * because one call of it cannot be bounded: it never returns for FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
 */
import type { TimeRange } from '../../model/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, WEEK_MS } from '../../time/durations';
import { getMidnightMs } from '../../time/wallTime';
import { getWeekStartMs, matchesRuleDay } from './matchesRuleDay';
import type { RecurrenceRule } from './recurrenceRule';
import type { SpendSteps } from './stepBudget';

const MAX_YEAR_MS = 366 * DAY_MS;
const MAX_PERIOD_MS: Partial<Record<string, number>> = {
  SECONDLY: SECOND_MS,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: WEEK_MS,
  MONTHLY: 31 * DAY_MS,
};

const TIME_PARTS = [
  { name: 'BYHOUR', unitMs: HOUR_MS, unitCount: 24 },
  { name: 'BYMINUTE', unitMs: MINUTE_MS, unitCount: 60 },
  { name: 'BYSECOND', unitMs: SECOND_MS, unitCount: 60 },
] as const;

function getMaxPeriodMs(rule: RecurrenceRule): number {
  return MAX_PERIOD_MS[rule.frequency] ?? MAX_YEAR_MS;
}

function getTimePartValue(wallTimeMs: number, part: (typeof TIME_PARTS)[number]): number {
  return Math.floor((wallTimeMs - getMidnightMs(wallTimeMs)) / part.unitMs) % part.unitCount;
}

/** A rule that selects no days repeats on the day of DTSTART. */
function addDefaultDay(rule: RecurrenceRule, start: Date): RecurrenceRule {
  const { frequency, weekdays, parts } = rule;
  if (weekdays ?? parts.BYMONTHDAY ?? parts.BYYEARDAY) return rule;
  if (frequency === 'WEEKLY' || parts.BYWEEKNO) {
    return { ...rule, weekdays: [{ weekday: start.getUTCDay(), position: 0 }] };
  }
  const monthlyParts = { ...parts, BYMONTHDAY: [start.getUTCDate()] };
  if (frequency === 'MONTHLY') return { ...rule, parts: monthlyParts };
  if (frequency !== 'YEARLY') return rule;
  return { ...rule, parts: { BYMONTH: [start.getUTCMonth() + 1], ...monthlyParts } };
}

/** The year, month, week or shorter unit that lies `offset` units after the one of `startMs`. */
function getPeriod(rule: RecurrenceRule, startMs: number, offset: number): TimeRange {
  const start = new Date(startMs);
  const year = start.getUTCFullYear();
  if (rule.frequency === 'YEARLY') {
    return { startsAt: Date.UTC(year + offset, 0), endsAt: Date.UTC(year + offset + 1, 0) };
  }
  if (rule.frequency === 'MONTHLY') {
    const monthIndex = start.getUTCMonth() + offset;
    return { startsAt: Date.UTC(year, monthIndex), endsAt: Date.UTC(year, monthIndex + 1) };
  }
  const periodMs = getMaxPeriodMs(rule);
  const firstPeriodMs =
    rule.frequency === 'WEEKLY'
      ? getWeekStartMs(getMidnightMs(startMs), rule.firstWeekday)
      : Math.floor(startMs / periodMs) * periodMs;
  const startsAt = firstPeriodMs + offset * periodMs;
  return { startsAt, endsAt: startsAt + periodMs };
}

/** The offsets from a day's or period's start, from the time parts shorter than the period. */
function listTimeOffsets(rule: RecurrenceRule, startMs: number, spendSteps: SpendSteps): number[] {
  let offsetsMs = [0];
  for (const part of TIME_PARTS.filter(({ unitMs }) => unitMs < getMaxPeriodMs(rule))) {
    const values = rule.parts[part.name] ?? [getTimePartValue(startMs, part)];
    spendSteps(offsetsMs.length * values.length);
    offsetsMs = offsetsMs.flatMap((offsetMs) =>
      values.map((value) => offsetMs + value * part.unitMs),
    );
  }
  return offsetsMs.sort((first, second) => first - second);
}

/** A time part that is at least as long as the period is a filter. */
function matchesRuleTime(rule: RecurrenceRule, wallTimeMs: number): boolean {
  return TIME_PARTS.every((part) => {
    const values = rule.parts[part.name];
    if (values === undefined || part.unitMs < getMaxPeriodMs(rule)) return true;
    return values.includes(getTimePartValue(wallTimeMs, part));
  });
}

function listPeriodTimes(
  rule: RecurrenceRule,
  period: TimeRange,
  timeOffsetsMs: number[],
  spendSteps: SpendSteps,
): number[] {
  const { BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYSETPOS } = rule.parts;
  const partLengths = [BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYSETPOS].map(
    (values) => values?.length ?? 1,
  );
  const stepsPerDay = Math.max(...partLengths);
  const times: number[] = [];
  for (let baseMs = period.startsAt; baseMs < period.endsAt; baseMs += DAY_MS) {
    spendSteps(stepsPerDay);
    if (!matchesRuleDay(rule, getMidnightMs(baseMs)) || !matchesRuleTime(rule, baseMs)) continue;
    spendSteps(timeOffsetsMs.length);
    for (const offsetMs of timeOffsetsMs) times.push(baseMs + offsetMs);
  }
  if (BYSETPOS === undefined) return times;
  const positions = new Set(BYSETPOS);
  return times.filter(
    (_, index) => positions.has(index + 1) || positions.has(index - times.length),
  );
}

/**
 * The ascending wall times of `rule` inside `wallRange`, from `startMs` on. The caller applies
 * `rule.until`, which depends on a time zone.
 */
export function expandRule(
  rule: RecurrenceRule,
  startMs: number,
  wallRange: TimeRange,
  spendSteps: SpendSteps,
): number[] {
  const completeRule = addDefaultDay(rule, new Date(startMs));
  const timeOffsetsMs = listTimeOffsets(rule, startMs, spendSteps);
  // Without COUNT, the periods before the range have no effect.
  const skippedMs = rule.count === null ? Math.max(0, wallRange.startsAt - startMs) : 0;
  let periodIndex = Math.floor(skippedMs / (getMaxPeriodMs(rule) * rule.interval));
  let remainingCount = rule.count ?? Infinity;
  const times: number[] = [];

  let period = getPeriod(rule, startMs, periodIndex * rule.interval);
  while (period.startsAt < wallRange.endsAt && remainingCount > 0) {
    for (const timeMs of listPeriodTimes(completeRule, period, timeOffsetsMs, spendSteps)) {
      if (timeMs < startMs || remainingCount === 0) continue;
      remainingCount--;
      if (timeMs >= wallRange.startsAt && timeMs < wallRange.endsAt) times.push(timeMs);
    }
    periodIndex++;
    period = getPeriod(rule, startMs, periodIndex * rule.interval);
  }
  return times;
}
