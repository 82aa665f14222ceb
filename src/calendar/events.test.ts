import { describe, expect, it } from 'vitest';

import { createCourseRecord, createEventRecord } from '../../dev/seed/records';
import { selectEvents } from './events';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

function selectFromRecords(events, courses = []) {
  return selectEvents(indexById(events), indexById(courses));
}

describe('selectEvents', () => {
  it('orders by the start that the student set', () => {
    const events = [
      createEventRecord('user', { title: 'Moved', startsAt: 1 }, { overrides: { startsAt: 3 } }),
      createEventRecord('user', { title: 'Unmoved', startsAt: 2 }),
    ];

    expect(selectFromRecords(events)).toMatchObject([{ title: 'Unmoved' }, { title: 'Moved' }]);
  });

  it.each(['deleted', 'hidden'])('omits a %s event', (flag) => {
    expect(selectFromRecords([createEventRecord('user', {}, { [flag]: true })])).toEqual([]);
  });

  it('names an untitled event after its course', () => {
    const course = createCourseRecord('user', { title: 'Ethics' });
    const event = createEventRecord('user', { title: '', courseId: course.id });

    expect(selectFromRecords([event], [course])).toMatchObject([{ title: 'Ethics' }]);
  });

  it('keeps the event of a deleted course, without the course', () => {
    const course = createCourseRecord('user', {}, { deleted: true, hidden: true });
    const event = createEventRecord('user', { courseId: course.id });

    expect(selectFromRecords([event], [course])).toMatchObject([{ courseId: null }]);
  });
});
