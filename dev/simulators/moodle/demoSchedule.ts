import { DEMO_COURSES } from '../demoCourses';
import { repeatWeekly, type DemoSchedule } from '../learningPlatform/content';

const [ALGEBRA, ALGORITHMS, DATABASES, STATISTICS, SYSTEMS, ETHICS] = DEMO_COURSES;
/** Course 1 is the site itself. */
const FIRST_COURSE_ID = 2;

/** The summer term lasts from March to September. */
function getTermId(date: Date): string {
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1;
  if (month < 3) return `${year - 1}W`;
  return month < 10 ? `${year}S` : `${year}W`;
}

export const DEMO_SCHEDULE: DemoSchedule = {
  timeZone: 'Europe/Vienna',
  courses: DEMO_COURSES.map(({ code, title }, index) => ({
    id: String(FIRST_COURSE_ID + index),
    code,
    name: `${code} ${title} (VU 4,0) ${getTermId(new Date())}`,
  })),
  openActivities: [
    [ETHICS.code, 'assignment', 'Reading response 5', [-2, '09:00']],
    [ALGEBRA.code, 'assignment', 'Problem set 9', [0, '23:59']],
    [ALGORITHMS.code, 'quiz', 'Graph search', [1, '20:00']],
    [DATABASES.code, 'assignment', 'ER diagram', [3, '18:00']],
    [SYSTEMS.code, 'assignment', 'Scheduler lab report', [6, '09:00']],
    [ETHICS.code, 'assignment', 'Final essay', [17, '23:59']],
    [STATISTICS.code, 'assignment', 'Bonus project: survey data'],
  ],
  submittedActivities: [
    ...repeatWeekly(8, [ALGEBRA.code, 'assignment', 'Problem set', [-7, '23:59']]),
    ...repeatWeekly(4, [ETHICS.code, 'assignment', 'Reading response', [-9, '09:00']]),
    [ALGORITHMS.code, 'quiz', 'Asymptotic analysis', [-55, '20:00']],
    [ALGORITHMS.code, 'quiz', 'Divide & conquer', [-41, '20:00']],
    [ALGORITHMS.code, 'quiz', 'Hashing', [-27, '20:00']],
    [ALGORITHMS.code, 'assignment', 'Balanced search trees', [-13, '23:59']],
    [DATABASES.code, 'quiz', 'Relational algebra', [-32, '18:00']],
    [DATABASES.code, 'assignment', 'SQL queries', [-11, '18:00']],
    [SYSTEMS.code, 'assignment', 'Lab rules agreement'],
    [SYSTEMS.code, 'assignment', 'Shell lab report', [-22, '09:00']],
    [STATISTICS.code, 'quiz', 'Descriptive statistics', [-38, '22:00']],
    [STATISTICS.code, 'quiz', 'Distributions', [-17, '22:00']],
    [STATISTICS.code, 'assignment', 'Hypothesis tests in R', [2, '22:00']],
  ],
  events: [
    {
      courseCode: DATABASES.code,
      title: 'Project Q&A',
      room: 'Seminarraum 2',
      start: [9, '17:15'],
      end: [9, '18:00'],
    },
    {
      courseCode: null,
      title: 'Study group',
      room: 'Library',
      start: [2, '18:00'],
      end: [2, '19:30'],
    },
    {
      courseCode: null,
      title: 'Hackathon',
      room: 'Freihaus',
      start: [22, '17:00'],
      end: [23, '17:00'],
    },
  ],
};
