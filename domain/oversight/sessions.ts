import { z } from 'zod';
import { everyone } from '../access';
import { endpoint } from '../endpoint';
import { done, listQuery, pageOf } from '../fields';

const ownSession = z.object({
  id: z.string(),
  deviceName: z.string(),
  isMobile: z.boolean(),
  /** The e-mail address or phone number that was used to sign in. */
  contact: z.string(),
  isCurrent: z.boolean(),
  localStartedAt: z.string(),
  /** When its tokens were last refreshed. */
  localLastUsedAt: z.string(),
});
export type OwnSession = z.infer<typeof ownSession>;

export const listOwnSessions = endpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: "The caller's sign-ins: the current one, then the newest",
  access: everyone,
  input: listQuery({}),
  reply: pageOf(ownSession),
});

export const endOwnSession = endpoint({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: "End one of the caller's sign-ins",
  access: everyone,
  reply: done,
});

export const endOtherSessions = endpoint({
  method: 'POST',
  path: '/me/sessions/end-others',
  summary: "End all of the caller's sign-ins except the current one",
  access: everyone,
  reply: done,
});
