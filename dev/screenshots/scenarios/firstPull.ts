import type { Preview } from '../Preview';
import { holdRequests } from '../steps/serverFaults';

/** Without its pull cursors, the preview is like a phone on which the student has just signed in. */
export async function runScenario(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await preview.signIn();
  await preview.skipOnboarding();
  await preview.waitForText(t('calendar.empty.unconnected.title'));
  await holdRequests(preview, 'firestore');
  await page.addInitScript(() => {
    const cursorKeys = Object.keys(localStorage).filter((key) => key.includes('/pullState/'));
    for (const key of cursorKeys) localStorage.removeItem(key);
  });
  await page.reload();
  await preview.waitForLoadingState();
  await preview.capture('firstPull-home');

  await preview.openTab('Coursework');
  await preview.capture('firstPull-coursework');
  await preview.pressButton(t('courses.title'));
  await preview.capture('firstPull-courses');
}
