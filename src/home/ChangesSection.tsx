import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import type { CalendarEvent } from '../calendar/events';
import {
  describeChange,
  formatEventStart,
  getEventTitle,
  joinDetails,
} from '../calendar/eventText';
import { CourseworkRow } from '../coursework/CourseworkRow';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import type { HomeContent } from './selectHomeContent';

const COLLAPSED_ROW_COUNT = 2;

function ChangeRow({ event, nowMs }: { event: CalendarEvent; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { change, room, cancelled } = event;
  const description =
    change?.kind === 'room' && room !== null
      ? t('home.newRoom', { room })
      : describeChange(event, t, formatter);
  return (
    <ListRow
      title={getEventTitle(event, t)}
      subtitle={joinDetails([formatEventStart(event, formatter, nowMs), description])}
      leading={
        <IconTile
          icon={cancelled ? 'close' : 'swap-horizontal'}
          tone={cancelled ? 'danger' : 'info'}
        />
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

export function ChangesSection({
  content,
  nowMs,
}: {
  content: HomeContent;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    ...content.changedEvents.map((event) => (
      <ChangeRow key={event.id} event={event} nowMs={nowMs} />
    )),
    ...content.changedDeadlines.map(({ id }) => (
      <CourseworkRow key={`coursework/${id}`} courseworkId={id} />
    )),
  ];
  if (rows.length === 0) return null;
  const toggle = {
    label: isExpanded ? t('home.showFewer') : t('calendar.showAll', { count: rows.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('home.changes')}
      action={rows.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
    >
      <RowGroup>{isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}</RowGroup>
    </Section>
  );
}
