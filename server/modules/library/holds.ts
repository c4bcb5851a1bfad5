import type { Checked } from '@chalkline/domain/endpoint';
import { listHolds, type Hold } from '@chalkline/domain/library/holds';
import { maxOpenHolds } from '@chalkline/domain/library/rules';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict, found } from '../../http/errors';
import { serializePage } from '../../http/paging';
import { today } from '../../time';
import { getBookRow } from './books';
import { assertBorrowerVisible, borrowerDetail, buildListScope, getEligibleBorrower } from './borrowers';
import { advanceQueue, findOpenHoldId, releaseHold } from './holdQueue';

export const isOpenHold = `h.status IN ('waiting', 'ready')`;

const holdJoins = 'CROSS JOIN books b ON b.id = h.bookId CROSS JOIN users u ON u.id = h.userId';
const holdTables = `holds h ${holdJoins}`;
/** Needs `@timezone`. */
const holdColumns = `h.id, h.bookId, b.title, h.userId, u.name AS borrowerName, ${borrowerDetail} AS borrowerDetail,
  h.status, h.placedOn, h.expiresAt,
  iif(h.expiresAt IS NULL, NULL, localTime(h.expiresAt, @timezone)) AS expiresAtLocal,
  (SELECT barcode FROM bookCopies INDEXED BY copiesByBook WHERE bookId = h.bookId AND id = h.copyId) AS barcode,
  iif(h.status = 'waiting',
    (SELECT count(*) FROM holds WHERE bookId = h.bookId AND status = 'waiting' AND id <= h.id), NULL) AS position`;

export function getVisibleHold(ctx: Member, id: string): Hold {
  const { timezone } = ctx.institution;
  const hold = found(
    ctx.db.get<Hold>(`SELECT ${holdColumns} FROM ${holdTables} WHERE h.id = @id`, { id, timezone }),
    'Hold',
  );
  assertBorrowerVisible(ctx, hold.userId, 'Hold');
  return hold;
}

export function listVisibleHolds(ctx: Member, query: Checked<typeof listHolds>) {
  const { where, params } = buildListScope(ctx, 'h', query);
  const statusCondition = query.ready ? `h.status = 'ready'` : `h.status = 'waiting'`;
  return serializePage(ctx.db, listHolds, query, {
    select: 'h.rowid AS holdRowid',
    from: 'holds h',
    where: [...where, query.ready === undefined ? isOpenHold : statusCondition],
    orderBy: ['h.id'],
    params: { ...params, timezone: ctx.institution.timezone },
    details: {
      alias: 'listed',
      select: holdColumns,
      join: `CROSS JOIN holds h ON h.rowid = listed.holdRowid ${holdJoins}`,
    },
  });
}

/** Ready holds first. Checks no scope. */
export const listOpenHolds = (ctx: Scoped, userId: string) =>
  ctx.db.all<Hold>(
    `SELECT ${holdColumns} FROM ${holdTables} WHERE h.userId = @userId AND ${isOpenHold} ORDER BY h.status, h.id`,
    { userId, timezone: ctx.institution.timezone },
  );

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
