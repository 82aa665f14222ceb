import { groupBy } from '@belfry/core/import/groupBy';
import type { RegistrationTarget } from '@belfry/core/model/catalogue';
import { MAX_TITLE_LENGTH } from '@belfry/core/model/limits';
import type { TimeRange } from '@belfry/core/model/primitives';
import { getLocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/createFormatter';

const MAX_LISTED_TIME_COUNT = 2;

type SeatCounts = Pick<RegistrationTarget, 'capacity' | 'enrolledCount'>;
export type TargetStatus = 'registered' | 'waiting_list' | 'closed' | 'full' | 'open';

export function getTargetTitle({ course, name }: RegistrationTarget): string {
  return (name === null ? course.title : `${course.title} · ${name}`).slice(0, MAX_TITLE_LENGTH);
}

/** Null for the usual case: a target that is not known to be open yet. */
export function getTargetStatus(target: RegistrationTarget, nowMs: number): TargetStatus | null {
  const { enrolment, capacity, enrolledCount, opensAt, closesAt } = target;
  if (enrolment !== 'none') return enrolment;
  if (closesAt !== null && closesAt <= nowMs) return 'closed';
  if (capacity !== null && enrolledCount !== null && enrolledCount >= capacity) return 'full';
  return opensAt !== null && opensAt <= nowMs ? 'open' : null;
}

export function formatSeatCounts(
  t: TFunction,
  { capacity, enrolledCount }: SeatCounts,
): string | null {
  if (capacity === null) return null;
  if (!enrolledCount) return t('registration.target.places', { count: capacity });
  return t('registration.target.freePlaces', {
    capacity,
    freeCount: Math.max(capacity - enrolledCount, 0),
  });
}

export function formatMeeting(formatter: Formatter, meeting: TimeRange): string {
  const date = getLocalDate(meeting.startsAt, formatter.timeZone);
  return `${formatter.formatDate(date, 'shortWithWeekday')}, ${formatter.formatTimeRange(meeting)}`;
}

/** The date of a single meeting; otherwise the weekly pattern, such as "Mon, Wed 14:00 – 16:00". */
function formatMeetings(formatter: Formatter, meetings: TimeRange[]): string | null {
  if (meetings[0] === undefined) return null;
  if (meetings.length === 1) return formatMeeting(formatter, meetings[0]);

  const series = [...groupBy(meetings, formatter.formatTimeRange)];
  // A single date among repeating ones, such as a final exam, is not part of the weekly pattern.
  const repeatingSeries = series.filter(([, occurrences]) => occurrences.length > 1);
  const patterns = (repeatingSeries.length > 0 ? repeatingSeries : series).map(
    ([time, occurrences]) => {
      const weekdays = occurrences.map(({ startsAt }) =>
        formatter.formatDate(getLocalDate(startsAt, formatter.timeZone), 'weekdayShort'),
      );
      return `${[...new Set(weekdays)].join(', ')} ${time}`;
    },
  );
  const listedPatterns = patterns.slice(0, MAX_LISTED_TIME_COUNT).join('; ');
  return patterns.length > MAX_LISTED_TIME_COUNT ? `${listedPatterns}; …` : listedPatterns;
}

/** "Thu 14:00 – 16:00 · 24 places". */
export function formatTargetSummary(
  t: TFunction,
  formatter: Formatter,
  target: RegistrationTarget,
): string {
  return [formatMeetings(formatter, target.meetings), formatSeatCounts(t, target)]
    .filter(Boolean)
    .join(' · ');
}
