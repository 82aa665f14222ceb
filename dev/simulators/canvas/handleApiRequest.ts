import { WEEK_MS } from '@belfry/core/time/durations';

import { createJsonResponse, type SimulatorRequest, type SimulatorResponse } from '../http';
import type { PlatformState } from '../learningPlatform/state';
import { createApiResponse, createPageResponse, FORBIDDEN_RESPONSE } from './apiResponses';
import {
  getContextCode,
  serializeAssignment,
  serializeCourses,
  serializeEvent,
  serializePlannerItem,
  USER_ID,
} from './resources';

const MAX_CONTEXT_CODE_COUNT = 10;
const DEFAULT_PLANNER_OFFSET_MS = 2 * WEEK_MS;

export interface CanvasState extends PlatformState {
  maxPageSize: number;
}

/** Without dates, the range extends `defaultOffsetMs` to each side of the current time. */
function isInRequestedRange(
  { url, arrivedAt }: SimulatorRequest,
  epochMs: number | null,
  defaultOffsetMs: number,
): boolean {
  const startsAt =
    Date.parse(url.searchParams.get('start_date') ?? '') || arrivedAt - defaultOffsetMs;
  const endsAt = Date.parse(url.searchParams.get('end_date') ?? '') || arrivedAt + defaultOffsetMs;
  return epochMs !== null && epochMs >= startsAt && epochMs <= endsAt;
}

function listAssignments(
  state: CanvasState,
  username: string,
  request: SimulatorRequest,
): SimulatorResponse {
  const { pathname, searchParams } = request.url;
  const course = state.courses.find(({ id }) => pathname === `/api/v1/courses/${id}/assignments`);
  if (course === undefined) {
    const errors = [{ message: 'The specified resource does not exist.' }];
    return createJsonResponse({ errors }, 404);
  }
  if (state.deniedCourseCodes.has(course.code)) return FORBIDDEN_RESPONSE;

  const includesSubmission = searchParams.getAll('include[]').includes('submission');
  const assignments = state.activities
    .filter((activity) => activity.course === course)
    .map((activity) => serializeAssignment(activity, includesSubmission ? username : null));
  return createPageResponse(request, assignments, state.maxPageSize);
}

function listPlannerItems(
  state: CanvasState,
  username: string,
  request: SimulatorRequest,
): SimulatorResponse {
  const items = state.activities
    .filter(({ dueAt }) => isInRequestedRange(request, dueAt, DEFAULT_PLANNER_OFFSET_MS))
    .map((activity) => serializePlannerItem(activity, username));
  return createPageResponse(request, items, state.maxPageSize);
}

function listCalendarEvents(state: CanvasState, request: SimulatorRequest): SimulatorResponse {
  const contextCodes = request.url.searchParams
    .getAll('context_codes[]')
    .slice(0, MAX_CONTEXT_CODE_COUNT);
  if (contextCodes.length === 0) contextCodes.push(`user_${USER_ID}`);
  const hasDeniedContext = state.courses.some(
    ({ id, code }) => state.deniedCourseCodes.has(code) && contextCodes.includes(`course_${id}`),
  );
  if (hasDeniedContext) return FORBIDDEN_RESPONSE;

  const events = state.events
    .filter((event) => contextCodes.includes(getContextCode(state, event)))
    .filter((event) => isInRequestedRange(request, event.startsAt, 0))
    .flatMap((event) => serializeEvent(state, event));
  return createPageResponse(request, events, state.maxPageSize);
}

export function handleApiRequest(
  state: CanvasState,
  username: string,
  request: SimulatorRequest,
): SimulatorResponse {
  switch (request.url.pathname) {
    case '/api/v1/users/self':
      return createApiResponse(request, { id: USER_ID, name: username });
    case '/api/v1/courses':
      return createPageResponse(request, serializeCourses(state), state.maxPageSize);
    case '/api/v1/planner/items':
      return listPlannerItems(state, username, request);
    case '/api/v1/calendar_events':
      return listCalendarEvents(state, request);
    default:
      return listAssignments(state, username, request);
  }
}
