export const PHOTO_CARD_ROUTES = {};
