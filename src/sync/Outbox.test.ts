import { systemClock } from '@belfry/core/time/clock';
import { DAY_MS } from '@belfry/core/time/durations';
import { FirebaseError } from 'firebase/app';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createFakeKeyValueStore } from '../../dev/fakes/fakeStorage';
import { ScopedStorage } from '../storage/ScopedStorage';
import { Outbox } from './Outbox';

const REFUSAL = new FirebaseError('permission-denied', 'Denied');

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startOutbox({ isOnline = true, expiresAfterMs = undefined } = {}) {
  const network = createStore(() => ({ isOnline }));
  const services = {
    network,
    clock: systemClock,
    logger: { logError: vi.fn() },
    keyValueStore: createFakeKeyValueStore(),
  };
  const outbox = new Outbox(services, await ScopedStorage.open(services, 'test/'));
  const send = vi.fn(async () => {});
  outbox.registerHandler({ kind: 'test', payloadSchema: z.string(), expiresAfterMs, send });
  return {
    stopOutbox: outbox.start(),
    outbox,
    network,
    send,
    enqueue: (documentKey, payload) => outbox.enqueue([{ kind: 'test', documentKey, payload }]),
    listSentPayloads: () => send.mock.calls.flat(),
  };
}

it('sends the entries of one document in order', async () => {
  const { enqueue, listSentPayloads } = await startOutbox();

  enqueue('a', 'first');
  enqueue('a', 'second');
  await vi.advanceTimersByTimeAsync(10);

  expect(listSentPayloads()).toEqual(['first', 'second']);
});

it('blocks only the document of a refused entry', async () => {
  const { enqueue, send, listSentPayloads } = await startOutbox();
  send.mockRejectedValueOnce(REFUSAL);

  enqueue('a', 'refused');
  enqueue('a', 'blocked');
  enqueue('b', 'independent');
  await vi.advanceTimersByTimeAsync(5000);

  expect(listSentPayloads()).toEqual(['refused', 'independent']);
});

it('sends a refused entry again on retry', async () => {
  const { outbox, enqueue, send } = await startOutbox();
  send.mockRejectedValueOnce(REFUSAL);
  enqueue('a', 'refused');
  await vi.advanceTimersByTimeAsync(10);

  outbox.retry(outbox.listEntries());
  await vi.advanceTimersByTimeAsync(10);

  expect(outbox.listEntries()).toEqual([]);
});

it('doubles the delay after each network failure', async () => {
  const { enqueue, send } = await startOutbox();
  send.mockRejectedValue(new FirebaseError('unavailable', 'No network'));

  enqueue('a', 'first');
  await vi.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(send).toHaveBeenCalledTimes(4);
});

it('expires an entry that stays queued past expiresAfterMs, and keeps its payload', async () => {
  const { outbox, enqueue } = await startOutbox({ isOnline: false, expiresAfterMs: DAY_MS });

  enqueue('a', 'text');
  await vi.advanceTimersByTimeAsync(DAY_MS);

  expect(outbox.listEntries()).toMatchObject([{ state: 'expired', payload: 'text' }]);
});

it('sends an entry without expiresAfterMs when the network returns days later', async () => {
  const { network, enqueue, listSentPayloads } = await startOutbox({ isOnline: false });
  enqueue('a', 'first');
  await vi.advanceTimersByTimeAsync(2 * DAY_MS);

  network.setState({ isOnline: true });
  await vi.advanceTimersByTimeAsync(10);

  expect(listSentPayloads()).toEqual(['first']);
});

it('does not list an acknowledged entry that is not removed yet', async () => {
  const { outbox, enqueue, stopOutbox } = await startOutbox();
  enqueue('a', 'first');

  vi.advanceTimersToNextTimer();
  stopOutbox();
  await vi.advanceTimersByTimeAsync(10);

  expect(outbox.listEntries()).toEqual([]);
});

it('sends an entry after a stop and a second start', async () => {
  const { outbox, enqueue, stopOutbox, listSentPayloads } = await startOutbox();
  enqueue('a', 'first');
  stopOutbox();

  outbox.start();
  await vi.advanceTimersByTimeAsync(10);

  expect(listSentPayloads()).toEqual(['first']);
});

it('sends an entry while another kind has a backlog', async () => {
  const { outbox, enqueue, listSentPayloads } = await startOutbox();
  const send = () => new Promise(() => {});
  outbox.registerHandler({ kind: 'events', payloadSchema: z.null(), send });
  outbox.enqueue(
    Array.from({ length: 500 }, (_, index) => ({
      kind: 'events',
      documentKey: String(index),
      payload: null,
    })),
  );

  enqueue('a', 'post');
  await vi.advanceTimersByTimeAsync(10);

  expect(listSentPayloads()).toEqual(['post']);
});
