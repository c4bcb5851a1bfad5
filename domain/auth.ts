import { z } from 'zod';
import { everyone, roles } from './access';
import { endpoint } from './endpoint';
import { done, email, id, phone } from './fields';
import { institution } from './institutions';
import { user } from './users';

/** A browser sends this header to have its refresh token kept in a cookie that scripts cannot read. */
export const cookieHeader = 'x-refresh-cookie';

const ownStudent = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  sectionId: z.string().nullable(),
  sectionLabel: z.string().nullable(),
});

const signIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  role: z.enum(roles).nullable(),
  institution: institution.nullable(),
  user: user.nullable(),
  profiles: z.array(z.object({ userId: z.string(), role: z.enum(roles), organizationName: z.string() })),
  /** A parent's children, or a student's own record. */
  students: z.array(ownStudent),
  /** Which services this server has been given. */
  services: z.object({ email: z.boolean(), sms: z.boolean(), push: z.boolean(), gateway: z.boolean() }),
  /** The institution's wall clock, YYYY-MM-DDTHH:MM:SS. */
  localTime: z.string(),
});
export type SignIn = z.infer<typeof signIn>;

const newPassword = z.string().min(8).max(128);
const typedPassword = z.string().min(1).max(1000);
const open = { method: 'POST', access: 'public', limit: 'signIn' } as const;

export const login = endpoint({
  ...open,
  path: '/auth/login',
  summary: 'Sign in with an e-mail address and password',
  input: z.object({ email, password: typedPassword }),
  reply: signIn,
});

export const requestCode = endpoint({
  ...open,
  path: '/auth/otp/request',
  summary: 'Send a sign-in code. The reply is the same for an unknown number',
  input: z.object({ phone }),
  reply: z.object({ sentBy: z.enum(['sms', 'email']) }),
});

export const verifyCode = endpoint({
  ...open,
  path: '/auth/otp/verify',
  summary: 'Sign in with a phone number and its code',
  input: z.object({ phone, code: z.string().trim().min(1).max(20) }),
  reply: signIn,
});

export const refresh = endpoint({
  ...open,
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  input: z.object({ refreshToken: z.string().max(2000).nullish(), userId: id.optional() }),
  reply: signIn,
});

export const switchProfile = endpoint({
  method: 'POST',
  path: '/auth/switch',
  summary: 'Open another User that carries the contact which was proved',
  access: 'signedIn',
  input: z.object({ userId: id }),
  reply: signIn,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this sign-in',
  access: 'signedIn',
  reply: done,
});

export const forgotPassword = endpoint({
  ...open,
  path: '/auth/password/forgot',
  summary: 'Mail a link to set a password. The reply is the same for an unknown address',
  input: z.object({ email }),
  reply: done,
});

export const setPassword = endpoint({
  ...open,
  path: '/auth/password/set',
  summary: 'Set a password with the token of a link, and sign in',
  input: z.object({ token: z.string().min(1).max(200), password: newPassword }),
  reply: signIn,
});

export const changePassword = endpoint({
  ...open,
  path: '/auth/password/change',
  summary: "Change the password of the caller's address, ending its other sign-ins",
  access: everyone,
  input: z.object({ currentPassword: typedPassword, password: newPassword }),
  reply: done,
});
