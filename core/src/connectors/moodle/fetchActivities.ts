import { z } from 'zod';

import { parsePortalJson } from '../parsePortalData';
import type { PortalContext } from '../portalContext';
import { callFunctions, getErrorCode, parseResult, type AjaxCall } from './ajaxClient';
import {
  courseStateSchema,
  courseUpdatesSchema,
  type CourseModule,
  type MoodleCourse,
  type MoodleEvent,
} from './schemas';

/** `checkmark` is the exercise plugin of Austrian universities. */
const COURSEWORK_MODULES = ['assign', 'quiz', 'checkmark'];
/** In order of precedence: an extension is listed beside the original due date. */
const DEADLINE_EVENT_TYPES = ['extension', 'due', 'close'];

export interface Activity extends CourseModule {
  courseId: number;
  deadlineEvent: MoodleEvent | undefined;
  /** The kinds of record that the user has in the activity, such as `submissions` and `grades`. */
  updateNames: string[];
}

/** Keyed by course module id, which is stable while an override replaces the event. */
function indexDeadlineEvents(events: MoodleEvent[]): Map<string, MoodleEvent> {
  const deadlineEvents = new Map<string, MoodleEvent>();
  for (const eventType of DEADLINE_EVENT_TYPES) {
    for (const event of events.filter(({ eventtype }) => eventtype === eventType)) {
      const moduleId = /\/mod\/\w+\/view\.php\?id=(\d+)/.exec(event.url ?? '')?.[1];
      if (moduleId && !deadlineEvents.has(moduleId)) deadlineEvents.set(moduleId, event);
    }
  }
  return deadlineEvents;
}

function createCourseCalls({ id }: MoodleCourse): AjaxCall[] {
  return [
    { methodname: 'core_courseformat_get_state', args: { courseid: id } },
    {
      methodname: 'core_course_get_updates_since',
      // The filter removes the generic updates and keeps those of each module type.
      args: { courseid: id, since: 1, filter: ['completion'] },
    },
  ];
}

function isVisibleCoursework({ uservisible, module }: CourseModule): boolean {
  return uservisible && COURSEWORK_MODULES.includes(module);
}

/** `isComplete` is false when Moodle refused access to one of `courses`. */
export async function fetchActivities(
  context: PortalContext,
  courses: MoodleCourse[],
  events: MoodleEvent[],
): Promise<{ activities: Activity[]; isComplete: boolean }> {
  const results = await callFunctions(context, courses.flatMap(createCourseCalls));
  const deadlineEvents = indexDeadlineEvents(events);

  const activities = courses.flatMap((course, index) => {
    const courseResults = results.slice(2 * index, 2 * index + 2);
    if (courseResults.map(getErrorCode).includes('requireloginerror')) return [];
    const [stateResult, updatesResult] = courseResults;
    const state = parsePortalJson(courseStateSchema, parseResult(z.string(), stateResult));
    const { instances } = parseResult(courseUpdatesSchema, updatesResult);
    const updatesById = new Map(instances.map(({ id, updates }) => [String(id), updates]));
    return state.cm.filter(isVisibleCoursework).map((courseModule) => ({
      ...courseModule,
      courseId: course.id,
      deadlineEvent: deadlineEvents.get(courseModule.id),
      updateNames: updatesById.get(courseModule.id)?.map(({ name }) => name) ?? [],
    }));
  });
  return { activities, isComplete: results.every((result) => !result.error) };
}
