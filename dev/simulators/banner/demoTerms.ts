import { MINUTE_MS, WEEK_MS } from '@belfry/core/time/durations';
import {
  addLocalDays,
  getDayRange,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '@belfry/core/time/localDate';

export const CAMPUS_TIME_ZONE = 'America/Chicago';
// Term codes are opaque. Fixed ones keep the external ids equal across restarts.
export const CURRENT_TERM = '202720';
export const NEXT_TERM = '202730';
export const TEACHING_WEEK_COUNT = 15;

const PAST_TERM = '202710';
const ELAPSED_WEEK_COUNT = 5;
const TERM_INTERVAL_WEEK_COUNT = 26;
const TICKET_INTERVAL_MS = 30 * MINUTE_MS;

export interface Term {
  code: string;
  description: string;
  isViewOnly: boolean;
  /** A Monday. */
  startDate: LocalDate;
  /** The time ticket of every student. */
  opensAt: number;
  closesAt: number;
}

/** `termOffset` is 0 for the current term. */
function createTerm(code: string, termOffset: number, today: LocalDate): Term {
  const weekOffset = termOffset * TERM_INTERVAL_WEEK_COUNT - ELAPSED_WEEK_COUNT;
  const startDate = addLocalDays(getWeekStart(today, 1), 7 * weekOffset);
  const date = new Date(today);
  const halfYearIndex = 2 * date.getUTCFullYear() + Math.floor(date.getUTCMonth() / 6) + termOffset;
  const lastAddDate = addLocalDays(startDate, 7 * (ELAPSED_WEEK_COUNT + 2));
  return {
    code,
    description: `${halfYearIndex % 2 === 0 ? 'Spring' : 'Fall'} ${Math.floor(halfYearIndex / 2)}`,
    isViewOnly: termOffset < 0,
    startDate,
    opensAt: getDayRange(startDate, CAMPUS_TIME_ZONE).startsAt - WEEK_MS,
    closesAt: getDayRange(lastAddDate, CAMPUS_TIME_ZONE).endsAt - MINUTE_MS,
  };
}

/** Newest first. The next term opens in 30 to 60 minutes, so that a job can be tried on it. */
export function createDemoTerms(nowMs: number): Term[] {
  const today = getLocalDate(nowMs, CAMPUS_TIME_ZONE);
  const opensAt = (Math.ceil(nowMs / TICKET_INTERVAL_MS) + 1) * TICKET_INTERVAL_MS;
  return [
    { ...createTerm(NEXT_TERM, 1, today), opensAt },
    createTerm(CURRENT_TERM, 0, today),
    createTerm(PAST_TERM, -1, today),
  ];
}
