import { createJsonResponse, type SimulatorResponse } from '../http';
import { SUBJECTS } from './demoSections';
import { SERVER_ERROR } from './pages';
import { serializeSection } from './serialize';
import type { RouteContext, Routes, Section } from './state';

function listTerms({ state, parameters }: RouteContext): SimulatorResponse {
  if (!parameters.has('offset') || !parameters.has('max')) return SERVER_ERROR;
  return createJsonResponse(
    state.terms.map(({ code, description, isViewOnly }) => ({
      code,
      description: isViewOnly ? `${description} (View Only)` : description,
    })),
  );
}

function filterSections({ state, session, parameters }: RouteContext): Section[] {
  const subject = parameters.get('txt_subject');
  const courseNumber = parameters.get('txt_courseNumber');
  const title = state.settings.ignoresTitleFilter ? null : parameters.get('txt_courseTitle');
  return state.sections.filter(
    (section) =>
      section.term === session.selectedTerm &&
      (!subject || section.subject === subject) &&
      (!courseNumber || section.courseNumber === courseNumber) &&
      (!title || section.title.toLowerCase().includes(title.toLowerCase())),
  );
}

/** The session's term decides, whatever `txt_term` says. */
function searchSections(context: RouteContext): SimulatorResponse {
  const { state, session, parameters } = context;
  if (!session.selectedTerm)
    return createJsonResponse({ success: true, totalCount: 0, data: null });
  session.searchResult ??= filterSections(context);
  const pageOffset = Number(parameters.get('pageOffset'));
  const pageMaxSize = Math.min(Number(parameters.get('pageMaxSize')), state.settings.maxPageSize);
  return createJsonResponse({
    success: true,
    totalCount: session.searchResult.length,
    pageOffset,
    pageMaxSize,
    data: session.searchResult
      .slice(pageOffset, pageOffset + pageMaxSize)
      .map((section) => serializeSection(section, state.settings)),
  });
}

function resetSearch({ session }: RouteContext): SimulatorResponse {
  session.searchResult = undefined;
  return createJsonResponse(true);
}

export const CATALOGUE_ROUTES: Routes<RouteContext> = {
  '/ssb/classSearch/getTerms': listTerms,
  '/ssb/classSearch/get_subject': () =>
    createJsonResponse(
      Object.entries(SUBJECTS).map(([code, description]) => ({ code, description })),
    ),
  '/ssb/classSearch/resetDataForm': resetSearch,
  '/ssb/searchResults/searchResults': searchSections,
};
