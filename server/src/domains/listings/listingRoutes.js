export function registerListingRoutes() {}
