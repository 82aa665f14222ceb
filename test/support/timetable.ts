import { systemClock } from '@belfry/core/time/clock';
import { screen } from '@testing-library/react-native';

import {
  createConnectionRecord,
  createCourseRecord,
  createCourseworkRecord,
  createEventRecord,
} from '../../dev/seed/records';
import { createStudent, writeRecord } from './backend';
import { createPhone, launchSignedIn } from './phone';

const INSTITUTION = {
  id: 'vienna',
  name: 'Test University',
  countryCode: 'AT',
  timeZone: 'Europe/Vienna',
  portalUrl: 'https://university.example',
  portals: [],
  serviceLinks: [],
  connectorSupports: { timetable: true, coursework: true, registration: false },
};

/** A phone whose clock stands still. The default is a Tuesday morning in Vienna. */
export function createPhoneAt(instant = '2027-01-12T10:42+01:00') {
  return createPhone({ clock: { ...systemClock, getNowMs: () => Date.parse(instant) } });
}

/**
 * Opens Home for a student in Vienna who has imported the course Linear Algebra. An entry of
 * `events` has an event's fields, and optionally its `seriesId` and `change`.
 */
export async function launchWithTimetable({ events, coursework = [], phone = createPhoneAt() }) {
  const student = await createStudent();
  const { userId } = student;
  const course = createCourseRecord(userId, {}, { absenceAllowance: 2 });
  const source = { source: 'imported', sourceId: 'vienna:file', externalId: 'external' };
  const file = { status: 'active', sessionExpiresAt: null, lastImportAt: Date.parse('2027-01-09') };
  await Promise.all([
    writeRecord('connections', createConnectionRecord(userId, INSTITUTION, { portals: { file } })),
    writeRecord(`users/${userId}/courses`, course),
    ...events.map(({ seriesId = null, change = null, ...fields }) => {
      const properties = { ...source, seriesId, change };
      return writeRecord(
        'events',
        createEventRecord(userId, { courseId: course.id, ...fields }, properties),
      );
    }),
    ...coursework.map((fields) =>
      writeRecord('coursework', createCourseworkRecord(userId, { courseId: course.id, ...fields })),
    ),
  ]);
  await launchSignedIn({ student, phone });
  await screen.findAllByText('Linear Algebra');
  return { student, phone };
}
