import { chromium } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { CHROMIUM_ARGUMENTS, findChromium } from '../../../dev/backend/chromium';
import { createFillCodeScript, WATCH_FIELDS_SCRIPT } from './pageScripts';

/** The origin of a page that `setContent` fills. */
const BLANK_ORIGIN = 'null';

let browser;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
});
afterAll(() => browser.close());

async function openPage(html) {
  const page = await browser.newPage();
  await page.setContent(html);
  await page.evaluate(() => {
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (message) => window.messages.push(message) };
  });
  return page;
}

describe('WATCH_FIELDS_SCRIPT', () => {
  it('reports a password field without its value', async () => {
    const page = await openPage('<input type="password" value="secret"><input name="zipcode">');

    await page.evaluate(WATCH_FIELDS_SCRIPT);

    expect(await page.evaluate('messages')).toEqual([
      '{"hasPasswordField":true,"hasCodeField":false}',
    ]);
  });

  it('reports a code field when it becomes visible', async () => {
    const page = await openPage('<input name="otc" type="tel" hidden>');
    await page.evaluate(WATCH_FIELDS_SCRIPT);

    await page.locator('input').evaluate((input) => input.removeAttribute('hidden'));

    await page.waitForFunction('messages.length > 1');
    expect(await page.evaluate('messages')).toEqual([
      '{"hasPasswordField":false,"hasCodeField":false}',
      '{"hasPasswordField":false,"hasCodeField":true}',
    ]);
  });
});

describe('createFillCodeScript', () => {
  /** Returns the values of all inputs after the script's timers have run. */
  async function fillCode(html, origin = BLANK_ORIGIN) {
    const page = await openPage(html);
    await page.evaluate(createFillCodeScript('123456', origin));
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    return page.locator('input').evaluateAll((inputs) => inputs.map((input) => input.value));
  }

  it('fills the code field', async () => {
    const values = await fillCode('<input name="user"><input autocomplete="one-time-code">');

    expect(values).toEqual(['', '123456']);
  });

  it.each(['<input maxlength="1">', '<input type="number" name="otp[]">'])(
    'fills one digit into each of six %s',
    async (digitField) => {
      const values = await fillCode(`<input name="user">${digitField.repeat(6)}`);

      expect(values).toEqual(['', '1', '2', '3', '4', '5', '6']);
    },
  );

  it('fills nothing on a page of another origin', async () => {
    const values = await fillCode('<input name="otp">', 'https://login.example.edu');

    expect(values).toEqual(['']);
  });
});
