export function registerRequestRoutes() {}
