import type { Preview } from '../Preview';
import { connectUniversity } from '../steps/connectUniversity';

async function captureManualCourse(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('courses.add'));
  await preview.enterText(
    t('courses.form.title'),
    'Scientific Writing and Presentation Techniques',
  );
  await preview.capture('courses-form');

  await preview.pressButton(t('common.save'));
  await preview.capture('courses-manual');
  await preview.page.getByRole('switch', { name: t('courses.detail.hide') }).click();
  await preview.capture('courses-hidden');
  await preview.pressButton(t('common.back'));
}

async function captureImportedCourse(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.page.evaluate(() => {
    window.belfry.localNotifications.allowsExactAlarms = false;
  });
  await preview.pressButton(/^Linear Algebra/);
  await preview.capture('courses-detail');

  for (let allowance = 0; allowance <= 3; allowance++) {
    await preview.pressButton(t('courses.detail.increaseAllowance'));
  }
  await preview.pressButton(new RegExp(`^${t('courses.detail.classReminders')}`));
  await preview.capture('courses-reminders');
  await preview.selectOption(t('courses.detail.remindersOn'));
  await preview.waitForText(t('reminders.inexact'));
  await preview.findText(t('courses.detail.hideHint')).evaluate((text) => text.scrollIntoView());
  await preview.capture('courses-settings');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.signIn();
  await preview.skipOnboarding();
  await preview.openTab('Coursework');
  await preview.pressButton(t('courses.title'));
  await preview.capture('courses-empty');
  await captureManualCourse(preview);
  await preview.pressButton(t('common.back'));

  await preview.pressButton(t('coursework.empty.connect'));
  await connectUniversity(preview);
  await preview.openTab('Coursework');
  await preview.pressButton(t('courses.title'));
  await preview.capture('courses-list');
  await captureImportedCourse(preview);
}
