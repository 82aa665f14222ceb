import type { RegistrationTarget } from '@belfry/core/model/catalogue';
import { getLocalDate } from '@belfry/core/time/localDate';
import type { TFunction } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUpcomingEvents, useEvents } from '../../calendar/events';
import { getEventTitle } from '../../calendar/eventText';
import type { Formatter } from '../../i18n/createFormatter';
import { Banner } from '../../ui/Banner';
import { useNowMs } from '../../ui/useNowMs';
import { getTargetStatus } from '../catalogue/targetText';
import { findClash, type Clash } from './findClash';

function describeClash(t: TFunction, formatter: Formatter, { event, isWeekly }: Clash): string {
  const date = getLocalDate(event.startsAt, formatter.timeZone);
  return t(isWeekly ? 'registration.target.clashWeekly' : 'registration.target.clashOnce', {
    title: getEventTitle(event, t),
    day: formatter.formatDate(date, isWeekly ? 'weekday' : 'shortWithWeekday'),
    time: formatter.formatTimeRange(event),
  });
}

interface TargetWarningsProps {
  target: RegistrationTarget;
  slotStartsAt: number | null;
  formatter: Formatter;
}

export function TargetWarnings({
  target,
  slotStartsAt,
  formatter,
}: TargetWarningsProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const events = useEvents();
  const status = getTargetStatus(target, nowMs);
  const clash = useMemo(() => {
    // The calendar already holds the meetings of a target that the student is registered for.
    if (target.enrolment === 'registered') return null;
    const meetings =
      target.slots.length > 0
        ? target.slots.filter(({ startsAt }) => startsAt === slotStartsAt)
        : target.meetings;
    return findClash(meetings, selectUpcomingEvents(events, nowMs), formatter.timeZone);
  }, [events, formatter, nowMs, slotStartsAt, target]);

  return (
    <>
      {status !== null && (
        <Banner
          tone={status === 'open' ? 'info' : 'warning'}
          message={t(`registration.target.warnings.${status}`)}
        />
      )}
      {clash !== null && <Banner tone="warning" message={describeClash(t, formatter, clash)} />}
    </>
  );
}
