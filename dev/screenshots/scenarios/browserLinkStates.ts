import { generateBrowserCredentials, getBrowserId } from '@belfry/core/relay/pairingCode';

import { pairBrowser } from '../../../functions/src/browserLink/pairBrowser';
import { SimulatedBrowser } from '../../extension/SimulatedBrowser';
import type { Preview } from '../Preview';
import { scanQrCode } from '../steps/addCodes';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';
import { holdRequests, refuseFirestoreAccess } from '../steps/serverFaults';

/** Another phone takes the plan's only browser slot while the pairing is pending. */
async function captureRefusedPairing(preview: Preview, userId: string): Promise<void> {
  const { t, backend } = preview;
  await preview.pressButton(t('browserLink.pair.title'));
  await scanQrCode(preview, new SimulatedBrowser(backend.environment).pairingCode);
  const releaseRequests = await holdRequests(preview, 'functions');
  await preview.pressButton(t('browserLink.pair.submit'));
  await preview.capture('browserLinkStates-pairing');

  const { token, publicKey } = generateBrowserCredentials();
  await pairBrowser(backend.services, userId, {
    id: getBrowserId(token),
    publicKey,
    name: 'Library PC',
    platform: 'Windows',
  });
  releaseRequests();
  await preview.waitForText(t('browserLink.refusals.limit_reached'));
  await preview.capture('browserLinkStates-pairing-refused');
  await preview.pressButton(t('common.close'));
  await preview.capture('browserLinkStates-unverified');
}

async function captureMissingRequest(preview: Preview): Promise<void> {
  await preview.openLink('belfry://code-requests/unknown');
  const releaseRequests = await holdRequests(preview, 'firestore');
  await captureOffline(preview, 'browserLinkStates-request-offline');
  await preview.capture('browserLinkStates-request-loading');

  const restoreAccess = await refuseFirestoreAccess(preview);
  releaseRequests();
  await preview.waitForText(preview.t('common.done'));
  await preview.capture('browserLinkStates-request-failed');
  await restoreAccess();
}

export async function runScenario(preview: Preview): Promise<void> {
  const userId = await preview.signIn({ plan: 'lite' });
  await preview.skipOnboarding();
  await captureLoadStates(preview, 'browserLinkStates', async () => {
    await preview.openTab('Codes');
    await preview.findText(preview.t('browserLink.title')).click();
  });
  await captureRefusedPairing(preview, userId);
  await captureMissingRequest(preview);
}
