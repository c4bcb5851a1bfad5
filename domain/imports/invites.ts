import { z } from 'zod';
import { endpoint } from '../endpoint';

const inviteGroups = ['families', 'staff'] as const;
export type InviteGroup = (typeof inviteGroups)[number];

export const accessByInviteGroup = { families: ['admin:admissions'], staff: ['admin:unlimited'] } as const;

const pendingCounts = z.object({ families: z.number(), staff: z.number() });

export const getPendingInvites = endpoint({
  method: 'GET',
  path: '/pending-invites',
  summary: 'How many people the server can reach who have neither signed in nor been invited',
  access: ['admin:admissions'],
  reply: pendingCounts,
});

export const sendPendingInvites = endpoint({
  method: 'POST',
  path: '/pending-invites/send',
  summary: 'Invite up to 500 of them. Replies with how many remain',
  access: ['admin:admissions'],
  limit: 'send',
  input: z.object({ group: z.enum(inviteGroups) }),
  reply: pendingCounts,
});
