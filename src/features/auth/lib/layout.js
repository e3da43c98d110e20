export const AUTH_SCREEN_MARGIN = 24;
