export function registerInboxRoutes() {}
