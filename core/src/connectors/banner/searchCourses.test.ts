import { expect } from 'vitest';

import { it } from '../../../../dev/simulators/banner/testFixtures';
import { searchCourses, selectSearchTerms } from './searchCourses';

async function searchCodes(context, query) {
  return (await searchCourses(context, query)).map((course) => course.code);
}

it.for([
  'geol 210',
  'GEOL210',
  '  Geol\u00a0 210 ',
  'geol-210',
  'GEOL 210-001',
  'geology 210',
  'geol 2',
  'Rocks & Rivers',
  'rocks and rivers',
  'rivers',
])('finds GEOL 210 by "%s"', async (query, { context }) => {
  expect(await searchCodes(context, query)).toEqual(['GEOL 210']);
});

it('lists a subject with the newest term first', async ({ context }) => {
  expect(await searchCodes(context, 'math')).toEqual(['MATH 310', 'MATH 221']);
});

it("finds a title typed with a phone's apostrophe", async ({ context }) => {
  expect(await searchCourses(context, 'writers’ workshop')).toMatchObject([
    { externalId: '202730:ENGL:305', title: "Writers' Workshop" },
  ]);
});

it.for(['', ' ', '&', 'geol 999', 'astronomy'])(
  'finds nothing for "%s"',
  async (query, { context }) => {
    expect(await searchCodes(context, query)).toEqual([]);
  },
);

it('reads every page when the portal ignores the title filter', async ({ banner, context }) => {
  Object.assign(banner.settings, { ignoresTitleFilter: true, maxPageSize: 5 });

  expect(await searchCodes(context, 'jazz')).toEqual(['MUS 120']);
});

it("never sends the student's session cookie", async ({ banner, context }) => {
  const { value } = context.client.getCookies().find(({ name }) => name === 'JSESSIONID');

  await searchCodes(context, 'jazz');

  expect(banner.requests.map(({ cookies }) => cookies.get('JSESSIONID'))).not.toContain(value);
});

it("uses the student's session where guests have no catalogue", async ({ banner, context }) => {
  banner.settings.hasGuestCatalogue = false;

  expect(await searchCodes(context, 'jazz')).toEqual(['MUS 120']);
});

it('searches a shared installation', async ({ banner, context }) => {
  banner.settings.mepCode = 'MAIN';
  const portal = { ...banner.portal, options: { mepCode: 'MAIN' } };

  expect(await searchCodes({ ...context, portal }, 'jazz')).toEqual(['MUS 120']);
});

it('searches an upcoming view-only term and skips a past one', () => {
  const terms = [
    { code: '202730', description: 'Fall 2027 (View Only)' },
    { code: '202720', description: 'Spring 2027' },
    { code: '202710', description: 'Fall 2026 (View Only)' },
  ];

  expect(selectSearchTerms(terms)).toEqual(['202730', '202720']);
});
