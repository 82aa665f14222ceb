import { expect, it } from 'vitest';

import { isCurrentCourse } from './courses';

const NOW_MS = Date.parse('2027-01-08');
const OLD_COURSE = {
  id: 2,
  startdate: Date.parse('2024-10-01'),
  enddate: Date.parse('2025-02-01'),
};

it('omits a course that ended before the previous semester', () => {
  expect(isCurrentCourse(OLD_COURSE, [], NOW_MS)).toBe(false);
});

it('omits an old course without an end date', () => {
  expect(isCurrentCourse({ ...OLD_COURSE, enddate: 0 }, [], NOW_MS)).toBe(false);
});

it('keeps a course with old dates that has a current event', () => {
  expect(isCurrentCourse(OLD_COURSE, [{ course: { id: 2 } }], NOW_MS)).toBe(true);
});

it('keeps a course without dates', () => {
  expect(isCurrentCourse({ id: 2, startdate: 0, enddate: 0 }, [], NOW_MS)).toBe(true);
});
