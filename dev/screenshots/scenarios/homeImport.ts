import { FEED_PATH } from '../../simulators/tiss/feed';
import type { Preview } from '../Preview';
import { connectUniversity } from '../steps/connectUniversity';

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
  await connectUniversity(preview);
  await preview.capture('home-import-failed');

  await preview.pressButton(t('university.actions.refresh'));
  await preview.waitForText(t('home.nextExam'));
  await preview.capture('home-imported');
  await preview.openTab('Calendar');
  await preview.capture('calendar-imported');
}
