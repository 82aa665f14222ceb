import { expect, it } from 'vitest';

import { courseRecordSchema } from '../model/course';
import { courseworkRecordSchema } from '../model/coursework';
import { eventRecordSchema } from '../model/event';
import { ASSIGNMENT, createStore, EVENT, MOODLE, RecordStore } from './fixtures/importScenario';
import { getImportRange } from './getImportRange';

const SNAPSHOT = { events: [EVENT], coursework: [ASSIGNMENT] };
const NO_CHANGES = { courses: [], events: [], coursework: [], announcements: [] };

function createDisconnectedStore() {
  const store = createStore(SNAPSHOT);
  for (const record of [...store.courses, ...store.events, ...store.coursework])
    record.deleted = true;
  return store;
}

it('imports from half a year back to a year ahead', () => {
  expect(getImportRange(Date.parse('2027-03-10T12:34Z'))).toEqual({
    startsAt: Date.parse('2026-09-08'),
    endsAt: Date.parse('2028-03-10'),
  });
});

it('creates records with exactly the fields of their schemas', () => {
  const { courses, events, coursework } = createStore(SNAPSHOT);

  expect(courses).toStrictEqual([courseRecordSchema.parse(courses[0])]);
  expect(events).toStrictEqual([eventRecordSchema.parse(events[0])]);
  expect(coursework).toStrictEqual([courseworkRecordSchema.parse(coursework[0])]);
});

it('creates the same records on two phones', () => {
  expect(createStore(SNAPSHOT)).toEqual(createStore(SNAPSHOT));
});

it('announces nothing on a first import', () => {
  expect(new RecordStore().importSnapshot(SNAPSHOT).announcements).toEqual([]);
});

it('writes nothing on a second import', () => {
  expect(createStore(SNAPSHOT).importSnapshot(SNAPSHOT)).toEqual(NO_CHANGES);
});

it('removes nothing after an incomplete import', () => {
  expect(createStore(SNAPSHOT).importSnapshot({ isComplete: false })).toEqual(NO_CHANGES);
});

it('keeps the course of a record when an incomplete import lacks that course', () => {
  const result = createStore(SNAPSHOT).importSnapshot({
    ...SNAPSHOT,
    courses: [],
    isComplete: false,
  });

  expect(result).toEqual(NO_CHANGES);
});

it("leaves another portal's records alone", () => {
  expect(createStore(SNAPSHOT).importSnapshot({}, MOODLE)).toEqual(NO_CHANGES);
});

it("revives the records of a removed connection with the student's data", () => {
  const store = createDisconnectedStore();
  Object.assign(store.coursework[0], { done: true, note: 'Sent' });

  store.importSnapshot(SNAPSHOT);

  expect(store).toMatchObject({
    courses: [{ deleted: false }],
    events: [{ deleted: false }],
    coursework: [{ deleted: false, done: true, note: 'Sent' }],
  });
});

it('announces nothing when a removed connection is added again', () => {
  const result = createDisconnectedStore().importSnapshot({
    ...SNAPSHOT,
    events: [{ ...EVENT, room: 'HS 8' }],
  });

  expect(result.announcements).toEqual([]);
});

it('announces nothing for a hidden course', () => {
  const store = createStore(SNAPSHOT);
  store.courses[0].hidden = true;

  expect(store.importSnapshot({}).announcements).toEqual([]);
});

it('creates one record for a repeated external id', () => {
  expect(createStore({ events: [EVENT, EVENT] }).events).toHaveLength(1);
});

it('truncates text to 500 characters without splitting a surrogate pair', () => {
  const store = createStore({
    events: [{ ...EVENT, title: '📚'.repeat(300), room: 'a'.repeat(501) }],
  });

  expect(store.events[0].fields).toMatchObject({
    title: `${'📚'.repeat(249)}…`,
    room: `${'a'.repeat(499)}…`,
  });
});

it('stores a digest of an external id past 2000 characters', () => {
  const store = createStore({ events: [{ ...EVENT, externalId: 'a'.repeat(2001) }] });

  expect(store.events[0].externalId).toMatch(/^[\da-f]{64}$/);
});

it('omits a source URL past 2000 characters', () => {
  const sourceUrl = `https://moodle.example/${'a'.repeat(2000)}`;

  expect(
    createStore({ coursework: [{ ...ASSIGNMENT, sourceUrl }] }).coursework[0].fields.sourceUrl,
  ).toBeNull();
});
