import type { Language } from '@belfry/core/model/primitives';

/** date-fns patterns. */
const ENGLISH_PATTERNS = {
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayInitial: 'EEEEE',
  weekdayWithDay: 'EEEE d',
  day: 'd',
  isoWeek: 'I',
  month: 'LLLL',
  year: 'yyyy',
  long: 'd MMMM',
  longWithWeekday: 'EEEE d MMMM',
  short: 'd MMM',
  shortWithWeekday: 'EEE d MMM',
  shortWithYear: 'd MMM yyyy',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const US_PATTERNS = {
  ...ENGLISH_PATTERNS,
  long: 'MMMM d',
  longWithWeekday: 'EEEE, MMMM d',
  short: 'MMM d',
  shortWithWeekday: 'EEE, MMM d',
  shortWithYear: 'MMM d, yyyy',
};

const GERMAN_PATTERNS = {
  ...ENGLISH_PATTERNS,
  weekdayShort: 'EEEEEE',
  weekdayWithDay: 'EEEEEE, d.',
  long: 'd. MMMM',
  longWithWeekday: 'EEEE, d. MMMM',
  short: 'd. MMM',
  shortWithWeekday: 'EEE, d. MMM',
  shortWithYear: 'd. MMM yyyy',
};

export function getDatePatterns(
  language: Language,
  regionCode: string | null,
): Record<DateStyle, string> {
  if (language === 'de') return GERMAN_PATTERNS;
  return regionCode === 'US' ? US_PATTERNS : ENGLISH_PATTERNS;
}
