import { DAY_MS, SECOND_MS } from '@belfry/core/time/durations';
import { escapeUTF8 } from 'entities';

import { hasSubmitted, type PlatformActivity } from '../learningPlatform/state';
import { getMonthView } from './getMonthView';
import { getActivityPath, getModuleName, toSeconds, type FunctionCall } from './site';

const USER_ID = 3;
const COURSE_START_OFFSET_MS = -100 * DAY_MS;
const COURSE_END_OFFSET_MS = 60 * DAY_MS;

/** Every course lists these modules, which are no coursework of the student. */
const OTHER_MODULES = [
  { id: '1', name: 'Announcements', module: 'forum', uservisible: true },
  { id: '2', name: 'Resit submission', module: 'assign', uservisible: false },
];

function getTimeRemaining({ state, session, request }: FunctionCall): unknown {
  const remainingMs = state.idleTimeoutMs - (request.arrivedAt - session.refreshedAt);
  return { userid: USER_ID, timeremaining: Math.ceil(remainingMs / SECOND_MS) };
}

function listCourses({ state }: FunctionCall): unknown {
  const courses = state.courses.map(({ id, code, name }) => ({
    id: Number(id),
    fullname: escapeUTF8(name),
    shortname: code,
    idnumber: '',
    startdate: toSeconds(state.startedAt + COURSE_START_OFFSET_MS),
    enddate: toSeconds(state.startedAt + COURSE_END_OFFSET_MS),
    hidden: false,
  }));
  return { courses, nextoffset: courses.length };
}

function listCourseActivities({ state, args }: FunctionCall): PlatformActivity[] {
  return state.activities.filter(({ course }) => course.id === String(args.courseid));
}

/** Moodle returns this result as a string that holds JSON. */
function getCourseState(call: FunctionCall): string {
  const modules = listCourseActivities(call).map((activity) => ({
    id: String(activity.id),
    name: escapeUTF8(activity.title),
    module: getModuleName(activity),
    url: call.request.url.origin + getActivityPath(activity),
    uservisible: true,
  }));
  const course = { id: String(call.args.courseid) };
  return JSON.stringify({ course, section: [], cm: [...OTHER_MODULES, ...modules] });
}

function listUpdateNames(activity: PlatformActivity, username: string): string[] {
  // A submission record exists from the first view of an assignment.
  if (activity.kind === 'assignment') return ['submissions'];
  return hasSubmitted(activity, username) ? ['questions', 'attempts', 'grades'] : ['questions'];
}

function listCourseUpdates(call: FunctionCall): unknown {
  const instances = listCourseActivities(call).map((activity) => ({
    contextlevel: 'module',
    id: activity.id,
    updates: listUpdateNames(activity, call.session.username).map((name) => ({ name })),
  }));
  return { instances, warnings: [] };
}

export const AJAX_FUNCTIONS: Record<string, (call: FunctionCall) => unknown> = {
  core_session_time_remaining: getTimeRemaining,
  core_session_touch: () => true,
  core_course_get_enrolled_courses_by_timeline_classification: listCourses,
  core_calendar_get_calendar_monthly_view: getMonthView,
  core_courseformat_get_state: getCourseState,
  core_course_get_updates_since: listCourseUpdates,
};
