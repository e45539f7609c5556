export function registerPaymentRoutes() {}
