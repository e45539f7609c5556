export function registerVendorRoutes() {}
