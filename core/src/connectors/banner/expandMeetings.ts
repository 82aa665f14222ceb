import type { TimeRange } from '../../model/primitives';
import { PortalError } from '../../portal/PortalError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { toLocalDate, type LocalDate } from '../../time/localDate';
import { toEpochMs } from '../../time/wallTime';
import { parseDate, type CampusLocale } from './campusTime';
import type { MeetingTime } from './schemas';

const MAX_MEETING_DAY_COUNT = 1000;
/** Each institution defines its own meeting types. */
const EXAM_TYPE_PATTERN = /exam|fina?l|midterm/i;

export interface Occurrence extends TimeRange {
  date: LocalDate;
  room: string | null;
  isExam: boolean;
}

function parseTimeOfDayMs(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(2)) * MINUTE_MS;
}

/** The midnight wall times of the days on which the meeting takes place. */
function listMeetingDays(meeting: MeetingTime, dateFormat: string): number[] {
  const { startDate, endDate, sunday, monday, tuesday, wednesday, thursday, friday, saturday } =
    meeting;
  if (startDate === null || endDate === null) return [];
  const firstDayMs = parseDate(startDate, dateFormat);
  const lastDayMs = parseDate(endDate, dateFormat);
  if (firstDayMs === null || lastDayMs === null) {
    throw new PortalError(
      'unrecognized',
      `Dates must match dateFormat ${dateFormat}, got ${startDate} and ${endDate}`,
    );
  }
  if (firstDayMs === lastDayMs) return [firstDayMs];
  if (lastDayMs - firstDayMs > MAX_MEETING_DAY_COUNT * DAY_MS) {
    throw new PortalError(
      'too_many_events',
      `Meeting must span <= ${MAX_MEETING_DAY_COUNT} days, got ${startDate} to ${endDate}`,
    );
  }
  const meetsOnWeekday = [sunday, monday, tuesday, wednesday, thursday, friday, saturday];
  const days: number[] = [];
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += DAY_MS) {
    if (meetsOnWeekday[new Date(dayMs).getUTCDay()]) days.push(dayMs);
  }
  return days;
}

function expandMeeting(meeting: MeetingTime, { dateFormat, timeZone }: CampusLocale): Occurrence[] {
  if (meeting.beginTime === null || meeting.endTime === null) return [];
  const beginMs = parseTimeOfDayMs(meeting.beginTime);
  const durationMs = (parseTimeOfDayMs(meeting.endTime) - beginMs + DAY_MS) % DAY_MS;
  const room = [meeting.building, meeting.room].filter(Boolean).join(' ') || null;
  const isExam = EXAM_TYPE_PATTERN.test(
    [meeting.meetingType, meeting.meetingTypeDescription].join(' '),
  );
  return listMeetingDays(meeting, dateFormat).map((dayMs) => ({
    date: toLocalDate(dayMs),
    startsAt: toEpochMs(dayMs + beginMs, timeZone),
    endsAt: toEpochMs(dayMs + beginMs + durationMs, timeZone),
    room,
    isExam,
  }));
}

/** Expands weekly patterns in time order. Banner's patterns do not exclude holidays. */
export function expandMeetings(meetings: MeetingTime[], locale: CampusLocale): Occurrence[] {
  // A section can list one meeting several times, once for each instructor.
  const occurrences = new Map(
    meetings
      .flatMap((meeting) => expandMeeting(meeting, locale))
      .map((occurrence) => [
        `${occurrence.startsAt} ${occurrence.room} ${occurrence.isExam}`,
        occurrence,
      ]),
  );
  return [...occurrences.values()].sort((first, second) => first.startsAt - second.startsAt);
}
