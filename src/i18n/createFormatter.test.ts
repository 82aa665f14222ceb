import { describe, expect, it } from 'vitest';

import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const NOW_MS = Date.parse('2027-01-12T22:30Z');
const AUSTRIAN_LOCALE = {
  regionCode: 'AT',
  timeZone: 'Europe/Vienna',
  uses24HourClock: true,
  firstWeekday: 1,
};

function createViennaFormatter(locale = {}, language = 'en') {
  const deviceLocale = { ...AUSTRIAN_LOCALE, ...locale };
  return createFormatter(createI18n(language).t, {
    language,
    timeZone: 'Europe/Vienna',
    deviceLocale,
  });
}

describe('createFormatter', () => {
  it('formats times in its own zone, whatever the phone’s', () => {
    expect(createViennaFormatter({ timeZone: 'Asia/Tokyo' }).formatTime(NOW_MS)).toBe('23:30');
  });

  it('follows the phone’s 12-hour clock', () => {
    expect(createViennaFormatter({ uses24HourClock: false }).formatTime(NOW_MS)).toBe('11:30 PM');
  });

  it.each([
    ['en', 'AT', 'Tuesday 12 January'],
    ['en', 'US', 'Tuesday, January 12'],
    ['de', 'AT', 'Dienstag, 12. Januar'],
  ])('writes a date in %s for %s as %s', (language, regionCode, expected) => {
    const { formatDate } = createViennaFormatter({ regionCode }, language);

    expect(formatDate('2027-01-12', 'longWithWeekday')).toBe(expected);
  });

  it('starts tomorrow at the midnight of its zone', () => {
    const epochMs = Date.parse('2027-01-12T23:00Z');

    expect(createViennaFormatter().formatRelativeDay(epochMs, NOW_MS)).toBe('Tomorrow');
  });

  it.each([
    [1, 'Week 1'],
    [0, 'Week 2'],
  ])('with first weekday %i puts Sunday 10 January in %s', (firstWeekday, expected) => {
    expect(createViennaFormatter({ firstWeekday }).formatWeek('2027-01-10')).toBe(expected);
  });

  it.each([
    ['Europe/Vienna', 'en', 'Vienna time'],
    ['Europe/Vienna', 'de', 'Ortszeit Wien'],
    ['America/Sao_Paulo', 'en', 'São Paulo time'],
    ['America/Los_Angeles', 'de', 'Ortszeit Los Angeles'],
  ])('names the zone %s in %s as %s', (timeZone, language, expected) => {
    const settings = { language, timeZone, deviceLocale: AUSTRIAN_LOCALE };

    expect(createFormatter(createI18n(language).t, settings).formatZoneName()).toBe(expected);
  });

  it('finds no difference from another zone with the same clock', () => {
    const { differsFromPhoneZone } = createViennaFormatter({ timeZone: 'Europe/Berlin' });

    expect(differsFromPhoneZone(NOW_MS)).toBe(false);
  });
});
