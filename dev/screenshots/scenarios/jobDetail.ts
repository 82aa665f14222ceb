import type { RegistrationJob } from '@belfry/core/model/job';
import { DAY_MS, SECOND_MS } from '@belfry/core/time/durations';

import { TISS_DEMO_TARGETS } from '../../simulators/tiss/demoTargets';
import type { Preview } from '../Preview';
import { advanceOpenJob } from '../steps/advanceOpenJob';
import { captureOffline } from '../steps/captureLoadStates';
import { capturePending } from '../steps/capturePending';
import { connectUniversity } from '../steps/connectUniversity';
import { openTargets, pressText, submitJob, waitForJobDetail } from '../steps/jobForm';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

async function updateShownJob(
  { backend, page }: Preview,
  fields: Partial<RegistrationJob>,
): Promise<void> {
  // The screen's path is the document's path.
  await backend.services.firestore.doc(new URL(page.url()).pathname).update(fields);
}

async function captureScheduledJob(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  await captureOffline(preview, 'jobDetail-local-offline');
  await updateShownJob(preview, { deviceId: 'other-phone' });
  await preview.waitForText(t('registration.readiness.otherPhone'));
  await preview.capture('jobDetail-other-phone');

  const runAt = backend.services.clock.getNowMs() + 20 * DAY_MS;
  await updateShownJob(preview, { mode: 'server', runAt });
  await preview.findText(t('registration.readiness.distantDetail')).scrollIntoViewIfNeeded();
  await preview.capture('jobDetail-distant');
  await updateShownJob(preview, { mode: 'local' });
}

async function captureCancellation(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('registration.detail.cancel'));
  await preview.capture('jobDetail-cancel');
  await capturePending(preview, 'jobDetail-cancelling', 'functions', () =>
    preview.pressButton(t('registration.detail.cancelConfirm')),
  );
  await preview.waitForText(t('registration.detail.scheduleAgain'));
  await preview.capture('jobDetail-cancelled');
}

async function captureRetries(preview: Preview, userId: string): Promise<void> {
  const { t, backend } = preview;
  await advanceOpenJob(preview, userId, 5 * SECOND_MS);
  const nextDayMs = backend.services.clock.getNowMs() + DAY_MS;
  backend.simulators.tiss.setOpening(TISS_DEMO_TARGETS.group, nextDayMs);
  await preview.waitForText(t('registration.timeline.registering'));
  await preview.capture('jobDetail-running');
  await preview.findText(t('registration.timeline.resultPending')).scrollIntoViewIfNeeded();
  await preview.capture('jobDetail-running-timeline');
  await preview.waitForText(t('registration.detail.scheduleAgain'));

  await waitForEmptyOutbox(preview);
  const result = { reason: 'pin_unconfirmed', portalMessage: 'Access code not valid.' } as const;
  await updateShownJob(preview, {
    result,
    targetExternalId: `${TISS_DEMO_TARGETS.group}-removed`,
  });
  await preview.findText(result.portalMessage).scrollIntoViewIfNeeded();
  await preview.capture('jobDetail-pin-unconfirmed');
}

/** The states of a job that the main path does not reach, and "Schedule again". */
export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const userId = await preview.signIn({ credits: 1 });
  await connectUniversity(preview);
  await pressText(preview, t('registration.title'));
  await preview.pressButton(t('registration.form.title'));
  await openTargets(preview, 'group', 'Databases');
  await pressText(preview, 'Group 4');
  await pressText(preview, t('registration.modes.local'));
  await preview.page.evaluate(() => (window.belfry.localNotifications.allowsExactAlarms = false));
  await submitJob(preview);
  await preview.pressButton(t('registration.form.noticeConfirm'));
  await waitForJobDetail(preview);
  await preview.capture('jobDetail-exact-alarms-denied');
  await captureScheduledJob(preview);
  await captureCancellation(preview);

  await capturePending(preview, 'jobDetail-repeat-loading', 'portals', () =>
    preview.pressButton(t('registration.detail.scheduleAgain')),
  );
  await submitJob(preview);
  await preview.waitForText(t('registration.detail.cancel'));
  await captureRetries(preview, userId);

  await preview.pressButton(t('registration.detail.scheduleAgain'));
  await preview.waitForText(t('registration.catalogue.chooseHint'));
  await preview.capture('jobDetail-repeat-target-missing');
}
