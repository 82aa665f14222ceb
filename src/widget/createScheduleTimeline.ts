import type { CourseColor } from '@belfry/core/model/course';
import { addLocalDays, getDayRange, getLocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';

import { selectUpcomingEvents, type CalendarEvent } from '../calendar/events';
import { getEventDetails, getEventTitle, joinDetails } from '../calendar/eventText';
import type { Formatter } from '../i18n/createFormatter';
import { createAppLink } from '../notifications/appLinks';
import type { WidgetColor, WidgetEntry, WidgetEvent, WidgetTimeline } from '../services/widget';
import { DARK_COURSE_COLORS, LIGHT_COURSE_COLORS, type CoursePalette } from '../theme/colors';
import { createMessageEntry, createTimeline, getThemeColor } from './widgetTimeline';

const VISIBLE_EVENT_COUNT = 2;
/** About three weeks of a full timetable. */
const MAX_TIMELINE_EVENT_COUNT = 60;

interface TextContext {
  t: TFunction;
  formatter: Formatter;
}

interface TimelineEvent extends Pick<CalendarEvent, 'startsAt' | 'endsAt'> {
  content: WidgetEvent;
}

function getCourseColor(color: CourseColor, role: keyof CoursePalette): WidgetColor {
  return { light: LIGHT_COURSE_COLORS[color][role], dark: DARK_COURSE_COLORS[color][role] };
}

function toTimelineEvent(event: CalendarEvent, { t, formatter }: TextContext): TimelineEvent {
  const { startsAt, endsAt, color } = event;
  const isExam = event.kind === 'exam';
  const content = {
    title: getEventTitle(event, t),
    startTime: formatter.formatTime(startsAt),
    endTime: formatter.formatTime(endsAt),
    details: getEventDetails(event, t),
    link: createAppLink(`events/${event.id}`),
    accentColor: getCourseColor(color, 'accent'),
    containerColor: getCourseColor(color, isExam ? 'text' : 'container'),
    textColor: isExam ? getThemeColor('surface') : getCourseColor(color, 'text'),
  };
  return { startsAt, endsAt, content };
}

/** The content changes when an event ends, and when its day becomes "Tomorrow" and "Today". */
function listTransitionTimes(events: TimelineEvent[], timeZone: string): number[] {
  const dates = new Set(events.map(({ startsAt }) => getLocalDate(startsAt, timeZone)));
  const midnights = [...dates].flatMap((date) => {
    const previousDay = getDayRange(addLocalDays(date, -1), timeZone);
    return [previousDay.startsAt, previousDay.endsAt];
  });
  const times = new Set([...midnights, ...events.map(({ endsAt }) => endsAt)]);
  return [...times].sort((first, second) => first - second);
}

/** Today's remaining events as of `nowMs`, or else the next day's; null when none remains. */
function describeNextDay(
  events: TimelineEvent[],
  { t, formatter }: TextContext,
  nowMs: number,
): Omit<WidgetEntry, 'startsAt'> | null {
  const { timeZone } = formatter;
  const remainingEvents = events.filter(({ endsAt }) => endsAt > nowMs);
  if (remainingEvents[0] === undefined) return null;

  const dayMs = Math.max(remainingEvents[0].startsAt, nowMs);
  const dayRange = getDayRange(getLocalDate(dayMs, timeZone), timeZone);
  const dayEvents = remainingEvents.filter(({ startsAt }) => startsAt < dayRange.endsAt);
  const overflowCount = dayEvents.length - VISIBLE_EVENT_COUNT;
  const followingEvent = overflowCount < 0 ? remainingEvents[dayEvents.length] : undefined;
  return {
    heading: formatter.formatRelativeDay(dayMs, nowMs),
    headingDetail: joinDetails([
      formatter.differsFromPhoneZone(dayMs) && formatter.formatZoneName(),
      overflowCount > 0 && t('widget.moreEvents', { eventCount: overflowCount }),
    ]),
    events: dayEvents.slice(0, VISIBLE_EVENT_COUNT).map(({ content }) => content),
    message: followingEvent
      ? t('widget.nextDay', {
          day: formatter.formatRelativeDay(followingEvent.startsAt, nowMs),
          time: followingEvent.content.startTime,
        })
      : '',
  };
}

/** Everything that the widgets show from `nowMs` on, so that they advance without the app. */
export function createScheduleTimeline(
  events: CalendarEvent[],
  context: TextContext,
  nowMs: number,
): WidgetTimeline {
  const upcomingEvents = selectUpcomingEvents(events, nowMs);
  const timelineEvents = upcomingEvents
    .slice(0, MAX_TIMELINE_EVENT_COUNT)
    .map((event) => toTimelineEvent(event, context));
  const isTruncated = timelineEvents.length < upcomingEvents.length;
  const finalEntry = createMessageEntry(context.t, isTruncated ? 'openApp' : 'noEvents');
  const createEntry = (startsAt: number): WidgetEntry => ({
    startsAt,
    ...(describeNextDay(timelineEvents, context, Math.max(startsAt, nowMs)) ?? finalEntry),
  });

  const transitionTimes = listTransitionTimes(timelineEvents, context.formatter.timeZone);
  const laterEntries = transitionTimes.filter((time) => time > nowMs).map(createEntry);
  return createTimeline([createEntry(0), ...laterEntries]);
}
