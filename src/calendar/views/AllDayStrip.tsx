import type { LocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { useCourse } from '../../courses/courses';
import type { CoursePalette } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import type { Action } from '../../ui/Button';
import { Touchable } from '../../ui/Touchable';
import type { CalendarDay } from '../calendarDays';
import type { CalendarEvent } from '../events';
import { getEventTitle } from '../eventText';
import { getHolidayName } from '../holidays/holidays';
import { useEventPalette } from '../useEventPalette';
import { layOutAllDayBars, type AllDayBarLayout } from './allDayLayout';
import { toPercentage } from './gridMetrics';
import { GridText } from './GridText';

interface BarProps extends Action {
  frame: ViewStyle;
  palette: Omit<CoursePalette, 'accent'>;
  isStruck?: boolean;
}

function Bar({ label, onPress, frame, palette, isStruck }: BarProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.barFrame, frame]}>
      <View style={[styles.bar, { backgroundColor: palette.container }]}>
        <GridText align="center" style={[{ color: palette.text }, isStruck && styles.struck]}>
          {label}
        </GridText>
      </View>
    </Touchable>
  );
}

function EventBar({ event, frame }: { event: CalendarEvent; frame: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Bar
      label={getEventTitle(event, t)}
      frame={frame}
      palette={useEventPalette(event)}
      isStruck={event.cancelled}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

/** Counts the open deadlines. When all are done, it counts those and is struck through. */
function DeadlineBar({
  deadlines,
  ...barProps
}: Pick<CalendarDay, 'deadlines'> & Pick<BarProps, 'frame' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { courseColors } = useTheme();
  const openItems = deadlines.filter((item) => !item.done);
  const course = useCourse(openItems[0]?.courseId ?? null);
  return (
    <Bar
      {...barProps}
      label={t('calendar.dueCount', { count: openItems.length || deadlines.length })}
      palette={courseColors[course?.color ?? 'slate']}
      isStruck={openItems.length === 0}
    />
  );
}

interface AllDayStripProps {
  days: CalendarDay[];
  onOpenDay: (date: LocalDate) => void;
}

/** Holidays, all-day events and deadlines above the week's time grid. */
export function AllDayStrip({ days, onOpenDay }: AllDayStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatter();
  const lanes = layOutAllDayBars(days);

  function renderBar(bar: AllDayBarLayout): ReactNode {
    const left = toPercentage(bar.start / days.length);
    const frame = { left, width: toPercentage((bar.end - bar.start) / days.length) };
    if (bar.kind === 'event') return <EventBar key={bar.start} event={bar.event} frame={frame} />;

    const dayProps = { frame, onPress: () => onOpenDay(bar.day.date) };
    if (bar.kind === 'deadlines') {
      return <DeadlineBar key={bar.start} {...dayProps} deadlines={bar.day.deadlines} />;
    }
    if (bar.kind === 'holiday') {
      const palette = { container: colors.warningContainer, text: colors.warning };
      const label = getHolidayName(bar.holiday, language);
      return <Bar key={bar.start} {...dayProps} label={label} palette={palette} />;
    }
    const palette = { container: colors.surface, text: colors.textSecondary };
    const label = t('calendar.moreCount', { count: bar.count });
    return <Bar key={bar.start} {...dayProps} label={label} palette={palette} />;
  }

  return lanes.map((bars, laneIndex) => (
    <View key={laneIndex} style={styles.lane}>
      {bars.map(renderBar)}
    </View>
  ));
}

const styles = StyleSheet.create({
  lane: { height: 24 },
  barFrame: { position: 'absolute', top: 0, bottom: 0, paddingTop: 3, paddingRight: 2 },
  bar: { flex: 1, justifyContent: 'center', paddingHorizontal: 3, borderRadius: 6 },
  struck: { textDecorationLine: 'line-through' },
});
