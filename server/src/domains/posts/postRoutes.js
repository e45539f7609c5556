export function registerPostRoutes() {}
