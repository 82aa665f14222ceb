import { addLocalDays } from '@belfry/core/time/localDate';
import { describe, expect, it } from 'vitest';

import institutions from '../../../scripts/institutions/institutions.json';
import { listHolidays } from './holidays';

describe('listHolidays', () => {
  it('gives the English and the local name', () => {
    expect(listHolidays('AT', '2027-01-06')).toMatchObject([
      { name: 'Epiphany', localName: 'Heilige Drei Könige' },
    ]);
  });

  it('has a movable holiday on its date in 2030', () => {
    expect(listHolidays('US', '2030-11-28')).toMatchObject([{ name: 'Thanksgiving Day' }]);
  });

  it('has none for a country that is not bundled', () => {
    expect(listHolidays('ZZ', '2027-01-01')).toEqual([]);
  });

  it('covers 2030 for the country of every listed institution', () => {
    const dates = Array.from({ length: 365 }, (_, index) => addLocalDays('2030-01-01', index));

    const uncoveredInstitutions = institutions.filter(({ countryCode }) =>
      dates.every((date) => listHolidays(countryCode, date).length === 0),
    );

    expect(uncoveredInstitutions).toEqual([]);
  });
});
