import type { Preview } from '../Preview';
import { holdRequests } from './serverFaults';

/** Captures the screen while the requests that `startRequests` sends to `server` are pending. */
export async function capturePending(
  preview: Preview,
  name: string,
  server: Parameters<typeof holdRequests>[1],
  startRequests: () => Promise<unknown>,
): Promise<void> {
  const releaseRequests = await holdRequests(preview, server);
  await startRequests();
  await preview.waitForLoadingState();
  await preview.capture(name);
  releaseRequests();
}
