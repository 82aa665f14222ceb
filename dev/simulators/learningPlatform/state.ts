import { randomUUID } from 'node:crypto';

import type { PortalSimulator } from '../PortalSimulator';
import type { ActivityInput, PlatformContent, PlatformCourse } from './content';

export interface PlatformActivity extends ActivityInput {
  id: number;
  course: PlatformCourse;
  submittedUsernames: Set<string>;
}

export interface PlatformSession {
  token: string;
  username: string;
  refreshedAt: number;
}

export interface PlatformState extends PlatformContent {
  activities: PlatformActivity[];
  nextActivityId: number;
  sessions: Map<string, PlatformSession>;
  idleTimeoutMs: number;
  isInMaintenance: boolean;
  deniedCourseCodes: Set<string>;
}

/** An activity is identified by its title. */
export interface PlatformControls extends Pick<
  PortalSimulator,
  'expireSessions' | 'setIdleTimeout'
> {
  addActivity: (activity: ActivityInput) => void;
  removeActivity: (title: string) => void;
  moveDeadline: (title: string, dueAt: number | null) => void;
  submitActivity: (title: string, username: string) => void;
  setMaintenance: (isInMaintenance: boolean) => void;
  /** The course stays in the course list, and requests for its content are refused. */
  denyCourseAccess: (courseCode: string) => void;
}

function addActivity(state: PlatformState, input: ActivityInput): void {
  const course = state.courses.find(({ code }) => code === input.courseCode);
  if (!course) throw new Error(`courseCode must name a course, got "${input.courseCode}"`);
  const id = state.nextActivityId++;
  state.activities.push({ ...input, id, course, submittedUsernames: new Set() });
}

function getActivity(state: PlatformState, title: string): PlatformActivity {
  const activity = state.activities.find((candidate) => candidate.title === title);
  if (!activity) throw new Error(`title must name an activity, got "${title}"`);
  return activity;
}

export function createPlatformState(
  content: PlatformContent,
  idleTimeoutMs: number,
): PlatformState {
  const state: PlatformState = {
    ...content,
    activities: [],
    nextActivityId: 101,
    sessions: new Map(),
    idleTimeoutMs,
    isInMaintenance: false,
    deniedCourseCodes: new Set(),
  };
  for (const activity of content.activities) addActivity(state, activity);
  return state;
}

export function createPlatformControls(state: PlatformState): PlatformControls {
  return {
    addActivity: (activity) => addActivity(state, activity),
    removeActivity: (title) => {
      state.activities.splice(state.activities.indexOf(getActivity(state, title)), 1);
    },
    moveDeadline: (title, dueAt) => {
      getActivity(state, title).dueAt = dueAt;
    },
    submitActivity: (title, username) => getActivity(state, title).submittedUsernames.add(username),
    setMaintenance: (isInMaintenance) => {
      state.isInMaintenance = isInMaintenance;
    },
    denyCourseAccess: (courseCode) => state.deniedCourseCodes.add(courseCode),
    expireSessions: () => state.sessions.clear(),
    setIdleTimeout: (idleTimeoutMs) => {
      state.idleTimeoutMs = idleTimeoutMs;
    },
  };
}

export function hasSubmitted(activity: PlatformActivity, username: string): boolean {
  return activity.isSubmitted || activity.submittedUsernames.has(username);
}

/** Returns the token of the new session. */
export function createSession(state: PlatformState, username: string, nowMs: number): string {
  const token = randomUUID().replaceAll('-', '');
  state.sessions.set(token, { token, username, refreshedAt: nowMs });
  return token;
}

export function findActiveSession(
  state: PlatformState,
  token: string | undefined,
  nowMs: number,
): PlatformSession | undefined {
  const session = state.sessions.get(token ?? '');
  if (session === undefined) return undefined;
  const idleMs = Math.max(nowMs - session.refreshedAt, 0);
  return idleMs < state.idleTimeoutMs ? session : undefined;
}
