import { isJobOpen } from '@belfry/core/registration/jobStates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { JobActions } from '../registration/detail/JobActions';
import { JobHero } from '../registration/detail/JobHero';
import { JobWarnings, ResultBanner } from '../registration/detail/JobNotices';
import { JobTimeline } from '../registration/detail/JobTimeline';
import { MODE_ICONS } from '../registration/jobAppearance';
import { JobPullState } from '../registration/JobPullState';
import { useJob } from '../registration/jobs';
import { useTheme } from '../theme/theme';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const job = useJob(route.params.jobId);

  if (job === undefined) {
    return (
      <ScrollScreen header={<StackHeader title={t('registration.detail.title')} />}>
        <JobPullState>
          <EmptyState
            icon="flash-off-outline"
            tone="neutral"
            title={t('registration.detail.missingTitle')}
            message={t('registration.detail.missingMessage')}
            action={{
              label: t('registration.detail.allJobs'),
              onPress: () => navigation.popTo('Jobs'),
            }}
          />
        </JobPullState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      headerColor={colors.gradientStart}
      header={
        <StackHeader title={t('registration.detail.title')} tint={colors.onGradient}>
          <Pill
            label={t(`registration.modes.${job.mode}`)}
            icon={MODE_ICONS[job.mode]}
            tone="onGradient"
          />
        </StackHeader>
      }
      hero={<JobHero job={job} />}
      footer={<JobActions job={job} />}
    >
      {isJobOpen(job) && <JobWarnings job={job} />}
      <ResultBanner job={job} />
      <JobTimeline job={job} />
      {isJobOpen(job) && <Banner tone="info" message={t('registration.disclaimer')} />}
    </ScrollScreen>
  );
}
