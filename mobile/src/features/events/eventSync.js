export function startEventSync() {
  return () => {};
}
