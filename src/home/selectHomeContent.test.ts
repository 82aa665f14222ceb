import { describe, expect, it } from 'vitest';

import {
  createCalendarData,
  createCalendarEvent,
  getJanuaryTimes,
  TERM_BREAK,
} from '../../test/support/calendarData';
import { selectHomeContent } from './selectHomeContent';

const NOW_MS = Date.parse('2027-01-12T10:42+01:00');

const past = createCalendarEvent(getJanuaryTimes(12, '08:00', '09:00'));
const current = createCalendarEvent(getJanuaryTimes(12, '10:15', '11:45'));
const afternoon = createCalendarEvent(getJanuaryTimes(12, '13:00', '14:00'));
const tomorrow = createCalendarEvent(getJanuaryTimes(13, '09:00', '10:00'));
const distant = createCalendarEvent(getJanuaryTimes(29, '09:00', '10:00'));

function selectContent(events, properties) {
  return selectHomeContent(createCalendarData(events, properties), NOW_MS);
}

function markChanged(event, detectedAt) {
  const change = { kind: 'room', previousRoom: 'HS 2', previousStartsAt: event.startsAt };
  return { ...event, change: { ...change, detectedAt: Date.parse(detectedAt) } };
}

describe('selectHomeContent', () => {
  it('lists the next three events, starting with the one in progress', () => {
    const { nextEvents } = selectContent([past, current, afternoon, tomorrow, distant]);

    expect(nextEvents).toEqual([current, afternoon, tomorrow]);
  });

  it('lists a term break in addition to three classes', () => {
    expect(selectContent([TERM_BREAK, current, afternoon, tomorrow])).toMatchObject({
      nextEvents: [current, afternoon, tomorrow],
      allDayEvents: [TERM_BREAK],
    });
  });

  it('does not count down to a cancelled class', () => {
    expect(selectContent([{ ...current, cancelled: true }, afternoon]).featuredEvent).toBe(
      afternoon,
    );
  });

  it('does not count down to a cancelled exam', () => {
    const exam = { ...distant, kind: 'exam' };

    expect(selectContent([{ ...tomorrow, kind: 'exam', cancelled: true }, exam]).nextExam).toBe(
      exam,
    );
  });

  it('features tomorrow’s first class once today’s are over', () => {
    expect(selectContent([past, tomorrow]).featuredEvent).toBe(tomorrow);
  });

  it('features nothing on a free day', () => {
    expect(selectContent([tomorrow])).toMatchObject({ isFreeDay: true, featuredEvent: undefined });
  });

  it('lists the open deadlines within 7 days', () => {
    const coursework = [
      { id: 'done', done: true, change: null, dueAt: Date.parse('2027-01-13') },
      { id: 'open', done: false, change: null, dueAt: Date.parse('2027-01-19') },
      { id: 'later', done: false, change: null, dueAt: Date.parse('2027-01-20') },
    ];

    expect(selectContent([], { coursework }).deadlines).toMatchObject([{ id: 'open' }]);
  });

  it('lists a changed deadline as a change only when it is not among those due soon', () => {
    const change = { kind: 'new', detectedAt: NOW_MS };
    const coursework = [
      { id: 'soon', done: false, change, dueAt: Date.parse('2027-01-19') },
      { id: 'later', done: false, change, dueAt: Date.parse('2027-01-20') },
    ];

    expect(selectContent([], { coursework }).changedDeadlines).toMatchObject([{ id: 'later' }]);
  });

  it.each([
    ['a new change of a distant event', markChanged(distant, '2027-01-12'), 1],
    ['an old change of a near event', markChanged(tomorrow, '2027-01-01'), 1],
    ['no old change of a distant event', markChanged(distant, '2027-01-01'), 0],
    ['no change of a past event', markChanged(past, '2027-01-12'), 0],
  ])('lists %s', (_description, event, expectedCount) => {
    expect(selectContent([event]).changedEvents).toHaveLength(expectedCount);
  });
});
