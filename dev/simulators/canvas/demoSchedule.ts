import { DEMO_COURSES } from '../banner/demoCourses';
import { repeatWeekly, type DemoSchedule } from '../learningPlatform/content';

const [GEOLOGY, CALCULUS, COMPUTING, WRITING, PSYCHOLOGY] = DEMO_COURSES;
/** Above `Number.MAX_SAFE_INTEGER`, as the id of a course on another shard is. */
const FIRST_COURSE_ID = 117_760_000_000_004_201n;

export const DEMO_SCHEDULE: DemoSchedule = {
  timeZone: 'America/Chicago',
  courses: DEMO_COURSES.map(({ code, title }, index) => ({
    id: String(FIRST_COURSE_ID + BigInt(index)),
    code,
    name: `${code}-001: ${title}`,
  })),
  openActivities: [
    [WRITING.code, 'assignment', 'Reading journal 5', [-2, '09:00']],
    [CALCULUS.code, 'assignment', 'Homework 9', [0, '23:59']],
    [PSYCHOLOGY.code, 'quiz', 'Memory & learning', [1, '20:00']],
    [GEOLOGY.code, 'assignment', 'Stream table lab report', [3, '17:00']],
    [COMPUTING.code, 'assignment', 'Project 3: Hash maps', [6, '09:00']],
    [WRITING.code, 'assignment', 'Research essay', [17, '23:59']],
    [PSYCHOLOGY.code, 'assignment', 'Research participation'],
  ],
  submittedActivities: [
    ...repeatWeekly(8, [CALCULUS.code, 'assignment', 'Homework', [-7, '23:59']]),
    ...repeatWeekly(4, [WRITING.code, 'assignment', 'Reading journal', [-9, '09:00']]),
    [PSYCHOLOGY.code, 'quiz', 'Research methods', [-41, '20:00']],
    [PSYCHOLOGY.code, 'quiz', 'Sensation & perception', [-20, '20:00']],
    [GEOLOGY.code, 'quiz', 'Syllabus quiz'],
    [GEOLOGY.code, 'assignment', 'Mineral identification', [-25, '17:00']],
    [GEOLOGY.code, 'assignment', 'Field trip waiver', [2, '17:00']],
    [COMPUTING.code, 'assignment', 'Project 1: Linked lists', [-36, '09:00']],
    [COMPUTING.code, 'assignment', 'Project 2: Search trees', [-15, '09:00']],
  ],
  events: [
    {
      courseCode: CALCULUS.code,
      title: 'Midterm review',
      room: 'Math Building 120',
      start: [4, '18:00'],
      end: [4, '19:30'],
    },
    {
      courseCode: GEOLOGY.code,
      title: 'Field trip',
      room: 'River bluffs',
      start: [12, '00:00'],
      end: [13, '00:00'],
    },
    {
      courseCode: null,
      title: 'Advising appointment',
      room: 'Student Center 210',
      start: [8, '16:30'],
      end: [8, '17:00'],
    },
  ],
};
