/** The demo student's courses. The Banner and Canvas simulators share them, so that their imports merge. */
export const DEMO_COURSES = [
  { code: 'GEOL 210', title: 'Rocks & Rivers' },
  { code: 'MATH 221', title: 'Calculus II' },
  { code: 'CS 240', title: 'Data Structures' },
  { code: 'ENGL 105', title: 'College Writing' },
  { code: 'PSYC 101', title: 'Introduction to Psychology' },
] as const;
