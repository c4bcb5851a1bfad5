import { z } from 'zod';
import { endpoint } from '../endpoint';
import { done, listQuery, pageOf } from '../fields';

export const failedDeliveryDays = 30;
export const maxRetryCount = 2000;

const failedDelivery = z.object({
  id: z.string(),
  channel: z.enum(['email', 'sms']),
  recipient: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** The kind of message. Never its text, which may be private. */
  description: z.string(),
  lastError: z.string().nullable(),
  localQueuedAt: z.string(),
});
export type FailedDelivery = z.infer<typeof failedDelivery>;

export const listFailedDeliveries = endpoint({
  method: 'GET',
  path: '/failed-deliveries',
  summary: `SMS and e-mail of the last ${failedDeliveryDays} days that failed and can be sent again, newest first`,
  access: ['admin:unlimited'],
  input: listQuery({}),
  reply: pageOf(failedDelivery),
});

export const retryDelivery = endpoint({
  method: 'POST',
  path: '/failed-deliveries/:id/retry',
  summary: 'Queue a failed delivery again',
  access: ['admin:unlimited'],
  limit: 'send',
  reply: done,
});

export const retryAllDeliveries = endpoint({
  method: 'POST',
  path: '/failed-deliveries/retry',
  summary: `Queue up to ${maxRetryCount} failed deliveries again`,
  access: ['admin:unlimited'],
  limit: 'send',
  reply: z.object({ queuedCount: z.number() }),
});
