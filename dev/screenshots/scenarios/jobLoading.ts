import type { Preview } from '../Preview';
import { capturePending } from '../steps/capturePending';
import { connectUniversity } from '../steps/connectUniversity';
import { pressText } from '../steps/jobForm';
import { refuseFirestoreAccess } from '../steps/serverFaults';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

function failNextPortalRequest({ backend }: Preview): void {
  backend.simulators.tiss.faults.push({ matchesRequest: () => true, response: { status: 503 } });
}

/** Starts the app at `path`, because a running app has already pulled the jobs. */
async function captureJobPull(preview: Preview, name: string, path: string): Promise<void> {
  const { t, page } = preview;
  const restoreAccess = await refuseFirestoreAccess(preview);
  await capturePending(preview, `jobLoading-${name}-loading`, 'firestore', () =>
    page.goto(new URL(path, page.url()).href),
  );
  await preview.waitForText(t('common.errors.unexpectedTitle'));
  await preview.capture(`jobLoading-${name}-failed`);
  await restoreAccess();
  await preview.setOnline(false);
  await preview.capture(`jobLoading-${name}-offline`);
  await preview.setOnline(true);
}

async function capturePortalQuery(preview: Preview, name: string, rowText: string): Promise<void> {
  await preview.waitForText(rowText);
  failNextPortalRequest(preview);
  await capturePending(preview, `jobLoading-${name}-loading`, 'portals', () =>
    pressText(preview, rowText),
  );
  await preview.waitForText(preview.t('registration.catalogue.unavailableMessage'));
  await preview.capture(`jobLoading-${name}-failed`);
  await preview.setOnline(false);
  await preview.capture(`jobLoading-${name}-offline`);
  await preview.setOnline(true);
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
  await captureJobPull(preview, 'detail', '/jobs/unknown');
  await captureJobPull(preview, 'list', '/jobs');

  await preview.pressButton(t('registration.form.title'));
  await captureAccessRefusal(preview);
  await preview.selectOption(t('registration.kinds.group'));
  await capturePortalQuery(preview, 'catalogue', t('registration.catalogue.chooseHint'));
  await capturePortalQuery(preview, 'targets', 'Ethics');
  await preview.waitForText(t('registration.catalogue.noTargetsTitle'));
  await preview.capture('jobLoading-targets-empty');
  await captureExpiredSession(preview);
}
