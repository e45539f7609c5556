import { parseCronItems, run } from 'graphile-worker';
import { createJobLogger } from './jobLogger.js';
import { JOBS } from './jobRegistry.js';

const WORKER_COUNT = 2;

export function buildWorkerOptions(context) {
  return {
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOBS.map((job) => [
        job.name,
        async (payload) => {
          await job.handler(context, payload);
        },
      ]),
    ),
  };
}

/** Starts the workers and the schedule. The result has a `stop()` method. */
export function startJobRunner(context) {
  const scheduledJobs = JOBS.filter((job) => job.cronSchedule);
  return run({
    ...buildWorkerOptions(context),
    concurrency: WORKER_COUNT,
    parsedCronItems: parseCronItems(
      scheduledJobs.map((job) => ({ task: job.name, match: job.cronSchedule })),
    ),
  });
}
