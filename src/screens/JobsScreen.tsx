import { isJobOpen } from '@belfry/core/registration/jobStates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { ServerAccessRows } from '../registration/access/ServerAccessRows';
import { CreditBalance } from '../registration/CreditBalance';
import { useDrafts } from '../registration/form/drafts';
import { JobPullState } from '../registration/JobPullState';
import { useJobs } from '../registration/jobs';
import { JobSections } from '../registration/list/JobSections';
import { NoConnectionState } from '../registration/NoConnectionState';
import { NotificationWarning } from '../registration/NotificationWarning';
import { useRegistrationConnections } from '../registration/registrationConnections';
import { ResultDisclaimer } from '../registration/ResultDisclaimer';
import { useIsOnline } from '../sync/useIsOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactNode {
  const { t } = useTranslation();
  const jobs = useJobs();
  const drafts = useDrafts();
  const isOnline = useIsOnline();
  const canRegister = useRegistrationConnections().length > 0;
  const newJob = {
    label: t('registration.form.title'),
    onPress: () => navigation.navigate('NewJob'),
  };
  const header = (
    <StackHeader title={t('registration.title')}>
      <CreditBalance />
    </StackHeader>
  );

  if (jobs.length === 0 && drafts.length === 0) {
    return (
      <ScrollScreen header={header}>
        {canRegister ? (
          <JobPullState>
            <EmptyState
              icon="flash"
              title={t('registration.list.emptyTitle')}
              message={t('registration.list.emptyMessage')}
              action={newJob}
            />
          </JobPullState>
        ) : (
          <NoConnectionState />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={canRegister && <Button {...newJob} icon="add" />}>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('registration.list.stale')}
        />
      )}
      {jobs.some(isJobOpen) && <NotificationWarning />}
      <JobSections jobs={jobs} drafts={drafts} />
      <ResultDisclaimer jobs={jobs} />
      <ServerAccessRows />
    </ScrollScreen>
  );
}
