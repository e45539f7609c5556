export const UPDATE_ROUTES = [];
