import { STUDENT_LOGIN } from '../../testLogins';
import type { Preview } from '../Preview';
import { capturePending } from '../steps/capturePending';

/** Presses the button `label` without a network, and then with one. */
async function captureSubmission(preview: Preview, name: string, label: string): Promise<void> {
  await preview.setOnline(false);
  await preview.pressButton(label);
  await preview.capture(`account-${name}-offline`);
  await preview.setOnline(true);
  await capturePending(preview, `account-${name}-submitting`, 'auth', () =>
    preview.pressButton(label),
  );
}

async function captureSignUp(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('account.signIn.createAccount'));
  await preview.capture('account-sign-up');
  await preview.pressButton(t('account.signUp.submit'));
  await preview.capture('account-sign-up-invalid');
  await preview.enterText(t('account.name'), STUDENT_LOGIN.displayName);
  await preview.enterText(t('account.password'), STUDENT_LOGIN.password);
  await captureSubmission(preview, 'sign-up', t('account.signUp.submit'));
  await preview.waitForText(t('account.errors.emailInUse'));
  await preview.capture('account-sign-up-failed');
  await preview.pressButton(t('common.back'));
}

async function capturePasswordReset(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('account.signIn.forgotPassword'));
  await preview.capture('account-reset');
  await captureSubmission(preview, 'reset', t('account.reset.submit'));
  await preview.waitForText(t('account.reset.sentTitle'));
  await preview.capture('account-reset-sent');
  await preview.pressButton(t('account.reset.backToSignIn'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const { email } = await preview.createStudent();
  await preview.waitForText(t('account.welcome.title'));
  await preview.capture('account-welcome');

  await preview.pressButton(t('account.continueWith.email'));
  await preview.capture('account-sign-in');
  await preview.enterText(t('account.email'), email);
  await preview.enterText(t('account.password'), 'wrong-password');
  await captureSubmission(preview, 'sign-in', t('account.signIn.submit'));
  await preview.waitForText(t('account.errors.wrongPassword'));
  await preview.capture('account-sign-in-failed');
  await captureSignUp(preview);
  await capturePasswordReset(preview);

  await preview.pressButton(t('common.back'));
  await captureSubmission(preview, 'welcome', t('account.continueWith.apple'));
}
