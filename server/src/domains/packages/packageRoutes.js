export function registerPackageRoutes() {}
