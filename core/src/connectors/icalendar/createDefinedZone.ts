import type { TimeRange } from '../../model/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { getProperties, getText, getValues, type CalendarComponent } from './calendarComponent';
import { parseDateValue } from './dateValue';
import { expandRule } from './expandRule';
import type { FeedZone } from './feedZone';
import { parseRecurrenceRule } from './recurrenceRule';
import type { SpendSteps } from './stepBudget';

/** A yearly rule has a transition in this time before the range, which sets the first offset. */
const LOOKBACK_MS = 400 * DAY_MS;

interface Transition {
  epochMs: number;
  fromOffsetMs: number;
  toOffsetMs: number;
}

function parseOffsetMs(text: string | null): number | null {
  const [, sign, hours, minutes] = /^([+-]?)(\d\d):?(\d\d)/.exec(text ?? '') ?? [];
  if (hours === undefined) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function listTransitions(
  observance: CalendarComponent,
  range: TimeRange,
  spendSteps: SpendSteps,
): Transition[] {
  const start = parseDateValue(getText(observance, 'dtstart') ?? '');
  const toOffsetMs = parseOffsetMs(getText(observance, 'tzoffsetto'));
  if (start === null || toOffsetMs === null) return [];
  const fromOffsetMs = parseOffsetMs(getText(observance, 'tzoffsetfrom')) ?? toOffsetMs;

  const rule = parseRecurrenceRule(getText(observance, 'rrule') ?? '');
  const untilMs = (rule?.until?.wallTimeMs ?? Infinity) + fromOffsetMs;
  const wallRange = {
    startsAt: Math.min(range.startsAt, untilMs) - LOOKBACK_MS,
    endsAt: Math.min(range.endsAt, untilMs) + DAY_MS,
  };
  const ruleTimes = rule ? expandRule(rule, start.wallTimeMs, wallRange, spendSteps) : [];
  const listedTimes = getProperties(observance, 'rdate')
    .flatMap(getValues)
    .flatMap((value) => parseDateValue(value)?.wallTimeMs ?? []);
  return [start.wallTimeMs, ...ruleTimes, ...listedTimes].map((wallTimeMs) => ({
    epochMs: wallTimeMs - fromOffsetMs,
    fromOffsetMs,
    toOffsetMs,
  }));
}

/** The zone of a VTIMEZONE, exact inside `range`. Undefined when it has no valid observance. */
export function createDefinedZone(
  definition: CalendarComponent,
  range: TimeRange,
  spendSteps: SpendSteps,
): FeedZone | undefined {
  const transitions = definition.children
    .flatMap((observance) => listTransitions(observance, range, spendSteps))
    .sort((first, second) => second.epochMs - first.epochMs);
  const earliestTransition = transitions.at(-1);
  if (earliestTransition === undefined) return undefined;

  const findOffsetMs = (hasOccurred: (transition: Transition) => boolean): number => {
    const index = transitions.findIndex(hasOccurred);
    spendSteps(index === -1 ? transitions.length : index);
    return transitions[index]?.toOffsetMs ?? earliestTransition.fromOffsetMs;
  };
  return {
    // A skipped or repeated time uses the offset before the transition.
    toEpochMs: (wallTimeMs) =>
      wallTimeMs -
      findOffsetMs(
        ({ epochMs, fromOffsetMs, toOffsetMs }) =>
          epochMs + Math.max(fromOffsetMs, toOffsetMs) <= wallTimeMs,
      ),
    toWallTimeMs: (epochMs) =>
      epochMs + findOffsetMs((transition) => transition.epochMs <= epochMs),
  };
}
