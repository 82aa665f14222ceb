import type { SimulatorRequest, SimulatorResponse } from '../http';
import { CURRENT_TERM, type Term } from './demoTerms';
import type { BannerSettings } from './settings';

export const BASE_PATH = '/StudentRegistrationSsb';

export interface Meeting {
  /** Letters of `MTWRF`. */
  weekdays: string;
  beginTime: string;
  endTime: string;
  building: string;
  room: string;
}

export interface Section {
  term: Term;
  crn: string;
  subject: string;
  courseNumber: string;
  title: string;
  sequenceNumber: string;
  scheduleType: string;
  /** Null for an online section. */
  meeting: Meeting | null;
  /** Takes place in the week after the last class. */
  exam: Meeting | null;
  capacity: number;
  freeSeatCount: number;
  waitCapacity: number;
  waitCount: number;
  linkedCrn: string | null;
  /** No student meets the prerequisite. */
  hasPrerequisite: boolean;
  requiresAddCode: boolean;
  registeredUsernames: string[];
}

export interface RowError {
  messageType: string;
  message: string;
}

export interface ScheduleRow {
  section: Section;
  /** Registered, waitlisted, refused, pending or deleted. */
  status: 'R' | 'L' | 'F' | 'P' | 'D';
  errors: RowError[];
}

export interface Student {
  username: string;
  rows: ScheduleRow[];
  /** The alternate PIN that opening a term requires. */
  pin: string | null;
  hasHold: boolean;
}

export interface Session {
  id: string;
  /** Null for a guest. */
  student: Student | null;
  token: string;
  lastRequestAt: number;
  clientAddress?: string;
  /** The term of the catalogue and of the registration status page. */
  selectedTerm?: Term;
  /** The term that is open for registration. */
  openTerm?: Term;
  /** Every search returns this until the form is reset. */
  searchResult?: Section[];
}

export interface BannerState {
  settings: BannerSettings;
  terms: Term[];
  sections: Section[];
  students: Map<string, Student>;
  sessions: Map<string, Session>;
  deregistrationCount: number;
}

export interface RouteContext {
  state: BannerState;
  session: Session;
  request: SimulatorRequest;
  /** The query and the form fields. */
  parameters: URLSearchParams;
}

export interface StudentRouteContext extends RouteContext {
  student: Student;
}

/** Handlers by path, relative to `BASE_PATH`. */
export type Routes<Context> = Record<string, (context: Context) => SimulatorResponse>;

/** A new student is registered in every section of the current term. */
export function getStudent(state: BannerState, username: string): Student {
  const student: Student = state.students.get(username) ?? {
    username,
    rows: state.sections
      .filter((section) => section.term.code === CURRENT_TERM)
      .map((section) => ({ section, status: 'R', errors: [] })),
    pin: null,
    hasHold: false,
  };
  state.students.set(username, student);
  return student;
}

export function findSection(
  state: BannerState,
  termCode: string | null,
  crn: string | null,
): Section | undefined {
  return state.sections.find((section) => section.term.code === termCode && section.crn === crn);
}
