export const attendanceScreens = {};
