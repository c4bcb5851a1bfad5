import type { Page } from '@chalkline/domain/endpoint';
import type { pageOf } from '@chalkline/domain/fields';
import { z } from 'zod';
import type { Db } from '../db/db';
import { invalid } from './errors';
import { getJsonObjectSql, SerializedReply } from './serializedReply';

interface PageQuery {
  limit?: number;
  after?: string;
}

interface Listing {
  select: string;
  from: string;
  /** Joined with AND. Falsy entries are dropped, which suits optional filters. */
  where: (string | false | 0 | null | undefined)[];
  /** Never null, and unique together: end with an id. */
  orderBy: string[];
  descending?: boolean;
  /** Adds to the query's own fields, which are bound by name too. */
  params?: object;
  /** The items' columns, if they are costly. They are read after sorting, from the page's rows under `alias`. */
  details?: { alias: string; select: string; join?: string };
}

const cursorValues = z.array(z.union([z.string(), z.number()]));

const encodeCursor = (json: string) => Buffer.from(json).toString('base64url');

function readCursor(after: string, length: number) {
  try {
    const values = cursorValues.length(length).parse(JSON.parse(Buffer.from(after, 'base64url').toString()));
    return Object.fromEntries(values.map((value, index) => [`after${index}`, value]));
  } catch {
    throw invalid('after', 'Use the `next` value of the page before.');
  }
}

function buildPageSql(listing: Listing, hasCursor: boolean): string {
  const { select, from, orderBy, descending, details } = listing;
  const keys = orderBy.join();
  const past = `(${keys}) ${descending ? '<' : '>'} (${orderBy.map((_, index) => `@after${index}`).join()})`;
  const where = [...listing.where, hasCursor && past].filter(Boolean).map((condition) => `(${condition})`);
  // Without the CAST, SQLite prepares the statement again for each bound LIMIT.
  const clauses = `FROM ${from} WHERE ${where.join(' AND ') || 'true'}
     ORDER BY ${orderBy.map((key) => (descending ? `${key} DESC` : key)).join()} LIMIT CAST(@limit AS INTEGER)`;
  if (!details) return `SELECT ${select}, json_array(${keys}) AS cursor ${clauses}`;

  const keyColumns = orderBy.map((key, index) => `${key} AS key${index}`).join();
  // The OFFSET keeps SQLite from merging the two queries.
  return `SELECT ${details.select}, json_array(${orderBy.map((_, index) => `key${index}`).join()}) AS cursor
     FROM (SELECT ${select}, ${keyColumns} ${clauses} OFFSET 0) ${details.alias} ${details.join ?? ''}`;
}

/** Selects one row more than `limit`, which shows whether there is a further page. */
function buildPageQuery(query: PageQuery, listing: Listing) {
  const { limit = 50, after } = query;
  const cursorParams = after ? readCursor(after, listing.orderBy.length) : {};
  const params = Object.assign({}, query, listing.params, cursorParams, { limit: limit + 1 });
  return { sql: buildPageSql(listing, Boolean(after)), params, limit };
}

/** One page by keyset, so the last page costs what the first does. */
export function page<Item>(db: Db, query: PageQuery, listing: Listing): Page<Item> {
  const { sql, params, limit } = buildPageQuery(query, listing);
  const rows = db.all<Item & { cursor: string }>(sql, params);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? encodeCursor(last.cursor) : null };
}

/** `itemsJson` is the items' JSON, joined with commas. */
export const buildSerializedPage = <Item>(itemsJson: string, next: string | null) =>
  new SerializedReply<Page<Item>>(`{"items":[${itemsJson}],"next":${JSON.stringify(next)}}`);

/** A `page` whose JSON SQLite writes, at about half the cost. For rows that need no work in JavaScript. */
export function serializePage<ItemSchema extends z.ZodObject>(
  db: Db,
  { reply }: { reply: ReturnType<typeof pageOf<ItemSchema>> },
  query: PageQuery,
  listing: Listing,
): SerializedReply<Page<z.output<ItemSchema>>> {
  const { sql, params, limit } = buildPageQuery(query, listing);
  // Compact JSON holds no line break, so each row is one line.
  const { itemLines = '', cursorLines = '' } =
    db.get<{ itemLines: string; cursorLines: string }>(
      `SELECT group_concat(${getJsonObjectSql(reply.shape.items.element)}, ',\n') AS itemLines,
         group_concat(cursor, '\n') AS cursorLines
       FROM (${sql}) HAVING count(*) > 0`,
      params,
    ) ?? {};
  const cursors = cursorLines.split('\n');
  const lastCursor = cursors.length > limit ? cursors[limit - 1] : undefined;
  const itemsJson = lastCursor ? itemLines.slice(0, itemLines.lastIndexOf(',\n')) : itemLines;
  return buildSerializedPage(itemsJson, lastCursor ? encodeCursor(lastCursor) : null);
}

/** A list that is short by nature, in the shape of a page. */
export const whole = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

/** One page of a short list that is computed whole. Without `limit`, it holds all the remaining items. */
export function slicePage<Item>(items: Item[], query: PageQuery): Page<Item> {
  const startIndex = query.after ? Number(readCursor(query.after, 1).after0) : 0;
  const endIndex = startIndex + (query.limit ?? items.length);
  return {
    items: items.slice(startIndex, endIndex),
    next: endIndex < items.length ? encodeCursor(`[${endIndex}]`) : null,
  };
}
