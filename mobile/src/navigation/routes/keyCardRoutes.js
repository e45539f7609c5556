export const KEY_CARD_ROUTES = [];
