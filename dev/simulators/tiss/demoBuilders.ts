import type { JobKind } from '@belfry/core/model/job';
import { DAY_MS } from '@belfry/core/time/durations';
import type { LocalDate } from '@belfry/core/time/localDate';

import {
  createMeeting,
  createWeeklyMeetings,
  DEMO_SEMESTER,
  getInstantFromToday,
  type WeeklyTime,
} from './demoCalendar';
import type { Course, Target } from './tissState';

export function createCourse(
  { code, title }: Pick<Course, 'code' | 'title'>,
  type: string,
  weeklyTimes: WeeklyTime[],
): Course {
  const meetings = weeklyTimes.flatMap((weeklyTime) => createWeeklyMeetings(code, weeklyTime));
  return { code, title, type, semester: DEMO_SEMESTER, isFavorite: true, meetings };
}

export function createElective(
  code: string,
  type: string,
  title: string,
  weeklyTime: WeeklyTime,
): Course {
  return { ...createCourse({ code, title }, type, [weeklyTime]), isFavorite: false };
}

/** By default, 24 free places that open tomorrow at 08:00. */
function createTarget(
  kind: JobKind,
  course: Course,
  name: string,
  fields: Partial<Target>,
): Target {
  return {
    kind,
    course,
    name,
    block: '',
    examId: null,
    meetings: [],
    slots: [],
    capacity: 24,
    participantCount: 0,
    opensAt: getInstantFromToday(1, '08:00'),
    closesAt: getInstantFromToday(12, '23:59'),
    hasWaitingList: false,
    requiresStaffConfirmation: false,
    refusalStep: null,
    isPreassigned: false,
    enrolments: new Map(),
    ...fields,
  };
}

export function createCourseTarget(course: Course, fields: Partial<Target>): Target {
  return createTarget('course', course, 'LVA-Anmeldung', fields);
}

/** A group that students have yet to join first meets after tomorrow. */
export function createGroup(
  course: Course,
  name: string,
  weeklyTime: WeeklyTime,
  fields: Partial<Target>,
): Target {
  const meetings = createWeeklyMeetings(course.code, weeklyTime).filter(
    ({ startsAt }) => fields.isPreassigned === true || startsAt >= getInstantFromToday(2, '00:00'),
  );
  return createTarget('group', course, name, { meetings, ...fields });
}

export function createExam(
  course: Course,
  name: string,
  [date, times, room]: [date: LocalDate, times: string, room: string],
  fields: Partial<Target> & { examId: number },
): Target {
  const meeting = createMeeting(course.code, date, times, room);
  return createTarget('exam', course, name, {
    meetings: [meeting],
    capacity: 180,
    closesAt: meeting.startsAt - DAY_MS,
    ...fields,
  });
}
