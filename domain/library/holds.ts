import { z } from 'zod';
import { members } from '../access';
import { endpoint } from '../endpoint';
import { id, listQuery, pageOf, queryFlag } from '../fields';

export const hold = z.object({
  id: z.string(),
  bookId: z.string(),
  title: z.string(),
  userId: z.string(),
  borrowerName: z.string(),
  borrowerDetail: z.string(),
  status: z.enum(['waiting', 'ready', 'collected', 'cancelled', 'lapsed']),
  placedOn: z.string(),
  /** While waiting: the position in the book's queue, from 1. */
  position: z.number().nullable(),
  /** While ready: the copy that is set aside. */
  barcode: z.string().nullable(),
  expiresAt: z.string().nullable(),
  /** `expiresAt` on the institution's wall clock. */
  expiresAtLocal: z.string().nullable(),
});
export type Hold = z.infer<typeof hold>;

export const listHolds = endpoint({
  method: 'GET',
  path: '/holds',
  summary: "Waiting and ready holds, oldest first: one's own or one's children's; a librarian sees all",
  access: members,
  input: listQuery({ userId: id, studentId: id, bookId: id, ready: queryFlag }),
  reply: pageOf(hold),
});

export const createHold = endpoint({
  method: 'POST',
  path: '/holds',
  summary: 'Place a hold. A parent names the child with `studentId`, a librarian any borrower with `userId`',
  access: members,
  input: z.object({ bookId: id, userId: id.optional(), studentId: id.optional() }),
  reply: hold,
});

export const getHold = endpoint({
  method: 'GET',
  path: '/holds/:id',
  summary: 'A hold',
  access: members,
  reply: hold,
});

export const cancelHold = endpoint({
  method: 'DELETE',
  path: '/holds/:id',
  summary: 'Cancel a hold. Its copy passes to the next in the queue',
  access: members,
  reply: hold,
});
