import type { Preview } from '../Preview';

const TIMEOUT_MS = 120_000;

/** Resolves when the server has every change of the app. */
export async function waitForEmptyOutbox({ page }: Preview): Promise<void> {
  await page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes('/outbox/')),
    undefined,
    { timeout: TIMEOUT_MS },
  );
}
