import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Language } from '@belfry/core/model/primitives';
import { chromium, type CDPSession, type Page } from 'playwright-core';

import type { LinkState } from '../../extension/src/linkState';
import { CHROMIUM_ARGUMENTS, findChromium } from '../backend/chromium';
import type { DevEnvironment } from '../environment';
import { buildDevExtension } from './buildDevExtension';

export async function waitForState(popup: Page, name: LinkState['name']): Promise<void> {
  await popup.locator(`body[data-state="${name}"]`).waitFor();
}

/** The QR code's text is the fallback content of its canvas. */
export async function readPairingCode(popup: Page): Promise<string> {
  return (await popup.locator('canvas').textContent()) ?? '';
}

export async function requestCode(popup: Page): Promise<void> {
  await waitForState(popup, 'ready');
  await popup.locator('button.primary').click();
  await waitForState(popup, 'waiting');
}

/** Chromium with one tab and the built extension, whose permissions are those of a release. */
export class ExtensionBrowser {
  popup: Page | null = null;

  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
    readonly extension: { id: string; directory: string },
  ) {}

  static async launch(
    environment: DevEnvironment,
    language: Language = 'en',
  ): Promise<ExtensionBrowser> {
    const directory = mkdtempSync(path.join(tmpdir(), 'belfry-extension-'));
    buildDevExtension(environment, directory);
    // A popup's target starts with the type "other", which Playwright ignores by default.
    process.env.PW_CHROMIUM_ATTACH_TO_OTHER = '1';
    const context = await chromium.launchPersistentContext('', {
      executablePath: findChromium(),
      args: [
        ...CHROMIUM_ARGUMENTS,
        '--enable-unsafe-extension-debugging',
        `--accept-lang=${language}`,
      ],
      ignoreDefaultArgs: ['--disable-extensions'],
      viewport: null,
    });
    const [page] = context.pages();
    const session = await context.browser()?.newBrowserCDPSession();
    if (page === undefined || session === undefined) throw new Error('Chromium opened no tab');
    const { id } = await session.send('Extensions.loadUnpacked', { path: directory });
    return new ExtensionBrowser(page, session, { id, directory });
  }

  /** Clicks the toolbar button, which grants `activeTab` for the current page. */
  async openPopup(): Promise<Page> {
    await this.closePopup();
    const { targetInfos } = await this.session.send('Target.getTargets', {
      filter: [{ type: 'tab' }],
    });
    const tab = targetInfos.find(({ url }) => url === this.page.url());
    if (tab === undefined) throw new Error(`No tab has the url ${this.page.url()}`);
    const [popup] = await Promise.all([
      this.page.context().waitForEvent('page', async (page) => {
        await page.waitForURL((url) => url.protocol !== 'about:');
        return page.url().endsWith('/popup.html');
      }),
      this.session.send('Extensions.triggerAction', {
        id: this.extension.id,
        targetId: tab.targetId,
      }),
    ]);
    this.popup = popup;
    return popup;
  }

  async closePopup(): Promise<void> {
    await this.popup?.close();
    this.popup = null;
  }

  async close(): Promise<void> {
    await this.page.context().close();
    rmSync(this.extension.directory, { recursive: true });
  }
}
