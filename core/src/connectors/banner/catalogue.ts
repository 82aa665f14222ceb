import type { CatalogueCourse } from '../../model/catalogue';
import { MAX_PAGE_COUNT } from '../../model/limits';
import { PortalError } from '../../portal/PortalError';
import type { PortalContext } from '../portalContext';
import { formatCourseId, getCourseCode } from './externalIds';
import { fetchJson, fetchPage, postForm, type Fields } from './requests';
import { codeListSchema, searchResultsSchema, type CodeList, type Section } from './schemas';

const PAGE_SIZE = '500';
const SEARCH_ENTRY = { path: 'term/termSelection', query: { mode: 'search' } };

/**
 * Returns the context for catalogue requests. It is a guest's, because any HTTP 500 ends a session,
 * unless the installation shows its catalogue only after sign-in.
 */
export async function openCatalogue(student: PortalContext): Promise<PortalContext> {
  const guest = { ...student, client: student.client.createGuestClient(), sessionValues: {} };
  try {
    await fetchPage(guest, SEARCH_ENTRY);
    return guest;
  } catch (error) {
    if (!(error instanceof PortalError && error.failure === 'session_expired')) throw error;
    await fetchPage(student, SEARCH_ENTRY);
    return student;
  }
}

/** A request without `offset` or `max` causes an HTTP 500. */
function fetchCodeList(catalogue: PortalContext, path: string, query: Fields): Promise<CodeList> {
  return fetchJson(
    catalogue,
    { path, query: { searchTerm: '', offset: '1', max: PAGE_SIZE, ...query } },
    codeListSchema,
  );
}

/** Newest first. */
export function fetchTerms(catalogue: PortalContext): Promise<CodeList> {
  return fetchCodeList(catalogue, 'classSearch/getTerms', { max: '20' });
}

export function fetchSubjects(catalogue: PortalContext, term: string): Promise<CodeList> {
  return fetchCodeList(catalogue, 'classSearch/get_subject', { term });
}

/**
 * Null when the session has lost `term`, which is no proof that nothing matches. Installations ignore
 * some filters, so the caller checks the sections again.
 */
export async function fetchSections(
  catalogue: PortalContext,
  term: string,
  filters: Fields,
): Promise<Section[] | null> {
  await postForm(catalogue, { path: 'term/search', query: { mode: 'search' } }, { term });
  // Without the reset, Banner repeats the session's previous result.
  await postForm(catalogue, { path: 'classSearch/resetDataForm' }, {});
  const sections: Section[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const query = {
      ...filters,
      txt_term: term,
      pageOffset: String(sections.length),
      pageMaxSize: PAGE_SIZE,
      sortColumn: 'subjectDescription',
      sortDirection: 'asc',
    };
    const page = await fetchJson(
      catalogue,
      { path: 'searchResults/searchResults', query },
      searchResultsSchema,
    );
    if (page.data === null) return null;
    sections.push(...page.data);
    if (page.data.length === 0 || sections.length >= page.totalCount) {
      return sections.filter((section) => section.term === term);
    }
  }
  throw new PortalError('too_many_pages', `Search in term ${term} exceeds ${MAX_PAGE_COUNT} pages`);
}

export function toCatalogueCourse(section: Section): CatalogueCourse {
  return {
    externalId: formatCourseId(section),
    code: getCourseCode(section),
    title: section.courseTitle,
    termName: section.termDesc,
  };
}
