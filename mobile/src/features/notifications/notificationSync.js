export function startNotificationSync() {
  return () => {};
}

export async function clearPushRegistration() {}
