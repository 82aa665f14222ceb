import {
  cancelJobContract,
  reportLocalJobContract,
  scheduleJobContract,
} from '@belfry/core/model/jobCallables';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import {
  createSessionServices,
  SECRET_OPTIONS,
  TASK_OPTIONS,
  type ConnectionTask,
} from '../university/SessionServices';
import { cancelJob } from './cancelJob';
import { dispatchDueJobs } from './dispatchDueJobs';
import { reportLocalJob } from './reportLocalJob';
import { runJobBatch } from './runJobBatch';
import { scheduleJob } from './scheduleJob';

export function createRegistrationFunctions(serverServices: ServerServices): FunctionGroup {
  const services = createSessionServices(serverServices);
  return {
    scheduleJob: createCallable(
      scheduleJobContract,
      (userId, request) => scheduleJob(services, userId, request),
      SECRET_OPTIONS,
    ),
    cancelJob: createCallable(cancelJobContract, (userId, request) =>
      cancelJob(services, userId, request),
    ),
    reportLocalJob: createCallable(reportLocalJobContract, (userId, report) =>
      reportLocalJob(services, userId, report),
    ),
    dispatchDueJobs: onSchedule('* * * * *', () => dispatchDueJobs(services)),
    runJobBatch: onTaskDispatched<ConnectionTask>(TASK_OPTIONS, async ({ data }) => {
      await runJobBatch(services, data);
      logger.info(`runJobBatch ended with peakMemoryKb ${process.resourceUsage().maxRSS}`);
    }),
  };
}
