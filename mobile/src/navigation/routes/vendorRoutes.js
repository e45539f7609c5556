export const VENDOR_ROUTES = [];
