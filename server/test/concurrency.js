/** Starts `count` calls of `operation` at once, and resolves to their results. */
export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

/** Sorted, because any of several concurrent requests can be the one that succeeds. */
export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
