export function registerPublicBuildingRoutes() {}

export function registerBuildingRoutes() {}
