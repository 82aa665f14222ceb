import type { LocalDate } from '@belfry/core/time/localDate';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/metrics';
import { useBottomInset } from '../../ui/useBottomInset';
import { DayColumn } from './DayColumn';
import { useGridFontScale } from './gridMetrics';
import { GridText } from './GridText';
import type { CalendarPeriod } from './useCalendarPeriod';
import { getWallClockHour, layOutWeek } from './weekLayout';

const MIN_HOUR_HEIGHT = 50;
const NOW_DOT_SIZE = 8;

interface TimeGridProps {
  period: CalendarPeriod;
  gutterWidth: number;
  columnWidth: number;
  onPressSlot: (date: LocalDate, hour: number) => void;
}

export function TimeGrid({
  period,
  gutterWidth,
  columnWidth,
  onPressSlot,
}: TimeGridProps): ReactNode {
  const styles = useStyles();
  const { timeZone, formatHour } = useFormatter();
  const paddingBottom = useBottomInset();
  const fontScale = useGridFontScale();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const { columns, hours, initialHour } = layOutWeek(period.days, timeZone);
  const slotHours = Array.from(
    { length: hours.end - hours.start },
    (_, index) => hours.start + index,
  );
  const fittedHourHeight = (viewportHeight - paddingBottom - SPACING.gap) / slotHours.length;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT * fontScale, fittedHourHeight);
  const getOffset = (hour: number): number => (hour - hours.start) * hourHeight;

  const todayIndex = period.days.findIndex((day) => day.date === period.today);
  const currentDay = period.days[todayIndex];
  const nowHour = currentDay && getWallClockHour(period.nowMs, currentDay, timeZone);
  const isNowVisible = nowHour !== undefined && nowHour >= hours.start && nowHour <= hours.end;
  const nowOffset = isNowVisible ? getOffset(nowHour) : null;

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={() =>
        scrollView.current?.scrollTo({ y: getOffset(initialHour), animated: false })
      }
    >
      <View style={styles.grid}>
        <View aria-hidden style={[styles.gutter, { width: gutterWidth }]}>
          {slotHours.map((hour) => (
            <GridText
              key={hour}
              variant="caption"
              color="textSecondary"
              style={{ height: hourHeight }}
            >
              {formatHour(hour)}
            </GridText>
          ))}
        </View>
        {nowOffset !== null && (
          <View style={[styles.nowLine, { top: nowOffset, left: gutterWidth }]} />
        )}
        {columns.map((column) => (
          <DayColumn
            key={column.day.date}
            {...column}
            slotHours={slotHours}
            width={columnWidth}
            hourHeight={hourHeight}
            onPressSlot={onPressSlot}
          />
        ))}
        {nowOffset !== null && (
          <View
            testID="current-time"
            style={[
              styles.nowMarker,
              { top: nowOffset, left: gutterWidth + todayIndex * columnWidth, width: columnWidth },
            ]}
          >
            <View style={styles.nowLine} />
            <View style={styles.nowDot} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: SPACING.gap },
  grid: { flexDirection: 'row' },
  gutter: { alignItems: 'center', top: -SPACING.small },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.4,
    backgroundColor: colors.danger,
  },
  nowMarker: { position: 'absolute', pointerEvents: 'none' },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    margin: -NOW_DOT_SIZE / 2,
    borderRadius: NOW_DOT_SIZE / 2,
    backgroundColor: colors.danger,
  },
}));
