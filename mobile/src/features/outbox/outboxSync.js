export function startOutboxSync() {
  return () => {};
}

export async function clearOutbox() {}
