import { isJobOpen } from '@belfry/core/registration/jobStates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../account/profile';
import { usePlanStatus } from '../billing/usePlanStatus';
import { useJobs } from '../registration/jobs';
import { Banner } from '../ui/Banner';

/** Names what this student has paid for or scheduled. */
export function DeletionWarnings(): ReactNode {
  const { t } = useTranslation();
  const { activePlan } = usePlanStatus();
  const credits = useProfile((profile) => profile.credits);
  const jobCount = useJobs().filter(isJobOpen).length;
  return (
    <>
      {activePlan !== 'free' && (
        <Banner tone="warning" icon="card-outline" message={t('settings.deletion.subscription')} />
      )}
      {jobCount > 0 && (
        <Banner tone="warning" message={t('settings.deletion.openJobs', { count: jobCount })} />
      )}
      {credits > 0 && (
        <Banner
          tone="warning"
          icon="flash-outline"
          message={t('settings.deletion.credits', { count: credits })}
        />
      )}
    </>
  );
}
