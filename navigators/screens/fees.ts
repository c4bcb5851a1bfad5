export const feesScreens = {};
