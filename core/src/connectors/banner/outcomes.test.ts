import { expect, it } from 'vitest';

import { findStagingRefusal, findTermRefusal, getSubmissionOutcome } from './outcomes';

const LOCALE = { timeZone: 'America/Lima', dateFormat: 'dd/MM/yyyy' };

it.each([
  ['a translated success', 'registered', { statusIndicator: 'R', statusDescription: 'Inscrito' }],
  ['a waitlisted row', 'waiting_list', { statusIndicator: 'L' }],
  ['a pending row', 'ambiguous', { statusIndicator: 'P', statusDescription: 'Registered' }],
  ['a registered row with an error flag', 'ambiguous', { statusIndicator: 'R', errorFlag: 'F' }],
  ['a refusal without a cause', 'result_unknown', { statusIndicator: 'F', crnErrors: [] }],
])('maps %s to %s', (_name, expected, row) => {
  const rows = [
    { courseReferenceNumber: '40055', statusIndicator: 'R' },
    { courseReferenceNumber: '40117', ...row },
  ];

  expect(getSubmissionOutcome(rows, '40117').reason).toBe(expected);
});

it.each([
  ['CLOS', 'Sección cerrada', 'full'],
  [null, 'Closed - Waitlist Full', 'full'],
  [null, 'RESERVE CLOSED', 'full'],
  [null, 'Open-Space(s) Reserved for Waitlist', 'full'],
  ['DUPL', 'Duplicate Course with waitlisted Section 40118', 'not_eligible'],
  [null, 'Major Restriction', 'not_eligible'],
  [null, 'To register for this CRN 40117, you must enter an authorization code.', 'input_required'],
])('maps the error %s "%s" to %s', (messageType, message, reason) => {
  const row = {
    courseReferenceNumber: '40117',
    statusIndicator: 'F',
    crnErrors: [{ messageType, message }],
  };

  expect(getSubmissionOutcome([row], '40117')).toEqual({ reason, portalMessage: message });
});

it.each([
  { regAllowed: false },
  {
    studentEligValid: false,
    studentEligFailures: ['Time tickets prevent registration at this time.'],
  },
  { studentEligValid: false, studentEligFailures: ['No tiene turno de inscripción.'] },
  {
    studentEligValid: false,
    studentEligFailures: ['You can register from 11/16/2026 08:30 AM to 03/22/2027 11:59 PM'],
  },
])('maps the term refusal %j to not_open without a PIN', (access) => {
  expect(findTermRefusal(access, { locale: LOCALE, nowMs: 0 }).reason).toBe('not_open');
});

it.each([
  ['Time tickets prevent registration at this time.', 'not_open'],
  ['Term not eligible for registration', 'not_open'],
  ['Puede inscribirse del 16/11/2026 08:30 al 22/03/2027 23:59', 'not_open'],
  ['No tiene turno de inscripción.', 'pin_unconfirmed'],
])('maps the term refusal "%s" to %s with a PIN', (line, expected) => {
  const access = { studentEligValid: false, studentEligFailures: [line] };

  expect(findTermRefusal(access, { locale: LOCALE, nowMs: 0, hasPin: true }).reason).toBe(expected);
});

it.each([
  ['the section', [{ crn: '40117' }], 'input_required'],
  ['no section', [true], 'input_required'],
  ['another section', ['40118'], undefined],
])('applies a prompt for dates that names %s', (_name, anyOLR, expected) => {
  const aaData = ['40117', '40118'].map((courseReferenceNumber) => ({
    success: true,
    courseReferenceNumber,
    model: {},
  }));

  expect(findStagingRefusal({ aaData, anyOLR }, '40117')?.reason).toBe(expected);
});
