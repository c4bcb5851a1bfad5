import type { Checked } from '@chalkline/domain/endpoint';
import type { Copy, listCopies } from '@chalkline/domain/library/books';
import { maxCopiesPerBook } from '@chalkline/domain/library/rules';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { conflict, found, taken } from '../../http/errors';
import { page } from '../../http/paging';
import { nextNumber } from '../institutions/counters';
import { getBookRow } from './books';
import { advanceQueue, releaseHold } from './holdQueue';

const copyTables = `bookCopies c CROSS JOIN books b ON b.id = c.bookId
  LEFT JOIN loans l ON l.copyId = c.id AND l.status = 'open' LEFT JOIN holds h ON h.copyId = c.id`;
const copyColumns = `c.id, c.barcode, c.status, c.version, c.bookId, b.title, l.dueAt,
  (SELECT name FROM users WHERE id = coalesce(l.userId, h.userId)) AS borrowerName`;

const selectCopy = ({ db, institution }: Scoped, column: 'id' | 'barcode', value: string) =>
  db.get<Copy>(
    `SELECT ${copyColumns} FROM ${copyTables} WHERE c.institutionId = ? AND c.${column} = ?`,
    institution.id,
    value,
  );

/** A copy of the institution, or 404. */
export const getCopy = (ctx: Scoped, id: string) => found(selectCopy(ctx, 'id', id), 'Copy');
/** Ignores letter case. */
export const findCopyByBarcode = (ctx: Scoped, barcode: string) => selectCopy(ctx, 'barcode', barcode);

export function listNewestCopies(ctx: Scoped, query: Checked<typeof listCopies>) {
  if (query.bookId) getBookRow(ctx, query.bookId);
  return page<Copy>(ctx.db, query, {
    select: copyColumns,
    from: copyTables,
    where: [query.bookId ? 'c.bookId = @bookId' : 'c.institutionId = @scope'],
    orderBy: ['c.id'],
    descending: true,
    params: { scope: ctx.institution.id },
  });
}

function assertBarcodeUnused(ctx: Scoped, barcode: string, exceptCopyId?: string): void {
  const copy = findCopyByBarcode(ctx, barcode);
  if (copy && copy.id !== exceptCopyId)
    throw taken('barcode', `${copy.barcode} is already on a copy of “${copy.title}”.`);
}

/**
 * Adds copies, which go first to waiting holds. Each `barcode` must have passed its schema.
 * Call inside a transaction. One call for many copies is much cheaper than a call for each.
 */
export function addCopies(ctx: Scoped, copies: { bookId: string; barcode: string }[]): void {
  const { db, institution } = ctx;
  const rows = copies.map((copy) => ({ ...copy, id: newId() }));
  const insertedIds = new Set(
    db.column(
      `INSERT INTO bookCopies (id, institutionId, bookId, barcode)
       SELECT entry.value ->> 'id', b.institutionId, b.id, entry.value ->> 'barcode'
       FROM json_each(?) entry CROSS JOIN books b ON b.id = entry.value ->> 'bookId' WHERE b.institutionId = ?
       ON CONFLICT DO NOTHING RETURNING id`,
      JSON.stringify(rows),
      institution.id,
    ),
  );
  const rejectedRow = rows.find(({ id }) => !insertedIds.has(id));
  if (rejectedRow) {
    // One of these two throws the reason.
    getBookRow(ctx, rejectedRow.bookId);
    assertBarcodeUnused(ctx, rejectedRow.barcode);
  }

  const bookIds = JSON.stringify([...new Set(copies.map(({ bookId }) => bookId))]);
  if (
    db.has(
      'SELECT 1 FROM books WHERE id IN (SELECT entry.value FROM json_each(?) entry) AND copyCount > ?',
      bookIds,
      maxCopiesPerBook,
    )
  )
    throw conflict(`A book can have at most ${maxCopiesPerBook} copies.`, 'copy_limit');
  const awaitedBookIds = db.column(
    `SELECT DISTINCT bookId FROM holds WHERE bookId IN (SELECT value FROM json_each(?)) AND status = 'waiting'`,
    bookIds,
  );
  for (const bookId of awaitedBookIds) advanceQueue(ctx, bookId);
}

/** The institution's next unused barcode. Its prefix keeps it distinct from admission numbers. */
export function generateBarcode(ctx: Scoped): string {
  let barcode: string;
  do barcode = `LIB${String(nextNumber(ctx, 'barcode')).padStart(6, '0')}`;
  while (findCopyByBarcode(ctx, barcode));
  return barcode;
}

export function editCopy(ctx: Scoped, id: string, changes: { barcode?: string; version?: number }): void {
  const copy = getCopy(ctx, id);
  if (changes.barcode) assertBarcodeUnused(ctx, changes.barcode, id);
  saveChanges(ctx.db, 'bookCopies', copy, changes);
}

/** Returns the hold that the copy is set aside for, if any, to its position in the queue. */
export function detachHold(ctx: Scoped, copyId: string): void {
  const holdId = ctx.db.value('SELECT id FROM holds WHERE copyId = ?', copyId);
  if (holdId) releaseHold(ctx, holdId, 'waiting');
}

export function removeCopy(ctx: Scoped, id: string): void {
  const { bookId } = getCopy(ctx, id);
  detachHold(ctx, id);
  deleteUnused(
    ctx.db,
    'bookCopies',
    id,
    'This copy has been lent, so it stays in the records. Mark it as lost instead.',
  );
  advanceQueue(ctx, bookId);
}
