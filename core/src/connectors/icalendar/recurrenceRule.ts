import ICAL from 'ical.js';

import { parseDateValue, type DateValue } from './dateValue';

export interface RecurrenceRule {
  frequency: string;
  interval: number;
  count: number | null;
  until: DateValue | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** BYDAY. `position` is 2 in "2MO", -1 in "-1MO" and 0 in "MO". */
  weekdays: { weekday: number; position: number }[] | undefined;
  parts: ICAL.Recur['parts'];
}

const UNTIL_PREFIX = 'UNTIL=';

function parseRecur(ruleParts: string[]): ICAL.Recur | null {
  try {
    return ICAL.Recur.fromString(ruleParts.join(';'));
  } catch {
    // ical.js has no error class for an invalid rule part.
    return null;
  }
}

/** Null for an invalid RRULE value. */
export function parseRecurrenceRule(text: string): RecurrenceRule | null {
  const ruleParts = text
    .toUpperCase()
    .replace(/\s/g, '')
    .split(';')
    .filter((part) => /=./.test(part));
  const untilPart = ruleParts.find((part) => part.startsWith(UNTIL_PREFIX));
  const until = untilPart ? parseDateValue(untilPart.slice(UNTIL_PREFIX.length)) : null;
  const recur = parseRecur(ruleParts.filter((part) => part !== untilPart));
  if (!recur?.freq || (untilPart && until === null)) return null;
  return {
    frequency: recur.freq,
    interval: recur.interval,
    count: recur.count || null,
    until,
    firstWeekday: recur.wkst - ICAL.Time.SUNDAY,
    weekdays: recur.parts.BYDAY?.map((day) => ({
      weekday: ICAL.Recur.icalDayToNumericDay(day.slice(-2)) - ICAL.Time.SUNDAY,
      position: Number(day.slice(0, -2)),
    })),
    parts: recur.parts,
  };
}
