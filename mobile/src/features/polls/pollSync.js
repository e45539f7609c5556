export function startPollSync() {
  return () => {};
}
