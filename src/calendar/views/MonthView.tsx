import type { LocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { findCourse, useCourses } from '../../courses/courses';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Dot';
import { Section } from '../../ui/Section';
import { listBusyEvents, type CalendarDay } from '../calendarDays';
import { formatDayCountdown } from '../dayText';
import { AgendaScrollView } from './AgendaScrollView';
import { DayAgenda } from './DayAgenda';
import { DayButton } from './DayButton';
import { GridText } from './GridText';
import { getMonthStart } from './periods';
import type { CalendarPeriod } from './useCalendarPeriod';

const MAX_DOT_COUNT = 4;

interface MonthViewProps {
  period: CalendarPeriod;
  onSelectDate: (date: LocalDate) => void;
}

function CourseDots({ day }: { day: CalendarDay }): ReactNode {
  const { courseColors } = useTheme();
  const courses = useCourses();
  const colors = new Set([
    ...listBusyEvents(day).flatMap((event) => (event.cancelled ? [] : event.color)),
    ...day.deadlines.map((item) => findCourse(courses, item.courseId)?.color ?? 'slate'),
  ]);
  return (
    <View style={styles.dots}>
      {[...colors].slice(0, MAX_DOT_COUNT).map((color) => (
        <Dot key={color} size={5} color={courseColors[color].accent} />
      ))}
    </View>
  );
}

function MonthGrid({ period, onSelectDate }: MonthViewProps): ReactNode {
  const { formatDate } = useFormatter();
  const { days, selectedDay, today } = period;
  const weeks = Array.from({ length: days.length / 7 }, (_, index) =>
    days.slice(7 * index, 7 * (index + 1)),
  );
  return (
    <Card style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {days.slice(0, 7).map(({ date }) => (
          <GridText
            key={date}
            variant="pill"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial')}
          </GridText>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map((day) => (
            <DayButton
              key={day.date}
              day={day}
              isToday={day.date === today}
              isSelected={day === selectedDay}
              isOutsideMonth={getMonthStart(day.date) !== getMonthStart(selectedDay.date)}
              onPress={() => onSelectDate(day.date)}
            >
              <CourseDots day={day} />
            </DayButton>
          ))}
        </View>
      ))}
    </Card>
  );
}

export function MonthView({ period, onSelectDate }: MonthViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { selectedDay, today } = period;
  return (
    <AgendaScrollView>
      <MonthGrid period={period} onSelectDate={onSelectDate} />
      <Section
        title={formatDate(selectedDay.date, 'longWithWeekday')}
        detail={formatDayCountdown(selectedDay.date, today, t)}
      >
        <DayAgenda day={selectedDay} />
      </Section>
    </AgendaScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingTop: 10, paddingBottom: SPACING.tiny, gap: 6 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  dots: { flexDirection: 'row', gap: 3, marginTop: 1 },
});
