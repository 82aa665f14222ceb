import { getEventDates } from '@belfry/core/time/eventDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { AttendancePill } from '../attendance/AttendancePill';
import { useAttendance } from '../attendance/attendance';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { isTimedEvent, type CalendarEvent } from './events';
import { describeChange, getEventDetails, getEventTitle } from './eventText';
import { useEventPalette } from './useEventPalette';

interface EventRowProps {
  event: CalendarEvent;
  /** Shows the date above the start time, for a list that spans several days. */
  showsDate?: boolean;
}

function TimeColumn({ event, showsDate }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, timeZone, deviceLocale } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const times = isTimedEvent(event)
    ? [formatTime(event.startsAt), formatTime(event.endsAt)]
    : [t('calendar.event.allDay')];
  const [firstLine, secondLine] = showsDate
    ? [formatDate(getEventDates(event, timeZone)[0], 'short'), ...times]
    : times;
  const width = deviceLocale.uses24HourClock && !showsDate ? 48 : 68;
  return (
    <View style={{ minWidth: width * Math.min(fontScale, 2) }}>
      <Text variant="row" color={event.cancelled ? 'textSecondary' : 'text'}>
        {firstLine}
      </Text>
      {secondLine !== undefined && secondLine !== firstLine && (
        <Text variant="secondary" color="textSecondary">
          {secondLine}
        </Text>
      )}
    </View>
  );
}

function EventCard({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const { accent, container, text: color } = useEventPalette(event);
  const { state } = useAttendance(event.id);
  const change = describeChange(event, t, useFormatter());
  const details = getEventDetails(event, t);
  return (
    <View style={[styles.card, { backgroundColor: container }]}>
      <View style={[styles.accent, { backgroundColor: accent }]} />
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={2} style={{ color }}>
          {getEventTitle(event, t)}
        </Text>
        {details !== '' && (
          <View style={styles.details}>
            {event.room !== null && <Icon name="location-outline" size={14} tint={color} />}
            <Text variant="secondary" numberOfLines={1} style={[styles.texts, { color }]}>
              {details}
            </Text>
          </View>
        )}
        {(state !== null || change !== null) && (
          <View style={styles.pills}>
            {state !== null && <AttendancePill state={state} />}
            {change !== null && <Pill label={change} tone="info" icon="swap-horizontal" isOnTint />}
          </View>
        )}
      </View>
    </View>
  );
}

function CancelledCard({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const { text: color } = useEventPalette(event);
  return (
    <View style={[styles.card, styles.cancelledCard, { borderColor: color }]}>
      <Text variant="row" numberOfLines={2} style={[styles.cancelledTitle, { color }]}>
        {getEventTitle(event, t)}
      </Text>
      <Pill label={t('calendar.event.cancelled')} tone="danger" />
    </View>
  );
}

/** A time column beside a card in the course's colour. It opens Event Detail. */
export function EventRow({ event, showsDate }: EventRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <TimeColumn event={event} showsDate={showsDate} />
      {event.cancelled ? <CancelledCard event={event} /> : <EventCard event={event} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  card: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  accent: { alignSelf: 'stretch', width: 4, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  cancelledCard: { borderWidth: 1, borderStyle: 'dashed' },
  cancelledTitle: { flex: 1, textDecorationLine: 'line-through' },
});
