import { groupBy } from '@belfry/core/import/groupBy';
import { getOccupiedRange } from '@belfry/core/time/eventDates';
import { getLocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../account/formatter';
import { AllDayRow } from '../calendar/AllDayRow';
import { EventRow } from '../calendar/EventRow';
import { isTimedEvent, type CalendarEvent } from '../calendar/events';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import type { HomeContent } from './selectHomeContent';

export function UpNextSection({
  content,
  nowMs,
}: {
  content: HomeContent;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, timeZone } = useFormatter();
  const events = [...content.allDayEvents, ...content.nextEvents]
    .filter((event) => event !== content.featuredEvent)
    .sort((first, second) => first.startsAt - second.startsAt);
  const [firstEvent] = events;
  if (firstEvent === undefined) return null;

  // An event in progress is listed under today.
  const getListedAt = (event: CalendarEvent): number =>
    Math.max(getOccupiedRange(event).startsAt, nowMs);
  const eventsByDay = groupBy(events, (event) => formatRelativeDay(getListedAt(event), nowMs));
  const date = getLocalDate(getListedAt(firstEvent), timeZone);
  const openCalendar = (): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { date } });
  return (
    <Section title={t('home.upNext')} action={{ label: t('home.calendar'), onPress: openCalendar }}>
      {[...eventsByDay].map(([dayLabel, dayEvents]) => (
        <Fragment key={dayLabel}>
          {dayLabel !== t('common.today') && (
            <Text variant="label" color="textSecondary" style={styles.day}>
              {dayLabel}
            </Text>
          )}
          {dayEvents.map((event) =>
            isTimedEvent(event) ? (
              <EventRow key={event.id} event={event} />
            ) : (
              <AllDayRow key={event.id} event={event} />
            ),
          )}
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: 2 } });
