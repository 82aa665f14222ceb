import { createFormatter } from '../../src/i18n/createFormatter';
import { createI18n } from '../../src/i18n/createI18n';

export function createJobRecord(properties = {}) {
  return {
    id: 'job',
    userId: 'student',
    connectionId: 'connection',
    kind: 'group',
    targetExternalId: 'target',
    targetTitle: 'Databases · Group 4',
    options: { studyCode: null, slotStartsAt: null },
    runAt: Date.parse('2027-01-13T07:00:00Z'),
    mode: 'server',
    deviceId: null,
    creditCost: 1,
    state: 'scheduled',
    result: null,
    refunded: false,
    createdAt: Date.parse('2027-01-11T12:00:00Z'),
    updatedAt: 0,
    ...properties,
  };
}

export function createTarget(properties = {}) {
  return {
    externalId: 'target',
    kind: 'group',
    course: { externalId: 'course', code: '184.686', title: 'Databases', termName: '2026W' },
    name: 'Group 4',
    meetings: [],
    capacity: 24,
    enrolledCount: 0,
    opensAt: Date.parse('2027-01-13T07:00:00Z'),
    closesAt: null,
    enrolment: 'none',
    slots: [],
    studyCodeInput: 'none',
    requiresPin: false,
    requiresLinkedSection: false,
    ...properties,
  };
}

/** English texts, formatted in `timeZone` with a 24-hour clock. */
export function createTextContext(timeZone = 'Europe/Vienna') {
  const { t } = createI18n('en');
  const deviceLocale = { regionCode: 'AT', uses24HourClock: true, timeZone };
  return { t, formatter: createFormatter(t, { language: 'en', timeZone, deviceLocale }) };
}
