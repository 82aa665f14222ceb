import type { ImportedCourse, PortalSnapshot } from '../../import/snapshot';
import type { Portal } from '../../model/institution';
import type { TimeRange } from '../../model/primitives';
import { PortalError } from '../../portal/PortalError';
import { DAY_MS } from '../../time/durations';
import type { Connector } from '../Connector';
import { parseCourseName } from '../parseCourseName';
import type { PortalContext } from '../portalContext';
import { fetchList, fetchUserId } from './apiClient';
import { fetchCoursework } from './fetchCoursework';
import { fetchEvents } from './fetchEvents';
import { isSignInUrl } from './isSignInUrl';
import { courseSchema, type CanvasCourse } from './schemas';

/** Canvas's default. A site can change it, and no API reports the value. */
const ESTIMATED_IDLE_TIMEOUT_MS = DAY_MS;

/** `/login` does not forward a user who chose "Stay signed in"; the dashboard needs no form. */
function getEntryUrl({ baseUrl, options }: Portal): string {
  const provider = options?.authenticationProvider;
  if (provider === undefined) return `${baseUrl}/`;
  return `${baseUrl}/login?authentication_provider=${encodeURIComponent(provider)}`;
}

/** The assignments of a course that the user teaches or observes are not the user's work. */
function isStudentCourse({ enrollments }: CanvasCourse): boolean {
  return !enrollments?.length || enrollments.some(({ type }) => type === 'student');
}

async function fetchCourses(context: PortalContext): Promise<ImportedCourse[]> {
  const courses = await fetchList(context, courseSchema, '/courses', [
    ['enrollment_state', 'active'],
    ['include[]', 'term'],
  ]);
  if (courses === null) throw new PortalError('unrecognized', 'Access to /courses was denied');
  return courses.filter(isStudentCourse).flatMap(({ id, name, course_code, term }) => {
    if (!name) return [];
    return { externalId: id, ...parseCourseName(name, [course_code ?? ''], term?.name ?? '') };
  });
}

async function fetchSnapshot(context: PortalContext, range: TimeRange): Promise<PortalSnapshot> {
  const userId = await fetchUserId(context);
  const courses = await fetchCourses(context);
  const courseIds = courses.map((course) => course.externalId);
  const courseworkResult = await fetchCoursework(context, courseIds, range);
  const eventResult = await fetchEvents(context, userId, courseIds, range);
  return {
    courses,
    events: eventResult.events,
    coursework: courseworkResult.coursework,
    isComplete: courseworkResult.isComplete && eventResult.isComplete,
  };
}

export const canvasConnector: Connector = {
  displayName: 'Canvas',
  signIn: {
    getEntryUrl,
    getCookieUrls: (portal) => [`${portal.baseUrl}/`],
    isLandingUrl: (portal, url) => !isSignInUrl(portal, url),
    verifySession: async (context) => {
      await fetchUserId(context);
      return { idleTimeoutMs: ESTIMATED_IDLE_TIMEOUT_MS };
    },
  },
  fetchSnapshot,
};
