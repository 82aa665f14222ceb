import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@belfry/core/time/durations';

const MANUAL_SOURCE = { source: 'manual', sourceId: null, externalId: null };

function createBaseRecord(userId) {
  return { id: `${userId}_${randomUUID()}`, userId, deleted: false };
}

export function createEventRecord(userId, fields = {}, properties = {}) {
  const startsAt = fields.startsAt ?? Date.parse('2027-01-12T09:00:00Z');
  return {
    ...createBaseRecord(userId),
    ...MANUAL_SOURCE,
    seriesId: null,
    fields: {
      courseId: null,
      kind: 'class',
      format: null,
      title: 'Linear Algebra',
      subtitle: null,
      room: 'HS 8',
      startsAt,
      endsAt: startsAt + HOUR_MS,
      allDay: false,
      cancelled: false,
      ...fields,
    },
    overrides: {},
    change: null,
    hidden: false,
    ...properties,
  };
}

export function createCourseworkRecord(userId, fields = {}, properties = {}) {
  return {
    ...createBaseRecord(userId),
    ...MANUAL_SOURCE,
    fields: {
      courseId: null,
      kind: 'assignment',
      title: 'Problem set',
      dueAt: null,
      sourceUrl: null,
      ...fields,
    },
    overrides: {},
    change: null,
    done: false,
    sourceDone: null,
    note: '',
    ...properties,
  };
}

export function createCourseRecord(userId, fields = {}, properties = {}) {
  return {
    ...createBaseRecord(userId),
    source: 'manual',
    institutionId: null,
    fields: { code: null, title: 'Linear Algebra', termId: null, ...fields },
    overrides: {},
    color: 'blue',
    shortName: null,
    absenceAllowance: null,
    classReminders: null,
    hidden: false,
    ...properties,
  };
}

export function createAttendanceRecord(userId, properties = {}) {
  return { ...createBaseRecord(userId), state: null, note: '', ...properties };
}

export function createConnectionRecord(userId, institution, properties = {}) {
  return {
    ...createBaseRecord(userId),
    id: `${userId}_${institution.id}`,
    institutionId: institution.id,
    institution,
    isListed: true,
    portalLanguage: 'en',
    portals: {},
    automationNoticeAccepted: false,
    serverAuthorized: false,
    serverSession: null,
    ...properties,
  };
}
