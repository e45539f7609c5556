export const POLL_ROUTES = [];
