import { randomUUID } from 'node:crypto';

import type { Plan } from '@belfry/core/model/user';
import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import { createI18n } from '../../src/i18n/createI18n';
import type { TabParams } from '../../src/navigation/types';
import type { DemoBackend } from '../backend/startDemoServers';
import { getOrigin } from '../environment';
import { createAccount } from '../seed/createAccount';
import { STUDENT_LOGIN } from '../testLogins';
import { VARIANTS, type VariantName } from './variants';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_DURATION_MS = 500;

interface StudentOptions {
  credits?: number;
  plan?: Plan;
}

/** The module `dev/screenshots/scenarios/<name>.ts`. It starts on Welcome, on a fresh install. */
export interface Scenario {
  runScenario: (preview: Preview) => Promise<void>;
}

/** Drives the browser preview in one variant. */
export class Preview {
  readonly t: TFunction;

  private constructor(
    readonly page: Page,
    readonly backend: DemoBackend,
    readonly variantName: VariantName,
  ) {
    this.t = createI18n(VARIANTS[variantName].language).t;
  }

  static async open(
    browser: Browser,
    backend: DemoBackend,
    variantName: VariantName,
  ): Promise<Preview> {
    const { locale, colorScheme, width, height } = VARIANTS[variantName];
    const page = await browser.newPage({
      locale,
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: 2,
      timezoneId: 'Europe/Vienna',
    });
    page.on('pageerror', (error) => console.error('Page error:', error));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 20 } });
    await page.goto(getOrigin(backend.environment, 'preview'), {
      timeout: FIRST_BUNDLE_TIMEOUT_MS,
    });
    return new Preview(page, backend, variantName);
  }

  async capture(name: string): Promise<void> {
    await this.page.mouse.move(0, 0);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `screenshots/${this.variantName}/${name}.png` });
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  async waitForLoadingState(): Promise<void> {
    await this.page.getByRole('progressbar').filter({ visible: true }).last().waitFor();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** In a browser, React Navigation follows the history and ignores the `links` service. */
  async openLink(url: string): Promise<void> {
    const path = url.replace('belfry://', '/');
    await this.page.evaluate((historyPath) => {
      history.pushState(null, '', historyPath);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => window.belfry.setOnline(value), isOnline);
  }

  async createStudent(options: StudentOptions = {}): Promise<{ userId: string; email: string }> {
    const email = `student-${randomUUID().slice(0, 6)}@belfry.test`;
    const userId = await createAccount(this.backend.services, {
      ...STUDENT_LOGIN,
      email,
      ...options,
    });
    return { userId, email };
  }

  /** Signs in as a new student, which opens University Connect, and returns the user id. */
  async signIn(options?: StudentOptions): Promise<string> {
    const { userId, email } = await this.createStudent(options);
    await this.pressButton(this.t('account.continueWith.email'));
    await this.enterText(this.t('account.email'), email);
    await this.enterText(this.t('account.password'), STUDENT_LOGIN.password);
    await this.pressButton(this.t('account.signIn.submit'));
    await this.page.getByTestId('tab-Home').waitFor({ state: 'attached' });
    return userId;
  }

  async skipOnboarding(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    if (await this.findText(this.t('common.skip')).isVisible())
      await this.pressButton(this.t('common.skip'));
  }
}
