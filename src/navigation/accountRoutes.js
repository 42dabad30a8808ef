/** Screens for the subscription and settings, by route name. */
export const ACCOUNT_ROUTES = {};
