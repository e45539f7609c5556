export function startUpdateSync() {
  return () => {};
}
