import { randomUUID } from 'node:crypto';

import type { AttendanceRecord } from '@belfry/core/model/attendance';
import { getConnectionId, type Connection } from '@belfry/core/model/connection';
import type { CourseFields, CourseRecord } from '@belfry/core/model/course';
import type { CourseworkFields, CourseworkRecord } from '@belfry/core/model/coursework';
import type { EventFields, EventRecord } from '@belfry/core/model/event';
import type { Institution } from '@belfry/core/model/institution';
import type { SyncedRecord } from '@belfry/core/model/syncedRecord';
import { HOUR_MS } from '@belfry/core/time/durations';

const MANUAL_SOURCE = { source: 'manual', sourceId: null, externalId: null } as const;

function createBaseRecord(userId: string): SyncedRecord {
  return { id: `${userId}_${randomUUID()}`, userId, deleted: false };
}

export function createEventRecord(
  userId: string,
  fields: Partial<EventFields> = {},
  properties: Partial<EventRecord> = {},
): EventRecord {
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

export function createCourseworkRecord(
  userId: string,
  fields: Partial<CourseworkFields> = {},
  properties: Partial<CourseworkRecord> = {},
): CourseworkRecord {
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

export function createCourseRecord(
  userId: string,
  fields: Partial<CourseFields> = {},
  properties: Partial<CourseRecord> = {},
): CourseRecord {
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

export function createAttendanceRecord(
  userId: string,
  properties: Partial<AttendanceRecord> = {},
): AttendanceRecord {
  return { ...createBaseRecord(userId), state: null, note: '', ...properties };
}

export function createConnectionRecord(
  userId: string,
  institution: Institution,
  properties: Partial<Connection> = {},
): Connection {
  return {
    ...createBaseRecord(userId),
    id: getConnectionId(userId, institution.id),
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
