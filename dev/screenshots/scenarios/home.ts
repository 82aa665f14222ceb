import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';

import type { SampleRecords } from '../../seed/sampleRecords';
import type { Preview } from '../Preview';
import { SAMPLE_NOW_MS } from '../steps/sampleSemester';
import {
  seedConnection,
  seedSemester,
  setAppTime,
  signInAtSampleTime,
  writeRecords,
} from '../steps/seedSemester';

async function announceNewDeadline(preview: Preview, records: SampleRecords): Promise<void> {
  const item = records.createCoursework('essay', {
    title: 'Final essay',
    courseId: records.getId('ethics'),
    dueAt: SAMPLE_NOW_MS + 20 * DAY_MS,
  });
  item.change = { kind: 'new', detectedAt: SAMPLE_NOW_MS, previousDueAt: null };
  await writeRecords(preview, 'coursework', [item]);
  const { push } = preview.backend.services;
  await push.send(records.userId, { type: 'import_changes', id: 'changes', changeCount: 1 });
  await preview.waitForText(preview.t('home.unreadNotifications', { count: 1 }));
}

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

  await setAppTime(preview, SAMPLE_NOW_MS + 8 * HOUR_MS);
  await announceNewDeadline(preview, records);
  await preview.capture('home-new-deadline');
  await preview.page.mouse.move(180, 500);
  await preview.page.mouse.wheel(0, -2000);
  await preview.capture('home-unread-notification');
}
