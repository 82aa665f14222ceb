import type { JobKind } from '@belfry/core/model/job';
import { escapeUTF8 } from 'entities';

import type { SimulatorResponse } from '../http';
import { createConfirmationPage, deregisterStudent } from './confirmationPage';
import {
  createCoursePage,
  createErrorRedirect,
  generateElementId,
  isFormSubmission,
  renderButton,
  renderForm,
  XML_DECLARATION,
} from './layout';
import { renderOption, type OptionRow } from './renderOption';
import { saveView, type PageContext } from './sessions';
import { getCourseNumber, getEnrolmentStatus, isOpen, type Course, type Target } from './tissState';
import { WORDING } from './wording';

export const LIST_FORMS: Record<JobKind, { id: string; action: string }> = {
  course: { id: 'registrationForm', action: '/education/course/courseRegistration.xhtml' },
  group: { id: 'groupContentForm', action: '/education/course/groupList.xhtml' },
  exam: { id: 'examDateListForm', action: '/education/course/examDateList.xhtml' },
};
const PANEL_IDS = { course: 'panel', group: 'groupListPanel', exam: 'examDateListPanel' };
const EXPAND_LINK_ID = 'examDateListForm:loadAllExamsLink';

interface OptionList {
  kind: JobKind;
  course: Course;
  isExpanded: boolean;
}

function getAction({ session, request }: PageContext, target: Target): OptionRow['action'] {
  if (getEnrolmentStatus(target, session.username)) return 'deregister';
  return isOpen(target, request.arrivedAt) ? 'register' : null;
}

function createRows(context: PageContext, kind: JobKind, targets: Target[]): OptionRow[] {
  const formId = LIST_FORMS[kind].id;
  const listId = `${formId}:${generateElementId()}:0:${generateElementId()}`;
  const buttonId = generateElementId();
  return targets.map((target, rowIndex) => {
    const idPrefix = kind === 'course' ? formId : `${listId}:${rowIndex}`;
    const buttonName = `${idPrefix}:${buttonId}`;
    return { target, idPrefix, buttonName, action: getAction(context, target) };
  });
}

function isExpansionRequest({ request }: PageContext, fields: URLSearchParams): boolean {
  return (
    request.headers['faces-request'] === 'partial/ajax' &&
    fields.get('jakarta.faces.partial.ajax') === 'true' &&
    fields.get('jakarta.faces.source') === EXPAND_LINK_ID &&
    fields.get('jakarta.faces.partial.render') === LIST_FORMS.exam.id
  );
}

function createExpansionResponse(context: PageContext, list: OptionList): SimulatorResponse {
  const { formHtml, viewState } = renderList(context, { ...list, isExpanded: true });
  return {
    status: 200,
    headers: { 'Content-Type': 'text/xml' },
    body: `${XML_DECLARATION}<partial-response id="j_id__v_0"><changes>
<update id="${LIST_FORMS.exam.id}"><![CDATA[${formHtml}]]></update>
<update id="j_id__v_0:jakarta.faces.ViewState:1"><![CDATA[${viewState}]]></update>
</changes></partial-response>`,
  };
}

function handleListPost(
  context: PageContext,
  list: OptionList,
  rows: OptionRow[],
  fields: URLSearchParams,
): SimulatorResponse {
  const formId = LIST_FORMS[list.kind].id;
  const { settings } = context.state;
  if (!isFormSubmission(context, formId, fields)) return createErrorRedirect(settings);

  const row = rows.find(({ buttonName }) => fields.has(buttonName));
  if (fields.has(`${formId}:confirmOkBtn`)) {
    return deregisterStudent(
      context,
      rows.map(({ target }) => target),
    );
  }
  if (row?.action === 'deregister') return deregisterStudent(context, [row.target]);
  if (row?.action === 'register') return createConfirmationPage(context, row.target);
  if (isExpansionRequest(context, fields)) return createExpansionResponse(context, list);
  return createErrorRedirect(settings);
}

function renderRows(context: PageContext, rows: OptionRow[]): string {
  return rows
    .map((row, rowIndex) => {
      const { block } = row.target;
      const startsBlock = block !== (rows[rowIndex - 1]?.target.block ?? '');
      return (startsBlock ? `<h2>${escapeUTF8(block)}</h2>` : '') + renderOption(context, row);
    })
    .join('\n');
}

function renderList(
  context: PageContext,
  list: OptionList,
): { formHtml: string; viewState: string } {
  const { state, session, language } = context;
  const { kind, course, isExpanded } = list;
  const form = LIST_FORMS[kind];
  const targets = state.targets.filter(
    (target) => target.course === course && target.kind === kind,
  );
  const maxRowCount =
    kind === 'exam' && !isExpanded ? state.settings.shortExamListLength : Infinity;
  const rows = createRows(context, kind, targets.slice(0, maxRowCount));
  const viewState = saveView(session, (fields, request) =>
    handleListPost({ ...context, request }, list, rows, fields),
  );

  const expandLink = `<a id="${EXPAND_LINK_ID}" href="#">${WORDING[language].allExams}</a>`;
  const content = `<div id="${form.id}:${PANEL_IDS[kind]}">${renderRows(context, rows)}</div>
${rows.length < targets.length ? expandLink : ''}
<div class="ui-confirm-dialog" style="display:none">${renderButton(`${form.id}:confirmOkBtn`, WORDING[language].deregister)}</div>`;
  return { formHtml: renderForm(context, { ...form, viewState }, content), viewState };
}

/** Shows the course's own semester, whichever one was requested. */
export function createListPage(context: PageContext, kind: JobKind): SimulatorResponse {
  const { state, request } = context;
  const courseNumber = request.url.searchParams.get('courseNr');
  const course = state.courses.find((candidate) => getCourseNumber(candidate) === courseNumber);
  if (!course) return createErrorRedirect(state.settings, '404');
  const { formHtml, viewState } = renderList(context, { kind, course, isExpanded: false });
  return createCoursePage(context, course, viewState, formHtml);
}
