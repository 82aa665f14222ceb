import { mergeSnapshot } from '@belfry/core/import/mergeSnapshot';
import type { PortalSnapshot } from '@belfry/core/import/snapshot';
import type { TimeRange } from '@belfry/core/model/primitives';

import { getEventCollection } from '../../calendar/eventCollection';
import { getCourseCollection } from '../../courses/courseCollection';
import { getCourseworkCollection } from '../../coursework/courseworkCollection';
import { presentPush } from '../../notifications/pushDelivery';
import type { AccountScope } from '../../services/scopes';
import { isCalendarKind, type ConnectedPortal } from '../connectedPortal';
import { getConnectionCollection } from '../connectionCollection';
import { isStillConnected, updateSyncedState } from '../sessions/portalStates';

/** Past this, Firestore is unreachable, which must not freeze the timetable. */
const PULL_TIMEOUT_MS = 30_000;

/** A merge without the pulled records would create them again, without the student's edits. */
export async function waitForFirstPulls(account: AccountScope): Promise<void> {
  await Promise.all([
    getConnectionCollection(account).waitForFirstPull(),
    getCourseCollection(account).waitForFirstPull(),
    getEventCollection(account).waitForFirstPull(),
    getCourseworkCollection(account).waitForFirstPull(),
  ]);
}

/** A merge into outdated records would repeat a source's change, and undo the edits made since. */
export async function waitForCurrentRecords(account: AccountScope): Promise<void> {
  await Promise.all([
    getCourseCollection(account).waitUntilCurrent(PULL_TIMEOUT_MS),
    getEventCollection(account).waitUntilCurrent(PULL_TIMEOUT_MS),
    getCourseworkCollection(account).waitUntilCurrent(PULL_TIMEOUT_MS),
  ]);
}

/** Stores what the institution's `connectorSupports` allows, and announces the changes. */
export function applySnapshot(
  account: AccountScope,
  target: ConnectedPortal,
  snapshot: PortalSnapshot,
  range: TimeRange,
): void {
  if (!isStillConnected(account, target)) return;
  const { connection, portal } = target;
  const nowMs = account.services.clock.getNowMs();
  const courses = getCourseCollection(account);
  const events = getEventCollection(account);
  const coursework = getCourseworkCollection(account);
  const merge = mergeSnapshot({
    stored: {
      courses: [...courses.store.getState().records.values()],
      events: [...events.store.getState().records.values()],
      coursework: [...coursework.store.getState().records.values()],
    },
    source: {
      institutionId: connection.institutionId,
      portalKind: portal.kind,
      courseSource: isCalendarKind(portal.kind) ? 'feed' : 'portal',
    },
    userId: account.userId,
    snapshot,
    range,
    nowMs,
  });

  const supports = connection.institution.connectorSupports;
  const isEnabled = { events: supports.timetable, coursework: supports.coursework };
  courses.applyChanges(merge.courses);
  if (isEnabled.events) events.applyChanges(merge.events);
  if (isEnabled.coursework) coursework.applyChanges(merge.coursework);
  updateSyncedState(account, target, { lastImportAt: nowMs });

  const changeCount = merge.announcements.filter(({ collection }) => isEnabled[collection]).length;
  if (changeCount === 0) return;
  const id = `import_changes_${connection.id}_${portal.kind}_${nowMs}`;
  presentPush(account, { type: 'import_changes', id, changeCount });
}
