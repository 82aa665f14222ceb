import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';

import { TISS_DEMO_TARGETS } from '../../simulators/tiss/demoTargets';
import type { Preview } from '../Preview';
import { advanceOpenJob } from '../steps/advanceOpenJob';
import { captureOffline } from '../steps/captureLoadStates';
import { capturePending } from '../steps/capturePending';
import { connectUniversity } from '../steps/connectUniversity';
import { openTargets, pressText, submitJob, waitForJobDetail } from '../steps/jobForm';

async function captureNewJob(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('registration.form.title'));
  await preview.capture('jobs-new-empty');
  await preview.pressButton(t('registration.readiness.allow'));
  await preview.capture('jobs-server-access');
  await capturePending(preview, 'jobs-server-access-submitting', 'functions', () =>
    preview.pressButton(t('registration.access.allow')),
  );
  await preview.waitForText(t('registration.access.allowed'));
  await preview.findText(t('registration.access.allowed')).waitFor({ state: 'hidden' });

  await preview.selectOption(t('registration.kinds.group'));
  await pressText(preview, t('registration.catalogue.chooseHint'));
  await preview.waitForText('Databases');
  await preview.capture('jobs-catalogue');
  await pressText(preview, 'Databases');
  await preview.waitForText('Group 4');
  await preview.capture('jobs-groups');
  await pressText(preview, 'Group 4');
  await preview.capture('jobs-new');
  await submitJob(preview);
  await preview.capture('jobs-automation-notice');
  await capturePending(preview, 'jobs-new-submitting', 'functions', () =>
    preview.pressButton(t('registration.form.noticeConfirm')),
  );
}

async function captureServerRun(preview: Preview, userId: string): Promise<void> {
  const { t } = preview;
  await waitForJobDetail(preview);
  await preview.capture('jobs-scheduled');
  await advanceOpenJob(preview, userId, 11 * MINUTE_MS);
  await preview.waitForText(t('registration.timeline.targetFound.group'));
  await preview.capture('jobs-preparing');
  await advanceOpenJob(preview, userId, 8 * SECOND_MS);
  await preview.waitForText(t('registration.states.succeeded'));
  await preview.capture('jobs-succeeded');
  await preview.pressButton(t('common.back'));
}

async function captureFailedLocalRun(preview: Preview, userId: string): Promise<void> {
  const { t } = preview;
  const { tiss } = preview.backend.simulators;
  tiss.updateTarget(TISS_DEMO_TARGETS.fullGroup, { meetings: [tiss.getNextClass('107.254')] });
  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'group', 'Algorithms');
  await pressText(preview, 'Tutorial C');
  await pressText(preview, t('registration.modes.local'));
  await preview.capture('jobs-new-local');
  await submitJob(preview);
  await waitForJobDetail(preview);
  await advanceOpenJob(preview, userId, 8 * SECOND_MS);
  await preview.waitForText(t('registration.timeline.refunded', { count: 1 }));
  await preview.capture('jobs-failed');
  await preview.pressButton(t('common.back'));
}

async function captureList(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'exam', 'Ethics');
  await pressText(preview, 'Oral exam');
  await submitJob(preview);
  await preview.capture('jobs-new-slot-required');
  await preview.pressButton(t('registration.form.saveDraft'));

  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'exam', 'Linear Algebra');
  await pressText(preview, 'Written exam');
  await preview.findText(t('registration.form.draftSaved')).waitFor({ state: 'hidden' });
  await submitJob(preview);
  await waitForJobDetail(preview);
  await preview.pressButton(t('common.back'));
  await preview.capture('jobs-list');
  await captureOffline(preview, 'jobs-list-offline');
  await preview.pressButton(t('common.back'));
  await preview.capture('jobs-home-card');
}

async function captureWarnings(preview: Preview): Promise<void> {
  const { t } = preview;
  await pressText(preview, t('registration.states.scheduled'));
  await pressText(preview, t('registration.access.title'));
  await preview.capture('jobs-server-access-allowed');
  await preview.pressButton(t('registration.access.revoke'));
  await preview.capture('jobs-revoke');
  await capturePending(preview, 'jobs-revoking', 'functions', () =>
    preview.pressButton(t('registration.access.confirm')),
  );
  await preview.waitForText(t('registration.access.revoked'));
  await preview.pressButton(t('common.close'));
  await preview.findText(t('registration.access.revoked')).waitFor({ state: 'hidden' });
  await preview.page.evaluate(() => {
    window.belfry.localNotifications.permission = 'blocked';
  });
  await pressText(preview, 'Written exam');
  await preview.capture('jobs-warnings');
  await preview.pressButton(t('common.back'));
  await preview.capture('jobs-list-warnings');
  await preview.openLink('belfry://jobs/unknown');
  await preview.waitForText(t('registration.detail.missingTitle'));
  await preview.capture('jobs-not-found');
}

export async function runScenario(preview: Preview): Promise<void> {
  const userId = await preview.signIn({ credits: 3 });
  await connectUniversity(preview);
  await pressText(preview, preview.t('registration.title'));
  await preview.waitForText(preview.t('registration.list.emptyTitle'));
  await preview.capture('jobs-empty');
  await captureNewJob(preview);
  await captureServerRun(preview, userId);
  await captureFailedLocalRun(preview, userId);
  await captureList(preview);
  await captureWarnings(preview);
}
