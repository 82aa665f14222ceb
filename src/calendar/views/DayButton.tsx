import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import type { ColorRole } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { CalendarDay } from '../calendarDays';
import { describeDay } from '../dayText';
import { GridText } from './GridText';

const CIRCLE_SIZE = 32;

interface DayButtonProps {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  isOutsideMonth?: boolean;
  showsWeekday?: boolean;
  onPress: () => void;
  /** Shown below the number. */
  children?: ReactNode;
}

function getNumberColor({ day, isSelected, isToday, isOutsideMonth }: DayButtonProps): ColorRole {
  if (isSelected) return 'onPrimary';
  if (day.holidays.length > 0) return 'warning';
  if (isToday) return 'primary';
  return isOutsideMonth ? 'textSecondary' : 'text';
}

export function DayButton(props: DayButtonProps): ReactNode {
  const { day, isToday, isSelected, isOutsideMonth, showsWeekday, onPress, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Touchable
      aria-label={describeDay(day, t, formatter)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      {showsWeekday && (
        <GridText variant="pill" color={isToday ? 'primary' : 'textSecondary'}>
          {formatter.formatDate(day.date, 'weekdayShort')}
        </GridText>
      )}
      <View
        style={[
          styles.circle,
          day.holidays.length > 0 && styles.holiday,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <GridText variant={isOutsideMonth ? 'body' : 'button'} color={getNumberColor(props)}>
          {formatter.formatDate(day.date, 'day')}
        </GridText>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  holiday: { backgroundColor: colors.warningContainer },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
