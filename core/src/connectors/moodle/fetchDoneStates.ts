import type { PortalContext } from '../portalContext';
import type { Activity } from './fetchActivities';
import { sendMoodleRequest } from './sendMoodleRequest';

/** A page is about 135 KB, and Moodle logs each request as a view by the student. */
const MAX_ASSIGNMENT_PAGE_COUNT = 30;
const DONE_CELL_PATTERN = /<td\s[^>]*\b(submissionstatussubmitted|submissiongraded)\b/;

/** Null when the AJAX data does not decide it. */
function inferDoneState(activity: Activity): boolean | null {
  const { module, deadlineEvent, completionstate, updateNames } = activity;
  const isGraded = updateNames.includes('grades');
  // `attempts` is no proof, because it includes open and abandoned attempts.
  if (module === 'quiz') return isGraded;
  if (module !== 'assign' || deadlineEvent === undefined) return null;
  if (deadlineEvent.action) return isGraded ? null : false;
  // The action is also absent after a completion mark, and for a user who is no participant.
  return !completionstate && updateNames.includes('submissions') ? true : null;
}

/** Null for a page without a submission status, such as the redirect of a restricted activity. */
async function fetchSubmissionState(
  context: PortalContext,
  moduleId: string,
): Promise<boolean | null> {
  const { body } = await sendMoodleRequest(context, `/mod/assign/view.php?id=${moduleId}`);
  return body.includes('submissionstatustable') ? DONE_CELL_PATTERN.test(body) : null;
}

/** Keyed by course module id. The page of a done assignment is read once in a session. */
export async function fetchDoneStates(
  context: PortalContext,
  activities: Activity[],
): Promise<Map<string, boolean | null>> {
  const doneIds = new Set(context.sessionValues.doneAssignmentIds?.split(','));
  const doneStates = new Map<string, boolean | null>();
  for (const activity of activities) {
    const cachedState = doneIds.has(activity.id) ? true : null;
    doneStates.set(activity.id, inferDoneState(activity) ?? cachedState);
  }

  const newestUndecidedIds = activities
    .filter(({ id, module }) => module === 'assign' && doneStates.get(id) === null)
    .map(({ id }) => id)
    .sort((left, right) => Number(right) - Number(left))
    .slice(0, MAX_ASSIGNMENT_PAGE_COUNT);
  for (const moduleId of newestUndecidedIds) {
    const isDone = await fetchSubmissionState(context, moduleId);
    doneStates.set(moduleId, isDone);
    if (isDone) doneIds.add(moduleId);
  }

  if (doneIds.size > 0) context.sessionValues.doneAssignmentIds = [...doneIds].join(',');
  return doneStates;
}
