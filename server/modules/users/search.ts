import type { Role } from '@chalkline/domain/access';
import type { Db } from '../../db/db';
import { indexedWords } from '../../db/search';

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
const spellings = (phone: string) => [1, 2, 3, 4].map((start) => phone.slice(start));

/** Makes a person findable by name, number and phone, and a student by their guardians' phones too. */
export function indexUser(db: Db, userId: string): void {
  const person = db.get<{ searchId: number; institutionId: string; words: string; phones: string }>(
    `SELECT u.searchId, u.institutionId, concat_ws(' ', u.name, u.staffNo, s.admissionNo) AS words,
       concat_ws(' ', u.phone, (SELECT group_concat(p.phone, ' ') FROM guardians g JOIN users p ON p.id = g.userId
                                WHERE g.studentId = s.id)) AS phones
     FROM users u LEFT JOIN students s ON s.userId = u.id WHERE u.id = ? AND u.institutionId IS NOT NULL`,
    userId,
  );
  if (!person) return;
  const text = [person.words, ...person.phones.split(' ').flatMap(spellings)].join(' ');
  db.run(
    'INSERT OR REPLACE INTO userSearch (rowid, words) VALUES (CAST(? AS INTEGER), ?)',
    person.searchId,
    indexedWords(person.institutionId, text),
  );
}

/** Closes up a phone number that was typed in groups or with a leading zero. */
export const asSearchedFor = (typed = '') =>
  /^\+?[\d ()-]{10,}$/.test(typed) && /^\+|^0| /.test(typed)
    ? typed.replace(/\D/g, '').replace(/^0+/, '')
    : typed;
