export function registerKeyCardRoutes() {}
