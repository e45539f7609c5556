export const AMENITY_ROUTES = [];
