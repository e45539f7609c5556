export function registerAccountRoutes() {}
