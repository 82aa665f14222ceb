import { createAppLink } from '../../../src/notifications/appLinks';
import type { SampleRecords } from '../../seed/sampleRecords';
import type { Preview } from '../Preview';
import { seedSemester, signInAtSampleTime } from '../steps/seedSemester';
import { refuseFirestoreAccess } from '../steps/serverFaults';

function openEvent(preview: Preview, eventId: string): Promise<void> {
  return preview.openLink(createAppLink(`events/${eventId}`));
}

async function captureDetails(preview: Preview, records: SampleRecords): Promise<void> {
  const { t } = preview;
  await openEvent(preview, records.getId('algebra-1_0'));
  await preview.enterText(t('attendance.notes'), 'Ask about problem 3. Chapter 7 is on the exam.');
  await preview.capture('event-detail');
  const keysByState = {
    cancelled: 'statistics-1_0',
    moved: 'algorithms-1_0',
    manual: 'manual-1',
    missing: 'unknown',
  };
  for (const [state, key] of Object.entries(keysByState)) {
    await openEvent(preview, records.getId(key));
    await preview.capture(`event-${state}`);
  }
  await preview.pressButton(t('common.close'));
}

async function captureNewEvent(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.openTab('Calendar');
  await preview.pressButton(t('calendar.addEvent'));
  await preview.pressButton(new RegExp(`^${t('calendar.form.repeat')}`));
  await preview.selectOption(t('calendar.form.repeats.weekly'));
  await preview.pressButton(t('common.save'));
  await preview.capture('event-form-invalid');
  await preview.pressButton(t('common.close'));
  await preview.capture('event-form-discard');
  await preview.pressButton(t('common.discard'));
}

async function captureSeries(preview: Preview, records: SampleRecords): Promise<void> {
  const { t } = preview;
  await openEvent(preview, records.getId('ethics-0_0'));
  await preview.pressButton(t('common.edit'));
  await preview.capture('event-form-series');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('calendar.remove.hide'));
  await preview.capture('event-hide');
  await preview.pressButton(t('calendar.scope.series'));

  await preview.openTab('Calendar');
  await preview.pressButton(t('common.more'));
  await preview.page.getByRole('menuitem', { name: t('calendar.hidden.title') }).click();
  await preview.capture('event-hidden-items');
  await preview.pressButton(t('calendar.hidden.restoreItem', { title: 'Ethics' }));
  await preview.capture('event-nothing-hidden');
  await preview.findText(t('calendar.hidden.restored')).waitFor({ state: 'hidden' });
}

async function captureUnsyncedChange(preview: Preview, records: SampleRecords): Promise<void> {
  const { t } = preview;
  await openEvent(preview, records.getId('algebra-1_0'));
  await preview.setOnline(false);
  await preview.selectOption(t('attendance.states.absent'));
  await preview.waitForText(t('common.sync.pending'));
  await preview.capture('event-offline');

  const restoreAccess = await refuseFirestoreAccess(preview);
  await preview.setOnline(true);
  await preview.waitForText(t('common.sync.failed'));
  await preview.capture('event-sync-failed');
  await restoreAccess();
}

export async function runScenario(preview: Preview): Promise<void> {
  const records = await signInAtSampleTime(preview);
  await seedSemester(preview, records);
  await captureDetails(preview, records);
  await captureNewEvent(preview);
  await captureSeries(preview, records);
  await captureUnsyncedChange(preview, records);
}
