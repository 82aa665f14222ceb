import { getConnectionId, type Connection } from '@belfry/core/model/connection';
import type { CourseRecord } from '@belfry/core/model/course';
import type { Institution } from '@belfry/core/model/institution';
import { revokeServerAccessContract } from '@belfry/core/model/serverAccess';
import { getSourceId, type SyncedRecord } from '@belfry/core/model/syncedRecord';

import { updateProfile } from '../account/profile';
import { getEventCollection } from '../calendar/eventCollection';
import { getCourseCollection } from '../courses/courseCollection';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import type { AccountScope } from '../services/scopes';
import { getAppLanguage } from '../settings/deviceSettings';
import type { RecordStore } from '../storage/createRecordStore';
import { callFunction } from '../sync/callFunction';
import {
  findPrimaryConnection,
  getConnectionCollection,
  listConnections,
} from './connectionCollection';
import { waitForFirstPulls } from './imports/applySnapshot';

/** The result is not stored until `saveConnection`. */
export function createConnection(
  account: AccountScope,
  source: { institution: Institution; isListed: boolean },
): Connection {
  const id = getConnectionId(account.userId, source.institution.id);
  return {
    id,
    userId: account.userId,
    institutionId: source.institution.id,
    portalLanguage: getAppLanguage(account.device),
    portals: {},
    automationNoticeAccepted: false,
    serverAuthorized: false,
    serverSession: null,
    ...getConnectionCollection(account).find(id),
    ...source,
    deleted: false,
  };
}

/** The update also revives a tombstone that this phone has not pulled yet. */
export function saveConnection(account: AccountScope, connection: Connection): void {
  const connections = getConnectionCollection(account);
  const primaryId = findPrimaryConnection(account)?.id;
  if (connections.find(connection.id) === undefined) connections.create(connection);
  connections.update(connection.id, { deleted: false, institution: connection.institution });
  // Without a stored choice, another phone could list the connections in another order.
  if (listConnections(account).length > 1 && primaryId !== undefined) {
    updateProfile(account, { 'preferences.primaryConnectionId': primaryId });
  }
}

function listLiveIds<Value extends SyncedRecord>(
  store: RecordStore<Value>,
  isIncluded: (record: Value) => boolean,
): string[] {
  const records = [...store.getState().records.values()];
  return records.filter((record) => !record.deleted && isIncluded(record)).map(({ id }) => id);
}

export function listImportedIds(
  account: AccountScope,
  { institutionId }: Connection,
): Record<'courses' | 'events' | 'coursework', string[]> {
  const isImported = ({ sourceId }: { sourceId: string | null }): boolean =>
    sourceId?.startsWith(getSourceId(institutionId, '')) ?? false;
  const isImportedCourse = (course: CourseRecord): boolean =>
    course.source !== 'manual' && course.institutionId === institutionId;
  return {
    courses: listLiveIds(getCourseCollection(account).store, isImportedCourse),
    events: listLiveIds(getEventCollection(account).store, isImported),
    coursework: listLiveIds(getCourseworkCollection(account).store, isImported),
  };
}

function createDeletion(id: string): { kind: 'update'; id: string; patch: { deleted: true } } {
  return { kind: 'update', id, patch: { deleted: true } };
}

/** Rejects, and removes nothing, if server access cannot be revoked. Tombstones keep the student's edits. */
export async function removeConnection(
  account: AccountScope,
  connection: Connection,
): Promise<void> {
  // Another phone can have authorized the server since the last pull.
  if (connection.serverAuthorized || connection.institution.connectorSupports.registration) {
    await callFunction(account.services, revokeServerAccessContract, {
      connectionId: connection.id,
    });
  }
  await waitForFirstPulls(account);
  const { courses, events, coursework } = listImportedIds(account, connection);
  getConnectionCollection(account).update(connection.id, { deleted: true, portals: {} });
  getEventCollection(account).applyChanges(events.map(createDeletion));
  getCourseworkCollection(account).applyChanges(coursework.map(createDeletion));
  getCourseCollection(account).applyChanges(courses.map(createDeletion));
}
