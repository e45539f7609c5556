export function startRequestSync() {
  return () => {};
}
