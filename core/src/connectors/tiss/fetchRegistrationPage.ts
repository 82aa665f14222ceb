import type { CatalogueCourse } from '../../model/catalogue';
import type { JobKind } from '../../model/job';
import type { PortalContext } from '../portalContext';
import { parsePageKey, toCourseExternalId, type PageKey } from './externalIds';
import {
  parsePartialResponse,
  parseViewState,
  requestPage,
  submitPartialForm,
  type FacesForm,
} from './facesRequests';
import { sliceForm } from './markup';
import { parsePageHeader } from './parsePageHeader';
import { isNotFound, readBody, readSignedInPage } from './responses';
import { splitOptions, type PageOption } from './splitOptions';

const FORMS: Record<JobKind, Omit<FacesForm, 'viewState'>> = {
  course: { id: 'registrationForm', actionPath: '/education/course/courseRegistration.xhtml' },
  group: { id: 'groupContentForm', actionPath: '/education/course/groupList.xhtml' },
  exam: { id: 'examDateListForm', actionPath: '/education/course/examDateList.xhtml' },
};
const EXPAND_LINK_ID = 'examDateListForm:loadAllExamsLink';

interface RegistrationPage {
  key: PageKey;
  course: CatalogueCourse;
  form: FacesForm;
  options: PageOption[];
  isShortened: boolean;
}

/** Null when the course is unknown, cancelled, not held in that semester, or has no such form. */
export async function fetchRegistrationPage(
  context: PortalContext,
  key: PageKey,
): Promise<RegistrationPage | null> {
  const form = FORMS[key.kind];
  const parameters = { courseNr: key.courseNumber, semester: key.semester };
  const response = await requestPage(context, form.actionPath, parameters);
  if (isNotFound(response)) return null;

  const html = readSignedInPage(response);
  const { course, isCancelled } = parsePageHeader(html);
  const isOtherCourse = course.externalId !== toCourseExternalId(key.courseNumber, key.semester);
  const formHtml = sliceForm(html, form.id);
  if (isCancelled || isOtherCourse || formHtml === '') return null;
  return {
    key,
    course,
    form: { ...form, viewState: parseViewState(formHtml) },
    options: splitOptions(formHtml, key),
    isShortened: formHtml.includes(`id="${EXPAND_LINK_ID}"`),
  };
}

/** Sends a request only for a shortened exam list. It replaces the view state and the button names. */
export async function expandPage(
  context: PortalContext,
  page: RegistrationPage,
): Promise<RegistrationPage> {
  if (!page.isShortened) return page;
  const xml = readBody(await submitPartialForm(context, page.form, EXPAND_LINK_ID));
  const { formHtml, viewState } = parsePartialResponse(xml, page.form.id);
  return {
    ...page,
    form: { ...page.form, viewState },
    options: splitOptions(formHtml, page.key),
    isShortened: false,
  };
}

export interface OptionMatch {
  page: RegistrationPage;
  option: PageOption;
}

function findOption(page: RegistrationPage, targetExternalId: string): OptionMatch | null {
  const option = page.options.find(({ externalId }) => externalId === targetExternalId);
  return option ? { page, option } : null;
}

/** Null when the target does not exist. */
export async function fetchOption(
  context: PortalContext,
  targetExternalId: string,
): Promise<OptionMatch | null> {
  const key = parsePageKey(targetExternalId);
  const page = key && (await fetchRegistrationPage(context, key));
  if (!page) return null;
  return (
    findOption(page, targetExternalId) ??
    findOption(await expandPage(context, page), targetExternalId)
  );
}
