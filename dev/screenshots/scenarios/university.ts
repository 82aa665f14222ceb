import type { Preview } from '../Preview';
import { enterPortalCode, enterPortalPassword, selectUniversity } from '../steps/connectUniversity';
import { holdRequests } from '../steps/serverFaults';

const SLOW_ROUND_TRIP_MS = 1500;

async function captureSignIn(preview: Preview): Promise<void> {
  const { t } = preview;
  const { moodle } = preview.backend.simulators;
  await preview.page.evaluate(() => {
    window.belfry.localNotifications.permission = 'requestable';
  });
  await selectUniversity(preview, 'vienna');
  await preview.waitForText('University password');
  await preview.capture('university-sign-in');

  moodle.setMaintenance(true);
  await enterPortalPassword(preview);
  await enterPortalCode(preview);
  await preview.waitForText(t('university.browser.maintenance'));
  await preview.capture('university-sign-in-maintenance');

  moodle.setMaintenance(false);
  moodle.conditions.roundTripMs = SLOW_ROUND_TRIP_MS;
  await preview.pressButton(t('common.retry'));
  await preview.waitForText(t('university.signIn.verifying'));
  await preview.capture('university-sign-in-verifying');
  await preview.waitForText(t('university.progress.importingTitle'));
  await preview.capture('university-importing');
  moodle.conditions.roundTripMs = 0;
  await preview.waitForText(t('university.progress.doneTitle'));
  await preview.capture('university-imported');
  await preview.pressButton(t('university.progress.finish'));
}

async function captureDetail(preview: Preview, connectionLink: string): Promise<void> {
  const { t } = preview;
  const { moodle, identityProvider } = preview.backend.simulators;
  await preview.openLink(connectionLink);
  await preview.capture('university-detail');

  moodle.setMaintenance(true);
  await preview.pressButton(t('university.actions.refresh'));
  await preview.waitForText(t('university.status.failed'));
  await preview.capture('university-detail-failed');

  moodle.setMaintenance(false);
  moodle.expireSessions();
  identityProvider.expireSessions();
  await preview.pressButton(t('common.retry'));
  await preview.waitForText(t('university.actions.expired'));
  await preview.pressButton(t('common.back'));
  await preview.capture('university-home-expired');

  await preview.openLink(connectionLink);
  await preview.pressButton(t('university.detail.remove'));
  await preview.capture('university-remove');
}

async function captureBrowser(preview: Preview): Promise<void> {
  const { t } = preview;
  const releaseRequests = await holdRequests(preview, 'portals');
  await preview.pressButton('Moodle');
  await preview.capture('university-browser-loading');
  releaseRequests();
  await preview.waitForText('Dashboard');
  await preview.capture('university-browser');

  await preview.setOnline(false);
  await preview.pressButton(t('university.browser.reload'));
  await preview.waitForText(t('common.errors.offlineTitle'));
  await preview.capture('university-browser-offline');
  await preview.setOnline(true);
  await preview.pressButton(t('common.close'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { backend } = preview;
  const userId = await preview.signIn();
  await captureSignIn(preview);
  await captureBrowser(preview);
  await captureDetail(preview, `belfry://connections/${userId}_${backend.institutions.vienna.id}`);
}
