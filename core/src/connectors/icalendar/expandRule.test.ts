import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';

import { expandRule } from './expandRule';
import { parseRecurrenceRule } from './recurrenceRule';
import { createStepBudget } from './stepBudget';

function listTimes(rule, startDate, rangeStartDate = startDate) {
  const wallRange = { startsAt: Date.parse(rangeStartDate), endsAt: Date.parse('2040-01-01') };
  return expandRule(
    parseRecurrenceRule(rule),
    Date.parse(`${startDate}T09:00Z`),
    wallRange,
    createStepBudget(),
  ).map((wallTimeMs) => new Date(wallTimeMs).toISOString().slice(0, 16));
}

const listDates = (...args) => listTimes(...args).map((time) => time.slice(0, 10));

// All but the last are examples from RFC 5545, section 3.8.5.3.
it.each([
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO', ['1997-08-05', '1997-08-10', '1997-08-19']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', ['1997-08-05', '1997-08-17', '1997-08-19']],
  ['FREQ=MONTHLY;INTERVAL=2;BYDAY=1SU,-1SU', ['1997-09-07', '1997-09-28', '1997-11-02']],
  ['FREQ=MONTHLY;BYDAY=-2MO', ['1997-09-22', '1997-10-20', '1997-11-17']],
  ['FREQ=MONTHLY;BYMONTHDAY=-3', ['1997-09-28', '1997-10-29', '1997-11-28']],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', ['1998-02-13', '1998-03-13', '1998-11-13']],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-2', ['1997-09-29', '1997-10-30', '1997-11-27']],
  ['FREQ=YEARLY;BYMONTH=6,7', ['1997-06-10', '1997-07-10', '1998-06-10']],
  ['FREQ=YEARLY;INTERVAL=3;BYYEARDAY=1,100,200', ['1997-01-01', '1997-04-10', '1997-07-19']],
  ['FREQ=YEARLY;BYDAY=20MO', ['1997-05-19', '1998-05-18', '1999-05-17']],
  ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', ['1997-05-12', '1998-05-11', '1999-05-17']],
  ['FREQ=YEARLY', ['2024-02-29', '2028-02-29', '2032-02-29']],
])('expands %s', (rule, expected) => {
  expect(listDates(`${rule};COUNT=3`, expected[0])).toEqual(expected);
});

it.each(['FREQ=DAILY;BYHOUR=10,9;BYMINUTE=0,30', 'FREQ=MINUTELY;INTERVAL=30;BYHOUR=9,10'])(
  'expands the times of %s',
  (rule) => {
    expect(listTimes(`${rule};COUNT=5`, '2027-03-01')).toEqual([
      '2027-03-01T09:00',
      '2027-03-01T09:30',
      '2027-03-01T10:00',
      '2027-03-01T10:30',
      '2027-03-02T09:00',
    ]);
  },
);

const ruleArbitrary = fc
  .tuple(
    fc.constantFrom(
      'DAILY',
      'WEEKLY',
      'WEEKLY;BYDAY=MO,WE,SU',
      'WEEKLY;BYDAY=TU,TH;WKST=SU',
      'MONTHLY',
      'YEARLY',
    ),
    fc.integer({ min: 1, max: 3 }),
  )
  .map(([frequency, interval]) => `FREQ=${frequency};INTERVAL=${interval}`);
const dateArbitrary = fc
  .date({ min: new Date('2025-01-01'), max: new Date('2027-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

it('agrees with the iterator of ical.js on common rules', () => {
  fc.assert(
    fc.property(ruleArbitrary, dateArbitrary, (rule, startDate) => {
      const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(startDate));
      const expected = Array.from({ length: 5 }, () => iterator.next().toString());

      expect(listDates(`${rule};COUNT=5`, startDate)).toEqual(expected);
    }),
    { seed: 5545, numRuns: 300 },
  );
});

it('gives the same dates when it skips the periods before the range', () => {
  fc.assert(
    fc.property(ruleArbitrary, dateArbitrary, (rule, startDate) => {
      const expected = listDates(rule, startDate).filter((date) => date >= '2036-06-15');

      expect(listDates(rule, startDate, '2036-06-15')).toEqual(expected);
    }),
    { seed: 5545 },
  );
});
