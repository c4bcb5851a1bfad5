import { z } from 'zod';
import { duties, everyone, roles, staff } from './access';
import { endpoint } from './endpoint';
import {
  blankable,
  changes,
  done,
  email,
  id,
  listQuery,
  pageOf,
  phone,
  queryFlag,
  searchText,
  text,
} from './fields';

export const user = z.object({
  id: z.string(),
  institutionId: z.string().nullable(),
  role: z.enum(roles),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  active: z.boolean(),
  duties: z.array(z.enum(duties)).nullable(),
  staffNo: z.string().nullable(),
  designation: z.string().nullable(),
  studentIds: z.array(z.string()),
  version: z.number(),
});
export type User = z.infer<typeof user>;

export const deliveryStatus = z.enum(['waiting', 'sent', 'failed', 'cancelled']);

const invite = z.object({
  channel: z.enum(['email', 'sms']),
  to: z.string(),
  /** `off` when the server has no such channel; `none` when no invite was asked for. */
  status: z.enum([...deliveryStatus.options, 'off', 'none']),
});
export type Invite = z.infer<typeof invite>;

const fields = z.object({
  name: text(),
  email: blankable(email),
  phone: blankable(phone),
  active: z.boolean().optional(),
  duties: z.array(z.enum(duties)).max(duties.length).nullish(),
  staffNo: blankable(text(32)),
  designation: blankable(text(80)),
});

const accountManagers = ['admin:unlimited', 'trustAdmin'] as const;
const inviters = ['admin:admissions', 'trustAdmin'] as const;
const roleFilter = z.enum([...roles, 'staff']);

export const listUsers = endpoint({
  method: 'GET',
  path: '/users',
  summary: 'Accounts by name. The trust administrator sees administrators only',
  access: accountManagers,
  input: listQuery({ role: roleFilter, q: searchText, active: queryFlag, institutionId: id }),
  reply: pageOf(user),
});

const person = user.pick({ id: true, name: true, role: true }).extend({ detail: z.string().nullable() });
export type Person = z.infer<typeof person>;

export const listPeople = endpoint({
  method: 'GET',
  path: '/people',
  summary: 'Active people to choose from, without contacts. Faculty find staff and the families they teach',
  access: staff,
  input: listQuery({ role: roleFilter, q: searchText }),
  reply: pageOf(person),
});

export const createUser = endpoint({
  method: 'POST',
  path: '/users',
  summary: 'Add a member of staff or a parent, and invite them. Students are enrolled instead',
  access: accountManagers,
  input: fields.extend({ role: z.enum(['faculty', 'admin', 'parent']), institutionId: id.nullish() }),
  reply: user,
});

export const getUser = endpoint({
  method: 'GET',
  path: '/users/:id',
  summary: 'An account',
  access: accountManagers,
  reply: user,
});

export const updateUser = endpoint({
  method: 'PUT',
  path: '/users/:id',
  summary: "Change an account's name, contacts or duties, or deactivate it",
  access: accountManagers,
  input: changes(fields),
  reply: user,
});

export const deleteUser = endpoint({
  method: 'DELETE',
  path: '/users/:id',
  summary: 'Delete an account that no record refers to',
  access: accountManagers,
  reply: done,
});

export const listInvites = endpoint({
  method: 'GET',
  path: '/users/:id/invites',
  summary: "What became of the last invite to each of a person's contacts",
  access: inviters,
  reply: pageOf(invite),
});

export const sendInvite = endpoint({
  method: 'POST',
  path: '/users/:id/invites',
  summary: 'Send the invite again',
  access: inviters,
  limit: 'send',
  reply: pageOf(invite),
});

const notifications = z.object({ push: z.boolean(), sms: z.boolean(), email: z.boolean() });
const ownUser = user.extend({ notifications, pushToken: z.string().nullable() });

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: "The caller's account and notification settings",
  access: everyone,
  saved: true,
  reply: ownUser,
});

export const updateMe = endpoint({
  method: 'PUT',
  path: '/me',
  summary: "Set this device's push token, or the caller's notification settings",
  access: everyone,
  input: z.object({ pushToken: blankable(text(1000)), notifications: notifications.partial().optional() }),
  reply: ownUser,
});
