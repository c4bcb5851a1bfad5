import { pageOf } from '@chalkline/domain/fields';
import { Db } from '@chalkline/server/db/db';
import { page, serializePage } from '@chalkline/server/http/paging';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

const reply = pageOf(
  z.object({
    name: z.string(),
    score: z.number().nullable(),
    flag: z.boolean().nullable(),
    tags: z.array(z.string()).nullable(),
  }),
);
const listing = {
  select: 'name, score, flag AS "flag:bool", tags AS "tags:json", secret',
  from: 'items',
  where: [],
  orderBy: ['name', 'rowid'],
};

const text = fc.string({
  unit: fc.oneof(fc.constantFrom(',\n', '"', '\\', '[1]', '\u0001'), fc.string({ unit: 'grapheme' })),
});
const item = fc.record({
  name: text,
  score: fc.option(fc.integer({ min: -1e9, max: 1e9 }).map((hundredths) => hundredths / 100)),
  flag: fc.option(fc.boolean()),
  tags: fc.option(fc.array(text)),
});

test('a serialized page equals the same page passed through its schema', () => {
  const db = new Db(':memory:');
  db.run(`CREATE TABLE items (name TEXT, score REAL, flag INTEGER, tags TEXT, secret DEFAULT 'hidden')`);

  fc.assert(
    fc.property(fc.array(item), fc.integer({ min: 1, max: 5 }), (items, limit) => {
      db.run('DELETE FROM items');
      for (const row of items) db.insert('items', row);
      let after;
      do {
        const expected = reply.parse(page(db, { limit, after }, listing));
        expect(JSON.parse(serializePage(db, { reply }, { limit, after }, listing).json)).toEqual(expected);
        after = expected.next;
      } while (after);
    }),
  );
});

test('reading the details after sorting gives the same pages', () => {
  const db = new Db(':memory:');
  db.run(`CREATE TABLE items (name TEXT COLLATE NOCASE, score REAL, flag INTEGER, tags TEXT, secret)`);
  const details = { alias: 'listed', select: listing.select, join: 'CROSS JOIN items ON rowid = itemRowid' };

  fc.assert(
    fc.property(fc.array(item), fc.integer({ min: 1, max: 5 }), fc.boolean(), (items, limit, descending) => {
      db.run('DELETE FROM items');
      for (const row of items) db.insert('items', row);
      const detailedListing = { ...listing, descending, select: 'rowid AS itemRowid', details };
      let after;
      do {
        const expected = page(db, { limit, after }, { ...listing, descending });
        expect(page(db, { limit, after }, detailedListing)).toEqual(expected);
        after = expected.next;
      } while (after);
    }),
  );
});
