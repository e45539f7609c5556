export function startMessageSync() {
  return () => {};
}
