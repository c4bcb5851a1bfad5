export const samplePassword = 'chalk-and-slate';

export const sampleLogins = {
  trust: { email: 'trust@chalkline.test', description: 'Trust administrator' },
  admin: { email: 'admin@chalkline.test', description: 'School administrator' },
  clerk: { email: 'clerk@chalkline.test', description: 'School administrator, fees only' },
  librarian: { email: 'librarian@chalkline.test', description: 'School administrator, library only' },
  teacher: { email: 'teacher@chalkline.test', description: 'School teacher, also a parent at the college' },
  parent: { email: 'parent@chalkline.test', description: 'Parent of two at the school' },
  student: { email: 'student@chalkline.test', description: "That parent's elder child" },
  college: { email: 'college@chalkline.test', description: 'College administrator' },
};

export type SampleLogin = keyof typeof sampleLogins;

export const sampleParentPhone = '+919000000001';
