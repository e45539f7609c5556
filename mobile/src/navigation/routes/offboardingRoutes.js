export const OFFBOARDING_ROUTES = [];
