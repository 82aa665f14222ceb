import type { LocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AgendaScrollView } from './AgendaScrollView';
import { DayAgenda } from './DayAgenda';
import { DayButton } from './DayButton';
import type { CalendarPeriod } from './useCalendarPeriod';

interface DayViewProps {
  period: CalendarPeriod;
  onSelectDate: (date: LocalDate) => void;
}

export function DayView({ period, onSelectDate }: DayViewProps): ReactNode {
  const { days, selectedDay, today } = period;
  return (
    <>
      <View style={styles.strip}>
        {days.map((day) => (
          <DayButton
            key={day.date}
            day={day}
            showsWeekday
            isToday={day.date === today}
            isSelected={day === selectedDay}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </View>
      <AgendaScrollView key={selectedDay.date}>
        <DayAgenda day={selectedDay} />
      </AgendaScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
