import type { Role } from '@chalkline/domain/access';
import type { Db } from '../../db/db';
import { indexedWords, matchEveryWord } from '../../db/search';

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

/**
 * Makes people findable by name, number and phone, and students by their guardians' phones too.
 * One call for many users is much cheaper than a call for each.
 */
export function indexUsers(db: Db, userIds: string[]): void {
  const people = db.all<{ searchId: number; institutionId: string; words: string; phones: string }>(
    `SELECT u.searchId, u.institutionId, concat_ws(' ', u.name, u.staffNo, s.admissionNo) AS words,
       concat_ws(' ', u.phone, (SELECT group_concat(p.phone, ' ') FROM guardians g JOIN users p ON p.id = g.userId
                                WHERE g.studentId = s.id)) AS phones
     FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.value LEFT JOIN students s ON s.userId = u.id
     WHERE u.institutionId IS NOT NULL`,
    JSON.stringify(userIds),
  );
  const wordsBySearchId: Record<number, string> = {};
  for (const { searchId, institutionId, words, phones } of people) {
    const text = [words, ...phones.split(' ').flatMap(listPhoneSpellings)].join(' ');
    wordsBySearchId[searchId] = indexedWords(institutionId, text);
  }
  db.run(
    'INSERT OR REPLACE INTO userSearch (rowid, words) SELECT CAST(key AS INTEGER), value FROM json_each(?)',
    JSON.stringify(wordsBySearchId),
  );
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
