import { overlapsRange } from '../../import/overlapsRange';
import type { ImportedCoursework, PortalSnapshot } from '../../import/snapshot';
import type { Portal } from '../../model/institution';
import type { TimeRange } from '../../model/primitives';
import type { Connector } from '../Connector';
import { deduplicateEvents } from '../courseEvents';
import type { PortalContext } from '../portalContext';
import { fetchEvents, listMonths, toImportedEvent } from './calendar';
import { getCourseRange, isCurrentCourse, toImportedCourse } from './courses';
import { fetchAccount } from './fetchAccount';
import { fetchActivities, type Activity } from './fetchActivities';
import { fetchDoneStates } from './fetchDoneStates';
import { classifyUrl } from './sendMoodleRequest';

function toImportedCoursework(
  portal: Portal,
  activity: Activity,
  done: boolean | null,
): ImportedCoursework {
  return {
    externalId: activity.id,
    courseExternalId: String(activity.courseId),
    kind: activity.module === 'quiz' ? 'quiz' : 'assignment',
    title: activity.name,
    dueAt: activity.deadlineEvent?.timestart ?? null,
    sourceUrl: `${portal.baseUrl}/mod/${activity.module}/view.php?id=${activity.id}`,
    done,
  };
}

async function fetchSnapshot(context: PortalContext, range: TimeRange): Promise<PortalSnapshot> {
  const nowMs = context.clock.getNowMs();
  const account = await fetchAccount(context);
  const rangeMonths = listMonths(range);
  const rangeEvents = await fetchEvents(context, rangeMonths);
  const courses = account.courses.filter((course) => isCurrentCourse(course, rangeEvents, nowMs));

  // Only the calendar has due dates, so a deadline in an unread month would look like no deadline.
  const courseMonths = courses.flatMap((course) => listMonths(getCourseRange(course, nowMs)));
  const unreadMonths = [...new Set(courseMonths)].filter((month) => !rangeMonths.includes(month));
  const events = deduplicateEvents([...rangeEvents, ...(await fetchEvents(context, unreadMonths))]);

  const { activities, isComplete } = await fetchActivities(context, courses, events);
  const doneStates = await fetchDoneStates(context, activities);
  return {
    courses: courses.map(toImportedCourse),
    events: events
      .filter((event) => !event.modulename)
      .map((event) => toImportedEvent(event, courses))
      .filter((event) => overlapsRange(event, range)),
    coursework: activities.map((activity) =>
      toImportedCoursework(context.portal, activity, doneStates.get(activity.id) ?? null),
    ),
    isComplete,
  };
}

export const moodleConnector: Connector = {
  displayName: 'Moodle',
  signIn: {
    // The login page does not forward a user who is already signed in; the dashboard needs no form.
    getEntryUrl: (portal) => `${portal.baseUrl}/my/`,
    getCookieUrls: (portal) => [`${portal.baseUrl}/`],
    isLandingUrl: (portal, url) => classifyUrl(portal, url) === 'content',
    verifySession: async (context) => {
      const { idleTimeoutMs } = await fetchAccount(context);
      return { idleTimeoutMs };
    },
  },
  fetchSnapshot,
};
