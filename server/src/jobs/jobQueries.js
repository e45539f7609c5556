import { executeStatement } from '../db/query.js';

// The column is a smallint. The retry delay grows to about 6 hours, so this retries for decades.
const MAX_ATTEMPT_COUNT = 32_767;

/** Adds a job that runs after `transaction` commits, and is retried until it succeeds. */
export function enqueueJob(transaction, jobName, payload) {
  return executeStatement(transaction, 'SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3)', [
    jobName,
    JSON.stringify(payload),
    MAX_ATTEMPT_COUNT,
  ]);
}

/** Makes every locked job available again. One that is still running is repeated, which its handler allows. */
export function unlockAllJobs(database) {
  return executeStatement(
    database,
    `SELECT graphile_worker.force_unlock_workers(
       ARRAY(SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL)
     )`,
  );
}
