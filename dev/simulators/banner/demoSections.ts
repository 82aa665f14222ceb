import { DEMO_COURSES } from './demoCourses';
import { CURRENT_TERM, NEXT_TERM, type Term } from './demoTerms';
import type { Meeting, Section } from './state';

export const SUBJECTS: Record<string, string> = {
  ART: 'Art',
  CHEM: 'Chemistry',
  CS: 'Computer Science',
  ECON: 'Economics',
  ENGL: 'English',
  GEOL: 'Geology',
  MATH: 'Mathematics',
  MUS: 'Music',
  PSYC: 'Psychology',
};

const COURSES = [
  ...DEMO_COURSES,
  { code: 'ART 150', title: 'Digital Photography' },
  { code: 'CHEM 111', title: 'General Chemistry I' },
  { code: 'CS 340', title: 'Algorithms' },
  { code: 'CS 450', title: 'Machine Learning' },
  { code: 'ECON 201', title: 'Principles of Microeconomics' },
  { code: 'ENGL 305', title: "Writers' Workshop" },
  { code: 'GEOL 310', title: 'Earthquakes & Volcanoes' },
  { code: 'MATH 310', title: 'Linear Algebra' },
  { code: 'MUS 120', title: 'History of Jazz' },
  { code: 'PSYC 230', title: 'Social Psychology' },
];

/** A meeting is written as "weekdays begin end building room"; Thursday is R. */
type SectionRow = [
  crn: string,
  code: string,
  meeting: string | null,
  exam: string | null,
  overrides?: Partial<Section>,
];

const LAB = { scheduleType: 'Laboratory', sequenceNumber: 'L01', capacity: 24 };
const DISCUSSION = { scheduleType: 'Discussion', sequenceNumber: 'D03', capacity: 24 };

const ROWS_BY_TERM: Record<string, SectionRow[]> = {
  [CURRENT_TERM]: [
    ['30117', 'GEOL 210', 'TR 0930 1045 SCI 114', 'T 0800 1000 SCI 114'],
    ['30119', 'GEOL 210', 'W 1400 1650 SCI 022', null, LAB],
    ['30230', 'MATH 221', 'MWF 0900 0950 MATH 101', 'M 1030 1230 FLD 100'],
    ['30236', 'MATH 221', 'R 1500 1550 MATH 218', null, DISCUSSION],
    ['30342', 'CS 240', 'MWF 1100 1150 ENGR 1200', 'W 1330 1530 ENGR 1200'],
    ['30912', 'ENGL 105', 'TR 1230 1345 HUM 305', null, { scheduleType: 'Seminar' }],
    ['30455', 'PSYC 101', 'MF 1400 1515 AUD 100', 'R 1030 1230 AUD 100'],
  ],
  [NEXT_TERM]: [
    ['40117', 'GEOL 310', 'TR 0930 1045 SCI 114', 'T 0800 1000 SCI 114', { capacity: 28 }],
    ['40118', 'GEOL 310', 'TR 1700 1815 SCI 120', null, { sequenceNumber: '002', capacity: 28 }],
    ['40230', 'MATH 310', 'MWF 0900 0950 MATH 101', 'M 1030 1230 MATH 101'],
    ['40342', 'CS 340', 'MWF 1100 1150 ENGR 1200', 'W 1330 1530 ENGR 1200', { capacity: 120 }],
    ['40377', 'CS 450', 'TR 1530 1645 ENGR 2110', null, { hasPrerequisite: true }],
    ['40455', 'PSYC 230', 'MW 1500 1615 AUD 100', null, { freeSeatCount: 0, waitCapacity: 10 }],
    ['40520', 'CHEM 111', 'MWF 1300 1350 CHEM 140', null, { linkedCrn: '40521' }],
    ['40521', 'CHEM 111', 'T 1200 1450 CHEM 015', null, { ...LAB, linkedCrn: '40520' }],
    ['40601', 'ART 150', 'F 1400 1650 ART 210', null, { capacity: 18, freeSeatCount: 0 }],
    ['40705', 'ECON 201', 'TR 1000 1115 BUS 150', null],
    ['40810', 'MUS 120', null, null, { sequenceNumber: 'W01' }],
    ['40912', 'ENGL 305', 'R 1230 1500 HUM 305', null, { requiresAddCode: true }],
  ],
};

function parseMeeting(text: string | null): Meeting | null {
  if (text === null) return null;
  const [weekdays = '', beginTime = '', endTime = '', building = '', room = ''] = text.split(' ');
  return { weekdays, beginTime, endTime, building, room };
}

function createSection(term: Term, [crn, code, meeting, exam, overrides]: SectionRow): Section {
  const [subject = '', courseNumber = ''] = code.split(' ');
  return {
    term,
    crn,
    subject,
    courseNumber,
    title: COURSES.find((course) => course.code === code)?.title ?? code,
    sequenceNumber: '001',
    scheduleType: 'Lecture',
    meeting: parseMeeting(meeting),
    exam: parseMeeting(exam),
    capacity: 60,
    freeSeatCount: 12,
    waitCapacity: 0,
    waitCount: 0,
    linkedCrn: null,
    hasPrerequisite: false,
    requiresAddCode: false,
    registeredUsernames: [],
    ...overrides,
  };
}

export function createDemoSections(terms: Term[]): Section[] {
  return terms.flatMap((term) =>
    (ROWS_BY_TERM[term.code] ?? []).map((row) => createSection(term, row)),
  );
}
