import { getConnectionId } from '@belfry/core/model/connection';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import type { Preview } from '../Preview';
import { connectUniversity } from '../steps/connectUniversity';
import { waitForEmptyOutbox } from '../steps/waitForEmptyOutbox';

const SLOW_ROUND_TRIP_MS = 1000;

async function updateRecord(reference: DocumentReference, patch: object): Promise<void> {
  await reference.update({ ...patch, updatedAt: FieldValue.serverTimestamp() });
}

async function deleteImportedCoursework(preview: Preview, userId: string): Promise<void> {
  await waitForEmptyOutbox(preview);
  const { firestore } = preview.backend.services;
  const { docs } = await firestore.collection('coursework').where('userId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => updateRecord(ref, { deleted: true })));
}

async function captureImportProblems(preview: Preview): Promise<void> {
  const { t } = preview;
  const { moodle, identityProvider } = preview.backend.simulators;
  moodle.setMaintenance(true);
  moodle.conditions.roundTripMs = SLOW_ROUND_TRIP_MS;
  await preview.pressButton(t('coursework.empty.import'));
  await preview.capture('courseworkEmpty-importing');
  moodle.conditions.roundTripMs = 0;
  await preview.waitForText(t('coursework.empty.failedTitle'));
  await preview.capture('courseworkEmpty-failed');

  moodle.setMaintenance(false);
  moodle.expireSessions();
  identityProvider.expireSessions();
  await preview.pressButton(t('common.retry'));
  await preview.waitForText(t('coursework.empty.signedOutTitle'));
  await preview.capture('courseworkEmpty-signed-out');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await preview.openTab('Coursework');
  await preview.capture('courseworkEmpty-not-connected');

  await preview.pressButton(t('coursework.add'));
  await preview.pressButton(t('common.save'));
  await preview.capture('courseworkEmpty-form-invalid');
  await preview.pressButton(t('common.close'));

  await preview.pressButton(t('coursework.empty.connect'));
  await connectUniversity(preview);
  await preview.openTab('Coursework');
  await deleteImportedCoursework(preview, userId);
  await preview.waitForText(t('coursework.empty.importedTitle'));
  await preview.capture('courseworkEmpty-imported');

  const connectionId = getConnectionId(userId, backend.institutions.vienna.id);
  const connection = backend.services.firestore.doc(`connections/${connectionId}`);
  await updateRecord(connection, { 'portals.moodle.lastImportAt': null });
  await preview.waitForText(t('coursework.empty.neverImported'));
  await preview.capture('courseworkEmpty-never-imported');
  await captureImportProblems(preview);

  await updateRecord(connection, { 'institution.connectorSupports.coursework': false });
  await preview.waitForText(t('coursework.empty.unsupportedTitle'));
  await preview.capture('courseworkEmpty-unsupported');
}
