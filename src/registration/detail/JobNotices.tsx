import type { JobResult, RegistrationJob } from '@belfry/core/model/job';
import { isSuccessReason } from '@belfry/core/registration/jobStates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactAlarmBanner } from '../../notifications/ExactAlarmBanner';
import { useIsOnline } from '../../sync/useIsOnline';
import { Banner } from '../../ui/Banner';
import { NotificationWarning } from '../NotificationWarning';
import { useJobProblem, useRunsOnOtherPhone } from '../readiness';
import { ReadinessBanner } from '../ReadinessBanner';

/** What the student should know or fix before an open job runs. */
export function JobWarnings({ job }: { job: RegistrationJob }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const problem = useJobProblem(job);
  const runsOnOtherPhone = useRunsOnOtherPhone(job);
  return (
    <>
      {problem !== null && (
        <ReadinessBanner problem={problem} mode={job.mode} connectionId={job.connectionId} />
      )}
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

export function ResultBanner({
  result: { reason, portalMessage },
}: {
  result: JobResult;
}): ReactNode {
  const { t } = useTranslation();
  const details = [t('registration.resultDisclaimer')];
  if (portalMessage)
    details.unshift(t('registration.detail.portalMessage', { message: portalMessage }));
  return (
    <Banner
      tone={isSuccessReason(reason) ? 'success' : 'danger'}
      message={t(`registration.reasons.${reason}`)}
      detail={details.join('\n')}
    />
  );
}
