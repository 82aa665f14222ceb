import type { LocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { useCourse } from '../../courses/courses';
import { useTheme } from '../../theme/theme';
import type { Action } from '../../ui/Button';
import { Touchable } from '../../ui/Touchable';
import type { CalendarDay } from '../calendarDays';
import type { CalendarEvent } from '../events';
import { getEventTitle } from '../eventText';
import { getHolidayName } from '../holidays/holidays';
import { useEventPalette } from '../useEventPalette';
import { layOutAllDayBars, type AllDayBarLayout } from './allDayLayout';
import { GridLabel } from './GridLabel';
import { useGridFontSize } from './gridMetrics';
import { GridText } from './GridText';

const BAR_GAP = 2;
const BAR_PADDING = 2;

interface BarProps extends Action {
  frame: ViewStyle;
  backgroundColor: string;
  children: ReactNode;
}

function Bar({ label, onPress, frame, backgroundColor, children }: BarProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.barFrame, frame]}>
      <View style={[styles.bar, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

function EventBar({ event, frame }: { event: CalendarEvent; frame: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { container, text: color } = useEventPalette(event);
  const label = getEventTitle(event, t);
  return (
    <Bar
      label={label}
      frame={frame}
      backgroundColor={container}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <GridText style={[{ color }, event.cancelled && styles.struck]}>{label}</GridText>
    </Bar>
  );
}

interface DeadlineBarProps extends Pick<BarProps, 'frame' | 'onPress'> {
  deadlines: CalendarDay['deadlines'];
  widthEm: number;
}

/** Counts the open deadlines. When all are done, it counts those and is struck through. */
function DeadlineBar({ deadlines, widthEm, ...barProps }: DeadlineBarProps): ReactNode {
  const { t } = useTranslation();
  const { courseColors } = useTheme();
  const openItems = deadlines.filter((item) => !item.done);
  const course = useCourse(openItems[0]?.courseId ?? null);
  const { container, text: color } = courseColors[course?.color ?? 'slate'];
  const isDone = openItems.length === 0;
  const count = isDone ? deadlines.length : openItems.length;
  const label = t('calendar.dueCount', { count });
  return (
    <Bar {...barProps} label={label} backgroundColor={container}>
      <GridLabel
        text={label}
        icon={isDone ? 'checkmark' : 'flag'}
        count={count}
        widthEm={widthEm}
        color={color}
        style={isDone && styles.struck}
      />
    </Bar>
  );
}

interface AllDayStripProps {
  days: CalendarDay[];
  columnWidth: number;
  onOpenDay: (date: LocalDate) => void;
}

/** Holidays, all-day events and deadlines above the week's time grid. */
export function AllDayStrip({ days, columnWidth, onOpenDay }: AllDayStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatter();
  const widthEm = (columnWidth - BAR_GAP - 2 * BAR_PADDING) / useGridFontSize();
  const lanes = layOutAllDayBars(days);

  function renderBar(bar: AllDayBarLayout): ReactNode {
    const frame = { left: bar.start * columnWidth, width: (bar.end - bar.start) * columnWidth };
    if (bar.kind === 'event') return <EventBar key={bar.start} event={bar.event} frame={frame} />;

    const dayProps = { frame, onPress: () => onOpenDay(bar.day.date) };
    if (bar.kind === 'deadlines') {
      return (
        <DeadlineBar
          key={bar.start}
          {...dayProps}
          deadlines={bar.day.deadlines}
          widthEm={widthEm}
        />
      );
    }
    if (bar.kind === 'holiday') {
      const name = getHolidayName(bar.holiday, language);
      return (
        <Bar key={bar.start} {...dayProps} label={name} backgroundColor={colors.warningContainer}>
          <GridLabel text={name} icon="sunny" widthEm={widthEm} color={colors.warning} />
        </Bar>
      );
    }
    const label = t('calendar.moreCount', { count: bar.count });
    return (
      <Bar key={bar.start} {...dayProps} label={label} backgroundColor={colors.surface}>
        <GridText color="textSecondary">{label}</GridText>
      </Bar>
    );
  }

  return lanes.map((bars, laneIndex) => (
    <View key={laneIndex} style={styles.lane}>
      {bars.map(renderBar)}
    </View>
  ));
}

const styles = StyleSheet.create({
  lane: { height: 24 },
  barFrame: { position: 'absolute', top: 0, bottom: 0, paddingTop: 3, paddingRight: BAR_GAP },
  bar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: BAR_PADDING,
    borderRadius: 6,
  },
  struck: { textDecorationLine: 'line-through' },
});
