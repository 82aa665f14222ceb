import { getEventDates } from '@belfry/core/time/eventDates';
import { countDaysBetween, type LocalDate } from '@belfry/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { formatDayCountdown } from '../calendar/dayText';
import type { CalendarEvent } from '../calendar/events';
import { formatEventTime, getEventTitle } from '../calendar/eventText';
import type { Tone } from '../theme/tones';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';

const WARNING_DAY_COUNT = 3;

function getCountdownTone(dayCount: number): Tone {
  if (dayCount === 0) return 'danger';
  return dayCount <= WARNING_DAY_COUNT ? 'warning' : 'primary';
}

export function ExamCountdown({
  exam,
  today,
}: {
  exam: CalendarEvent;
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [startDate] = getEventDates(exam, formatter.timeZone);
  const date = startDate < today ? today : startDate;
  const tone = getCountdownTone(countDaysBetween(today, date));
  return (
    <Section title={t('home.nextExam')}>
      <RowGroup>
        <ListRow
          title={getEventTitle(exam, t)}
          subtitle={formatEventTime(exam, formatter)}
          leading={<IconTile icon="ribbon" tone={tone} />}
          trailing={<Pill label={formatDayCountdown(date, today, t)} tone={tone} />}
          onPress={() => navigation.navigate('EventDetail', { eventId: exam.id })}
        />
      </RowGroup>
    </Section>
  );
}
