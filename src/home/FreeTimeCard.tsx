import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../account/formatter';
import { joinDetails } from '../calendar/eventText';
import { getHolidayName } from '../calendar/holidays/holidays';
import { SPACING } from '../theme/metrics';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import type { HomeContent } from './selectHomeContent';

export function FreeTimeCard({
  content,
  nowMs,
}: {
  content: HomeContent;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, language } = useFormatter();
  const { today, isFreeDay } = content;
  const nextStartsAt = content.nextEvents[0]?.startsAt;
  const outlook =
    nextStartsAt === undefined
      ? t('home.nothingNext')
      : t('home.nextEvent', {
          day: formatRelativeDay(nextStartsAt, nowMs),
          time: formatTime(nextStartsAt),
        });
  const holidayNames = today.holidays.map((holiday) => getHolidayName(holiday, language));
  return (
    <Card style={styles.card}>
      <IconTile
        icon={isFreeDay ? 'sunny' : 'checkmark-done'}
        tone={isFreeDay ? 'primary' : 'success'}
      />
      <View style={styles.texts}>
        <Text variant="cardTitle">{t(isFreeDay ? 'home.freeDay' : 'home.dayOver')}</Text>
        <Text variant="rowRegular" color="textSecondary">
          {joinDetails([...holidayNames, outlook])}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
