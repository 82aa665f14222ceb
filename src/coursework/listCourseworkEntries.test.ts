import { describe, expect, it } from 'vitest';

import { createCourseRecord, createCourseworkRecord } from '../../dev/seed/records';
import { parseJanuaryTime, resolveRecords } from '../../test/support/courseworkViews';
import { filterByCourse, groupByStatus, listCourseworkEntries } from './listCourseworkEntries';

const NOW_MS = parseJanuaryTime('12T10:42');

function createItem(id, dueTime, { courseId = null, ...properties } = {}) {
  const dueAt = dueTime && parseJanuaryTime(dueTime);
  return createCourseworkRecord('user', { dueAt, courseId }, { id, ...properties });
}

const resolveItems = (...coursework) => resolveRecords({ coursework }).coursework;
const listIds = (entries) => entries.map(({ id }) => id);

describe('deadline groups', () => {
  it.each([
    ['12T10:42', 'overdue'],
    ['12T23:59', 'today'],
    ['13T00:00', 'week'],
    ['19T10:42', 'week'],
    ['19T10:43', 'later'],
    [null, 'undated'],
  ])('puts a deadline at %s under %s', (dueTime, expectedGroup) => {
    const items = resolveItems(createItem('item', dueTime));
    expect(listCourseworkEntries(items, NOW_MS, 'Europe/Vienna')[0].id).toBe(expectedGroup);
  });

  it("ends today at the university's midnight", () => {
    const items = resolveItems(createItem('item', '13T06:59'));
    expect(listCourseworkEntries(items, NOW_MS, 'America/Chicago')[0].id).toBe('today');
  });

  it('orders groups and items by deadline', () => {
    const items = resolveItems(
      createItem('c', null),
      createItem('b', '15T09:00'),
      createItem('a', '14T09:00'),
    );
    expect(listCourseworkEntries(items, NOW_MS, 'Europe/Vienna')).toEqual([
      { type: 'header', id: 'week', itemCount: 2 },
      { type: 'item', id: 'a', isFirst: true, isLast: false },
      { type: 'item', id: 'b', isFirst: false, isLast: true },
      { type: 'header', id: 'undated', itemCount: 1 },
      { type: 'item', id: 'c', isFirst: true, isLast: true },
    ]);
  });
});

describe('status filter', () => {
  const items = resolveItems(
    createItem('late', '10T09:00'),
    createItem('upcoming', '14T09:00'),
    createItem('doneEarlier', '08T09:00', { done: true }),
    createItem('doneLater', '11T09:00', { done: true }),
    createItem('deleted', '14T09:00', { deleted: true }),
  );

  it.each([
    ['open', ['late', 'upcoming']],
    ['overdue', ['late']],
    ['done', ['doneLater', 'doneEarlier']],
  ])('lists the %s items', (status, expectedIds) => {
    expect(listIds(groupByStatus(items, NOW_MS)[status])).toEqual(expectedIds);
  });
});

describe('course filter', () => {
  const { coursework, courses } = resolveRecords({
    courses: [
      createCourseRecord('user', {}, { id: 'algebra' }),
      createCourseRecord('user', {}, { id: 'unused' }),
      createCourseRecord('user', {}, { id: 'hidden', hidden: true }),
    ],
    coursework: [
      createItem('inAlgebra', '14T09:00', { courseId: 'algebra' }),
      createItem('inHidden', '15T09:00', { courseId: 'hidden' }),
      createItem('withoutCourse', '16T09:00'),
    ],
  });

  it('keeps the items of the selected course', () => {
    expect(listIds(filterByCourse(coursework, courses, 'algebra').items)).toEqual(['inAlgebra']);
  });

  it('offers only visible courses that have coursework', () => {
    expect(listIds(filterByCourse(coursework, courses, null).courses)).toEqual(['algebra']);
  });

  it('shows all visible items when the selected course was hidden', () => {
    expect(listIds(filterByCourse(coursework, courses, 'hidden').items)).toEqual([
      'inAlgebra',
      'withoutCourse',
    ]);
  });
});
