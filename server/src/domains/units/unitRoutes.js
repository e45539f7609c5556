export function registerUnitRoutes() {}
