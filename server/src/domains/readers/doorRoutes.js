export function registerDoorRoutes() {}
