import { getEventDates } from '@belfry/core/time/eventDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../account/formatter';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { CalendarEvent } from './events';
import { getEventTitle } from './eventText';
import { useEventPalette } from './useEventPalette';

/** One slim row for an event that lasts a day or longer. */
export function AllDayRow({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, timeZone } = useFormatter();
  const { container, text: color } = useEventPalette(event);
  const [firstDate, lastDate] = getEventDates(event, timeZone);
  const duration =
    firstDate === lastDate
      ? t('calendar.event.allDay')
      : t('calendar.event.until', { date: formatDate(lastDate, 'short') });
  return (
    <Touchable
      style={[styles.row, { backgroundColor: container }]}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Icon name="calendar-clear-outline" size={18} tint={color} />
      <Text
        variant="row"
        numberOfLines={2}
        style={[styles.title, { color }, event.cancelled && styles.struck]}
      >
        {getEventTitle(event, t)}
      </Text>
      <Text variant="secondary" style={{ color }}>
        {event.cancelled ? t('calendar.event.cancelled') : duration}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.input,
  },
  title: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
