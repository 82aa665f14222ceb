/** Run `npx tsx scripts/generateHolidays.ts` after adding an institution in a new country. */
import { writeFileSync } from 'node:fs';

import { DAY_MS } from '@belfry/core/time/durations';
import { addLocalDays, type LocalDate } from '@belfry/core/time/localDate';
import Holidays, { type HolidaysTypes } from 'date-holidays';

import type { Holiday } from '../src/calendar/holidays/holidays';
import institutions from './institutions/institutions.json';

const OUTPUT_FILE = 'src/calendar/holidays/generated/holidays.json';
const YEARS = [2026, 2027, 2028, 2029, 2030];
const CREDIT =
  'Nationwide public holidays, extracted from date-holidays by commenthol and contributors ' +
  '(https://github.com/commenthol/date-holidays). Licence: CC BY-SA 4.0 ' +
  '(https://creativecommons.org/licenses/by-sa/4.0/).';

/**
 * The countries that date-holidays lacks, in its rule syntax. Lebanon's days are those listed in
 * https://github.com/vacanza/holidays, without the ones that always fall on a Sunday.
 */
const ADDED_RULES: Record<string, Record<string, string>> = {
  LB: {
    '01-01': 'New Year’s Day',
    '01-06': 'Armenian Orthodox Christmas',
    '02-09': 'Saint Maron’s Day',
    '03-25': 'Annunciation',
    'easter -2': 'Good Friday',
    'orthodox -2': 'Orthodox Good Friday',
    '05-01': 'Labour Day',
    '08-15': 'Assumption',
    '11-22': 'Independence Day',
    '12-25': 'Christmas Day',
    '1 Muharram': 'Islamic New Year',
    '10 Muharram': 'Ashura',
    '12 Rabi al-awwal': 'Prophet’s Birthday',
    '1 Shawwal P2D': 'Eid al-Fitr',
    '10 Dhu al-Hijjah P2D': 'Eid al-Adha',
  },
};

/** A holiday such as Eid lasts several days. */
function listDates({ date, start, end }: HolidaysTypes.Holiday): LocalDate[] {
  const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(date.slice(0, 10), index));
}

function listCountryHolidays(countryCode: string): Holiday[] {
  const source = new Holidays(countryCode, { types: ['public'] });
  for (const [rule, name] of Object.entries(ADDED_RULES[countryCode] ?? {})) {
    source.setHoliday(rule, { name, type: 'public' });
  }
  const localEntries = YEARS.flatMap((year) => source.getHolidays(year));
  const englishEntries = YEARS.flatMap((year) => source.getHolidays(year, 'en'));
  const holidaysByName = new Map<string, Holiday>();
  localEntries.forEach((entry, index) => {
    const localName = entry.name;
    const name = englishEntries[index]?.name ?? localName;
    const dates = new Set([...(holidaysByName.get(localName)?.dates ?? []), ...listDates(entry)]);
    holidaysByName.set(localName, { name, localName, dates: [...dates] });
  });
  if (holidaysByName.size === 0)
    throw new Error(`date-holidays lacks ${countryCode}: add it to ADDED_RULES`);
  return [...holidaysByName.values()];
}

const countryCodes = [...new Set(institutions.map(({ countryCode }) => countryCode))].sort();
const countries = Object.fromEntries(countryCodes.map((code) => [code, listCountryHolidays(code)]));
writeFileSync(OUTPUT_FILE, `${JSON.stringify({ credit: CREDIT, countries })}\n`);
