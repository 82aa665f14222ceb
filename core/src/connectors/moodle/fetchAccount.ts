import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { callFunctions, getErrorCode, parseResult } from './ajaxClient';
import { courseListSchema, sessionTimeSchema, type MoodleCourse } from './schemas';

interface MoodleAccount {
  idleTimeoutMs: number;
  courses: MoodleCourse[];
}

/** Requires a signed-in user: a guest passes Moodle's login check and has an empty course list. */
export async function fetchAccount(context: PortalContext): Promise<MoodleAccount> {
  const [sessionResult, coursesResult] = await callFunctions(context, [
    { methodname: 'core_session_time_remaining', args: {} },
    {
      methodname: 'core_course_get_enrolled_courses_by_timeline_classification',
      args: { classification: 'allincludinghidden', limit: 0, offset: 0 },
    },
  ]);

  const { userid, timeremaining } = parseResult(sessionTimeSchema, sessionResult);
  if (userid <= 0 || timeremaining <= 0) {
    throw new PortalError(
      'session_expired',
      `userid and timeremaining must be > 0, got ${userid} and ${timeremaining} ms`,
    );
  }
  // The course list needs access to no course, so only maintenance mode causes this error code.
  if (getErrorCode(coursesResult) === 'requireloginerror') {
    throw new PortalError('maintenance', 'Course list failed with errorcode requireloginerror');
  }
  // The request restarted the idle timer, so the remaining time is the whole timeout.
  return { idleTimeoutMs: timeremaining, ...parseResult(courseListSchema, coursesResult) };
}
