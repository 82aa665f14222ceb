import { EventDetailScreen } from '../../screens/EventDetailScreen';
import { EventFormScreen } from '../../screens/EventFormScreen';
import { HiddenItemsScreen } from '../../screens/HiddenItemsScreen';
import type { ScreenDefinitions } from '../types';

export type CalendarParams = {
  EventDetail: { eventId: string };
  /** With `returnsToCalendar`, saving shows the event's date in the calendar. */
  EventForm:
    | { eventId?: string; courseId?: string; startsAt?: number; returnsToCalendar?: boolean }
    | undefined;
  HiddenItems: undefined;
};

export const calendarScreens: ScreenDefinitions<CalendarParams> = {
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  EventForm: { component: EventFormScreen, isForm: true },
  HiddenItems: { component: HiddenItemsScreen },
};
