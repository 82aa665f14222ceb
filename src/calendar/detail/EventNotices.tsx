import type { EventRecord } from '@belfry/core/model/event';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { useAccount } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { showToast } from '../../ui/toast';
import { useNowMs } from '../../ui/useNowMs';
import { updateEvents } from '../editing/eventRecords';
import type { CalendarEvent } from '../events';
import { describeChange } from '../eventText';
import { OverlapWarning } from '../OverlapWarning';

function ChangeBanner({ event }: { event: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const message = describeChange(event, t, formatter);
  if (message === null) return null;
  const age = event.change && formatter.formatAge(event.change.detectedAt, nowMs);
  return (
    <Banner
      tone={event.cancelled ? 'danger' : 'info'}
      icon={event.cancelled ? 'close-circle-outline' : 'swap-horizontal'}
      message={message}
      detail={age === null ? undefined : t('calendar.detail.noticed', { age })}
    />
  );
}

export function EventNotices({
  event,
  record,
}: {
  event: CalendarEvent;
  record: EventRecord;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  function resetOverrides(): void {
    updateEvents(account, [record], { overrides: {} });
    showToast(t('calendar.detail.resetDone'), {
      label: t('common.undo'),
      onPress: () => updateEvents(account, [record], { overrides: record.overrides }),
    });
  }

  return (
    <>
      {record.hidden && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          message={t('calendar.detail.hidden')}
          action={{
            label: t('calendar.hidden.restore'),
            onPress: () => updateEvents(account, [record], { hidden: false }),
          }}
        />
      )}
      <ChangeBanner event={event} />
      {!event.cancelled && <OverlapWarning eventId={event.id} occurrences={[event]} />}
      {Object.keys(record.overrides).length > 0 && (
        <Banner
          tone="neutral"
          icon="create-outline"
          message={t('calendar.detail.edited')}
          detail={t('calendar.detail.editedDetail')}
          action={{ label: t('calendar.detail.reset'), onPress: resetOverrides }}
        />
      )}
    </>
  );
}
