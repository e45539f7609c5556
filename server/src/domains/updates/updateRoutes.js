export function registerUpdateRoutes() {}
