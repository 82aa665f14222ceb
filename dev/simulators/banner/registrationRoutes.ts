import { z } from 'zod';

import { createJsonResponse, createRedirect, type SimulatorResponse } from '../http';
import { createPageResponse, SERVER_ERROR } from './pages';
import { applyUpdates } from './registrationRules';
import { MODEL_CLASS, serializeModel, SUCCESS_MESSAGE } from './serialize';
import {
  BASE_PATH,
  findSection,
  type Routes,
  type ScheduleRow,
  type StudentRouteContext,
} from './state';

export const SUBMIT_PATH = '/ssb/classRegistration/submitRegistration/batch';

/** `class` and `properties` show that a client sent the model back whole. */
const submissionSchema = z.object({
  update: z.array(
    z.object({
      class: z.literal(MODEL_CLASS),
      properties: z.object({}),
      courseReferenceNumber: z.string(),
      courseRegistrationStatus: z.string(),
      selectedAction: z.string().nullable(),
    }),
  ),
});

function listTermRows({ student, session }: StudentRouteContext): ScheduleRow[] {
  return student.rows.filter((row) => row.section.term === session.openTerm);
}

function renderRegistrationPage(context: StudentRouteContext): SimulatorResponse {
  if (!context.session.openTerm)
    return createRedirect(`${BASE_PATH}/ssb/registration/registration`);
  const script = `<script>window.bootstraps = {
  summaryModels:
    ${JSON.stringify(listTermRows(context).map(serializeModel))},
  summaryDisplayConfig: [{ config: 'courseTitle' }],
};</script>`;
  return createPageResponse(context, 'Register for Classes', script);
}

function stageSection({ state, student }: StudentRouteContext, term: string, crn: string): object {
  const section = findSection(state, term, crn);
  if (!section) return { success: false, message: 'CRN does not exist' };
  if (student.rows.some((row) => row.section === section && row.status !== 'D')) {
    return { success: false, message: state.settings.duplicateCrnMessage };
  }
  const row: ScheduleRow = { section, status: 'P', errors: [] };
  student.rows = [...student.rows.filter((other) => other.section !== section), row];
  return { success: true, model: serializeModel(row) };
}

function stageSections(context: StudentRouteContext): SimulatorResponse {
  const { state, session, parameters } = context;
  const term = parameters.get('term');
  if (term !== session.openTerm?.code) return SERVER_ERROR;
  const crns = (parameters.get('crnList') ?? '').split(',');
  return createJsonResponse({
    aaData: crns.map((crn) => ({
      term,
      courseReferenceNumber: crn,
      ...stageSection(context, term, crn),
    })),
    anyOLR: [],
    anyAuthorizationRequired: crns.filter((crn) => findSection(state, term, crn)?.requiresAddCode),
  });
}

/** The response reports success and lists the whole schedule, whatever happened to the rows. */
function submitRows(context: StudentRouteContext): SimulatorResponse {
  const { state, session, student, request } = context;
  const submission = submissionSchema.safeParse(JSON.parse(request.body));
  if (!session.openTerm || !submission.success) return SERVER_ERROR;
  const updates = submission.data.update.flatMap((model) => {
    const row = listTermRows(context).find(
      ({ section }) => section.crn === model.courseReferenceNumber,
    );
    return row ? [{ row, action: model.selectedAction ?? model.courseRegistrationStatus }] : [];
  });
  applyUpdates(state, student, updates);
  return createJsonResponse({
    success: true,
    message: SUCCESS_MESSAGE,
    data: { create: [], destroy: [], update: listTermRows(context).map(serializeModel) },
  });
}

export const REGISTRATION_ROUTES: Routes<StudentRouteContext> = {
  '/ssb/classRegistration/classRegistration': renderRegistrationPage,
  '/ssb/classRegistration/addCRNRegistrationItems': stageSections,
  [SUBMIT_PATH]: submitRows,
};
