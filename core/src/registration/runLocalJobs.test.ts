import { expect, it } from 'vitest';

import {
  createJob,
  createScriptedPortal,
  RUN_AT,
} from '../../../test/support/registration/scriptedPortal';
import { runLocalJobs } from './runLocalJobs';

function runLocalJob(portal, options = {}) {
  return runLocalJobs({ ...portal.localOptions, jobs: [createJob('a')], ...options });
}

/** Calls `interrupt` once, in the first sleep that ends at or after `timeMs`. */
function interruptSleep({ clock }, timeMs, interrupt) {
  const { sleep } = clock;
  clock.sleep = async (durationMs) => {
    await sleep(durationMs);
    if (clock.nowMs < timeMs) return;
    clock.sleep = sleep;
    interrupt();
  };
}

it('registers when the app is opened a second before the opening', async () => {
  const portal = createScriptedPortal({ leadMs: 1000 });

  await runLocalJob(portal);

  expect(portal.results.a.reason).toBe('registered');
});

it('returns the cookies that the portal set', async () => {
  const session = await runLocalJob(createScriptedPortal());

  expect(session.cookies).toEqual([{ name: 'route', value: 'node2', path: '/' }]);
});

it('sends nothing when the app is opened after the opening', async () => {
  const portal = createScriptedPortal({ leadMs: -1 });

  await runLocalJob(portal);

  expect(portal.requests).toEqual([]);
  expect(portal.results.a.reason).toBe('app_closed');
});

it('registers late when the app was open at the opening', async () => {
  const portal = createScriptedPortal({ leadMs: -30_000 });

  await runLocalJob(portal, { runningSinceMs: RUN_AT - 1 });

  expect(portal.results.a.reason).toBe('registered');
});

it.each([
  [20_000, 500],
  [100, 5000],
])(
  'sends nothing when the app is suspended from %i ms before the opening to %i ms after it',
  async (leadMs, delayMs) => {
    const portal = createScriptedPortal();
    interruptSleep(portal, RUN_AT - leadMs, () => (portal.clock.nowMs = RUN_AT + delayMs));

    await runLocalJob(portal);

    expect(portal.listPathsAfterOpening()).toEqual([]);
    expect(portal.results.a.reason).toBe('app_closed');
  },
);

it('sends nothing more when the app was suspended during a request', async () => {
  const portal = createScriptedPortal();
  const transport = (request) =>
    portal.localOptions.transport(request).finally(() => (portal.clock.nowMs = RUN_AT + 500));

  await runLocalJob(portal, { transport });

  expect(portal.requests).toHaveLength(1);
  expect(portal.results.a.reason).toBe('app_closed');
});

it('registers when a suspended app resumes before the opening', async () => {
  const portal = createScriptedPortal();
  interruptSleep(portal, RUN_AT - 60_000, () => (portal.clock.nowMs = RUN_AT - 5000));

  await runLocalJob(portal);

  expect(portal.results.a.reason).toBe('registered');
});

it('leaves the job open when aborted before the opening', async () => {
  const portal = createScriptedPortal();
  const controller = new AbortController();
  interruptSleep(portal, RUN_AT - 60_000, () => controller.abort());

  await runLocalJob(portal, { signal: controller.signal });

  expect(portal.results).toEqual({});
  expect(portal.listRequests('attempt')).toEqual([]);
});

it('stops retrying when aborted after the first attempt', async () => {
  const portal = createScriptedPortal({ outcomes: ['not_open'] });
  const controller = new AbortController();
  interruptSleep(portal, RUN_AT + 500, () => controller.abort());

  await runLocalJob(portal, { signal: controller.signal });

  expect(portal.listRequests('attempt')).toHaveLength(1);
  expect(portal.results.a.reason).toBe('app_closed');
});
