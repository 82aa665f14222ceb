import { DEMO_SEMESTER } from './demoCalendar';

/** External ids of demo targets. Unless stated otherwise, they open tomorrow at 08:00. */
export const TISS_DEMO_TARGETS = {
  /** Databases, "Group 4": Thursday 14:00–16:00, 24 places. */
  group: `group/184686/${DEMO_SEMESTER}/Exercises/Group%204`,
  /** Algorithms, "Tutorial A": open, with free places. */
  openGroup: `group/186866/${DEMO_SEMESTER}/Tutorials/Tutorial%20A`,
  /** Algorithms, "Tutorial B": open and full, with a waiting list. */
  waitingListGroup: `group/186866/${DEMO_SEMESTER}/Tutorials/Tutorial%20B`,
  /** Algorithms, "Tutorial C": open and full, without a waiting list. */
  fullGroup: `group/186866/${DEMO_SEMESTER}/Tutorials/Tutorial%20C`,
  /** Databases, "Lab A": every student is registered. */
  registeredGroup: `group/184686/${DEMO_SEMESTER}/Labs/Lab%20A`,
  /** Databases, "Lab B": registration is over. */
  closedGroup: `group/184686/${DEMO_SEMESTER}/Labs/Lab%20B`,
  /** Machine Learning. */
  course: `course/184702/${DEMO_SEMESTER}`,
  /** Scientific Writing: open, and staff must confirm. */
  preRegistrationCourse: `course/193052/${DEMO_SEMESTER}`,
  /** Compiler Construction: open, but no student is eligible. */
  ineligibleCourse: `course/185A48/${DEMO_SEMESTER}`,
  /** Linear Algebra, the first "Written exam". */
  exam: `exam/104218/${DEMO_SEMESTER}/700011`,
  /** Linear Algebra, the last "Written exam": not in the shortened list. */
  hiddenExam: `exam/104218/${DEMO_SEMESTER}/700014`,
  /** Ethics, "Oral exam": open, with four slots. */
  slotExam: `exam/193A52/${DEMO_SEMESTER}/700021`,
};
