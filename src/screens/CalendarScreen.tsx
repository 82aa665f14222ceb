import type { LocalDate } from '@belfry/core/time/localDate';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactNode } from 'react';

import { hasCalendarEntries } from '../calendar/calendarDays';
import { EmptyTimetable } from '../calendar/EmptyTimetable';
import { useCalendarData } from '../calendar/useCalendarData';
import { CalendarHeader } from '../calendar/views/CalendarHeader';
import { DayView } from '../calendar/views/DayView';
import { AgendaScrollView } from '../calendar/views/AgendaScrollView';
import { MonthView } from '../calendar/views/MonthView';
import { shiftDate, type CalendarView, type Direction } from '../calendar/views/periods';
import { SwipeArea } from '../calendar/views/SwipeArea';
import { getCalendarViewStore, useCalendarPeriod } from '../calendar/views/useCalendarPeriod';
import { useOpenEventForm } from '../calendar/views/useOpenEventForm';
import { WeekView } from '../calendar/views/WeekView';
import type { TabParams } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { Screen } from '../ui/Screen';

export function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Calendar'>): ReactNode {
  const viewStore = getCalendarViewStore(useAccount());
  const data = useCalendarData();
  const period = useCalendarPeriod(data, route.params?.date);
  const openEventForm = useOpenEventForm();
  const { view, selectedDay } = period;

  const selectView = (selectedView: CalendarView): void =>
    viewStore.setState({ view: selectedView });
  const selectDate = (date?: LocalDate): void => navigation.setParams({ date });
  const shiftPeriod = useCallback(
    (direction: Direction) =>
      navigation.setParams({ date: shiftDate(selectedDay.date, view, direction) }),
    [navigation, selectedDay.date, view],
  );

  function openDay(date: LocalDate): void {
    selectDate(date);
    selectView('day');
  }

  return (
    <Screen
      header={
        <CalendarHeader
          period={period}
          onSelectView={selectView}
          onShift={shiftPeriod}
          onPressToday={() => selectDate(undefined)}
        />
      }
    >
      {hasCalendarEntries(data) ? (
        <SwipeArea onSwipe={shiftPeriod}>
          {view === 'day' && <DayView period={period} onSelectDate={selectDate} />}
          {view === 'week' && (
            <WeekView period={period} onOpenDay={openDay} onPressSlot={openEventForm} />
          )}
          {view === 'month' && <MonthView period={period} onSelectDate={selectDate} />}
        </SwipeArea>
      ) : (
        <AgendaScrollView>
          <EmptyTimetable onAddEvent={() => openEventForm(selectedDay.date)} />
        </AgendaScrollView>
      )}
    </Screen>
  );
}
