import { readFileSync } from 'node:fs';

import type { Preview } from '../Preview';
import { addCodes } from '../steps/addCodes';

const PASSPHRASE = 'correct horse battery staple';

async function pickFile(preview: Preview, name: string, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    preview.page.waitForEvent('filechooser'),
    preview.pressButton(preview.t('authenticator.import.pick')),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer });
}

/** With a JIT, scrypt would end before the capture, so its next yield is delayed. */
async function captureKeyDerivation(
  preview: Preview,
  operation: 'export' | 'import',
): Promise<void> {
  await preview.page.evaluate(`void (scheduler.yield = () => {
    delete scheduler.yield;
    return new Promise((resolve) => setTimeout(resolve, 3000));
  })`);
  await preview.pressButton(preview.t(`authenticator.${operation}.submit`));
  await preview.capture(`authenticatorBackup-${operation}-running`);
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await preview.findText(t('account.welcome.authenticator')).click();
  await addCodes(preview);
  await preview.capture('authenticatorBackup-offer');

  await preview.pressButton(t('authenticator.offer.accept'));
  await preview.enterText(t('authenticator.fields.passphrase'), 'short');
  await preview.pressButton(t('authenticator.export.submit'));
  await preview.capture('authenticatorBackup-invalid');
  await preview.enterText(t('authenticator.fields.passphrase'), PASSPHRASE);
  await preview.enterText(t('authenticator.export.confirmation'), PASSPHRASE);
  await preview.capture('authenticatorBackup-export');
  await captureKeyDerivation(preview, 'export');
  await preview.waitForText(t('authenticator.export.readyTitle'));
  await preview.capture('authenticatorBackup-ready');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    preview.pressButton(t('authenticator.export.save')),
  ]);
  const backupBytes = readFileSync(await download.path());
  await preview.pressButton(t('authenticator.export.confirmSaved'));

  await preview.pressButton(t('common.more'));
  await preview.capture('authenticatorBackup-menu');
  await page.getByRole('menuitem', { name: t('authenticator.import.title') }).click();
  await preview.capture('authenticatorBackup-import');
  await pickFile(preview, download.suggestedFilename(), backupBytes.subarray(0, 100));
  await preview.capture('authenticatorBackup-damaged');
  await pickFile(preview, download.suggestedFilename(), backupBytes);
  await preview.enterText(t('authenticator.fields.passphrase'), 'wrong passphrase');
  await captureKeyDerivation(preview, 'import');
  await preview.waitForText(t('authenticator.import.wrongPassphrase'));
  await preview.capture('authenticatorBackup-wrong-passphrase');
}
