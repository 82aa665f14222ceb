import { SECOND_MS } from '@belfry/core/time/durations';

import { runInBackground } from '../services/runInBackground';
import type { Services } from '../services/Services';

const CLIPBOARD_TIMEOUT_MS = 30 * SECOND_MS;

/** Android allows a clipboard read once the window has focus, shortly after the app is active. */
const WINDOW_FOCUS_DELAY_MS = 500;

function waitUntilActive(appState: Services['appState']): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe(({ status }) => {
      if (status !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

async function removeAfterTimeout(services: Services, code: string): Promise<void> {
  const { appState, clock, sensitiveClipboard } = services;
  await clock.sleep(CLIPBOARD_TIMEOUT_MS - WINDOW_FOCUS_DELAY_MS);
  if (appState.getState().status !== 'active') await waitUntilActive(appState);
  await clock.sleep(WINDOW_FOCUS_DELAY_MS);
  await sensitiveClipboard.removeText(code);
}

export async function copyCode(services: Services, code: string): Promise<void> {
  const expiresAt = services.clock.getNowMs() + CLIPBOARD_TIMEOUT_MS;
  await services.sensitiveClipboard.copyText(code, expiresAt);
  services.playHaptic();
  runInBackground(services.logger, 'Clearing the clipboard', removeAfterTimeout(services, code));
}
