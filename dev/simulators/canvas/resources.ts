import { getDayRange, getLocalDate } from '@belfry/core/time/localDate';

import type { PlatformEvent } from '../learningPlatform/content';
import { hasSubmitted, type PlatformActivity, type PlatformState } from '../learningPlatform/state';

// An id is a bigint here; the request's `Accept` header selects its JSON type.
export const USER_ID = 4711n;
const QUIZ_ID_OFFSET = 9000n;
const SECTION_EVENT_ID_OFFSET = 500n;
const CLOSED_COURSE = { id: 17n, access_restricted_by_date: true };

function formatTimestamp(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString().replace(/\.\d+/, '');
}

export function getActivityPath({ course, id }: PlatformActivity): string {
  return `/courses/${course.id}/assignments/${id}`;
}

export function serializeCourses(state: PlatformState): object[] {
  const courses = state.courses.map(({ id, code, name }) => ({
    id: BigInt(id),
    name,
    course_code: `${code}-001`,
    workflow_state: 'available',
    term: { id: 1n, name: 'Default Term' },
    enrollments: [{ type: 'student', user_id: USER_ID, enrollment_state: 'active' }],
  }));
  return [...courses, CLOSED_COURSE];
}

/** Quizzes alternate between the classic engine, which has its own ids, and New Quizzes. */
function getClassicQuizId({ kind, id }: PlatformActivity): bigint | null {
  return kind === 'quiz' && id % 2 === 1 ? QUIZ_ID_OFFSET + BigInt(id) : null;
}

function getTypeFields(activity: PlatformActivity): object {
  if (activity.kind === 'assignment') return { submission_types: ['online_upload'] };
  const quizId = getClassicQuizId(activity);
  return quizId === null
    ? { submission_types: ['external_tool'], is_quiz_lti_assignment: true }
    : { submission_types: ['online_quiz'], quiz_id: quizId };
}

/** `username` is null when the request does not include the submission. */
export function serializeAssignment(activity: PlatformActivity, username: string | null): object {
  const isSubmitted = username !== null && hasSubmitted(activity, username);
  return {
    id: BigInt(activity.id),
    course_id: BigInt(activity.course.id),
    name: activity.title,
    due_at: formatTimestamp(activity.dueAt),
    // True as soon as any student has submitted.
    has_submitted_submissions: true,
    ...getTypeFields(activity),
    ...(username !== null && {
      submission: { workflow_state: isSubmitted ? 'submitted' : 'unsubmitted', excused: null },
    }),
  };
}

export function serializePlannerItem(activity: PlatformActivity, username: string): object {
  const assignmentId = BigInt(activity.id);
  const quizId = getClassicQuizId(activity);
  return {
    plannable_type: quizId === null ? 'assignment' : 'quiz',
    plannable_id: quizId ?? assignmentId,
    plannable: {
      title: activity.title,
      due_at: formatTimestamp(activity.dueAt),
      ...(quizId !== null && { assignment_id: assignmentId }),
    },
    course_id: BigInt(activity.course.id),
    html_url: getActivityPath(activity),
    planner_override: null,
    submissions: { submitted: hasSubmitted(activity, username), excused: null },
  };
}

export function getContextCode(state: PlatformState, event: PlatformEvent): string {
  const course = state.courses.find(({ code }) => code === event.courseCode);
  return course ? `course_${course.id}` : `user_${USER_ID}`;
}

/** A timed course event has per-section times: a hidden parent and the event of the section. */
export function serializeEvent(state: PlatformState, event: PlatformEvent): object[] {
  const date = getLocalDate(event.startsAt, state.timeZone);
  const dayRange = getDayRange(date, state.timeZone);
  const isAllDay = event.startsAt === dayRange.startsAt && event.endsAt === dayRange.endsAt;
  const fields = {
    id: BigInt(state.events.indexOf(event) + 1),
    title: event.title,
    start_at: formatTimestamp(event.startsAt),
    end_at: formatTimestamp(isAllDay ? event.startsAt : event.endsAt),
    all_day: isAllDay,
    all_day_date: date,
    location_name: event.room,
    context_code: getContextCode(state, event),
    workflow_state: 'active',
    hidden: false,
  };
  if (isAllDay || event.courseCode === null) return [fields];

  const sectionEvent = {
    ...fields,
    id: SECTION_EVENT_ID_OFFSET + fields.id,
    parent_event_id: fields.id,
    context_code: 'course_section_1',
    effective_context_code: fields.context_code,
  };
  return [{ ...fields, hidden: true }, sectionEvent];
}
