export function registerAmenityRoutes() {}
