import type { RegistrationJob } from '@belfry/core/model/job';
import { isJobOpen } from '@belfry/core/registration/jobStates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import type { JobDraft } from '../form/drafts';
import { DraftRow } from './DraftRow';
import { JobRow } from './JobRow';

export function JobSections({
  jobs,
  drafts,
}: {
  jobs: RegistrationJob[];
  drafts: JobDraft[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderJob = (job: RegistrationJob): ReactNode => (
    <JobRow
      key={job.id}
      job={job}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
  const renderDraft = (draft: JobDraft): ReactNode => (
    <DraftRow
      key={draft.id}
      draft={draft}
      onPress={() => navigation.navigate('NewJob', { draftId: draft.id })}
    />
  );
  const sections = [
    { title: t('registration.list.upcoming'), rows: jobs.filter(isJobOpen).map(renderJob) },
    { title: t('registration.list.drafts'), rows: drafts.map(renderDraft) },
    {
      title: t('registration.list.past'),
      rows: jobs.filter((job) => !isJobOpen(job)).map(renderJob),
    },
  ];
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <Section key={title} title={title}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    ));
}
