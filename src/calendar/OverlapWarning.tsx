import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { Banner } from '../ui/Banner';
import { useEvents } from './events';
import { formatEventTime, getEventTitle, joinDetails } from './eventText';
import { findOverlaps, type Occurrence } from './findOverlaps';

interface OverlapWarningProps {
  occurrences: Occurrence[];
  /** The event that `occurrences` belong to; absent for a new one. */
  eventId?: string;
}

export function OverlapWarning({ occurrences, eventId }: OverlapWarningProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [first, ...others] = findOverlaps(useEvents(), occurrences).filter(
    (event) => event.id !== eventId,
  );
  if (first === undefined) return null;
  return (
    <Banner
      tone="warning"
      message={t('calendar.event.overlaps', { title: getEventTitle(first, t) })}
      detail={joinDetails([
        formatEventTime(first, formatter),
        others.length > 0 && t('calendar.event.moreOverlaps', { count: others.length }),
      ])}
    />
  );
}
