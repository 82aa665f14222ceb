import { randomUUID } from 'node:crypto';

import {
  createAttendanceRecord,
  createConnectionRecord,
  createCourseRecord,
  createCourseworkRecord,
  createEventRecord,
} from '../../dev/seed/records';

/** `invalidCreates` and `invalidUpdates` map a field path to a value that the rules deny. */
export const SYNCED_COLLECTIONS = [
  {
    pathPattern: 'events',
    createRecord: createEventRecord,
    validPatch: { 'overrides.room': 'HS 1', change: {} },
    invalidCreates: { source: 'server', sourceId: 1, externalId: 1 },
    invalidUpdates: {
      'fields.unknown': 1,
      'fields.kind': 'party',
      'fields.title': [],
      'fields.subtitle': 1,
      'fields.startsAt': 'noon',
      'fields.endsAt': 'noon',
      'overrides.room': 1,
      seriesId: 1,
      change: 1,
      hidden: 1,
    },
  },
  {
    pathPattern: 'coursework',
    createRecord: createCourseworkRecord,
    validPatch: { done: true, sourceDone: true, 'overrides.dueAt': 0, change: {} },
    invalidCreates: { source: 'server' },
    invalidUpdates: {
      'fields.unknown': 1,
      'fields.kind': 'essay',
      'fields.title': 1,
      'fields.sourceUrl': 1,
      'overrides.dueAt': 'noon',
      change: 1,
      done: 1,
      sourceDone: 1,
      note: 'x'.repeat(4001),
    },
  },
  {
    pathPattern: 'attendance',
    createRecord: createAttendanceRecord,
    validPatch: { state: 'absent' },
    invalidCreates: { note: 1 },
    invalidUpdates: { state: 'late' },
  },
  {
    pathPattern: 'users/{uid}/courses',
    createRecord: createCourseRecord,
    validPatch: { color: 'pink' },
    invalidCreates: { institutionId: 1 },
    invalidUpdates: {
      'fields.unknown': 1,
      'fields.code': 1,
      'fields.termId': 1,
      'overrides.title': 1,
      source: 'server',
      color: 1,
      shortName: 1,
      absenceAllowance: 'two',
      classReminders: 1,
      hidden: 1,
    },
  },
  {
    pathPattern: 'connections',
    createRecord: (userId) => createConnectionRecord(userId, { id: randomUUID() }),
    validPatch: { 'portals.tiss.status': 'expired' },
    invalidCreates: {
      institutionId: 'other',
      isListed: 1,
      portalLanguage: 'xx',
      serverAuthorized: true,
      serverSession: { status: 'active' },
    },
    invalidUpdates: {
      isListed: false,
      institution: 1,
      portals: 1,
      automationNoticeAccepted: 1,
      serverAuthorized: true,
      serverSession: { status: 'active' },
    },
  },
];
