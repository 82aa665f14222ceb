import { expect, it } from 'vitest';

import { ASSIGNMENT, createStore, EVENT, NOW_MS } from './fixtures/importScenario';

const LATER_DUE_AT = Date.parse('2027-03-27T22:59Z');
const PAST_ASSIGNMENT = { ...ASSIGNMENT, dueAt: Date.parse('2027-03-01T22:59Z') };

it('marks and announces a new deadline', () => {
  const store = createStore({ events: [EVENT] });

  const { announcements } = store.importSnapshot({ events: [EVENT], coursework: [ASSIGNMENT] });

  expect(store.coursework[0].change).toEqual({
    kind: 'new',
    detectedAt: NOW_MS,
    previousDueAt: null,
  });
  expect(announcements).toMatchObject([{ collection: 'coursework', kind: 'new', title: 'Essay' }]);
});

it('marks and announces a moved deadline', () => {
  const store = createStore({ coursework: [ASSIGNMENT] });

  const { announcements } = store.importSnapshot({
    coursework: [{ ...ASSIGNMENT, dueAt: LATER_DUE_AT }],
  });

  expect(store.coursework[0].change).toMatchObject({
    kind: 'moved',
    previousDueAt: ASSIGNMENT.dueAt,
  });
  expect(announcements).toMatchObject([{ kind: 'moved', at: LATER_DUE_AT }]);
});

it.each([
  ['has passed', PAST_ASSIGNMENT],
  ['is already met', { ...ASSIGNMENT, done: true }],
])('does not announce a new deadline that %s', (_, item) => {
  const store = createStore({ events: [EVENT] });

  expect(store.importSnapshot({ events: [EVENT], coursework: [item] }).announcements).toEqual([]);
});

it('drops an edit, but not the note, when the source changes', () => {
  const store = createStore({ coursework: [ASSIGNMENT] });
  Object.assign(store.coursework[0], { overrides: { title: 'My essay' }, note: 'Draft sent' });

  store.importSnapshot({ coursework: [{ ...ASSIGNMENT, dueAt: LATER_DUE_AT }] });

  expect(store.coursework[0]).toEqual(
    expect.objectContaining({ overrides: {}, note: 'Draft sent' }),
  );
});

it.each([
  { previous: false, ticked: true, next: false, expected: true },
  { previous: true, ticked: false, next: true, expected: false },
  { previous: false, ticked: false, next: true, expected: true },
  { previous: true, ticked: true, next: false, expected: false },
  { previous: true, ticked: true, next: null, expected: true },
  { previous: null, ticked: true, next: false, expected: true },
  { previous: null, ticked: false, next: true, expected: true },
])(
  'changes done from $ticked to $expected when the source goes from $previous to $next',
  ({ previous, ticked, next, expected }) => {
    const store = createStore({ coursework: [{ ...ASSIGNMENT, done: previous }] });
    store.coursework[0].done = ticked;

    store.importSnapshot({ coursework: [{ ...ASSIGNMENT, done: next }] });

    expect(store.coursework[0].done).toBe(expected);
  },
);

it('removes future coursework that disappears', () => {
  const result = createStore({ coursework: [ASSIGNMENT] }).importSnapshot({});

  expect(result.coursework).toMatchObject([{ patch: { deleted: true } }]);
});

it.each([
  ['in the past', PAST_ASSIGNMENT],
  ['after the range', { ...ASSIGNMENT, dueAt: Date.parse('2028-06-01') }],
])('keeps coursework that disappears when it is due %s', (_, item) => {
  expect(createStore({ coursework: [item] }).importSnapshot({}).coursework).toEqual([]);
});

it('restores removed coursework with its tick', () => {
  const store = createStore({ coursework: [ASSIGNMENT] });
  store.coursework[0].done = true;
  store.importSnapshot({});

  store.importSnapshot({ coursework: [ASSIGNMENT] });

  expect(store.coursework).toMatchObject([{ deleted: false, done: true }]);
});

it.each([
  ['keeps', 'outside', Date.parse('2026-01-15'), Date.parse('2026-01-15')],
  ['clears', 'inside', LATER_DUE_AT, null],
])('%s a deadline %s the range that the source no longer states', (_, __, dueAt, expected) => {
  const store = createStore({ coursework: [{ ...ASSIGNMENT, dueAt }] });

  store.importSnapshot({ coursework: [{ ...ASSIGNMENT, dueAt: null }] });

  expect(store.coursework[0].fields.dueAt).toBe(expected);
});
