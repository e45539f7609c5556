export function registerPushPollRoutes() {}

export function registerPushTokenRoutes() {}
