export function registerPollRoutes() {}
