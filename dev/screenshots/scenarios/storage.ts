import type { Preview } from '../Preview';

async function captureQuarantine(preview: Preview, userId: string): Promise<void> {
  const { t, page } = preview;
  const key = `account/${userId}/events/2027-01`;
  await page.evaluate((name) => window.belfry.keyValueStore.multiSet([[name, '{"ver']]), key);
  await page.reload();
  await preview.waitForText(t('common.storage.quarantined'));
  await preview.capture('storage-quarantined');
  await preview.pressButton(t('common.close'));
}

async function captureFailedWrite(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await page.evaluate(() => {
    window.belfry.keyValueStore.multiSet = () => Promise.reject(new Error('Disk is full'));
  });
  await preview.openTab('Calendar');
  await preview.selectOption(t('calendar.views.day'));
  await preview.waitForText(t('common.storage.failedWrite'));
  await preview.capture('storage-failed-write');
}

async function captureCrash(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      if (key.startsWith('storage:')) throw new Error('Database is locked');
      return null;
    };
  });
  await page.reload();
  await preview.waitForText(t('common.errors.crash'));
  await preview.capture('storage-crash');
}

export async function runScenario(preview: Preview): Promise<void> {
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await captureQuarantine(preview, userId);
  await captureFailedWrite(preview);
  await captureCrash(preview);
}
