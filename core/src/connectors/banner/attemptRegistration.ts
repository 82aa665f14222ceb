import { classifyAttemptError } from '../attemptErrors';
import type { PortalContext } from '../portalContext';
import type { AttemptOutcome, RegistrationRequest } from '../RegistrationConnector';
import { getEnrolment } from './enrolment';
import { parseSectionId, type SectionKey } from './externalIds';
import { openRegistrationPage } from './openRegistrationPage';
import { createOutcome, findStagingRefusal, getSubmissionOutcome } from './outcomes';
import { parseSummaryModels } from './parsePage';
import { saveTerm, stageSections, submitModels } from './registrationSteps';
import { tryParseJson } from './responses';
import {
  compileAttemptSchemas,
  STATUS,
  submissionResultSchema,
  type RegistrationModel,
  type SubmittedRow,
} from './schemas';
import { verifySession } from './signIn';

/** Action codes differ by institution; `voiceType` says what an action does. */
const REGISTER_VOICE_TYPE = 'R';

/** The sections of one term, which go in one submission. */
interface Batch {
  term: string;
  pin: string | null;
  sectionByCrn: Map<string, SectionKey>;
  /** Each step adds the outcomes that it decides. */
  outcomeByCrn: Map<string, AttemptOutcome>;
}

function groupByTerm(requests: RegistrationRequest[]): Map<string, Batch> {
  const batches = new Map<string, Batch>();
  for (const { targetExternalId, pin } of requests) {
    const section = parseSectionId(targetExternalId);
    if (section === null) continue;
    const { term } = section;
    const batch: Batch = batches.get(term) ?? {
      term,
      pin,
      sectionByCrn: new Map(),
      outcomeByCrn: new Map(),
    };
    batch.pin ||= pin;
    batch.sectionByCrn.set(section.courseReferenceNumber, section);
    batches.set(term, batch);
  }
  return batches;
}

function setRemainingOutcomes(batch: Batch, getOutcome: (crn: string) => AttemptOutcome): void {
  for (const crn of batch.sectionByCrn.keys()) {
    if (!batch.outcomeByCrn.has(crn)) batch.outcomeByCrn.set(crn, getOutcome(crn));
  }
}

/** True for a row that an earlier attempt staged. A pending or refused drop does not qualify. */
function isStagedRegistration(model: RegistrationModel): boolean {
  const actionCode = model.selectedAction ?? model.courseRegistrationStatus;
  const action = model.registrationActions?.find(
    (entry) => entry.courseRegistrationStatus === actionCode,
  );
  const isStaged =
    model.statusIndicator === STATUS.pending || model.statusIndicator === STATUS.refused;
  return isStaged && action?.voiceType === REGISTER_VOICE_TYPE;
}

/** Stages the sections that the student's `summary` lacks, and returns the models to submit. */
async function stageBatch(
  context: PortalContext,
  batch: Batch,
  summary: RegistrationModel[],
): Promise<RegistrationModel[]> {
  const models: RegistrationModel[] = [];
  const unstagedCrns: string[] = [];
  for (const [crn, section] of batch.sectionByCrn) {
    const enrolment = getEnrolment(summary, section);
    const staged = summary.find(
      (model) => model.courseReferenceNumber === crn && isStagedRegistration(model),
    );
    if (enrolment === 'registered')
      batch.outcomeByCrn.set(crn, createOutcome('already_registered'));
    else if (enrolment === 'waiting_list') batch.outcomeByCrn.set(crn, createOutcome(enrolment));
    else if (staged) models.push(staged);
    else unstagedCrns.push(crn);
  }
  if (unstagedCrns.length === 0) return models;

  const staging = await stageSections(context, batch.term, unstagedCrns);
  for (const crn of unstagedCrns) {
    const refusal = findStagingRefusal(staging, crn);
    const model = staging.aaData.find((item) => item.courseReferenceNumber === crn)?.model;
    if (refusal) batch.outcomeByCrn.set(crn, refusal);
    else if (model) models.push(model);
  }
  return models;
}

/** Returns no rows when the effect is unknown. */
async function submitBatch(
  context: PortalContext,
  models: RegistrationModel[],
): Promise<SubmittedRow[]> {
  try {
    const body = await submitModels(context, models);
    // An HTML body can be an error page that follows a registration, so it is no proof of expiry.
    return tryParseJson(body, submissionResultSchema)?.data.update ?? [];
  } catch (error) {
    if (classifyAttemptError(error, { isBindingSent: true }) !== 'ambiguous') throw error;
    return [];
  }
}

async function registerBatch(context: PortalContext, batch: Batch): Promise<void> {
  const page = await openRegistrationPage(context, batch.term, batch.pin);
  if (typeof page !== 'string') return setRemainingOutcomes(batch, () => page);

  const models = await stageBatch(context, batch, parseSummaryModels(page));
  if (models.length === 0) return;
  const rows = await submitBatch(context, models);
  setRemainingOutcomes(batch, (crn) => getSubmissionOutcome(rows, crn));
}

export async function prepareAttempt(
  context: PortalContext,
  requests: RegistrationRequest[],
): Promise<void> {
  compileAttemptSchemas();
  await verifySession(context);
  for (const term of groupByTerm(requests).keys()) await saveTerm(context, term);
}

/** After `prepareAttempt`, sends at most four requests for each term. */
export async function attemptRegistration(
  context: PortalContext,
  requests: RegistrationRequest[],
): Promise<AttemptOutcome[]> {
  const batches = groupByTerm(requests);
  for (const batch of batches.values()) {
    try {
      await registerBatch(context, batch);
    } catch (error) {
      const outcome = createOutcome(classifyAttemptError(error, { isBindingSent: false }));
      setRemainingOutcomes(batch, () => outcome);
    }
  }
  return requests.map(({ targetExternalId }) => {
    const section = parseSectionId(targetExternalId);
    const outcome =
      section && batches.get(section.term)?.outcomeByCrn.get(section.courseReferenceNumber);
    return outcome ?? createOutcome('target_missing');
  });
}
