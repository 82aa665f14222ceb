/** The requests of a registration, in protocol order. Only `submitModels` is binding. */
import type { PortalContext } from '../portalContext';
import { fetchJson, fetchPage, postForm, postJson, requireStudentPage } from './requests';
import { parseJson } from './responses';
import {
  savedTermSchema,
  stagingResultSchema,
  termAccessSchema,
  type RegistrationModel,
  type StagingResult,
  type TermAccess,
} from './schemas';

/** Banner's pages make this id from five base-36 characters and the time. It is not a credential. */
function getUniqueSessionId({ sessionValues, clock }: PortalContext): string {
  sessionValues.uniqueSessionId ??= `${Math.random().toString(36).slice(2, 7)}${Math.floor(clock.getNowMs())}`;
  return sessionValues.uniqueSessionId;
}

export async function saveTerm(
  context: PortalContext,
  term: string,
): Promise<{ requiresPin: boolean }> {
  const query = { mode: 'registration', term, uniqueSessionId: getUniqueSessionId(context) };
  const { enterPin } = await fetchJson(context, { path: 'term/saveTerm', query }, savedTermSchema);
  return { requiresPin: enterPin === true };
}

export async function openTerm(
  context: PortalContext,
  term: string,
  pin: string | null,
): Promise<TermAccess> {
  const fields = {
    term,
    studyPath: '',
    studyPathText: '',
    startDatepicker: '',
    endDatepicker: '',
    uniqueSessionId: getUniqueSessionId(context),
    ...(pin ? { altPin: pin.trim() } : {}),
  };
  const endpoint = { path: 'term/search', query: { mode: 'registration' } };
  return parseJson(await postForm(context, endpoint, fields), termAccessSchema);
}

/** The page's HTML, or null when no term is open in the session. */
export async function fetchRegistrationPage(context: PortalContext): Promise<string | null> {
  const page = await fetchPage(context, { path: 'classRegistration/classRegistration' });
  return page.redirectUrl === null ? requireStudentPage(page) : null;
}

/** Ends the session unless `term` is open in it. */
export async function stageSections(
  context: PortalContext,
  term: string,
  crns: string[],
): Promise<StagingResult> {
  const endpoint = { path: 'classRegistration/addCRNRegistrationItems' };
  const body = await postForm(context, endpoint, { crnList: crns.join(','), term });
  return parseJson(body, stagingResultSchema);
}

/** Returns the response body. New rows go in `update`, not in `create`. */
export function submitModels(context: PortalContext, models: RegistrationModel[]): Promise<string> {
  return postJson(
    context,
    { path: 'classRegistration/submitRegistration/batch' },
    { create: [], update: models, destroy: [], uniqueSessionId: getUniqueSessionId(context) },
  );
}
