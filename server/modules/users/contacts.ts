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
export type ContactKind = keyof ContactFields;
export type ContactHolder = Carrier & Pick<User, 'name'>;

/** The active Users of any institution who carry one of `contacts`. */
export const listContactHolders = ({ db }: Core, kind: ContactKind, contacts: string[]) =>
  db.all<ContactHolder & { contact: string }>(
    `SELECT u.id, u.role, u.institutionId, u.name, u.${kind} AS contact
     FROM json_each(?) entry CROSS JOIN users u ON u.${kind} = entry.value WHERE u.active`,
    JSON.stringify(contacts),
  );

/** A contact opens every User that carries it, so a student's is shared with no schoolmate or adult. */
export function assertMayShareContact(
  user: Carrier,
  holders: ContactHolder[],
  kind: ContactKind,
  field: string = kind,
): void {
  const what = kind === 'email' ? 'address' : 'number';
  for (const other of holders.filter(({ id }) => id !== user.id)) {
    const peer = other.role === user.role && other.institutionId === user.institutionId;
    if (user.role === 'student' && (peer || other.role !== 'student')) {
      throw invalid(field, `Someone else has this ${what}. A student's must be their own.`);
    }
    if (user.role !== 'student' && other.role === 'student') {
      throw invalid(field, `A student signs in with this ${what}.`);
    }
    const familyAddress = user.role === 'parent' && kind === 'email';
    if (peer && !familyAddress) throw taken(field, `${other.name} already has this ${what}.`);
  }
}

export function checkContacts(
  core: Core,
  user: Carrier & Partial<Pick<User, 'email' | 'phone'>>,
  fields: ContactFields = { email: 'email', phone: 'phone' },
): void {
  for (const kind of ['email', 'phone'] as const) {
    const contact = user[kind];
    if (contact) assertMayShareContact(user, listContactHolders(core, kind, [contact]), kind, fields[kind]);
  }
}
