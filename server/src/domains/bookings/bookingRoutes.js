export function registerBookingRoutes() {}
