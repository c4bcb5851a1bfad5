export const examsScreens = {};
