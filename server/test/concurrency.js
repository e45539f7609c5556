import { waitForRow } from './testServer.js';

/** Starts `count` calls of `operation` at once, and resolves to their results. */
export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

/** Sorted, because any of several concurrent requests can be the one that succeeds. */
export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

/** Resolves once `count` queries on the test's database are waiting for a lock. */
export function waitForBlockedQueries(count) {
  return waitForRow(
    `SELECT 1
     FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'
     HAVING count(*) >= $1`,
    [count],
  );
}
