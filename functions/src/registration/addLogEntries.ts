import type { RegistrationJob } from '@belfry/core/model/job';
import type { JobEvent, JobLogEntry } from '@belfry/core/model/jobLog';
import { isSuccessReason } from '@belfry/core/registration/jobStates';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

function isSuccessfulEvent(event: JobEvent): boolean {
  if ('failure' in event) return event.failure === null;
  if ('reason' in event) return event.reason !== 'ambiguous' && isSuccessReason(event.reason);
  if (event.step === 'clock_sync') return event.offsetMs !== null;
  return event.step !== 'enrolment_check' || event.enrolment !== null;
}

/** An entry's id is derived from its event, so an event that is reported twice has one entry. */
export function addLogEntries(
  firestore: Firestore,
  transaction: Transaction,
  { id: jobId, userId }: RegistrationJob,
  events: JobEvent[],
): void {
  for (const event of events) {
    const id = `${event.at}_${event.step}`;
    const entry: JobLogEntry = { ...event, id, jobId, userId, ok: isSuccessfulEvent(event) };
    transaction.set(firestore.doc(`jobs/${jobId}/logs/${id}`), entry);
  }
}
