import type { Preview } from '../Preview';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';
import { capturePending } from '../steps/capturePending';
import { connectUniversity } from '../steps/connectUniversity';
import { pressText } from '../steps/jobForm';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

function failNextPortalRequest({ backend }: Preview): void {
  backend.simulators.tiss.faults.push({ matchesRequest: () => true, response: { status: 503 } });
}

/** A running app has already pulled the jobs, so their loading state needs a restart. */
async function restartApp({ page }: Preview, path: string): Promise<void> {
  await page.goto(new URL(path, page.url()).href);
}

async function capturePortalQuery(preview: Preview, name: string, rowText: string): Promise<void> {
  await preview.waitForText(rowText);
  failNextPortalRequest(preview);
  await capturePending(preview, `jobLoading-${name}-loading`, 'portals', () =>
    pressText(preview, rowText),
  );
  await preview.waitForText(preview.t('registration.catalogue.unavailableMessage'));
  await preview.capture(`jobLoading-${name}-failed`);
  await captureOffline(preview, `jobLoading-${name}-offline`);
}

async function captureAccessRefusal(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('registration.readiness.allow'));
  failNextPortalRequest(preview);
  await preview.pressButton(t('registration.access.allow'));
  await preview.waitForText(t('registration.access.refusals.portal_unavailable'));
  await preview.capture('jobLoading-access-failed');
  await preview.pressButton(t('common.close'));
}

async function captureExpiredSession(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  backend.simulators.tiss.expireSessions();
  backend.simulators.identityProvider.expireSessions();
  await preview.selectOption(t('registration.kinds.exam'));
  await preview.waitForText(t('registration.catalogue.expiredMessage'));
  await preview.capture('jobLoading-targets-expired');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('registration.readiness.allow'));
  await preview.capture('jobLoading-access-expired');
}

/** The loading, failed and offline states of the bot's screens. */
export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.signIn({ credits: 1 });
  await connectUniversity(preview);
  await waitForEmptyOutbox(preview);
  await captureLoadStates(preview, 'jobLoading-detail', () => restartApp(preview, '/jobs/unknown'));
  await captureLoadStates(preview, 'jobLoading-list', () => restartApp(preview, '/jobs'));

  await preview.pressButton(t('registration.form.title'));
  await captureAccessRefusal(preview);
  await preview.selectOption(t('registration.kinds.group'));
  await capturePortalQuery(preview, 'catalogue', t('registration.catalogue.chooseHint'));
  await capturePortalQuery(preview, 'targets', 'Ethics');
  await preview.waitForText(t('registration.catalogue.noTargetsTitle'));
  await preview.capture('jobLoading-targets-empty');
  await captureExpiredSession(preview);
}
