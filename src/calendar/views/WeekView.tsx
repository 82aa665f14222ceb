import type { LocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AllDayStrip } from './AllDayStrip';
import { DayButton } from './DayButton';
import { useGridFontScale } from './gridMetrics';
import { TimeGrid } from './TimeGrid';
import type { CalendarPeriod } from './useCalendarPeriod';

const BORDER_WIDTH = 1;

interface WeekViewProps {
  period: CalendarPeriod;
  onOpenDay: (date: LocalDate) => void;
  onPressSlot: (date: LocalDate, hour: number) => void;
}

export function WeekView({ period, onOpenDay, onPressSlot }: WeekViewProps): ReactNode {
  const styles = useStyles();
  const { uses24HourClock } = useFormatter().deviceLocale;
  const gutterWidth = (uses24HourClock ? 28 : 44) * useGridFontScale();
  const gridWidth = useWindowDimensions().width - 2 * (SPACING.screen + BORDER_WIDTH);
  const columnWidth = (gridWidth - gutterWidth) / period.days.length;
  return (
    <View style={styles.card}>
      <View style={[styles.header, { paddingLeft: gutterWidth }]}>
        <View style={styles.days}>
          {period.days.map((day) => (
            <DayButton
              key={day.date}
              day={day}
              showsWeekday
              isToday={day.date === period.today}
              isSelected={day.date === period.today}
              onPress={() => onOpenDay(day.date)}
            />
          ))}
        </View>
        <AllDayStrip days={period.days} columnWidth={columnWidth} onOpenDay={onOpenDay} />
      </View>
      <TimeGrid
        period={period}
        gutterWidth={gutterWidth}
        columnWidth={columnWidth}
        onPressSlot={onPressSlot}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginHorizontal: SPACING.screen,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: SPACING.small,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  days: { flexDirection: 'row' },
}));
