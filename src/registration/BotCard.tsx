import type { RegistrationJob } from '@belfry/core/model/job';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import { DAY_MS } from '@belfry/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useNowMs } from '../ui/useNowMs';
import { usePrimaryConnection } from '../university/connectionCollection';
import { useJobs } from './jobs';
import { JobRow } from './list/JobRow';
import { useRegistrationConnections } from './registrationConnections';
import { ResultDisclaimer } from './ResultDisclaimer';

/** The latest result of the last 24 h and the next open job, from the result of `useJobs`. */
function selectCurrentJobs(jobs: RegistrationJob[], nowMs: number): RegistrationJob[] {
  const latestJob = jobs.find((job) => job.result !== null && nowMs - job.updatedAt < DAY_MS);
  return [latestJob, jobs.find(isJobOpen)].filter((job) => job !== undefined);
}

/** The bot's status on Home. It opens the job list. */
export function BotCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = useJobs();
  const currentJobs = selectCurrentJobs(jobs, useNowMs());
  const university = usePrimaryConnection()?.institution.name;
  const canRegister = useRegistrationConnections().length > 0;
  const openJobList = (): void => navigation.navigate('Jobs');

  if (university !== undefined && !canRegister && jobs.length === 0) {
    const message = t('registration.card.unsupported', { university });
    return <Banner tone="neutral" icon="flash-off-outline" message={message} />;
  }
  return (
    <>
      <RowGroup>
        {currentJobs.map((job) => (
          <JobRow key={job.id} job={job} onPress={openJobList} />
        ))}
        {currentJobs.length === 0 && (
          <ListRow
            title={t('registration.title')}
            subtitle={t('registration.card.idle')}
            leading={<IconTile icon="flash" />}
            onPress={openJobList}
          />
        )}
      </RowGroup>
      <ResultDisclaimer jobs={currentJobs} />
    </>
  );
}
