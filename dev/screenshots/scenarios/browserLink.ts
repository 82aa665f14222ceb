import { SimulatedBrowser } from '../../extension/SimulatedBrowser';
import type { Preview } from '../Preview';
import { addCodes, scanQrCode, setCameraPermission } from '../steps/addCodes';
import { captureOffline } from '../steps/captureLoadStates';
import { holdRequests } from '../steps/serverFaults';

async function pairBrowser(preview: Preview, platform: string): Promise<SimulatedBrowser> {
  const browser = new SimulatedBrowser(preview.backend.environment, platform);
  await scanQrCode(preview, browser.pairingCode);
  await preview.capture('browserLink-confirm');
  await preview.pressButton(preview.t('browserLink.pair.submit'));
  await preview.waitForText(preview.t('browserLink.list.title'));
  await preview
    .findText(preview.t('browserLink.summary.paired', { count: 1, name: platform }))
    .waitFor({ state: 'hidden' });
  return browser;
}

async function captureRequest(preview: Preview, browser: SimulatedBrowser): Promise<void> {
  const { t } = preview;
  await browser.callRelay({ action: 'request', origin: 'https://login.university.example' });
  await preview.waitForText(t('browserLink.request.open'));
  await preview.capture('browserLink-request-banner');
  await preview.pressButton(t('browserLink.request.open'));
  await preview.capture('browserLink-request');
  const releaseRequests = await holdRequests(preview, 'functions');
  await preview.pressButton(/^GitLab/);
  await preview.capture('browserLink-request-sending');
  await browser.callRelay({ action: 'cancel' });
  releaseRequests();
  await preview.waitForText(t('browserLink.request.endedTitle'));
  const toast = preview.page.getByText(t('browserLink.refusals.request_ended')).nth(1);
  await toast.waitFor({ state: 'hidden' });
  await preview.capture('browserLink-request-ended');
  await preview.pressButton(t('common.done'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const profile = preview.backend.services.firestore.doc(`users/${await preview.signIn()}`);
  await preview.skipOnboarding();
  await preview.openTab('Codes');
  await addCodes(preview);
  await preview.pressButton(t('authenticator.offer.dismiss'));
  await preview.findText(t('browserLink.title')).click();
  await preview.capture('browserLink-gate');

  await profile.update({ plan: 'pro' });
  await preview.waitForText(t('browserLink.empty.title'));
  await preview.capture('browserLink-empty');
  await setCameraPermission(preview, false);
  await preview.pressButton(t('browserLink.pair.title'));
  await preview.capture('browserLink-camera-denied');
  await setCameraPermission(preview, true);
  await preview.capture('browserLink-scan');
  await scanQrCode(preview, 'https://example.com');
  await preview.capture('browserLink-scan-unrelated');
  await pairBrowser(preview, 'macOS');
  await preview.pressButton(t('browserLink.pair.title'));
  const browser = await pairBrowser(preview, 'Windows');
  await preview.capture('browserLink-list');
  await preview.pressButton(/Windows/);
  await preview.page.getByRole('menuitem').click();
  await preview.capture('browserLink-revoke');
  await preview.pressButton(t('common.cancel'));

  await profile.update({ planExpiresAt: 0 });
  await preview.waitForText(t('browserLink.list.planEnded'));
  await preview.capture('browserLink-expired');
  await profile.update({ plan: 'lite', planExpiresAt: null });
  await preview.waitForText(t('browserLink.list.limit', { count: 1 }));
  await captureOffline(preview, 'browserLink-downgraded-offline');
  await preview.pressButton(t('common.back'));

  await captureRequest(preview, browser);
  await preview.pressButton(
    t('authenticator.list.options', { name: 'GitLab (student@example.edu)' }),
  );
  await preview.capture('browserLink-send-menu');
}
