// The callers of the access matrix. Each name is relative to the student whose records the examples use.

export const family = ['student', 'parent'];
export const sectionFamilies = [...family, 'classmate', 'otherParent'];

/** `coTeacher` teaches the section another course. `otherTeacher` teaches another section. */
export const sectionTeachers = ['teacher', 'coTeacher'];
export const faculty = [...sectionTeachers, 'otherTeacher'];

/** `admin` is unlimited. Each of the others has one duty. */
export const admissions = ['admin', 'admissionsAdmin'];
export const academics = ['admin', 'academicsAdmin'];
export const fees = ['admin', 'feesAdmin'];
export const payroll = ['admin', 'payrollAdmin'];
export const library = ['admin', 'libraryAdmin'];
export const admins = [...new Set([admissions, academics, fees, payroll, library].flat())];

export const staff = [...admins, ...faculty];
export const members = [...staff, ...sectionFamilies];
export const users = [...members, 'trustAdmin'];

/** `deactivatedAdmin` holds an unexpired token from before the deactivation. */
export const unauthenticated = ['signedOut', 'deactivatedAdmin'];
export const everyone = [...users, 'foreignAdmin', 'unlinked', ...unauthenticated];
