import { getLocalDate, type LocalDate } from '@belfry/core/time/localDate';
import { useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { useFormatter } from '../../account/formatter';
import { memoizeByScope, useAccount, type AccountScope } from '../../services/scopes';
import { createValueStore } from '../../storage/createValueStore';
import { useNowMs } from '../../ui/useNowMs';
import { buildCalendarDays, type CalendarData, type CalendarDay } from '../calendarDays';
import { CALENDAR_VIEWS, getVisibleSpan, type CalendarView } from './periods';
import { selectWeekDays } from './weekLayout';

const localDateSchema = z.iso.date();

export interface CalendarPeriod {
  view: CalendarView;
  days: CalendarDay[];
  selectedDay: CalendarDay;
  today: LocalDate;
  nowMs: number;
}

export const getCalendarViewStore = memoizeByScope((account: AccountScope) =>
  createValueStore(account.storage, {
    key: 'calendarView',
    schema: z.object({ view: z.enum(CALENDAR_VIEWS) }),
    initialState: { view: 'week' },
  }),
);

/** `requestedDate` can come from a link. A missing or invalid one selects today. */
export function useCalendarPeriod(data: CalendarData, requestedDate?: string): CalendarPeriod {
  const { view } = useStore(getCalendarViewStore(useAccount()));
  const { firstWeekday } = useFormatter().deviceLocale;
  const nowMs = useNowMs();
  const today = getLocalDate(nowMs, data.timeZone);
  const date = localDateSchema.safeParse(requestedDate ?? today).data ?? today;
  const allDays = useMemo(
    () => buildCalendarDays(data, getVisibleSpan(view, date, firstWeekday)),
    [data, view, date, firstWeekday],
  );
  const selectedDay = allDays.find((day) => day.date === date);
  if (selectedDay === undefined) throw new Error(`The ${view} view does not contain ${date}`);
  const days = view === 'week' ? selectWeekDays(allDays, today) : allDays;
  return { view, days, selectedDay, today, nowMs };
}
