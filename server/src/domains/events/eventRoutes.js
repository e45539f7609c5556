export function registerEventRoutes() {}
