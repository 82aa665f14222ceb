import { expect, it } from 'vitest';

import {
  ASSIGNMENT,
  COURSE,
  createStore,
  EVENT,
  FEED,
  MOODLE,
  TISS,
} from './fixtures/importScenario';

const TISS_SNAPSHOT = { events: [EVENT] };
const MOODLE_SNAPSHOT = {
  courses: [{ externalId: '77', code: '193a52', title: 'Ethics (VU 2,0)', termId: null }],
  coursework: [{ ...ASSIGNMENT, courseExternalId: '77' }],
};

const createCourses = (codes) => codes.map((code) => ({ ...COURSE, externalId: code, code }));

it('matches the courses of two portals by normalized code', () => {
  const store = createStore(TISS_SNAPSHOT);

  store.importSnapshot(MOODLE_SNAPSHOT, MOODLE);

  expect(store.courses).toMatchObject([{ fields: { title: 'Ethics' } }]);
  expect(store.coursework[0].fields.courseId).toBe(store.courses[0].id);
});

it("settles on the timetable portal's title when the other portal was first", () => {
  const store = createStore(MOODLE_SNAPSHOT, MOODLE);
  store.importSnapshot(TISS_SNAPSHOT);

  expect(store.courses[0].fields.title).toBe('Ethics');
  expect(store.importSnapshot(MOODLE_SNAPSHOT, MOODLE).courses).toEqual([]);
  expect(store.importSnapshot(TISS_SNAPSHOT).courses).toEqual([]);
});

it("renames a course and keeps the student's settings", () => {
  const store = createStore(TISS_SNAPSHOT);
  Object.assign(store.courses[0], { color: 'pink', hidden: true });

  store.importSnapshot({ ...TISS_SNAPSHOT, courses: [{ ...COURSE, title: 'Applied Ethics' }] });

  expect(store.courses).toMatchObject([
    { fields: { title: 'Applied Ethics' }, color: 'pink', hidden: true },
  ]);
});

it("replaces a feed's title when a portal lists the course", () => {
  const store = createStore(
    { courses: [{ ...COURSE, title: 'Ethics (my retake)' }], events: [EVENT] },
    FEED,
  );

  store.importSnapshot({});

  expect(store.courses).toMatchObject([{ source: 'portal', fields: { title: 'Ethics' } }]);
});

it("never writes a feed's title to a portal's course", () => {
  const snapshot = { courses: [{ ...COURSE, title: 'Ethics (my retake)' }], events: [EVENT] };

  expect(createStore({}).importSnapshot(snapshot, FEED).courses).toEqual([]);
});

it('keeps one code at two institutions apart', () => {
  const store = createStore({});

  store.importSnapshot({}, { ...TISS, institutionId: 'bregenz' });

  expect(store.courses).toHaveLength(2);
});

it('keeps courses without a code apart', () => {
  const courses = ['c1', 'c2'].map((externalId) => ({ ...COURSE, externalId, code: null }));

  expect(createStore({ courses }).courses).toHaveLength(2);
});

it('takes the later term of a repeated course', () => {
  const store = createStore({
    courses: [COURSE, { ...COURSE, externalId: 'c2', termId: '2026S' }],
  });

  expect(store.courses).toMatchObject([{ fields: { termId: '2027S' } }]);
});

it('gives eight courses from two imports eight colours', () => {
  const store = createStore({ courses: createCourses(['A', 'B', 'C']) });

  store.importSnapshot({ courses: createCourses(['D', 'E', 'F', 'G', 'H']) }, MOODLE);

  expect(new Set(store.courses.map((course) => course.color)).size).toBe(8);
});
