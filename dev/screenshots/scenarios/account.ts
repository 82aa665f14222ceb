import type { Preview } from '../Preview';

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.waitForText(t('account.welcome.title'));
  await preview.capture('account-welcome');

  await preview.setOnline(false);
  await preview.pressButton(t('account.continueWith.apple'));
  await preview.capture('account-welcome-offline');
  await preview.setOnline(true);

  await preview.pressButton(t('account.continueWith.email'));
  await preview.enterText(t('account.email'), 'student@belfry.test');
  await preview.enterText(t('account.password'), 'wrong-password');
  await preview.pressButton(t('account.signIn.submit'));
  await preview.waitForText(t('account.errors.wrongPassword'));
  await preview.capture('account-sign-in-failed');

  await preview.pressButton(t('account.signIn.createAccount'));
  await preview.pressButton(t('account.signUp.submit'));
  await preview.capture('account-sign-up-invalid');
  await preview.pressButton(t('common.back'));

  await preview.pressButton(t('account.signIn.forgotPassword'));
  await preview.capture('account-reset');
  await preview.pressButton(t('account.reset.submit'));
  await preview.waitForText(t('account.reset.sentTitle'));
  await preview.capture('account-reset-sent');
}
