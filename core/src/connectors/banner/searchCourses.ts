import type { CatalogueCourse } from '../../model/catalogue';
import { matchesSearch } from '../../text/matchesSearch';
import type { PortalContext } from '../portalContext';
import {
  fetchSections,
  fetchSubjects,
  fetchTerms,
  openCatalogue,
  toCatalogueCourse,
} from './catalogue';
import { getCourseCode } from './externalIds';
import type { CodeList, Section } from './schemas';

const MAX_TERM_COUNT = 10;

/** Past terms are "View Only", and an upcoming term can be too until its registration starts. */
export function selectSearchTerms(terms: CodeList): string[] {
  const isOpen = (term: CodeList[number]): boolean => !/\(view only\)/i.test(term.description);
  const upcomingIndex = Math.max(terms.findIndex(isOpen) - 1, 0);
  return terms
    .filter((term, index) => index === upcomingIndex || isOpen(term))
    .slice(0, MAX_TERM_COUNT)
    .map((term) => term.code);
}

/** Reads `query` as a subject's code or name, then optionally the start of a course number. */
async function searchByCode(
  catalogue: PortalContext,
  term: string,
  query: string,
): Promise<Section[]> {
  const [, prefix = '', courseNumber = ''] = /^(\D*)(\w*)/.exec(query.toUpperCase()) ?? [];
  const subjectName = prefix.replace(/[\s.:–-]+$/, '');
  const subject = (await fetchSubjects(catalogue, term)).find(
    ({ code, description }) => code === subjectName || description.toUpperCase() === subjectName,
  );
  if (subject === undefined) return [];
  const sections = await fetchSections(catalogue, term, { txt_subject: subject.code });
  return (sections ?? []).filter(
    (section) => section.subject === subject.code && section.courseNumber.startsWith(courseNumber),
  );
}

/** Banner matches one substring, so it gets the longest word, and the others are matched here. */
async function searchByTitle(
  catalogue: PortalContext,
  term: string,
  query: string,
): Promise<Section[]> {
  const words = query.split(/[\s&,:'’]+/).filter((word) => word.toLowerCase() !== 'and');
  const [longestWord] = words.sort((first, second) => second.length - first.length);
  if (!longestWord) return [];
  const sections = await fetchSections(catalogue, term, { txt_courseTitle: longestWord });
  return (sections ?? []).filter((section) =>
    matchesSearch(`${getCourseCode(section)} ${section.courseTitle}`, words.join(' ')),
  );
}

async function searchTerm(
  catalogue: PortalContext,
  term: string,
  query: string,
): Promise<Section[]> {
  const sections = await searchByCode(catalogue, term, query);
  const isCourseCode = sections.length > 0 && /\d/.test(query);
  return isCourseCode ? sections : [...sections, ...(await searchByTitle(catalogue, term, query))];
}

/** An empty query finds nothing: Banner lists only the courses in which a student already has a seat. */
export async function searchCourses(
  context: PortalContext,
  query: string,
): Promise<CatalogueCourse[]> {
  const normalizedQuery = query.trim().replace(/\s+/g, ' ');
  if (normalizedQuery === '') return [];
  const catalogue = await openCatalogue(context);
  const courses = new Map<string, CatalogueCourse>();
  for (const term of selectSearchTerms(await fetchTerms(catalogue))) {
    for (const section of await searchTerm(catalogue, term, normalizedQuery)) {
      const course = toCatalogueCourse(section);
      if (!courses.has(course.externalId)) courses.set(course.externalId, course);
    }
  }
  return [...courses.values()];
}
