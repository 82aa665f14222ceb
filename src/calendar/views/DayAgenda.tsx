import { MINUTE_MS } from '@belfry/core/time/durations';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { CourseworkRow } from '../../coursework/CourseworkRow';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { AllDayRow } from '../AllDayRow';
import { listBusyEvents, type CalendarDay } from '../calendarDays';
import { EventRow } from '../EventRow';
import { getHolidayName } from '../holidays/holidays';
import { InlineNote } from '../InlineNote';
import { listAgendaEntries, type AgendaEntry } from './listAgendaEntries';
import { useOpenEventForm } from './useOpenEventForm';

const MIN_FREE_TIME_MS = 20 * MINUTE_MS;

/** The free time before an event, or its overlap with an earlier one. */
function GapNote({ event, previous }: AgendaEntry): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  if (previous === undefined) return null;
  const gapMs = event.startsAt - previous.endsAt;
  if (gapMs < 0) {
    const overlapMs = Math.min(previous.endsAt, event.endsAt) - event.startsAt;
    const text = t('calendar.overlapFor', { duration: formatDuration(overlapMs) });
    return (
      <InlineNote icon="alert-circle-outline" color="warning" text={text} style={styles.gap} />
    );
  }
  if (gapMs < MIN_FREE_TIME_MS) return null;
  const text = t('calendar.freeFor', { duration: formatDuration(gapMs) });
  return <InlineNote icon="cafe-outline" text={text} style={styles.gap} />;
}

function EmptyDay({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEventForm = useOpenEventForm();
  return (
    <View style={styles.empty}>
      <Icon name="cafe-outline" size={30} color="textSecondary" />
      <Text variant="rowRegular" color="textSecondary" align="center">
        {t('calendar.empty.day')}
      </Text>
      <Button
        label={t('calendar.empty.addEvent')}
        variant="text"
        isCompact
        onPress={() => openEventForm(day.date)}
      />
    </View>
  );
}

export function DayAgenda({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormatter();
  const { holidays, allDayEvents, timedEvents, deadlines } = day;
  return (
    <View style={styles.agenda}>
      {holidays.map((holiday) => (
        <Banner
          key={holiday.localName}
          tone="warning"
          icon="sunny-outline"
          message={getHolidayName(holiday, language)}
          detail={t('calendar.holiday')}
        />
      ))}
      {allDayEvents.map((event) => (
        <AllDayRow key={event.id} event={event} />
      ))}
      {listAgendaEntries(timedEvents).map((entry) => (
        <Fragment key={entry.event.id}>
          <GapNote {...entry} />
          <EventRow event={entry.event} showsDate={entry.event.startsAt < day.range.startsAt} />
        </Fragment>
      ))}
      {deadlines.length > 0 && (
        <RowGroup>
          {deadlines.map(({ id }) => (
            <CourseworkRow key={id} courseworkId={id} variant="day" />
          ))}
        </RowGroup>
      )}
      {listBusyEvents(day).length === 0 && deadlines.length === 0 && <EmptyDay day={day} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  agenda: { gap: 10 },
  gap: { marginLeft: 68 },
  empty: {
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: SPACING.gap,
    paddingTop: SPACING.section,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
