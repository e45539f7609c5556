export const AUDIT_ROUTES = [];
