import { FEED_PATH } from '../../simulators/tiss/feed';
import type { Preview } from '../Preview';
import { enterPortalCode, enterPortalPassword, selectUniversity } from '../steps/connectUniversity';
import { holdRequests } from '../steps/serverFaults';

async function captureHomeAndCalendar(preview: Preview, state: string): Promise<void> {
  await preview.capture(`home-${state}`);
  await preview.openTab('Calendar');
  await preview.capture(`calendar-${state}`);
  await preview.openTab('Home');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const { tiss, moodle } = preview.backend.simulators;
  moodle.faults.push({
    matchesRequest: ({ body }) => body.includes('core_calendar'),
    response: { status: 503 },
  });
  tiss.faults.push({
    matchesRequest: ({ url }) => url.pathname === FEED_PATH,
    response: { status: 503 },
  });
  await preview.signIn();
  await selectUniversity(preview, 'vienna');
  await enterPortalPassword(preview);
  await enterPortalCode(preview);
  await preview.waitForText(t('university.progress.failedTitle'));
  await preview.capture('university-import-failed');
  await preview.pressButton(t('university.progress.finish'));
  await captureHomeAndCalendar(preview, 'import-failed');

  const releaseRequests = await holdRequests(preview, 'portals');
  await preview.pressButton(t('university.actions.refresh'));
  await captureHomeAndCalendar(preview, 'importing');
  releaseRequests();
  await preview.waitForText(t('home.nextExam'));
  await captureHomeAndCalendar(preview, 'imported');

  await preview.setOnline(false);
  await preview.pressButton(t('university.actions.refresh'));
  await captureHomeAndCalendar(preview, 'offline');
}
