import { expect, it } from 'vitest';

import { createHtmlResponse } from '../../../../dev/simulators/http';
import { startTissTest } from '../../../../dev/simulators/tiss/startTissTest';
import { searchCourses } from './searchCourses';

it("lists the student's own courses for an empty query", async () => {
  const { context } = await startTissTest();

  expect(await searchCourses(context, ' ')).toHaveLength(6);
});

it('reads favourites in either parameter order, and skips icon links', async () => {
  const { simulator, context } = await startTissTest();
  const response = createHtmlResponse(`<a class="toolLogout">Logout</a>
    <a href="/course/educationDetails.xhtml?courseNr=023A45&amp;semester=2027S"><img></a>
    <a href="/course/educationDetails.xhtml?courseNr=023A45&amp;semester=2027S">Logik</a>
    <a href="/course/educationDetails.xhtml?semester=2026W&amp;courseNr=104218">Algebra</a>`);
  simulator.faults.push({ matchesRequest: () => true, response });

  expect(await searchCourses(context, '')).toEqual([
    { externalId: '023A45/2027S', code: '023.A45', title: 'Logik', termName: '2027S' },
    { externalId: '104218/2026W', code: '104.218', title: 'Algebra', termName: '2026W' },
  ]);
});

it('searches all courses without a session', async () => {
  const { createContext } = await startTissTest();

  expect(await searchCourses(createContext([]), 'machine')).toMatchObject([
    { code: '184.702', title: 'Machine Learning' },
  ]);
});

it('rejects a search response that is not JSON', async () => {
  const { simulator, context } = await startTissTest();
  simulator.faults.push({ matchesRequest: () => true, response: createHtmlResponse('<p></p>') });

  await expect(searchCourses(context, 'data')).rejects.toMatchObject({ failure: 'unrecognized' });
});
