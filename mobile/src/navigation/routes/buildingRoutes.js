export const BUILDING_ROUTES = [];
