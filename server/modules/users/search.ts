import type { Role } from '@chalkline/domain/access';
import type { User } from '@chalkline/domain/users';
import type { Db } from '../../db/db';
import { indexedWords, matchEveryWord } from '../../db/search';
import { stringifyEntries, type JsonEntry } from '../../db/stringifyEntries';

/** The `users u` of a FROM clause; when searching, only those that match `@match`. */
export const usersMatching = (typed?: string) =>
  typed ? 'userSearch(@match) hit CROSS JOIN users u ON u.searchId = hit.rowid' : 'users u';

// Spelt out, not bound, so that SQLite can choose the index when it prepares the statement.
export const hasRole: Record<Role | 'staff', string> = {
  student: `u.role = 'student'`,
  parent: `u.role = 'parent'`,
  faculty: `u.role = 'faculty'`,
  admin: `u.role = 'admin'`,
  trustAdmin: `u.role = 'trustAdmin'`,
  staff: `u.role IN ('faculty', 'admin')`,
};

// A country code has one to three digits, and people type a number with or without it.
const listPhoneSpellings = (phone: string) => [1, 2, 3, 4].map((start) => phone.slice(start));

export interface SearchablePerson {
  /** The User's id. */
  id: string;
  name: string;
  /** The staff number or admission number. */
  number?: string | null;
  /** Their own and, for a student, the guardians'. */
  phones: (string | null | undefined)[];
}

/** Replaces the search words of these Users. One call for many is much cheaper than a call for each. */
export function indexPeople(db: Db, people: (SearchablePerson & { institutionId: string })[]): void {
  const wordsById = people.map(({ id, institutionId, name, number, phones }): JsonEntry => {
    const phoneSpellings = phones.flatMap((phone) => (phone ? listPhoneSpellings(phone) : []));
    return [id, indexedWords(institutionId, [name, number, ...phoneSpellings].join(' '))];
  });
  db.run(
    `INSERT OR REPLACE INTO userSearch (rowid, words)
     SELECT u.searchId, entry.value FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.key ORDER BY 1`,
    stringifyEntries(wordsById),
  );
}

/** Makes stored Users findable by name, number and phone, and students by their guardians' phones too. */
export function indexUsers(db: Db, userIds: string[]): void {
  const people = db.all<SearchablePerson & { institutionId: string }>(
    `SELECT u.id, u.institutionId, u.name, concat_ws(' ', u.staffNo, s.admissionNo) AS number,
       (SELECT json_insert(json_group_array(p.phone), '$[#]', u.phone) FROM guardians g JOIN users p ON p.id = g.userId
        WHERE g.studentId = s.id) AS "phones:json"
     FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.value LEFT JOIN students s ON s.userId = u.id
     WHERE u.institutionId IS NOT NULL`,
    JSON.stringify(userIds),
  );
  indexPeople(db, people);
}

/** Indexes a User again, with their children, if a field that `indexUsers` reads has changed. */
export function reindexChangedUser(db: Db, before: User, after: User): void {
  if (before.name === after.name && before.staffNo === after.staffNo && before.phone === after.phone) return;
  const childUserIds = db.column(
    'SELECT s.userId FROM guardians g JOIN students s ON s.id = g.studentId WHERE g.userId = ?',
    after.id,
  );
  indexUsers(db, [after.id, ...childUserIds]);
}

/** The digits of a `query` that may be a phone number typed in groups or with a leading zero. */
export function parsePhoneQuery(query: string): string | undefined {
  const digits = query.replace(/[ ()+-]/g, '').replace(/^0+/, '');
  return /^\d{5,}$/.test(digits) ? digits : undefined;
}

/** The `@match` of `usersMatching`. Digits in groups may also be an admission number, such as 2024-0117. */
export function buildUserMatch(institutionId: string, query = ''): string {
  const spellings = new Set([query, parsePhoneQuery(query) ?? query]);
  return [...spellings].map((spelling) => `(${matchEveryWord(institutionId, spelling)})`).join(' OR ');
}
