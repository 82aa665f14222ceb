import { expect, it } from 'vitest';

import { classifyCourseEvent } from './courseEvents';

it.each([
  ['Lecture: Graphs & Trees', 'class', 'lecture'],
  ['Übung 3', 'class', 'tutorial'],
  ['Final exam', 'exam', null],
  ['Nachklausur', 'exam', null],
  ['Midterm review', 'other', null],
  ['Worked examples', 'other', null],
])('classifies the course event "%s"', (title, kind, format) => {
  expect(classifyCourseEvent(title, '2')).toEqual({ kind, format });
});

it('does not classify a personal event as a class', () => {
  expect(classifyCourseEvent('Buy a lab coat', null).kind).toBe('other');
});
