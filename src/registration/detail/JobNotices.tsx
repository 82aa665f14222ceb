import type { RegistrationJob } from '@belfry/core/model/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactAlarmBanner } from '../../notifications/ExactAlarmBanner';
import { useIsOnline } from '../../sync/useIsOnline';
import { Banner } from '../../ui/Banner';
import { useNowMs } from '../../ui/useNowMs';
import { NotificationWarning } from '../NotificationWarning';
import { needsLaterReconnect } from '../needsLaterReconnect';
import { useJobProblem, useRunsOnOtherPhone } from '../readiness';
import { LaterReconnectBanner, ReadinessBanner } from '../ReadinessBanner';

/** What the student should know or fix before an open job runs. */
export function JobWarnings({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const problem = useJobProblem(job);
  const runsOnOtherPhone = useRunsOnOtherPhone(job);
  return (
    <>
      {problem !== null && (
        <ReadinessBanner problem={problem} mode={job.mode} connectionId={job.connectionId} />
      )}
      {needsLaterReconnect(job, nowMs) && <LaterReconnectBanner runAt={job.runAt} />}
      {runsOnOtherPhone && (
        <Banner
          tone="neutral"
          icon="phone-portrait-outline"
          message={t('registration.readiness.otherPhone')}
        />
      )}
      {!isOnline && problem !== 'no_network' && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('registration.list.stale')}
        />
      )}
      <NotificationWarning />
      {job.mode === 'local' && !runsOnOtherPhone && <ExactAlarmBanner />}
    </>
  );
}

export function ResultBanner({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  if (job.result === null) return null;
  const { reason, portalMessage } = job.result;
  const outcome = t(`registration.reasons.${reason}`);
  const refund = t('registration.timeline.refunded', { count: job.creditCost });
  return (
    <>
      <Banner
        tone={job.state === 'succeeded' ? 'success' : 'danger'}
        message={job.refunded ? `${outcome} · ${refund}` : outcome}
        detail={
          portalMessage
            ? t('registration.detail.portalMessage', { message: portalMessage })
            : undefined
        }
      />
      <Banner tone="info" message={t('registration.resultDisclaimer')} />
    </>
  );
}
