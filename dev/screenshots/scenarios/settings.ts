import type { Preview } from '../Preview';
import { capturePending } from '../steps/capturePending';
import { connectUniversity } from '../steps/connectUniversity';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

async function captureScreen(preview: Preview, rowText: string, name: string): Promise<void> {
  await preview.findText(rowText).click();
  await preview.capture(`settings-${name}`);
}

async function captureAbout(preview: Preview): Promise<void> {
  const { t } = preview;
  await captureScreen(preview, t('settings.storedData.title'), 'stored-data');
  await preview.pressButton(t('common.back'));
  await captureScreen(preview, t('settings.licenses.title'), 'licenses');
  await captureScreen(preview, '0BSD', 'license');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
}

async function captureSignInMethodRequest(preview: Preview): Promise<void> {
  const { t, page } = preview;
  const request = await page.evaluateHandle(() => Promise.withResolvers<void>());
  await request.evaluate(({ promise }) => {
    window.belfry.firebase.auth.authStateReady = () => promise;
  });
  await preview.pressButton(t('common.continue'));
  await preview.capture('settings-delete-loading');
  await request.evaluate(({ reject }) => {
    Reflect.deleteProperty(window.belfry.firebase.auth, 'authStateReady');
    reject(new Error('Restoring the user failed'));
  });
  await preview.capture('settings-delete-load-failed');
  await preview.pressButton(t('common.retry'));
}

async function captureDeletion(preview: Preview): Promise<void> {
  const { t } = preview;
  await captureScreen(preview, t('settings.deletion.title'), 'delete');
  await captureSignInMethodRequest(preview);
  await preview.capture('settings-delete-confirm');
  await preview.enterText(t('account.password'), 'wrong-password');
  await capturePending(preview, 'settings-delete-submitting', 'auth', () =>
    preview.pressButton(t('settings.deletion.submit')),
  );
  await preview.waitForText(t('account.errors.wrongPassword'));
  await preview.capture('settings-delete-failed');
  await preview.setOnline(false);
  await preview.pressButton(t('settings.deletion.submit'));
  await preview.capture('settings-delete-offline');
  await preview.setOnline(true);
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
}

async function capturePlatformDeletion(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('account.continueWith.apple'));
  await preview.pressButton(t('common.skip'));
  await preview.pressButton(t('settings.title'));
  await preview.findText(t('settings.deletion.title')).click();
  await preview.pressButton(t('common.continue'));
  await preview.capture('settings-delete-confirm-platform');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await preview.signIn({ plan: 'pro', credits: 3 });
  await connectUniversity(preview);
  await waitForEmptyOutbox(preview);
  await preview.openLink('belfry://settings');
  await preview.capture('settings-top');
  await captureScreen(preview, '@belfry.test', 'name');
  await preview.enterText(t('account.name'), ' ');
  await preview.pressButton(t('common.save'));
  await preview.capture('settings-name-invalid');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('common.discard'));
  await captureScreen(preview, t('settings.language'), 'language');
  await preview.selectOption(t('settings.system'));
  await captureAbout(preview);
  await captureDeletion(preview);
  await preview.capture('settings-bottom');

  await page.evaluate(() => (window.belfry.localNotifications.permission = 'blocked'));
  await captureScreen(preview, t('settings.notifications.title'), 'notifications');
  await preview.setOnline(false);
  await page.getByRole('switch').first().click();
  await preview.findText(t('settings.notifications.delivery')).scrollIntoViewIfNeeded();
  await preview.capture('settings-notifications-offline');
  await preview.pressButton(t('common.back'));
  await captureScreen(preview, t('settings.signOut.action'), 'sign-out');
  await preview.pressButton(t('settings.signOut.confirmAnyway'));
  await preview.setOnline(true);
  await capturePlatformDeletion(preview);
}
