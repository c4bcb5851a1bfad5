import type { Checked } from '@chalkline/domain/endpoint';
import type { Hold, listHolds } from '@chalkline/domain/library/holds';
import { maxOpenHolds } from '@chalkline/domain/library/rules';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict, found } from '../../http/errors';
import { page } from '../../http/paging';
import { localTime, today } from '../../time';
import { getBookRow } from './books';
import { assertBorrowerVisible, borrowerDetail, buildListScope, getEligibleBorrower } from './borrowers';
import { advanceQueue, findOpenHoldId, releaseHold } from './holdQueue';

type HoldRow = Omit<Hold, 'expiresAtLocal'>;

export const isOpenHold = `h.status IN ('waiting', 'ready')`;

const holdTables = 'holds h CROSS JOIN books b ON b.id = h.bookId CROSS JOIN users u ON u.id = h.userId';
const holdColumns = `h.id, h.bookId, b.title, h.userId, u.name AS borrowerName, ${borrowerDetail} AS borrowerDetail,
  h.status, h.placedOn, h.expiresAt,
  (SELECT barcode FROM bookCopies INDEXED BY copiesByBook WHERE bookId = h.bookId AND id = h.copyId) AS barcode,
  iif(h.status = 'waiting',
    (SELECT count(*) FROM holds WHERE bookId = h.bookId AND status = 'waiting' AND id <= h.id), NULL) AS position`;

const toHold = ({ institution }: Scoped, row: HoldRow): Hold =>
  Object.assign(row, {
    expiresAtLocal: row.expiresAt && localTime(row.expiresAt, institution.timezone),
  });

export function getVisibleHold(ctx: Member, id: string): Hold {
  const row = found(
    ctx.db.get<HoldRow>(`SELECT ${holdColumns} FROM ${holdTables} WHERE h.id = ?`, id),
    'Hold',
  );
  assertBorrowerVisible(ctx, row.userId, 'Hold');
  return toHold(ctx, row);
}

export function listVisibleHolds(ctx: Member, query: Checked<typeof listHolds>) {
  const { where, params } = buildListScope(ctx, 'h', query);
  const statusCondition = query.ready ? `h.status = 'ready'` : `h.status = 'waiting'`;
  const { items, next } = page<HoldRow>(ctx.db, query, {
    select: holdColumns,
    from: holdTables,
    where: [...where, query.ready === undefined ? isOpenHold : statusCondition],
    orderBy: ['h.id'],
    params,
  });
  return { items: items.map((row) => toHold(ctx, row)), next };
}

/** Ready holds first. Checks no scope. */
export const listOpenHolds = (ctx: Scoped, userId: string) =>
  ctx.db
    .all<HoldRow>(
      `SELECT ${holdColumns} FROM ${holdTables} WHERE h.userId = ? AND ${isOpenHold} ORDER BY h.status, h.id`,
      userId,
    )
    .map((row) => toHold(ctx, row));

/** Returns the id of the new hold. */
export function placeHold(ctx: Scoped, bookId: string, userId: string): string {
  getBookRow(ctx, bookId);
  const { name } = getEligibleBorrower(ctx, userId);
  advanceQueue(ctx, bookId);
  if (findOpenHoldId(ctx, bookId, userId))
    throw conflict(`${name} already has a hold on this book.`, 'already_held');
  if (
    ctx.db.number(`SELECT count(*) FROM holds h WHERE userId = ? AND ${isOpenHold}`, userId) >= maxOpenHolds
  )
    throw conflict(`${name} already has ${maxOpenHolds} holds. Cancel one first.`, 'hold_limit');

  const id = newId();
  ctx.db.insert('holds', { id, institutionId: ctx.institution.id, bookId, userId, placedOn: today(ctx) });
  advanceQueue(ctx, bookId);
  return id;
}

export function cancelOpenHold(ctx: Scoped, { id, bookId, status }: Hold): void {
  if (status !== 'waiting' && status !== 'ready') throw conflict('This hold has already ended.');
  releaseHold(ctx, id, 'cancelled');
  advanceQueue(ctx, bookId);
}
