export const oversightScreens = {};
