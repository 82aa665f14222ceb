import { escapeUTF8 } from 'entities';

import type { SimulatorResponse } from '../http';
import {
  createCoursePage,
  createErrorRedirect,
  createSignedInPage,
  generateElementId,
  isFormSubmission,
  renderButton,
  renderForm,
} from './layout';
import { formatPortalTime } from './portalTime';
import { saveView, type PageContext } from './sessions';
import { getEnrolmentStatus, isOpen, type ExamSlot, type Target } from './tissState';
import { WORDING } from './wording';

export const REGISTER_PATH = '/education/course/register.xhtml';

const FORM_ID = 'regForm';
const STUDY_CODE_FIELD = 'regForm:studyCode';
const SLOT_FIELD = 'regForm:subgrouplist';

function createResultPage(message: string): SimulatorResponse {
  return createSignedInPage(`<form id="confirmForm" action="/education/favorites.xhtml">
<div class="staticInfoMessage">${escapeUTF8(message)}</div>
${renderButton(`confirmForm:${generateElementId()}`, 'Ok')}</form>`);
}

export function deregisterStudent(
  { state, session, language }: PageContext,
  targets: Target[],
): SimulatorResponse {
  state.deregistrationCount++;
  for (const target of targets) {
    if (target.enrolments.get(session.username) === 'registered') target.participantCount--;
    target.enrolments.delete(session.username);
  }
  return createResultPage(WORDING[language].deregistered);
}

/** Returns the result message. */
function registerStudent(context: PageContext, target: Target, slot: ExamSlot | undefined): string {
  const { settings } = context.state;
  const { username } = context.session;
  const wording = WORDING[context.language];
  const isFull = target.capacity !== null && target.participantCount >= target.capacity;
  if (getEnrolmentStatus(target, username)) return wording.alreadyRegistered;
  if (target.refusalStep === 'confirmation') return settings.notEligibleMessage;
  if (isFull && !target.hasWaitingList) return settings.fullMessage;

  const acceptedStatus = target.requiresStaffConfirmation ? 'pre_registered' : 'registered';
  const status = isFull ? 'waiting_list' : acceptedStatus;
  target.enrolments.set(username, status);
  if (status === 'registered') {
    target.participantCount++;
    if (slot) slot.username = username;
    if (target.kind === 'exam' && settings.examSuccessMessage) return settings.examSuccessMessage;
  }
  const name = target.kind === 'course' ? target.course.title : target.name;
  return wording.results[status](`${wording.kinds[target.kind]} "${name}"`);
}

function handleConfirmationPost(
  context: PageContext,
  target: Target,
  fields: URLSearchParams,
): SimulatorResponse {
  const { settings } = context.state;
  const slot = target.slots.find(({ value }) => value === fields.get(SLOT_FIELD));
  const isValid =
    isFormSubmission(context, FORM_ID, fields) &&
    isOpen(target, context.request.arrivedAt) &&
    !settings.hasCaptcha &&
    (settings.studyCodes.length <= 1 ||
      settings.studyCodes.includes(fields.get(STUDY_CODE_FIELD) ?? '')) &&
    (target.slots.length === 0 || slot?.username === null);
  if (!isValid) return createErrorRedirect(settings);
  return createResultPage(registerStudent(context, target, slot));
}

function renderSelect(name: string, choices: { value: string; label: string }[]): string {
  const options = choices.map(({ value, label }) => `<option value="${value}">${label}</option>`);
  return `<select id="${name}" name="${name}" size="1">${options.join('')}</select>`;
}

function renderQuestions({ state }: PageContext, target: Target): string {
  const { studyCodes, hasCaptcha } = state.settings;
  const studyChoices = studyCodes.map((value) => ({ value, label: value }));
  const slotChoices = target.slots
    .filter(({ username }) => username === null)
    .map(({ value, startsAt, endsAt }) => ({
      value,
      label: `${formatPortalTime(startsAt, 'dd.MM.yyyy HH:mm')} - ${formatPortalTime(endsAt, 'HH:mm')}`,
    }));
  return [
    studyCodes.length > 1 ? renderSelect(STUDY_CODE_FIELD, studyChoices) : '',
    target.slots.length > 0 ? renderSelect(SLOT_FIELD, slotChoices) : '',
    hasCaptcha ? '<div class="g-recaptcha"></div>' : '',
  ].join('');
}

export function createConfirmationPage(context: PageContext, target: Target): SimulatorResponse {
  const wording = WORDING[context.language];
  const buttonName = `${FORM_ID}:${generateElementId()}`;
  const cancelButtonName = `${buttonName}c`;
  const viewState = saveView(context.session, (fields, request) =>
    request.url.pathname === REGISTER_PATH &&
    fields.has(buttonName) &&
    !fields.has(cancelButtonName)
      ? handleConfirmationPost({ ...context, request }, target, fields)
      : createErrorRedirect(context.state.settings),
  );
  const content =
    renderQuestions(context, target) +
    renderButton(buttonName, wording.register) +
    renderButton(cancelButtonName, wording.cancel);
  const formHtml = renderForm(context, { id: FORM_ID, action: REGISTER_PATH, viewState }, content);
  return createCoursePage(context, target.course, viewState, formHtml);
}
