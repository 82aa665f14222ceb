import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '@belfry/core/time/durations';
import { getMidnightMs, toEpochMs, toWallTimeMs } from '@belfry/core/time/wallTime';

import type { ReminderCause } from './reminderCauses';

const DEADLINE_LEAD_TIMES_MS = [DAY_MS, 3 * HOUR_MS];
const EXAM_EVENING_LEAD_TIMES_MS = [WEEK_MS, DAY_MS];
const EXAM_LEAD_TIME_MS = HOUR_MS;
const CLASS_LEAD_TIME_MS = 15 * MINUTE_MS;

// Times of day.
const EXAM_REMINDER_TIME_MS = 18 * HOUR_MS;
const EVENING_REMINDER_TIME_MS = 20 * HOUR_MS;
const QUIET_HOURS_START_MS = 22 * HOUR_MS;
const QUIET_HOURS_END_MS = 7 * HOUR_MS;

function setTimeOfDay(epochMs: number, timeOfDayMs: number, timeZone: string): number {
  return toEpochMs(getMidnightMs(toWallTimeMs(epochMs, timeZone)) + timeOfDayMs, timeZone);
}

/** Moves a time between 22:00 and 07:00 to the preceding 20:00. */
function avoidQuietHours(epochMs: number, timeZone: string): number {
  const timeOfDayMs = toWallTimeMs(epochMs, timeZone) % DAY_MS;
  if (timeOfDayMs >= QUIET_HOURS_START_MS) {
    return setTimeOfDay(epochMs, EVENING_REMINDER_TIME_MS, timeZone);
  }
  if (timeOfDayMs < QUIET_HOURS_END_MS) {
    return setTimeOfDay(epochMs, EVENING_REMINDER_TIME_MS - DAY_MS, timeZone);
  }
  return epochMs;
}

/** Evenings and quiet hours are those of `deviceTimeZone`, which is where the student is. */
export function listReminderTimes(cause: ReminderCause, deviceTimeZone: string): number[] {
  const { occursAt } = cause;
  switch (cause.source) {
    case 'classes':
      return [occursAt - CLASS_LEAD_TIME_MS];
    case 'deadlines':
      return DEADLINE_LEAD_TIMES_MS.map((leadTimeMs) =>
        avoidQuietHours(occursAt - leadTimeMs, deviceTimeZone),
      );
    case 'exams': {
      const eveningTimes = EXAM_EVENING_LEAD_TIMES_MS.map((leadTimeMs) =>
        setTimeOfDay(occursAt, EXAM_REMINDER_TIME_MS - leadTimeMs, deviceTimeZone),
      );
      return cause.record.allDay ? eveningTimes : [...eveningTimes, occursAt - EXAM_LEAD_TIME_MS];
    }
  }
}
