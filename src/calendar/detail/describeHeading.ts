import type { TFunction } from 'i18next';

import type { Course } from '../../courses/courses';
import type { IconName } from '../../ui/Icon';
import type { CalendarEvent } from '../events';
import { getEventTitle, getEventTypeLabel, joinDetails } from '../eventText';

const KIND_ICONS: Record<CalendarEvent['kind'], IconName> = {
  class: 'school-outline',
  exam: 'ribbon-outline',
  other: 'calendar-outline',
};

interface Heading {
  badge: { icon: IconName; label: string };
  title: string;
  subtitle: string;
}

export function describeHeading(
  event: CalendarEvent,
  course: Course | undefined,
  t: TFunction,
): Heading {
  const kindLabel = t(event.kind === 'class' ? 'calendar.kinds.class' : 'calendar.event.generic');
  const courseTitle = course?.title !== event.title && course?.title;
  return {
    badge: { icon: KIND_ICONS[event.kind], label: getEventTypeLabel(event, t) ?? kindLabel },
    title: getEventTitle(event, t),
    subtitle: joinDetails([course?.code, courseTitle, event.subtitle]),
  };
}
