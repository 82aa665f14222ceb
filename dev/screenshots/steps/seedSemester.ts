import type { SyncedRecord } from '@belfry/core/model/syncedRecord';
import { MINUTE_MS } from '@belfry/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';

import { createAttendanceRecord, createConnectionRecord } from '../../seed/records';
import { SampleRecords } from '../../seed/sampleRecords';
import type { Preview } from '../Preview';
import {
  listSampleCourses,
  listSampleCoursework,
  listSampleEvents,
  SAMPLE_NOW_MS,
} from './sampleSemester';

export async function setAppTime(preview: Preview, nowMs: number): Promise<void> {
  await preview.page.evaluate((epochMs) => {
    window.belfry.clock.getNowMs = () => epochMs;
    window.belfry.appState.setState({ status: 'active' });
  }, nowMs);
}

/** Ends on the empty Home of a new student, at `SAMPLE_NOW_MS`. */
export async function signInAtSampleTime(preview: Preview): Promise<SampleRecords> {
  await preview.waitForText(preview.t('account.welcome.title'));
  await setAppTime(preview, SAMPLE_NOW_MS);
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  return new SampleRecords(userId);
}

export async function writeRecords(
  preview: Preview,
  path: string,
  records: SyncedRecord[],
): Promise<void> {
  const { firestore } = preview.backend.services;
  const timestamp = FieldValue.serverTimestamp();
  const batch = firestore.batch();
  for (const record of records) {
    batch.set(firestore.doc(`${path}/${record.id}`), {
      ...record,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  }
  await batch.commit();
}

/** The server has imported, and the phone has no session, so no import replaces the sample. */
export async function seedConnection(
  preview: Preview,
  userId: string,
  lastImportAt: number | null,
): Promise<void> {
  const connection = createConnectionRecord(userId, preview.backend.institutions.vienna, {
    serverAuthorized: true,
    serverSession: { status: 'active', sessionExpiresAt: null, lastImportAt },
  });
  await writeRecords(preview, 'connections', [connection]);
}

export async function seedSemester(preview: Preview, records: SampleRecords): Promise<void> {
  const { userId } = records;
  const events = listSampleEvents(records);
  const attendance = events
    .filter(({ fields }) => fields.startsAt < SAMPLE_NOW_MS && fields.title === 'Linear Algebra')
    .map(({ id }, index) => {
      const state = (['present', 'absent', 'present', 'present', 'excused'] as const)[index];
      return createAttendanceRecord(userId, { id, state: state ?? 'present' });
    });
  await seedConnection(preview, userId, SAMPLE_NOW_MS - 5 * MINUTE_MS);
  await writeRecords(preview, `users/${userId}/courses`, listSampleCourses(records));
  await writeRecords(preview, 'coursework', listSampleCoursework(records));
  await writeRecords(preview, 'attendance', attendance);
  await writeRecords(preview, 'events', events);
  await preview.waitForText('HS 8');
}
