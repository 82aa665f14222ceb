import { escapeUTF8 } from 'entities';

import { createHtmlResponse, type SimulatorResponse } from '../http';
import { createPageResponse, SERVER_ERROR } from './pages';
import { serializeRegistration, STATUS_DESCRIPTIONS } from './serialize';
import type { Routes, ScheduleRow, Student, StudentRouteContext } from './state';

function listSavedRows(student: Student): ScheduleRow[] {
  return student.rows.filter(({ status }) => status !== 'P' && status !== 'F');
}

function renderHistory(context: StudentRouteContext): SimulatorResponse {
  const options = context.state.terms.map(
    (term) => `<option value="${term.code}">${term.description}</option>`,
  );
  const items = listSavedRows(context.student).map(
    ({
      section,
      status,
    }) => `<li>${section.subject} ${section.courseNumber} ${escapeUTF8(section.title)},
${section.scheduleType}, ${section.term.description}: ${STATUS_DESCRIPTIONS[status]}</li>`,
  );
  const bodyHtml = `<select id="lookupFilter">${options.join('')}</select><ul>${items.join('')}</ul>`;
  return createPageResponse(context, 'View Registration Information', bodyHtml);
}

/** As at some installations, the JSON starts with a newline and is labelled `text/html`. */
function listRegistrations(
  { state, student }: StudentRouteContext,
  termCode: string | null,
): SimulatorResponse {
  const registrations = listSavedRows(student)
    .filter(({ section }) => termCode === null || section.term.code === termCode)
    .map((row) => serializeRegistration(row, state.settings));
  return createHtmlResponse(`\n${JSON.stringify({ data: { registrations } })}`);
}

export const HISTORY_ROUTES: Routes<StudentRouteContext> = {
  '/ssb/registrationHistory/registrationHistory': renderHistory,
  '/ssb/registrationHistory/renderActiveRegistrations': (context) =>
    listRegistrations(context, null),
  '/ssb/registrationHistory/reset': (context) =>
    context.state.settings.hasHistoryReset
      ? listRegistrations(context, context.parameters.get('term'))
      : SERVER_ERROR,
};
