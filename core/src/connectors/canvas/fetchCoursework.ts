import type { ImportedCoursework } from '../../import/snapshot';
import type { TimeRange } from '../../model/primitives';
import { DAY_MS } from '../../time/durations';
import type { PortalContext } from '../portalContext';
import { createRangeQuery, fetchList } from './apiClient';
import {
  assignmentSchema,
  plannerItemSchema,
  type CanvasAssignment,
  type PlannerItem,
} from './schemas';

interface CourseContent {
  courseId: string;
  courseUrl: string;
  assignments: CanvasAssignment[];
  /** Undefined when Canvas refused access to the planner. */
  plannerItems: PlannerItem[] | undefined;
}

function isSubmitted({ submission }: CanvasAssignment): boolean {
  if (!submission) return false;
  if (submission.excused || submission.submitted_at) return true;
  // A missing-work policy grades an assignment that was never submitted.
  if (submission.workflow_state === 'graded') return !submission.missing;
  return ['submitted', 'pending_review'].includes(submission.workflow_state);
}

function isQuiz(assignment: CanvasAssignment): boolean {
  return assignment.is_quiz_lti_assignment || assignment.submission_types.includes('online_quiz');
}

function isMarkedComplete(item: PlannerItem): boolean {
  return item.planner_override?.marked_complete ?? false;
}

/** For a graded quiz or discussion, `plannable_id` is the id of the quiz or topic. */
function getAssignmentId(item: PlannerItem): string | null {
  if (item.plannable_type === 'assignment') return item.plannable_id;
  const canBeGraded = ['quiz', 'discussion_topic', 'wiki_page'].includes(item.plannable_type);
  return canBeGraded ? (item.plannable.assignment_id ?? null) : null;
}

function listAssignments(content: CourseContent): ImportedCoursework[] {
  const markedIds = content.plannerItems?.filter(isMarkedComplete).map(getAssignmentId);
  return content.assignments.map((assignment) => ({
    externalId: `assignment_${assignment.id}`,
    courseExternalId: content.courseId,
    kind: isQuiz(assignment) ? 'quiz' : 'assignment',
    title: assignment.name.trim(),
    dueAt: assignment.due_at ?? null,
    sourceUrl: `${content.courseUrl}/assignments/${assignment.id}`,
    done: isSubmitted(assignment) || (markedIds?.includes(assignment.id) ?? null),
  }));
}

/** An ungraded classic quiz has no assignment, so only the planner lists it. */
function listUngradedQuizzes(content: CourseContent): ImportedCoursework[] {
  const gradedQuizIds = new Set(content.assignments.map((assignment) => assignment.quiz_id));
  return (content.plannerItems ?? [])
    .filter((item) => item.plannable_type === 'quiz')
    .filter((item) => getAssignmentId(item) === null && !gradedQuizIds.has(item.plannable_id))
    .map((item) => ({
      externalId: `quiz_${item.plannable_id}`,
      courseExternalId: content.courseId,
      kind: 'quiz',
      title: item.plannable.title?.trim() ?? '',
      dueAt: item.plannable.due_at ?? null,
      sourceUrl: `${content.courseUrl}/quizzes/${item.plannable_id}`,
      done: isMarkedComplete(item),
    }));
}

/** The planner selects by date, so an assignment outside its range would lose its completion mark. */
function extendToDueDates(range: TimeRange, assignments: CanvasAssignment[]): TimeRange {
  const dueDates = assignments.flatMap((assignment) => assignment.due_at ?? []);
  return {
    startsAt: Math.min(range.startsAt, ...dueDates) - DAY_MS,
    endsAt: Math.max(range.endsAt, ...dueDates) + DAY_MS,
  };
}

/** `isComplete` is false when Canvas refused access to the planner or to a course. */
export async function fetchCoursework(
  context: PortalContext,
  courseIds: string[],
  range: TimeRange,
): Promise<{ coursework: ImportedCoursework[]; isComplete: boolean }> {
  const assignmentsByCourse = new Map<string, CanvasAssignment[]>();
  for (const courseId of courseIds) {
    const path = `/courses/${courseId}/assignments`;
    const assignments = await fetchList(context, assignmentSchema, path, [
      ['include[]', 'submission'],
    ]);
    if (assignments !== null) assignmentsByCourse.set(courseId, assignments);
  }

  const query = createRangeQuery(extendToDueDates(range, [...assignmentsByCourse.values()].flat()));
  const plannerItems = await fetchList(context, plannerItemSchema, '/planner/items', query);

  const coursework = [...assignmentsByCourse].flatMap(([courseId, assignments]) => {
    const content = {
      courseId,
      courseUrl: `${context.portal.baseUrl}/courses/${courseId}`,
      assignments,
      plannerItems: plannerItems?.filter((item) => item.course_id === courseId),
    };
    return [...listAssignments(content), ...listUngradedQuizzes(content)];
  });
  const isComplete = plannerItems !== null && assignmentsByCourse.size === courseIds.length;
  return { coursework, isComplete };
}
