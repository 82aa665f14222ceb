import type { CourseworkChange } from '@belfry/core/model/coursework';
import { DAY_MS, HOUR_MS } from '@belfry/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';

import type { Preview } from '../Preview';
import { connectUniversity } from '../steps/connectUniversity';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

const CHANGES_BY_TITLE: Record<string, CourseworkChange['kind']> = {
  'ER diagram': 'moved',
  'Scheduler lab report': 'new',
};

async function markChanges({ backend }: Preview, userId: string): Promise<void> {
  const { firestore, clock } = backend.services;
  const { docs } = await firestore.collection('coursework').where('userId', '==', userId).get();
  for (const document of docs) {
    const kind = CHANGES_BY_TITLE[document.get('fields.title') as string];
    if (kind === undefined) continue;
    const previousDueAt = kind === 'moved' ? document.get('fields.dueAt') - DAY_MS : null;
    const change = { kind, previousDueAt, detectedAt: clock.getNowMs() - HOUR_MS };
    await document.ref.update({ change, updatedAt: FieldValue.serverTimestamp() });
  }
}

async function captureDetail(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(/ER diagram/);
  await preview.enterText(
    t('coursework.detail.notes'),
    'Use Chen notation. Ask about weak entities.',
  );
  await preview.page.locator(':focus').blur();
  await preview.capture('coursework-detail');

  await preview.pressButton(t('common.edit'));
  await preview.enterText(
    t('coursework.form.title'),
    'ER diagram and relational schema for the library case study',
  );
  await preview.capture('coursework-form-imported');
  await preview.pressButton(new RegExp(`^${t('courses.course')}`));
  await preview.capture('coursework-form-course');
  await preview.selectOption('Databases');
  await preview.pressButton(t('common.save'));
  await preview.pressButton(t('coursework.detail.markDone'));
  await preview.capture('coursework-detail-edited');
  await preview.pressButton(t('common.undo'));
  await preview.pressButton(t('common.back'));
}

async function captureFilters(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.selectOption(new RegExp(t('coursework.statuses.done')));
  await preview.capture('coursework-done');

  await preview.selectOption(new RegExp(t('coursework.statuses.open')));
  await preview.selectOption('Linear Algebra');
  await preview.page.getByRole('checkbox', { name: 'Problem set 9' }).last().click();
  await preview.capture('coursework-all-done');
  await preview.pressButton(t('common.undo'));
  await preview.selectOption(t('coursework.allCourses'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const userId = await preview.signIn();
  await connectUniversity(preview);
  await preview.openTab('Coursework');
  await preview.capture('coursework-open');
  await captureFilters(preview);

  await waitForEmptyOutbox(preview);
  await markChanges(preview, userId);
  await preview.waitForText(preview.t('coursework.changes.moved'));
  await captureDetail(preview);
  await preview.capture('coursework-changed');

  await preview.setOnline(false);
  await preview.page.evaluate(() => {
    window.belfry.localNotifications.permission = 'requestable';
    window.belfry.appState.setState({ status: 'background' });
    window.belfry.appState.setState({ status: 'active' });
  });
  await preview.page.getByRole('checkbox', { name: 'Reading response 5' }).last().click();
  await preview.capture('coursework-offline-prompt');
  await preview.pressButton(preview.t('common.undo'));

  await preview.openLink('belfry://coursework/removed');
  await preview.capture('coursework-missing');
}
