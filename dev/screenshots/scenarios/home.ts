import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';

import type { Preview } from '../Preview';
import { SAMPLE_NOW_MS } from '../steps/sampleSemester';
import {
  seedConnection,
  seedSemester,
  setAppTime,
  signInAtSampleTime,
} from '../steps/seedSemester';

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const records = await signInAtSampleTime(preview);
  await preview.capture('home-unconnected');

  await seedConnection(preview, records.userId, null);
  await preview.waitForText(t('calendar.empty.neverImported.title'));
  await preview.capture('home-never-imported');

  await seedSemester(preview, records);
  await preview.capture('home-in-class');

  await setAppTime(preview, SAMPLE_NOW_MS + 1.5 * HOUR_MS);
  await preview.capture('home-next-class');
  await setAppTime(preview, SAMPLE_NOW_MS + 8 * HOUR_MS);
  await preview.capture('home-evening');
  await setAppTime(preview, SAMPLE_NOW_MS + 4 * DAY_MS);
  await preview.capture('home-free-day');

  await setAppTime(preview, SAMPLE_NOW_MS);
  await preview.page.mouse.move(180, 500);
  await preview.page.mouse.wheel(0, 2000);
  await preview.capture('home-scrolled');
}
