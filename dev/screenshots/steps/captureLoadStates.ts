import type { Preview } from '../Preview';
import { holdRequests, refuseFirestoreAccess } from './serverFaults';

/** Captures a screen before its first Firestore result: loading, failed and offline. */
export async function captureLoadStates(
  preview: Preview,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const releaseRequests = await holdRequests(preview, 'firestore');
  await openScreen();
  await preview.waitForLoadingState();
  await preview.capture(`${name}-loading`);

  const restoreAccess = await refuseFirestoreAccess(preview);
  try {
    releaseRequests();
    await preview.waitForText(preview.t('common.errors.unexpectedTitle'));
    await preview.capture(`${name}-failed`);
    await preview.setOnline(false);
    await preview.capture(`${name}-offline`);
  } finally {
    await restoreAccess();
  }
  await preview.setOnline(true);
}

/** Captures the current screen in airplane mode. */
export async function captureOffline(preview: Preview, name: string): Promise<void> {
  await preview.setOnline(false);
  await preview.capture(name);
  await preview.setOnline(true);
}
