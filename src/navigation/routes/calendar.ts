import type { ScreenDefinitions } from '../types';

export type CalendarParams = {
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; courseId?: string; startsAt?: number } | undefined;
  HiddenItems: undefined;
};

export const calendarScreens: Partial<ScreenDefinitions<CalendarParams>> = {};
