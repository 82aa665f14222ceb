import { SECOND_MS } from '@belfry/core/time/durations';

import { queryOpenJobs } from '../../../functions/src/registration/jobQueries';
import { createAppLink } from '../../../src/notifications/appLinks';
import { advanceJob } from '../../backend/advanceJob';
import { createCourseworkRecord } from '../../seed/records';
import type { Preview } from '../Preview';
import { connectUniversity } from '../steps/connectUniversity';
import { openTargets, pressText, submitJob, waitForJobDetail } from '../steps/jobForm';
import { writeRecords } from '../steps/seedSemester';

/** A Local job holds its portal during the last 2 minutes. */
const HELD_LEAD_TIME_MS = 110 * SECOND_MS;

async function openOriginal(preview: Preview, userId: string, sourceUrl: string): Promise<void> {
  const record = createCourseworkRecord(userId, { title: 'Peer review', sourceUrl });
  await writeRecords(preview, 'coursework', [record]);
  await preview.openLink(createAppLink(`coursework/${record.id}`));
  await preview.pressButton(preview.t('coursework.detail.openOriginal'));
}

async function startLocalJob(preview: Preview, userId: string): Promise<void> {
  const { t } = preview;
  const { services, simulators } = preview.backend;
  await preview.openLink('belfry://jobs');
  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'group', 'Databases');
  await pressText(preview, 'Group 4');
  await pressText(preview, t('registration.modes.local'));
  await submitJob(preview);
  await preview.pressButton(t('registration.form.noticeConfirm'));
  await waitForJobDetail(preview);
  const { docs } = await queryOpenJobs(services.firestore).where('userId', '==', userId).get();
  await advanceJob(
    services,
    { tiss: simulators.tiss },
    { jobId: docs[0]?.id, leadTimeMs: HELD_LEAD_TIME_MS },
  );
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const userId = await preview.signIn({ credits: 1 });
  await connectUniversity(preview);

  await openOriginal(preview, userId, 'https://peer-review.example.org/tasks/4');
  await preview.capture('browser-external-link');
  await preview.pressButton(t('common.close'));

  await openOriginal(preview, userId, 'ftp://files.example.org/task.pdf');
  await preview.capture('browser-invalid-link');
  await preview.pressButton(t('common.close'));

  await startLocalJob(preview, userId);
  await openOriginal(preview, userId, preview.backend.simulators.tiss.portal.baseUrl);
  await preview.waitForText(t('university.browser.heldTitle'));
  await preview.capture('browser-registration-in-progress');

  await preview.openLink('belfry://jobs');
  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'exam', 'Statistics');
  await preview.waitForText(t('registration.catalogue.heldMessage'));
  await preview.capture('browser-catalogue-during-registration');
}
