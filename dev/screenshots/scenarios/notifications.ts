import type { PushPayload, StoredNotification } from '@belfry/core/model/push';
import { HOUR_MS } from '@belfry/core/time/durations';

import type { Preview } from '../Preview';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';

const UNREAD_COUNT = 2;

const PAYLOADS: PushPayload[] = [
  {
    id: 'reply',
    type: 'reply',
    communityId: 'algebra',
    communityTitle: 'Linear Algebra',
    threadId: 'thread',
  },
  {
    id: 'job',
    type: 'job_result',
    jobId: 'job',
    targetTitle: 'Databases · Group 4',
    reason: 'registered',
  },
  { id: 'changes', type: 'import_changes', changeCount: 2 },
  {
    id: 'session',
    type: 'session_expired',
    connectionId: 'connection',
    institutionName: 'Demo Technical University',
  },
];

/** Home has already loaded and stored the notifications. */
async function restartWithoutSnapshots({ page }: Preview): Promise<void> {
  await page.evaluate(() => {
    const snapshotKeys = Object.keys(localStorage).filter((key) => key.includes('snapshots'));
    for (const key of snapshotKeys) localStorage.removeItem(key);
  });
  await page.reload();
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await captureLoadStates(preview, 'notifications', async () => {
    await restartWithoutSnapshots(preview);
    await preview.openTab('Discuss');
    await preview.pressButton(t('notifications.title'));
  });
  await preview.waitForText(t('notifications.empty.title'));
  await preview.capture('notifications-empty');

  for (const [index, payload] of PAYLOADS.entries()) {
    const sentAt = Date.now() - (index * 9 + 0.2) * HOUR_MS;
    const notification: StoredNotification = { payload, sentAt, read: index >= UNREAD_COUNT };
    await backend.services.firestore
      .doc(`users/${userId}/notifications/${payload.id}`)
      .set(notification);
  }
  await preview.waitForText('Demo Technical University');
  await preview.capture('notifications-list');
  await captureOffline(preview, 'notifications-stored');
  await preview.pressButton(t('common.back'));
  await preview.capture('notifications-unread-mark');
}
