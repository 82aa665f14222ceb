import { describe, expect, it } from 'vitest';

import { getDefaultRunTime, parseRunTime, toRunTime } from './runTime';

const ZONE = 'Europe/Vienna';

function parseTime(date, time, occurrenceIndex = null) {
  const [hours, minutes, seconds] = time.split(':');
  return parseRunTime({ date, hours, minutes, seconds, occurrenceIndex }, ZONE);
}

describe('parseRunTime', () => {
  it('reads the time to the second in the given zone', () => {
    expect(parseTime('2027-01-13', '08:00:05').runAt).toBe(Date.parse('2027-01-13T07:00:05Z'));
  });

  it('accepts parts without a leading zero', () => {
    expect(parseTime('2027-01-13', '8:0:5').runAt).toBe(Date.parse('2027-01-13T07:00:05Z'));
  });

  it.each(['24:00:00', '08:60:00', '08:00:60', '08::00'])('rejects %s', (time) => {
    expect(parseTime('2027-01-13', time)).toEqual({ ok: false, error: 'invalid_time' });
  });

  it('rejects a time that daylight saving skips', () => {
    expect(parseTime('2027-03-28', '02:30:00')).toEqual({ ok: false, error: 'skipped_time' });
  });

  it('requires a choice for a time that daylight saving repeats', () => {
    expect(parseTime('2027-10-31', '02:30:00')).toEqual({ ok: false, error: 'repeated_time' });
  });

  it.each([
    [0, '2027-10-31T00:30:00Z'],
    [1, '2027-10-31T01:30:00Z'],
  ])('resolves occurrence %i of a repeated time to %s', (occurrenceIndex, expected) => {
    expect(parseTime('2027-10-31', '02:30:00', occurrenceIndex).runAt).toBe(Date.parse(expected));
  });

  it('ignores the chosen occurrence once the time is no longer repeated', () => {
    expect(parseTime('2027-10-31', '08:00:00', 1).runAt).toBe(Date.parse('2027-10-31T07:00:00Z'));
  });
});

it('toRunTime keeps the occurrence of a repeated time', () => {
  expect(toRunTime(Date.parse('2027-10-31T01:30:15Z'), ZONE)).toEqual({
    date: '2027-10-31',
    hours: '02',
    minutes: '30',
    seconds: '15',
    occurrenceIndex: 1,
  });
});

it('getDefaultRunTime is on the next day of the given zone', () => {
  expect(getDefaultRunTime(Date.parse('2027-01-12T23:30:00Z'), ZONE).date).toBe('2027-01-14');
});
