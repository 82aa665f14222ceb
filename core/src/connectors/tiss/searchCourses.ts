import { parse } from 'node-html-parser';
import { z } from 'zod';

import type { CatalogueCourse } from '../../model/catalogue';
import { parsePortalJson } from '../parsePortalData';
import type { PortalContext } from '../portalContext';
import { toCourseExternalId } from './externalIds';
import { requestPage } from './facesRequests';
import { getText } from './html';
import { readBody, readSignedInPage } from './responses';

export const FAVORITES_PATH = '/education/favorites.xhtml';

const SEARCH_PATH = '/api/search/course/v1.0/quickSearch';
const MAX_SEARCH_RESULT_COUNT = 50;
const SEARCH_TITLE_PATTERN = /^\w{3}\.\w{3} [A-Z]{2} (.+), \d{4}[WS]$/;

const searchResponseSchema = z.object({
  results: z.array(z.object({ title: z.string(), detail_url: z.string() })),
});

interface CourseLink {
  url: string;
  title: string;
}

/** A course can be linked several times, also by an icon without text. */
function toCourses(links: CourseLink[]): CatalogueCourse[] {
  const courses = new Map<string, CatalogueCourse>();
  for (const { url, title } of links) {
    const courseNumber = /[?&]courseNr=(\w{6})/.exec(url)?.[1];
    const semester = /[?&]semester=(\d{4}[WS])/.exec(url)?.[1];
    if (!courseNumber || !semester || !title) continue;
    const code = `${courseNumber.slice(0, 3)}.${courseNumber.slice(3)}`;
    const externalId = toCourseExternalId(code, semester);
    if (courses.has(externalId)) continue;
    courses.set(externalId, { externalId, code, title, termName: semester });
  }
  return [...courses.values()];
}

function parseFavorites(html: string): CatalogueCourse[] {
  const anchors = parse(html).querySelectorAll('a[href*="educationDetails.xhtml"]');
  return toCourses(
    anchors.map((anchor) => ({ url: anchor.getAttribute('href') ?? '', title: getText(anchor) })),
  );
}

function parseSearchResults(json: string): CatalogueCourse[] {
  return toCourses(
    parsePortalJson(searchResponseSchema, json).results.map((result) => ({
      url: result.detail_url,
      title: result.title.replace(SEARCH_TITLE_PATTERN, '$1'),
    })),
  );
}

export async function fetchFavoritesPage(context: PortalContext): Promise<string> {
  return readSignedInPage(await requestPage(context, FAVORITES_PATH));
}

export async function searchCourses(
  context: PortalContext,
  query: string,
): Promise<CatalogueCourse[]> {
  const searchTerm = query.trim();
  if (searchTerm === '') return parseFavorites(await fetchFavoritesPage(context));
  const parameters = new URLSearchParams({
    searchterm: searchTerm,
    count: String(MAX_SEARCH_RESULT_COUNT),
    offset: '0',
    locale: context.language,
  });
  const url = `${context.portal.baseUrl}${SEARCH_PATH}?${parameters.toString()}`;
  return parseSearchResults(readBody(await context.client.send({ url })));
}
