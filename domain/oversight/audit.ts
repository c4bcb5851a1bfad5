import { z } from 'zod';
import { endpoint } from '../endpoint';
import { date, listQuery, pageOf, searchText } from '../fields';

export const auditTopics = [
  'fees',
  'marks',
  'payroll',
  'accounts',
  'students',
  'library',
  'settings',
] as const;
export type AuditTopic = (typeof auditTopics)[number];

/** Both values are worded for display. Null when the field had no value on that side. */
const fieldChange = z.object({
  label: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChange>;

const auditEntry = z.object({
  id: z.string(),
  at: z.string(),
  localAt: z.string(),
  action: z.string(),
  topic: z.enum(auditTopics),
  title: z.string(),
  subject: z.string(),
  /** Null for a change that the server made by itself, such as a gateway's confirmation, and for a new password. */
  actorName: z.string().nullable(),
  reason: z.string().nullable(),
  /** The first few changes, on one line. */
  summary: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const listAuditEntries = endpoint({
  method: 'GET',
  path: '/audit-entries',
  summary: "The institution's audit trail, newest first. `until` is the last date to include",
  access: ['admin:unlimited'],
  input: listQuery({ q: searchText, topic: z.enum(auditTopics), until: date }),
  reply: pageOf(auditEntry),
});

export const getAuditEntry = endpoint({
  method: 'GET',
  path: '/audit-entries/:id',
  summary: 'An audit entry with every field that it changed',
  access: ['admin:unlimited'],
  reply: auditEntry.extend({ changes: z.array(fieldChange) }),
});
