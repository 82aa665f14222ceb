import { NEXT_TERM } from './demoTerms';

/** External ids of next term's sections. They share one opening, because a time ticket covers a term. */
export const DEMO_TARGETS = {
  open: `${NEXT_TERM}:GEOL:310:40117`,
  /** Three more open sections that fit into one schedule with `open`. */
  secondOpen: `${NEXT_TERM}:MATH:310:40230`,
  thirdOpen: `${NEXT_TERM}:CS:340:40342`,
  online: `${NEXT_TERM}:MUS:120:40810`,
  /** Another section of the course of `open`. */
  duplicateCourse: `${NEXT_TERM}:GEOL:310:40118`,
  /** Meets at the same time as `open`. */
  timeConflict: `${NEXT_TERM}:ECON:201:40705`,
  full: `${NEXT_TERM}:ART:150:40601`,
  fullWithWaitlist: `${NEXT_TERM}:PSYC:230:40455`,
  linkedLecture: `${NEXT_TERM}:CHEM:111:40520`,
  linkedLab: `${NEXT_TERM}:CHEM:111:40521`,
  missingPrerequisite: `${NEXT_TERM}:CS:450:40377`,
  requiresAddCode: `${NEXT_TERM}:ENGL:305:40912`,
};
