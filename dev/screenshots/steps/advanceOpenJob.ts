import { queryOpenJobs } from '../../../functions/src/registration/jobQueries';
import { advanceJob } from '../../backend/advanceJob';
import { runScheduledFunction } from '../../backend/runScheduledFunction';
import type { Preview } from '../Preview';

/** Moves the student's open job to `leadTimeMs` from now, and runs the dispatcher. */
export async function advanceOpenJob(
  { backend }: Preview,
  userId: string,
  leadTimeMs: number,
): Promise<void> {
  const { services, simulators, environment } = backend;
  const { docs } = await queryOpenJobs(services.firestore).where('userId', '==', userId).get();
  await advanceJob(services, { tiss: simulators.tiss }, { jobId: docs[0]?.id, leadTimeMs });
  await runScheduledFunction(environment, 'dispatchDueJobs');
}
