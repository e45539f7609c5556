export function startKeyCardSync() {
  return () => {};
}

export async function clearKeyCardCredential() {}
