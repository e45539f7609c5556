export const REQUEST_ROUTES = [];
