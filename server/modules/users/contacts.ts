import type { User } from '@chalkline/domain/users';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import type { Core } from '../../context';
import { invalid, taken } from '../../http/errors';

/** E.164, or undefined when it is not a whole number. */
export function parsePhone(typed: string, country?: string): string | undefined {
  const parsed = parsePhoneNumberFromString(typed, {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return parsed?.isValid() ? parsed.number : undefined;
}

/** E.164, or a 422 that names the field. No number stays no number. */
export function readPhone<Blank extends null | undefined = never>(
  typed: string | Blank,
  country: string | undefined,
  field = 'phone',
): string | Blank {
  if (typeof typed !== 'string') return typed;
  const phone = parsePhone(typed, country);
  if (!phone) throw invalid(field, 'Enter a whole phone number');
  return phone;
}

/** What the caller's form calls the two contact fields. */
export type ContactFields = Record<'email' | 'phone', string>;

type Carrier = Pick<User, 'id' | 'role' | 'institutionId'>;

/** A contact opens every User that carries it, so a student's is shared with no schoolmate or adult. */
export function checkContacts(
  { db }: Core,
  user: Carrier & Partial<Pick<User, 'email' | 'phone'>>,
  fields: ContactFields = { email: 'email', phone: 'phone' },
): void {
  for (const kind of ['email', 'phone'] as const) {
    if (!user[kind]) continue;
    const what = kind === 'email' ? 'address' : 'number';
    const others = db.all<Carrier & { name: string }>(
      `SELECT id, role, institutionId, name FROM users WHERE ${kind} = ? AND id <> ? AND active`,
      user[kind],
      user.id,
    );
    for (const other of others) {
      const peer = other.role === user.role && other.institutionId === user.institutionId;
      if (user.role === 'student' && (peer || other.role !== 'student')) {
        throw invalid(fields[kind], `Someone else has this ${what}. A student's must be their own.`);
      }
      if (user.role !== 'student' && other.role === 'student') {
        throw invalid(fields[kind], `A student signs in with this ${what}.`);
      }
      const familyAddress = user.role === 'parent' && kind === 'email';
      if (peer && !familyAddress) throw taken(fields[kind], `${other.name} already has this ${what}.`);
    }
  }
}
