import { describe, expect, it } from 'vitest';

import { createStore, createTimes, EVENT, NOW_MS } from './fixtures/importScenario';

const createEvent = (externalId, isoStart) => ({ ...EVENT, externalId, ...createTimes(isoStart) });
const PAST_EVENT = createEvent('past', '2027-03-08T09:00Z');

it('keeps an edit while the source is unchanged', () => {
  const store = createStore({ events: [EVENT] });
  store.events[0].overrides = { room: 'Library' };

  store.importSnapshot({ events: [EVENT] });

  expect(store.events[0].overrides).toEqual({ room: 'Library' });
});

it('drops an edit, but not the hidden state, when the source changes', () => {
  const store = createStore({ events: [EVENT] });
  Object.assign(store.events[0], { overrides: { room: 'Library' }, hidden: true });

  store.importSnapshot({ events: [{ ...EVENT, title: 'Ethics II' }] });

  expect(store.events[0]).toEqual(
    expect.objectContaining({ overrides: {}, hidden: true, change: null }),
  );
});

it.each([
  ['room', { room: 'HS 8' }],
  ['time', createTimes('2027-03-16T10:00Z')],
  ['cancelled', { cancelled: true }],
])('marks and announces a change of kind %s', (kind, values) => {
  const store = createStore({ events: [EVENT] });

  const { announcements } = store.importSnapshot({ events: [{ ...EVENT, ...values }] });

  expect(store.events[0].change).toEqual({
    kind,
    detectedAt: NOW_MS,
    previousRoom: 'HS 1',
    previousStartsAt: Date.parse('2027-03-15T09:00Z'),
  });
  expect(announcements).toMatchObject([{ collection: 'events', kind, title: 'Ethics' }]);
});

it('does not announce a change of a past event', () => {
  const store = createStore({ events: [PAST_EVENT] });

  expect(store.importSnapshot({ events: [{ ...PAST_EVENT, room: 'HS 8' }] }).announcements).toEqual(
    [],
  );
});

it('hides a new date of a hidden series', () => {
  const store = createStore({ events: [PAST_EVENT, EVENT] });
  for (const record of store.events) record.hidden = true;

  store.importSnapshot({ events: [PAST_EVENT, EVENT, createEvent('e2', '2027-03-22T09:00Z')] });

  expect(store.events.map((record) => record.hidden)).toEqual([true, true, true]);
});

describe('an event that disappears', () => {
  it('is shown as cancelled', () => {
    const store = createStore({ events: [EVENT] });

    store.importSnapshot({});

    expect(store.events).toMatchObject([
      { deleted: false, fields: { cancelled: true }, change: { kind: 'cancelled' } },
    ]);
  });

  it('is cancelled only once', () => {
    const store = createStore({ events: [EVENT] });
    store.importSnapshot({});

    expect(store.importSnapshot({})).toMatchObject({ events: [], announcements: [] });
  });

  it.each([
    ['in the past', PAST_EVENT],
    ['after the range', createEvent('distant', '2028-06-01T09:00Z')],
  ])('stays when it is %s', (_, event) => {
    expect(createStore({ events: [event] }).importSnapshot({}).events).toEqual([]);
  });

  it('is reinstated when it reappears', () => {
    const store = createStore({ events: [EVENT] });
    store.importSnapshot({});

    const { announcements } = store.importSnapshot({ events: [EVENT] });

    expect(store.events).toMatchObject([{ fields: { cancelled: false }, change: null }]);
    expect(announcements).toMatchObject([{ kind: 'reinstated' }]);
  });
});

describe('an event with a new external id', () => {
  const MOVED_EVENT = createEvent('new', '2027-03-17T14:00Z');

  it('writes nothing when its content is the same', () => {
    const store = createStore({ events: [PAST_EVENT] });

    expect(store.importSnapshot({ events: [{ ...PAST_EVENT, externalId: 'new' }] }).events).toEqual(
      [],
    );
  });

  it.each([
    ['time', MOVED_EVENT],
    ['room', { ...EVENT, externalId: 'new', room: 'HS 8' }],
  ])('stays one event after a change of %s', (kind, event) => {
    const store = createStore({ events: [EVENT] });

    store.importSnapshot({ events: [event] });

    expect(store.events).toMatchObject([{ externalId: 'e1', change: { kind } }]);
  });

  it('is matched again by the next import', () => {
    const store = createStore({ events: [EVENT] });
    store.importSnapshot({ events: [MOVED_EVENT] });

    expect(store.importSnapshot({ events: [MOVED_EVENT] }).events).toEqual([]);
  });

  it('takes the nearest record when a whole series moves', () => {
    const store = createStore({ events: [EVENT, createEvent('e2', '2027-03-22T09:00Z')] });

    store.importSnapshot({ events: [createEvent('new2', '2027-03-24T14:00Z'), MOVED_EVENT] });

    expect(store.events).toMatchObject([
      { externalId: 'e1', fields: createTimes('2027-03-17T14:00Z') },
      { externalId: 'e2', fields: createTimes('2027-03-24T14:00Z') },
    ]);
  });

  it.each([
    ['a past event', PAST_EVENT, createEvent('new', '2027-03-11T09:00Z')],
    ['another group', { ...EVENT, subtitle: 'Group 1' }, MOVED_EVENT],
    ['an event over a week away', EVENT, createEvent('new', '2027-03-23T09:00Z')],
  ])('is not matched with %s', (_, storedEvent, event) => {
    const store = createStore({ events: [storedEvent] });

    store.importSnapshot({ events: [event] });

    expect(store.events).toHaveLength(2);
  });
});
