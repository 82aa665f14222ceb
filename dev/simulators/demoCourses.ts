/** The demo student's courses. The TISS and Moodle simulators share them, so that their imports merge. */
export const DEMO_COURSES = [
  { code: '104.218', title: 'Linear Algebra' },
  { code: '186.866', title: 'Algorithms' },
  { code: '184.686', title: 'Databases' },
  { code: '107.254', title: 'Statistics' },
  { code: '182.711', title: 'Operating Systems' },
  { code: '193.A52', title: 'Ethics' },
] as const;
