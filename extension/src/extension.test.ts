import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { readInheritedEnvironment } from '../../dev/environment';
import {
  ExtensionBrowser,
  readPairingCode,
  requestCode,
  waitForState,
} from '../../dev/extension/ExtensionBrowser';
import { PhoneClient } from '../../dev/extension/PhoneClient';
import { startSignInSite } from '../../dev/extension/startSignInSite';
import { serverServices } from '../../test/support/server';

let site;
let browser;
let phone;

async function pairNewPhone(popup) {
  await phone?.close();
  phone = await PhoneClient.pairBrowser(serverServices, await readPairingCode(popup));
  await waitForState(popup, 'ready');
}

beforeAll(async () => {
  site = await startSignInSite();
  browser = await ExtensionBrowser.launch(readInheritedEnvironment());
  await openPage('/plain');
  await pairNewPhone(await browser.openPopup());
}, 120_000);

afterAll(() => Promise.all([browser?.close(), phone?.close(), site?.stop()]));

async function openPage(path) {
  await browser.closePopup();
  await browser.page.goto(`${site.origin}${path}`);
  return browser.page;
}

async function startRequest() {
  await phone.resetThrottle();
  const popup = await browser.openPopup();
  await requestCode(popup);
  return popup;
}

async function relayCode(code, expectedState = 'filled') {
  const popup = await startRequest();
  await phone.approveRequest(code);
  await waitForState(popup, expectedState);
  return popup;
}

const readTitle = (popup) => popup.getByRole('heading').textContent();
const pollValue = (getValue) => expect.poll(getValue, { timeout: 30_000 });

describe('filling', () => {
  it('fills a plain input', async () => {
    const page = await openPage('/plain');

    await relayCode('048213');

    expect(await page.locator('input').last().inputValue()).toBe('048213');
  });

  it.each([
    ['a React-controlled input', '/controlled'],
    ['split digit boxes', '/boxes'],
  ])('fills %s', async (_kind, path) => {
    const page = await openPage(path);

    await relayCode('048213');

    expect(await page.locator('output').textContent()).toBe('048213');
  });

  it('fills a field in a frame of the same origin', async () => {
    const page = await openPage('/framed');

    await relayCode('048213');

    expect(await page.frameLocator('iframe').locator('input').last().inputValue()).toBe('048213');
  });

  it('fills after the popup has closed', async () => {
    const page = await openPage('/plain');
    await startRequest();
    await browser.closePopup();

    await phone.approveRequest('048213');

    await pollValue(() => page.locator('input').last().inputValue()).toBe('048213');
  });
});

describe('selecting the field', () => {
  async function runPageScript(code) {
    await browser.page.addScriptTag({ path: `${browser.extension.directory}/page.js` });
    await browser.page.evaluate((value) => window.belfryFillCode(value), code);
  }

  it('fills a field in a shadow root', async () => {
    const field = (await openPage('/shadow')).locator('input');

    await runPageScript('71512992');

    expect(await field.inputValue()).toBe('71512992');
  });

  it('fills the focused field when none is labelled as a code field', async () => {
    const field = (await openPage('/unlabelled')).locator('[name=second]');
    await field.focus();

    await runPageScript('048213');

    expect(await field.inputValue()).toBe('048213');
  });

  it('appends the code to a typed password', async () => {
    const field = (await openPage('/password')).locator('input');
    await field.fill('password');

    await runPageScript('048213');

    expect(await field.inputValue()).toBe('password048213');
  });

  it('leaves a postal code field empty', async () => {
    const field = (await openPage('/address')).locator('input');
    await field.focus();

    await runPageScript('048213');

    expect(await field.inputValue()).toBe('');
  });
});

describe('offering Copy', () => {
  afterEach(async () => {
    const popup = browser.popup ?? (await browser.openPopup());
    await popup.getByRole('button', { name: 'Done' }).click();
    await waitForState(popup, 'ready');
  });

  it('fills no frame of another origin', async () => {
    const page = await openPage('/sandboxed');

    await relayCode('048213', 'code');

    expect(await page.frameLocator('iframe').locator('input').last().inputValue()).toBe('');
  });

  it('fills nothing after the tab has moved to another origin', async () => {
    const otherSite = await startSignInSite();
    onTestFinished(otherSite.stop);
    const page = await openPage('/plain');
    await startRequest();
    await page.goto(`${otherSite.origin}/plain`);
    const popup = await browser.openPopup();

    await phone.approveRequest('048213');
    await popup.getByText('The tab left the site that asked').waitFor();

    expect(await page.locator('input').last().inputValue()).toBe('');
  });

  it('fills nothing when the student approved another origin', async () => {
    const page = await openPage('/plain');
    const popup = await startRequest();

    await phone.sendCode('048213', {
      ...(await phone.readRequest()),
      origin: 'https://other.example',
    });
    await waitForState(popup, 'code');

    expect(await page.locator('input').last().inputValue()).toBe('');
  });

  it('copies a code that the phone sent without a request', async () => {
    const field = (await openPage('/plain')).locator('input').last();
    await phone.sendCode('048213', null);
    const popup = await browser.openPopup();

    await popup.getByRole('button', { name: 'Copy' }).click();
    await popup.getByRole('button', { name: 'Copied' }).waitFor();
    await browser.closePopup();
    await field.press('ControlOrMeta+V');

    expect(await field.inputValue()).toBe('048213');
  });
});

describe('states', () => {
  it('reports a declined request', async () => {
    await openPage('/plain');
    const popup = await startRequest();

    await phone.declineRequest();

    await pollValue(() => readTitle(popup)).toBe('Request declined');
  });

  it('reports that the relay is unreachable', async () => {
    const context = (await openPage('/plain')).context();
    await context.setOffline(true);
    onTestFinished(() => context.setOffline(false));

    const popup = await browser.openPopup();

    await pollValue(() => readTitle(popup)).toBe('No connection');
  });

  it('pairs with a new token after a revocation', async () => {
    await openPage('/plain');
    const revokedId = phone.browser.id;
    await phone.revokeBrowser();
    const popup = await browser.openPopup();

    await popup.getByRole('button', { name: 'Pair again' }).click();
    await pairNewPhone(popup);

    expect(phone.browser.id).not.toBe(revokedId);
  });
});
