export const PACKAGE_ROUTES = [];
