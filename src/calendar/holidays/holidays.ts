import type { Language } from '@belfry/core/model/primitives';
import type { LocalDate } from '@belfry/core/time/localDate';

import holidayData from './generated/holidays.json';

export interface Holiday {
  /** In English. */
  name: string;
  localName: string;
  dates: LocalDate[];
}

const HOLIDAYS_BY_COUNTRY: Record<string, Holiday[]> = holidayData.countries;

export function listHolidays(countryCode: string | null, date: LocalDate): Holiday[] {
  const holidays = HOLIDAYS_BY_COUNTRY[countryCode ?? ''] ?? [];
  return holidays.filter(({ dates }) => dates.includes(date));
}

export function getHolidayName(holiday: Holiday, language: Language): string {
  return language === 'en' ? holiday.name : holiday.localName;
}
