import { expect, it } from 'vitest';

import { institutionSchema } from '@belfry/core/model/institution';
import { getOffsetMs } from '@belfry/core/time/wallTime';

import institutions from './institutions.json';

const portals = institutions.flatMap((institution) => institution.portals);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('matches the institution schema', () => {
  expect(institutionSchema.array().parse(institutions)).toEqual(institutions);
});

it('has unique ids', () => {
  expect(listDuplicates(institutions.map(({ id }) => id))).toEqual([]);
});

it('has ids that are lower-case slugs', () => {
  for (const { id } of institutions) expect(id).toMatch(/^[a-z0-9]+(-[a-z0-9]+)*$/);
});

it('has known time zones', () => {
  for (const { id, timeZone } of institutions) expect(getOffsetMs(0, timeZone), id).not.toBeNaN();
});

it('has HTTPS base URLs without a query or trailing slash', () => {
  for (const { baseUrl } of portals) expect(baseUrl).toMatch(/^https:\/\/[^\s?#]*[^\s?#/]$/);
});

it('has at most one portal of each kind per institution', () => {
  for (const institution of institutions) {
    expect(listDuplicates(institution.portals.map(({ kind }) => kind)), institution.id).toEqual([]);
  }
});

it("links only to an institution's own portals", () => {
  for (const institution of institutions) {
    const origins = institution.portals.map(({ baseUrl }) => new URL(baseUrl).origin);
    const urls = [institution.portalUrl, ...institution.serviceLinks.map(({ url }) => url)];
    for (const url of urls) expect(origins).toContain(new URL(url).origin);
  }
});

it.each([
  ['timetable', ['tiss', 'banner', 'moodle', 'canvas']],
  ['coursework', ['moodle', 'canvas']],
  ['registration', ['tiss', 'banner']],
])('supports %s only with a portal among %j', (capability, kinds) => {
  const unsupported = institutions.filter(
    (institution) =>
      institution.connectorSupports[capability] &&
      !institution.portals.some(({ kind }) => kinds.includes(kind)),
  );

  expect(unsupported).toEqual([]);
});
