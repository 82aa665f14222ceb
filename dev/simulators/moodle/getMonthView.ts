import { getDayRange, toLocalDate } from '@belfry/core/time/localDate';
import { escapeUTF8 } from 'entities';

import { hasSubmitted } from '../learningPlatform/state';
import { getActivityPath, getModuleName, toSeconds, type FunctionCall } from './site';

const ACTIVITY_EVENT_ID_OFFSET = 5000;

interface CalendarEvent extends Record<string, unknown> {
  timestart: number;
  timeduration: number;
}

function listDeadlineEvents({ state, session, request }: FunctionCall): CalendarEvent[] {
  return state.activities.flatMap((activity) => {
    if (activity.dueAt === null) return [];
    const isQuiz = activity.kind === 'quiz';
    const url = request.url.origin + getActivityPath(activity);
    const action = { name: isQuiz ? 'Attempt quiz now' : 'Add submission', url, actionable: true };
    return {
      id: ACTIVITY_EVENT_ID_OFFSET + activity.id,
      name: `${escapeUTF8(activity.title)} ${isQuiz ? 'closes' : 'is due'}`,
      activityname: escapeUTF8(activity.title),
      modulename: getModuleName(activity),
      instance: activity.id,
      eventtype: isQuiz ? 'close' : 'due',
      timestart: toSeconds(activity.dueAt),
      timeduration: 0,
      overdue: activity.dueAt < request.arrivedAt,
      course: { id: Number(activity.course.id) },
      url,
      ...(!hasSubmitted(activity, session.username) && { action }),
    };
  });
}

function listPlainEvents({ state }: FunctionCall): CalendarEvent[] {
  return state.events.map((event, index) => {
    const course = state.courses.find(({ code }) => code === event.courseCode);
    return {
      id: index + 1,
      name: escapeUTF8(event.title),
      modulename: '',
      eventtype: course ? 'course' : 'user',
      timestart: toSeconds(event.startsAt),
      timeduration: toSeconds(event.endsAt - event.startsAt),
      location: escapeUTF8(event.room),
      repeatid: null,
      ...(course && { course: { id: Number(course.id) } }),
    };
  });
}

/** Lists a multi-day event on each of its days. */
export function getMonthView(call: FunctionCall): unknown {
  const year = Number(call.args.year);
  const month = Number(call.args.month);
  const events = [...listDeadlineEvents(call), ...listPlainEvents(call)];
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();

  const days = Array.from({ length: dayCount }, (_, index) => {
    const date = toLocalDate(Date.UTC(year, month - 1, index + 1));
    const { startsAt, endsAt } = getDayRange(date, call.state.timeZone);
    return {
      mday: index + 1,
      events: events.filter(
        ({ timestart, timeduration }) =>
          timestart < toSeconds(endsAt) && timestart + timeduration >= toSeconds(startsAt),
      ),
    };
  });
  const weeks = Array.from({ length: Math.ceil(dayCount / 7) }, (_, index) => ({
    days: days.slice(7 * index, 7 * index + 7),
  }));
  return { weeks };
}
