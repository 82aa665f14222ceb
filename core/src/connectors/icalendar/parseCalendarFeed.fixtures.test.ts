import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const fixtureNames = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.ics'))
  .map((fileName) => path.basename(fileName, '.ics'));

const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');

describe.each([
  ['UTC', 0],
  ['Pacific/Auckland', 13],
])('with the process in %s', (processTimeZone, expectedHour) => {
  let parseCalendarFeed;

  beforeAll(async () => {
    vi.stubEnv('TZ', processTimeZone);
    // A new module instance has no offsets cached under the previous zone.
    vi.resetModules();
    ({ parseCalendarFeed } = await import('./parseCalendarFeed'));
  });
  afterAll(() => vi.unstubAllEnvs());

  it('has that local time', () => {
    expect(new Date('2027-01-01T00:00:00Z').getHours()).toBe(expectedHour);
  });

  it.each(fixtureNames)('parses %s', (name) => {
    const { timeZone, rangeStart, rangeEnd, events, error } = JSON.parse(
      readFixture(`${name}.expected.json`),
    );

    const result = parseCalendarFeed(readFixture(`${name}.ics`), {
      timeZone,
      rangeStart: new Date(rangeStart),
      rangeEnd: new Date(rangeEnd),
    });

    expect(result).toMatchObject(
      error ? { ok: false, error } : { ok: true, isComplete: true, events },
    );
  });
});
