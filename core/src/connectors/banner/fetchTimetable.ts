import type { ImportedCourse, ImportedEvent, PortalSnapshot } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import type { PortalContext } from '../portalContext';
import { getCampusLocale, type CampusLocale } from './campusTime';
import { fetchActiveRegistrations } from './enrolment';
import { expandMeetings } from './expandMeetings';
import { formatCourseId, formatSectionId, getCourseCode } from './externalIds';
import { STATUS, type Registration } from './schemas';

const FORMAT_PATTERNS: [ImportedEvent['format'], RegExp][] = [
  ['lecture', /lecture/i],
  ['lab', /\blab/i],
  ['seminar', /seminar/i],
  ['tutorial', /tutorial|recitation|discussion/i],
];

function listCourses(registrations: Registration[]): ImportedCourse[] {
  const courses = new Map<string, ImportedCourse>();
  for (const registration of registrations) {
    const externalId = formatCourseId(registration);
    // A lab section can have a title of its own, so the lecture's title takes precedence.
    if (courses.has(externalId) && getFormat(registration) !== 'lecture') continue;
    const { courseTitle: title, term: termId } = registration;
    courses.set(externalId, { externalId, code: getCourseCode(registration), title, termId });
  }
  return [...courses.values()];
}

function getFormat({ scheduleDescription }: Registration): ImportedEvent['format'] {
  return (
    FORMAT_PATTERNS.find(([, pattern]) => pattern.test(scheduleDescription ?? ''))?.[0] ?? null
  );
}

/**
 * Meetings have no id. A class is identified by its day and an exam by its ordinal number, so that a
 * class keeps its id with a new time or room, and an exam also with a new date.
 */
function listEvents(registration: Registration, locale: CampusLocale): ImportedEvent[] {
  const sectionId = formatSectionId(registration);
  const format = getFormat(registration);
  const countByPrefix = new Map<string, number>();
  return expandMeetings(registration.meetingTimes, locale).map(
    ({ date, isExam, room, startsAt, endsAt }) => {
      const idPrefix = `${sectionId}:${isExam ? 'exam' : date}`;
      const ordinal = (countByPrefix.get(idPrefix) ?? 0) + 1;
      countByPrefix.set(idPrefix, ordinal);
      return {
        externalId: `${idPrefix}:${ordinal}`,
        courseExternalId: formatCourseId(registration),
        seriesKey: isExam ? null : sectionId,
        kind: isExam ? 'exam' : 'class',
        format: isExam ? null : format,
        title: registration.courseTitle,
        subtitle: null,
        room,
        startsAt,
        endsAt,
        allDay: false,
        cancelled: false,
      };
    },
  );
}

export async function fetchTimetable(
  context: PortalContext,
  range: TimeRange,
): Promise<PortalSnapshot> {
  const rows = await fetchActiveRegistrations(context);
  const registrations = rows.filter((row) => row.statusIndicator === STATUS.registered);
  const locale = getCampusLocale(context);
  return {
    courses: listCourses(registrations),
    events: registrations
      .flatMap((registration) => listEvents(registration, locale))
      .filter((event) => event.endsAt > range.startsAt && event.startsAt < range.endsAt),
    coursework: [],
    isComplete: true,
  };
}
