import { createJsonResponse, type SimulatorResponse } from '../http';
import type { Term } from './demoTerms';
import { formatTimeTicket } from './formatDates';
import { createPageResponse, SERVER_ERROR } from './pages';
import { BASE_PATH, type RouteContext, type Routes, type StudentRouteContext } from './state';

function findTerm({ state, parameters }: RouteContext): Term | undefined {
  return state.terms.find((term) => term.code === parameters.get('term'));
}

function hasValidTicket(term: Term, { request }: RouteContext): boolean {
  return term.opensAt <= request.arrivedAt && request.arrivedAt < term.closesAt;
}

function renderTermSelection(context: RouteContext): SimulatorResponse {
  const link = `<a href="${BASE_PATH}/ssb/registrationHistory/registrationHistory">View Registration Information</a>`;
  const items = context.state.terms.map((term) => `<li>${term.description}</li>`);
  return createPageResponse(context, 'Select a Term', `<ul>${items.join('')}</ul>${link}`);
}

function findRefusal(context: RouteContext, term: Term | undefined): object | null {
  const { state, session, parameters } = context;
  if (!term || term.isViewOnly) {
    return { regAllowed: false, studentEligFailures: ['Term not eligible for registration'] };
  }
  const failures = session.student?.hasHold
    ? ['You have Holds which will prevent registration.']
    : [];
  if (!hasValidTicket(term, context)) {
    failures.push(
      'You have no Registration Time Ticket for the current time.',
      `You can register from ${formatTimeTicket(term, ' to ', state.settings)}`,
    );
  }
  if (failures.length > 0) return { studentEligValid: false, studentEligFailures: failures };
  const pin = session.student?.pin;
  return pin && pin !== parameters.get('altPin') ? state.settings.wrongPinResponse : null;
}

/** A refusal has `fwdURL` too. */
function selectTerm(context: RouteContext): SimulatorResponse {
  const term = findTerm(context);
  if (context.parameters.get('mode') !== 'registration') {
    context.session.selectedTerm = term;
    return createJsonResponse({ fwdURL: `${BASE_PATH}/ssb/classSearch/classSearch` });
  }
  const refusal = findRefusal(context, term);
  context.session.openTerm = refusal ? undefined : term;
  return createJsonResponse({
    ...refusal,
    fwdURL: `${BASE_PATH}/ssb/classRegistration/classRegistration`,
  });
}

function renderLines(lines: string[]): string {
  return lines.map((line) => `<p class="inline-display">${line}</p>`).join('\n');
}

function renderRegistrationStatus(context: StudentRouteContext): SimulatorResponse {
  const { state, session, student } = context;
  const term = session.selectedTerm;
  if (!term) return SERVER_ERROR;
  const statusHtml = renderLines([
    `Term: ${term.description}`,
    'Your Student Status permits registration.',
    `You have ${student.hasHold ? '' : 'no '}holds which prevent registration.`,
  ]);
  const ticketLines = [
    'Please register within these times:',
    formatTimeTicket(term, ' - ', state.settings),
  ];
  const errorLines = ['Time tickets do not allow registration at this time.', ...ticketLines];
  const ticketHtml = hasValidTicket(term, context)
    ? renderLines(ticketLines)
    : `<div class="reg-status-error">${renderLines(errorLines)}</div>`;
  return createPageResponse(context, 'Prepare for Registration', statusHtml + ticketHtml);
}

/** A guest can use these with `mode=search` only. */
export const TERM_ROUTES: Routes<RouteContext> = {
  '/ssb/term/termSelection': renderTermSelection,
  '/ssb/term/search': selectTerm,
};

export const PREPARATION_ROUTES: Routes<StudentRouteContext> = {
  '/ssb/term/saveTerm': ({ student, parameters }) =>
    createJsonResponse({ maxterm: parameters.get('term'), enterPin: student.pin !== null }),
  '/ssb/prepareRegistration/prepareRegistration': renderRegistrationStatus,
};
