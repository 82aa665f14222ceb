import { REQUEST_LIFETIME_MS } from '@belfry/core/model/relayMessage';
import type { Page, Route } from 'playwright-core';

import type { LinkState } from '../../../extension/src/linkState';
import {
  ExtensionBrowser,
  readPairingCode,
  requestCode,
  waitForState,
} from '../../extension/ExtensionBrowser';
import { getRelayUrl } from '../../extension/getRelayUrl';
import { PhoneClient } from '../../extension/PhoneClient';
import { startSignInSite } from '../../extension/startSignInSite';
import type { Preview } from '../Preview';
import { VARIANTS } from '../variants';

async function shiftWorkerClock(browser: ExtensionBrowser, offsetMs: number): Promise<void> {
  const worker = browser.page
    .context()
    .serviceWorkers()
    .find((candidate) => candidate.url().includes(browser.extension.id));
  if (worker === undefined) throw new Error('The extension has no running service worker');
  await worker.evaluate((shiftMs) => {
    const getNowMs = Date.now;
    Date.now = () => getNowMs() + shiftMs;
  }, offsetMs);
}

async function captureStates(
  { backend, variantName }: Preview,
  browser: ExtensionBrowser,
): Promise<void> {
  async function captureState(popup: Page, name: LinkState['name']): Promise<Page> {
    await popup.emulateMedia({ colorScheme: VARIANTS[variantName].colorScheme });
    await waitForState(popup, name);
    await popup
      .locator('body')
      .screenshot({ path: `screenshots/${variantName}/extension-${name}.png` });
    return popup;
  }

  let popup = await captureState(await browser.openPopup(), 'pairing');
  const phone = await PhoneClient.pairBrowser(backend.services, await readPairingCode(popup));
  await captureState(popup, 'ready');
  await requestCode(popup);
  await captureState(popup, 'waiting');
  await phone.approveRequest('482913');
  await captureState(popup, 'filled');

  await phone.resetThrottle();
  popup = await browser.openPopup();
  await requestCode(popup);
  await phone.declineRequest();
  await captureState(popup, 'declined');
  await popup.locator('button.primary').click();
  await waitForState(popup, 'ready');
  await backend.services.firestore
    .doc(`pairedBrowsers/${phone.browser.id}`)
    .update({ lastRequestAt: Date.now() });
  await popup.locator('button.primary').click();
  await captureState(popup, 'throttled');

  await phone.resetThrottle();
  popup = await browser.openPopup();
  await requestCode(popup);
  await shiftWorkerClock(browser, REQUEST_LIFETIME_MS);
  await captureState(popup, 'timeout');
  await shiftWorkerClock(browser, -REQUEST_LIFETIME_MS);

  await phone.sendCode('482913', null);
  popup = await captureState(await browser.openPopup(), 'code');
  await phone.expirePlan();
  await popup.locator('button.text').click();
  await captureState(popup, 'inactive');
  await phone.revokeBrowser();
  await phone.close();
  await captureState(await browser.openPopup(), 'revoked');

  const context = browser.page.context();
  const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers<Route>();
  await context.route(getRelayUrl(backend.environment), holdRoute, { times: 1 });
  popup = await captureState(await browser.openPopup(), 'loading');
  await (await heldRoute).fulfill({ status: 500 });
  await captureState(popup, 'error');
  await context.setOffline(true);
  await captureState(await browser.openPopup(), 'offline');
}

export async function runScenario(preview: Preview): Promise<void> {
  const site = await startSignInSite();
  const { language } = VARIANTS[preview.variantName];
  const browser = await ExtensionBrowser.launch(preview.backend.environment, language);
  try {
    await browser.page.goto(`${site.origin}/plain`);
    await captureStates(preview, browser);
  } finally {
    await Promise.all([browser.close(), site.stop()]);
  }
}
