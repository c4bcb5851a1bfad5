import type { Checked } from '@chalkline/domain/endpoint';
import type { Copy, listCopies } from '@chalkline/domain/library/books';
import { maxCopiesPerBook } from '@chalkline/domain/library/rules';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { conflict, found, taken } from '../../http/errors';
import { page } from '../../http/paging';
import { countPast, getLastNumber } from '../institutions/counters';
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

/** Stores a copy whose book and barcode were checked. The caller offers it to holds. */
export function insertCopy({ db, institution }: Scoped, bookId: string, barcode: string): void {
  db.insert('bookCopies', { id: newId(), institutionId: institution.id, bookId, barcode });
}

export function offerCopiesToHolds(ctx: Scoped, bookIds: string[]): void {
  const awaitedBookIds = ctx.db.column(
    `SELECT DISTINCT bookId FROM holds WHERE bookId IN (SELECT value FROM json_each(?)) AND status = 'waiting'`,
    JSON.stringify(bookIds),
  );
  for (const bookId of awaitedBookIds) advanceQueue(ctx, bookId);
}

/** Adds copies, which go first to waiting holds. Each barcode must have passed its schema. Call inside a transaction. */
export function addCopies(ctx: Scoped, bookId: string, barcodes: string[]): void {
  const { copyCount } = getBookRow(ctx, bookId);
  for (const barcode of barcodes) {
    assertBarcodeUnused(ctx, barcode);
    insertCopy(ctx, bookId, barcode);
  }
  if (copyCount + barcodes.length > maxCopiesPerBook)
    throw conflict(`A book can have at most ${maxCopiesPerBook} copies.`, 'copy_limit');
  offerCopiesToHolds(ctx, [bookId]);
}

/** The institution's next `count` unused barcodes. Their prefix keeps them distinct from admission numbers. */
export function generateBarcodes(
  ctx: Scoped,
  count: number,
  isUsed = (barcode: string) => findCopyByBarcode(ctx, barcode) !== undefined,
): string[] {
  const barcodes: string[] = [];
  let lastNumber = getLastNumber(ctx, 'barcode');
  while (barcodes.length < count) {
    const barcode = `LIB${String(++lastNumber).padStart(6, '0')}`;
    if (!isUsed(barcode)) barcodes.push(barcode);
  }
  countPast(ctx, 'barcode', lastNumber);
  return barcodes;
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
