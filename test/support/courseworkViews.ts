import { selectEvents } from '../../src/calendar/events';
import { selectCourses } from '../../src/courses/courses';
import { selectCoursework } from '../../src/coursework/coursework';
import { createFormatter } from '../../src/i18n/createFormatter';
import { createI18n } from '../../src/i18n/createI18n';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** `parseJanuaryTime('12T10:42')` is that time on Tuesday 12 January 2027 in Vienna. */
export const parseJanuaryTime = (text) => Date.parse(`2027-01-${text}+01:00`);

/** What the app's selectors make of the stored records. */
export function resolveRecords({ courses = [], events = [], coursework = [] }) {
  const coursesById = selectCourses(indexById(courses));
  return {
    courses: coursesById,
    events: selectEvents(indexById(events), indexById(courses)),
    coursework: selectCoursework(indexById(coursework), coursesById),
  };
}

/** For a university in Vienna. */
export function createTextContext({ language = 'en', deviceTimeZone = 'Europe/Vienna' } = {}) {
  const { t } = createI18n(language);
  const deviceLocale = { regionCode: 'AT', timeZone: deviceTimeZone, uses24HourClock: true };
  return {
    t,
    formatter: createFormatter(t, { language, timeZone: 'Europe/Vienna', deviceLocale }),
  };
}
