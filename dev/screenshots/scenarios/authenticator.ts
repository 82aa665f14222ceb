import type { LockCheckResult } from '../../../src/services/authenticator';
import type { Preview } from '../Preview';
import { addCodes, scanQrCode, setCameraPermission } from '../steps/addCodes';
import { selectMenuItem } from '../steps/selectMenuItem';

/** The first of two QR codes: two new accounts, a duplicate and an HOTP account. */
const GOOGLE_EXPORT_URI =
  'otpauth-migration://offline?data=CiAKCtqlP9k3cHkLYJMSEExpYnJhcnk6ZTEyMzQ1NjcwAgooCgoANxYz4CsscxRkEhhNYWlsOnN0dWRlbnRAZXhhbXBsZS5lZHUwAgorCgpIZWxsbyHerb7vEhtVbml2ZXJzaXR5IHNpZ24taW46ZTEyMzQ1NjcwAgojCgqZJXYQzOMf5VSqEhNMYWIgc2VydmVyOmUxMjM0NTY3MAEYAg==';

async function setSecondOfMinute(preview: Preview, second: number): Promise<void> {
  await preview.page.clock.setFixedTime(new Date().setSeconds(second, 0));
  await preview.waitForText(new RegExp(`^${60 - second}$`));
}

async function returnFromBackground(preview: Preview, result: LockCheckResult): Promise<void> {
  await preview.page.evaluate((value) => {
    window.belfry.deviceLock.result = value;
    window.belfry.appState.setState({ status: 'background' });
    window.belfry.appState.setState({ status: 'active' });
  }, result);
}

async function captureAdding(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('authenticator.add.title'));
  await preview.capture('authenticator-scan');
  await scanQrCode(preview, 'https://example.com');
  await preview.capture('authenticator-scan-unrelated');
  await preview.selectOption(t('authenticator.add.type'));
  await preview.capture('authenticator-type');
  await setCameraPermission(preview, false);
  await preview.pressButton(t('authenticator.fields.advanced'));
  await preview.enterText(t('authenticator.fields.secret'), 'K7QD 9MZX T4LB W2HN');
  await preview.pressButton(t('authenticator.add.submit', { count: 1 }));
  await preview.capture('authenticator-camera-denied-invalid');
  await preview.enterText(t('authenticator.fields.secret'), GOOGLE_EXPORT_URI);
  await preview.pressButton(t('authenticator.add.submit', { count: 1 }));
  await preview.capture('authenticator-review');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('common.discard'));
}

async function captureEditing(preview: Preview): Promise<void> {
  const { t } = preview;
  const optionsLabel = t('authenticator.list.options', { name: 'GitLab (student@example.edu)' });
  await selectMenuItem(preview, optionsLabel, t('common.edit'));
  await preview.capture('authenticator-edit');
  await preview.pressButton(t('common.close'));
  await selectMenuItem(preview, optionsLabel, t('common.delete'));
  await preview.capture('authenticator-delete');
  await preview.pressButton(t('common.cancel'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.signIn();
  await preview.skipOnboarding();
  await preview.openTab('Codes');
  await preview.capture('authenticator-empty');
  await addCodes(preview);
  await preview.pressButton(t('authenticator.offer.dismiss'));
  await captureAdding(preview);
  await captureEditing(preview);

  await setSecondOfMinute(preview, 26);
  await preview.pressButton(/^GitLab/);
  await preview.capture('authenticator-list');
  await preview.enterText(t('common.search'), 'bank');
  await preview.capture('authenticator-no-match');

  await returnFromBackground(preview, 'cancelled');
  await preview.capture('authenticator-locked');
  await returnFromBackground(preview, 'failed');
  await preview.pressButton(t('authenticator.lock.unlock'));
  await preview.capture('authenticator-lock-failed');
  await returnFromBackground(preview, 'not-enrolled');
  await preview.pressButton(t('authenticator.lock.unlock'));
  await setSecondOfMinute(preview, 12);
  await preview.capture('authenticator-no-lock');
  await preview.page.evaluate(() =>
    window.belfry.secureStore.setItem('authenticator.key', btoa('k'.repeat(32))),
  );
  await returnFromBackground(preview, 'passed');
  await preview.capture('authenticator-damaged');
  await preview.page.evaluate(() => window.belfry.secureStore.removeItem('authenticator.key'));
  await returnFromBackground(preview, 'passed');
  await preview.capture('authenticator-missing-key');
  // A dialog does not fade in while the time is fixed.
  await preview.page.clock.setSystemTime(Date.now());
  await preview.pressButton(t('authenticator.missingKey.reset'));
  await preview.capture('authenticator-reset');

  await preview.page.evaluate(() => {
    window.belfry.secureStore.getItem = () =>
      Promise.reject(new Error('The keychain is unavailable'));
  });
  await preview.pressButton(t('common.cancel'));
  await preview.pressButton(t('common.retry'));
  await preview.waitForText(t('authenticator.lock.unavailable'));
  await preview.capture('authenticator-unavailable');
}
