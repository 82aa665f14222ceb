import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import type { CalendarEvent } from '../calendar/events';
import { getEventDetails, getEventTitle } from '../calendar/eventText';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Card } from '../ui/Card';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FeaturedEventCardProps {
  event: CalendarEvent;
  isTomorrow: boolean;
  nowMs: number;
}

export function FeaturedEventCard({ event, isTomorrow, nowMs }: FeaturedEventCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange, formatDuration } = useFormatter();
  const { accent, container, text: color } = useTheme().courseColors[event.color];
  const { startsAt, endsAt } = event;
  const isInProgress = startsAt <= nowMs;
  const upcomingLabel = t(isTomorrow ? 'common.tomorrow' : 'home.next');
  const countdown = isInProgress
    ? t('home.timeLeft', { duration: formatDuration(endsAt - nowMs) })
    : t('home.startsIn', { duration: formatDuration(startsAt - nowMs) });
  return (
    <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Card>
        <View style={styles.row}>
          <View style={[styles.status, { backgroundColor: container }]}>
            <Dot color={accent} />
            <Text variant="pill" style={{ color }}>
              {isInProgress ? t('home.now') : upcomingLabel}
            </Text>
          </View>
          <Text variant="secondary" color="textSecondary" align="right" style={styles.filling}>
            {formatTimeRange(event)}
          </Text>
        </View>
        <View>
          <Text variant="cardTitle" numberOfLines={2}>
            {getEventTitle(event, t)}
          </Text>
          <View style={styles.details}>
            <View style={[styles.row, styles.shrinking]}>
              {event.room !== null && (
                <Icon name="location-outline" size={15} color="textSecondary" />
              )}
              <Text
                variant="rowRegular"
                color="textSecondary"
                numberOfLines={2}
                style={styles.shrinking}
              >
                {getEventDetails(event, t)}
              </Text>
            </View>
            {!isTomorrow && (
              <Text variant="row" style={{ color }}>
                {countdown}
              </Text>
            )}
          </View>
        </View>
        {isInProgress && (
          <ProgressBar
            fraction={(nowMs - startsAt) / (endsAt - startsAt)}
            color={accent}
            trackColor={container}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  shrinking: { flexShrink: 1 },
  filling: { flex: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
});
