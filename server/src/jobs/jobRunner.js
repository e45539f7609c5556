import { EventEmitter } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { createJobLogger } from './jobLogger.js';
import { unlockAllJobs } from './jobQueries.js';
import { JOBS } from './jobRegistry.js';

const WORKER_COUNT = 2;
const UNLOCK_INTERVAL_MS = 60_000;
const RESTART_DELAY_MS = 2000;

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

function startWorkers(context, events) {
  const scheduledJobs = JOBS.filter((job) => job.cronSchedule);
  return run({
    ...buildWorkerOptions(context),
    events,
    concurrency: WORKER_COUNT,
    parsedCronItems: parseCronItems(
      scheduledJobs.map((job) => ({ task: job.name, match: job.cronSchedule })),
    ),
    // A failure to record a batched result stops the runner. Unbatched, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Starts the workers and the schedule, and restarts them after a failure. The result has a `stop()` method. */
export async function startJobRunner(context) {
  const { pool, logger } = context;
  const events = new EventEmitter();
  let runner = null;
  let restartTimer = null;
  let pendingRestart = null;

  // graphile-worker keeps the job of a killed or disconnected worker locked for 4 hours.
  function unlockJobs() {
    unlockAllJobs(pool).catch((error) => logger.warn({ err: error }, 'job unlock failed'));
  }

  async function restartWorkers() {
    try {
      runner = await startWorkers(context, events);
    } catch (error) {
      logger.warn({ err: error }, 'job runner restart failed');
      scheduleRestart();
    }
  }

  function scheduleRestart() {
    runner = null;
    restartTimer = setTimeout(() => {
      pendingRestart = restartWorkers();
    }, RESTART_DELAY_MS);
  }

  events.on('pool:listen:success', unlockJobs);
  events.on('stop', scheduleRestart);
  runner = await startWorkers(context, events);
  const unlockTimer = setInterval(unlockJobs, UNLOCK_INTERVAL_MS);

  return {
    async stop() {
      events.off('stop', scheduleRestart);
      clearInterval(unlockTimer);
      await pendingRestart;
      clearTimeout(restartTimer);
      await runner?.stop();
    },
  };
}
