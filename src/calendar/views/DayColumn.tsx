import type { LocalDate } from '@belfry/core/time/localDate';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { EventBlock } from './EventBlock';
import type { WeekColumn } from './weekLayout';

const BLOCK_GAP = 2;

interface DayColumnProps extends WeekColumn {
  /** Consecutive whole hours, one for each slot. */
  slotHours: number[];
  width: number;
  hourHeight: number;
  onPressSlot: (date: LocalDate, hour: number) => void;
}

export function DayColumn(props: DayColumnProps): ReactNode {
  const { day, blocks, slotHours, width, hourHeight, onPressSlot } = props;
  const styles = useStyles();
  const [firstHour = 0] = slotHours;
  return (
    <View style={{ width }}>
      {slotHours.map((hour) => (
        // Screen readers skip the empty slots; "Add event" opens the same form.
        <Pressable
          key={hour}
          aria-hidden
          testID={`slot-${day.date}-${hour}`}
          onPress={() => onPressSlot(day.date, hour)}
          style={({ pressed }) => [styles.slot, { height: hourHeight }, pressed && styles.pressed]}
        />
      ))}
      {blocks.map(({ event, start, end, laneIndex, laneCount }) => (
        <EventBlock
          key={event.id}
          event={event}
          frame={{
            top: (start - firstHour) * hourHeight + BLOCK_GAP / 2,
            left: (laneIndex * width) / laneCount,
            width: width / laneCount - BLOCK_GAP,
            height: (end - start) * hourHeight - BLOCK_GAP,
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { borderTopWidth: 1, borderColor: colors.surfaceInset },
  pressed: { backgroundColor: colors.primaryContainer },
}));
