import { createBook, deleteBook, listBooks } from '@chalkline/domain/library/books';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSchool, type School } from '../support/school';
import { createTestServer, type TestServer } from '../support/testServer';

const books = [
  { title: "Harry Potter and the Philosopher's Stone", author: 'J. K. Rowling', isbn: '0-7475-3269-9' },
  { title: 'Les Misérables', author: 'Victor Hugo', isbn: '9780306406157' },
  { title: 'Spider-Man', author: "Tim O'Brien", isbn: '1234567890' },
  { title: 'Stone Soup', author: 'Jo Nesbø' },
  { title: 'किताब की दुनिया', author: 'प्रेमचंद' },
  { title: 'कुतुब मीनार', author: 'गुलज़ार' },
  { title: 'பொன்னியின் செல்வன்', author: 'கல்கி' },
  { title: 'دیوانِ غالب', author: 'مرزا غالب' },
];
const [potter, miserables, spiderMan, stoneSoup, hindi, otherHindi, tamil, urdu] = books.map(
  ({ title }) => title,
);

let server: TestServer;
let school: School;

beforeAll(async () => {
  server = await createTestServer();
  school = await createSchool(server);
  const otherSchool = await createSchool(server, { name: 'Other School' });
  for (const { admin } of [school, otherSchool]) for (const book of books) await admin.call(createBook, book);
});
afterAll(() => server.close());

const searchTitles = async (q: string) =>
  (await school.teacher.call(listBooks, { q })).items.map(({ title }) => title);

test.each([
  ['POT har', [potter]],
  ['rowling stone', [potter]],
  ['rowling soup', []],
  ['philosophers', [potter]],
  ['jk rowling', [potter]],
  ['J.K. Rowling', [potter]],
  ['miserables', [miserables]],
  ['nesbo', [stoneSoup]],
  ['spiderman', [spiderMan]],
  ['spider man o brien', [spiderMan]],
  ['978-0-7475-3269-9', [potter]],
  ['ISBN 0 306 40615 2', [miserables]],
  ['1234567890', [spiderMan]],
  ['किताब', [hindi]],
  ['गुलजार', [otherHindi]],
  ['செல்', [tamil]],
  ['دیوان', [urdu]],
  ['د\u064aوان', [urdu]],
  ['"soup" OR potter', []],
])('searching for %s finds %j', async (query, expected) => {
  expect(await searchTitles(query)).toEqual(expected);
});

test('titles that start with the query come first', async () => {
  expect(await searchTitles('stone')).toEqual([stoneSoup, potter]);
});

test('paging one by one gives the results of a single page', async () => {
  const titles: string[] = [];
  let after: string | undefined;
  do {
    const { items, next } = await school.teacher.call(listBooks, { q: 's', limit: 1, after });
    titles.push(items[0].title);
    after = next;
  } while (after);
  expect(titles).toEqual([spiderMan, stoneSoup, potter]);
  expect(titles).toEqual(await searchTitles('s'));
});

test('any book is found by its own title', async () => {
  const titleArbitrary = fc
    .oneof(fc.string({ unit: 'grapheme', maxLength: 8 }), fc.string({ maxLength: 30 }))
    .filter((title) => title.trim() !== '');
  await fc.assert(
    fc.asyncProperty(titleArbitrary, async (title) => {
      const book = await school.admin.call(createBook, { title, author: '' });
      expect(await searchTitles(title)).toContain(book.title);
      await school.admin.call(deleteBook, { id: book.id });
    }),
  );
});
