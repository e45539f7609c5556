export function registerMoveOutRoutes() {}
