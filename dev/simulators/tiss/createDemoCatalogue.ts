import { DEMO_COURSES } from '../demoCourses';
import {
  createCourse,
  createCourseTarget,
  createElective,
  createExam,
  createGroup,
} from './demoBuilders';
import { createTimeRange, getInstantFromToday, getNextDate, getWeekDate } from './demoCalendar';
import type { Course, Target, TissState } from './tissState';

const [LINEAR_ALGEBRA, ALGORITHMS, DATABASES, STATISTICS, OPERATING_SYSTEMS, ETHICS] = DEMO_COURSES;

const OPEN = { opensAt: getInstantFromToday(-2, '08:00') };
const CLOSED = {
  opensAt: getInstantFromToday(-70, '08:00'),
  closesAt: getInstantFromToday(-56, '23:59'),
};
const ASSIGNED = { ...CLOSED, isPreassigned: true };

function createAttendedCourseTarget(course: Course, participantCount: number): Target {
  return createCourseTarget(course, { ...ASSIGNED, capacity: null, participantCount });
}

function createLinearAlgebraTargets(): Target[] {
  const course = createCourse(LINEAR_ALGEBRA, 'VO', [
    ['Tue', '10:15-11:45', 'HS 8'],
    ['Thu', '10:15-11:45', 'HS 8'],
  ]);
  const exams = [4, 8, 12, 16].map((weekOffset, index) =>
    createExam(course, 'Written exam', [getWeekDate(weekOffset, 'Wed'), '14:00-16:00', 'Audimax'], {
      examId: 700011 + index,
    }),
  );
  return [createAttendedCourseTarget(course, 412), ...exams];
}

function createAlgorithmsTargets(): Target[] {
  const course = createCourse(ALGORITHMS, 'VU', [
    ['Mon', '12:00-13:30', 'Audimax'],
    ['Tue', '13:00-14:30', 'Audimax'],
  ]);
  const full = { ...OPEN, block: 'Tutorials', participantCount: 24 };
  return [
    createAttendedCourseTarget(course, 538),
    createGroup(course, 'Tutorial A', ['Wed', '16:00-17:00', 'SR 4'], {
      ...full,
      participantCount: 17,
    }),
    createGroup(course, 'Tutorial B', ['Thu', '12:00-13:00', 'SR 4'], {
      ...full,
      hasWaitingList: true,
    }),
    createGroup(course, 'Tutorial C', ['Fri', '11:30-12:30', 'SR 6'], full),
    createExam(course, 'Midterm test', [getWeekDate(2, 'Thu'), '16:30-18:00', 'HS 1'], {
      ...ASSIGNED,
      examId: 700002,
      participantCount: 171,
    }),
  ];
}

function createDatabasesTargets(): Target[] {
  const course = createCourse(DATABASES, 'VU', [['Wed', '09:00-10:30', 'HS 1']]);
  const lab = { block: 'Labs', participantCount: 22 };
  const exercise = { block: 'Exercises' };
  return [
    createAttendedCourseTarget(course, 164),
    createGroup(course, 'Group 1', ['Mon', '16:00-18:00', 'Lab 1'], exercise),
    createGroup(course, 'Group 2', ['Tue', '10:00-12:00', 'Lab 1'], exercise),
    createGroup(course, 'Group 3', ['Wed', '17:00-19:00', 'Lab 3'], exercise),
    createGroup(course, 'Group 4', ['Thu', '14:00-16:00', 'Lab 3'], exercise),
    createGroup(course, 'Lab A', ['Tue', '15:00-17:00', 'Lab 2'], { ...ASSIGNED, ...lab }),
    createGroup(course, 'Lab B', ['Fri', '15:00-17:00', 'Lab 2'], { ...CLOSED, ...lab }),
    createExam(course, 'Final exam', [getWeekDate(8, 'Mon'), '10:00-12:00', 'Audimax'], {
      examId: 700003,
      opensAt: getInstantFromToday(9, '09:00'),
    }),
  ];
}

function createStatisticsTargets(): Target[] {
  const course = createCourse(STATISTICS, 'VO', [
    ['Mon', '09:00-11:00', 'HS 3'],
    ['Tue', '08:15-09:45', 'HS 3'],
  ]);
  return [
    createAttendedCourseTarget(course, 296),
    createExam(course, 'Midterm exam', [getNextDate('Fri'), '09:00-11:00', 'Audimax'], {
      ...ASSIGNED,
      examId: 700001,
      participantCount: 158,
    }),
  ];
}

function createOperatingSystemsTargets(): Target[] {
  const course = createCourse(OPERATING_SYSTEMS, 'VU', [['Wed', '11:00-13:00', 'HS 17']]);
  const lab = { ...ASSIGNED, block: 'Labs', participantCount: 24 };
  return [
    createAttendedCourseTarget(course, 187),
    createGroup(course, 'Lab C', ['Fri', '13:00-15:00', 'Lab 5'], lab),
  ];
}

function createEthicsTargets(): Target[] {
  const course = createCourse(ETHICS, 'SE', [['Mon', '14:00-16:00', 'SR 12']]);
  const date = getWeekDate(5, 'Fri');
  const slots = ['09:00-09:30', '09:30-10:00', '10:00-10:30', '10:30-11:00'].map(
    (times, index) => ({
      ...createTimeRange(date, times),
      value: `${88100 + index}`,
      username: null,
    }),
  );
  const exam = { ...OPEN, examId: 700021, capacity: slots.length, slots };
  return [
    createAttendedCourseTarget(course, 28),
    createExam(course, 'Oral exam', [date, '09:00-11:00', 'SR 12'], exam),
  ];
}

function createElectiveTargets(): Target[] {
  return [
    createCourseTarget(
      createElective('184.702', 'VU', 'Machine Learning', ['Thu', '08:15-09:45', 'EI 7']),
      { capacity: 120 },
    ),
    createCourseTarget(
      createElective('193.052', 'SE', 'Scientific Writing', ['Tue', '17:15-18:45', 'SR 9']),
      { ...OPEN, participantCount: 11, requiresStaffConfirmation: true },
    ),
    createCourseTarget(
      createElective('185.A48', 'VU', 'Compiler Construction', ['Mon', '12:00-14:00', 'EI 5']),
      { ...OPEN, capacity: 60, participantCount: 31, refusalStep: 'page' },
    ),
    createCourseTarget(
      createElective('186.822', 'VU', 'Visual Computing', ['Wed', '13:15-14:45', 'EI 9']),
      { ...OPEN, capacity: 90, participantCount: 74 },
    ),
  ];
}

export function createDemoCatalogue(): Pick<TissState, 'courses' | 'targets'> {
  const targets = [
    ...createLinearAlgebraTargets(),
    ...createAlgorithmsTargets(),
    ...createDatabasesTargets(),
    ...createStatisticsTargets(),
    ...createOperatingSystemsTargets(),
    ...createEthicsTargets(),
    ...createElectiveTargets(),
  ];
  return { targets, courses: [...new Set(targets.map(({ course }) => course))] };
}
