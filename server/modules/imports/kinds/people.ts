import { allows } from '@chalkline/domain/access';
import { groupBy } from '@chalkline/domain/collections';
import { createUser, updateUser, type User } from '@chalkline/domain/users';
import { splitIntoBatches } from '../../../db/batches';
import { nameKey } from '../../../db/search';
import {
  assertMayShareContact,
  listContactHolders,
  type ContactHolder,
  type ContactKind,
} from '../../users/contacts';
import type { Fields } from '../fields/field';
import { createTextParser } from '../fields/text';
import { addChanges, describeChange, type ImportContext, type ImportRow } from './importer';

export const createNameParser = createTextParser(createUser.input.shape.name);

export type NameParts = { firstName?: string; middleName?: string; lastName?: string };

export const namePartFields: Fields<NameParts> = {
  firstName: {
    title: 'First name',
    aliases: ['Given name', 'Student first name'],
    createParser: createNameParser,
  },
  middleName: { title: 'Middle name', aliases: ['Student middle name'], createParser: createNameParser },
  lastName: {
    title: 'Last name',
    aliases: ['Surname', 'Family name', 'Student last name'],
    createParser: createNameParser,
  },
};

export function getFullName({
  name,
  firstName,
  middleName,
  lastName,
}: NameParts & { name?: string }): string | undefined {
  if (name && (!lastName || ` ${nameKey(name)} `.includes(` ${nameKey(lastName)} `))) return name;
  const givenName = name ?? firstName;
  return givenName && [givenName, middleName, lastName].filter(Boolean).join(' ');
}

export const contactKinds = ['email', 'phone'] as const;
const contactTitles: Record<ContactKind, string> = { email: 'E-mail', phone: 'Phone' };

export type Contacts = Partial<Record<ContactKind, string>>;
type Person = Pick<User, 'id' | 'role' | 'name'>;

const contactBatchSize = 2000;

function loadContactHolders(ctx: ImportContext, fileContacts: Contacts[]): Map<string, ContactHolder[]> {
  const noHolders: ContactHolder[] = [];
  const holdersByContact = new Map<string, ContactHolder[]>();
  // Only the role of a holder in another institution matters, so one object for each role saves memory.
  const outsidersByRole = new Map<string, ContactHolder>();
  function compactHolder({ id, role, name, institutionId }: ContactHolder): ContactHolder {
    if (institutionId === ctx.institution.id) return { id, role, name, institutionId: ctx.institution.id };
    const outsider = outsidersByRole.get(role) ?? { id, role, name, institutionId };
    outsidersByRole.set(role, outsider);
    return outsider;
  }

  for (const kind of contactKinds) {
    const contacts = [...new Set(fileContacts.flatMap((entry) => entry[kind] ?? []))];
    for (const batch of splitIntoBatches(contacts, contactBatchSize)) {
      const storedHolders = groupBy(listContactHolders(ctx, kind, batch), ({ contact }) => contact);
      for (const contact of batch)
        holdersByContact.set(contact, storedHolders.get(contact)?.map(compactHolder) ?? noHolders);
    }
  }
  return holdersByContact;
}

export type ContactPlanner = ReturnType<typeof createContactPlanner>;

/**
 * Applies the contact rules to stored accounts and to those that earlier rows will create.
 * `fileContacts` has every contact of the file, so that their holders are read in bulk.
 */
export function createContactPlanner(ctx: ImportContext, fileContacts: Contacts[]) {
  const canManageAccounts = allows(updateUser.access, ctx.user);
  const holdersByContact = loadContactHolders(ctx, fileContacts);

  function listHolders(contact: string): ContactHolder[] {
    const holders = holdersByContact.get(contact);
    if (!holders) throw new Error('fileContacts lacks a contact that a row uses.');
    return holders;
  }

  /** Reserves all of `contacts` for the person, or throws and reserves none. */
  function reserveContacts({ id, role, name }: Person, contacts: Contacts): void {
    const holder = { id, role, name, institutionId: ctx.institution.id };
    for (const kind of contactKinds) {
      const contact = contacts[kind];
      if (contact) assertMayShareContact(holder, listHolders(contact), kind);
    }
    for (const kind of contactKinds) {
      const contact = contacts[kind];
      if (!contact) continue;
      const holders = listHolders(contact);
      // One holder of a role stands for all of them, which keeps a widely shared address cheap.
      if (!holders.some((other) => other.role === role && other.institutionId === holder.institutionId))
        holdersByContact.set(contact, holders.concat(holder));
    }
  }

  /** One sign-in opens every account with its contact, so any of those accounts counts. */
  const hasSignedIn = (person: Pick<User, 'id' | ContactKind>) =>
    ctx.db.has('SELECT 1 FROM users WHERE (id = ? OR email = ? OR phone = ?) AND lastOpenedAt IS NOT NULL', [
      person.id,
      person.email,
      person.phone,
    ]);

  /** Returns those of `contacts` that may replace the person's, and records changes and warnings in `row`. */
  function planContactChanges(
    person: Person & Pick<User, ContactKind>,
    contacts: Contacts,
    row: ImportRow<unknown>,
  ): Contacts {
    const changes: Contacts = {};
    const descriptions: string[] = [];
    for (const kind of contactKinds) {
      const contact = contacts[kind];
      if (!contact || contact === person[kind]) continue;
      if (!canManageAccounts) {
        row.warnings.push(
          `${contact} is not stored: only an administrator with full access changes contacts.`,
        );
      } else if (hasSignedIn(person)) {
        row.warnings.push(
          `${contact} is not stored: ${person.name} has signed in. Change their contact under People.`,
        );
      } else {
        changes[kind] = contact;
        descriptions.push(describeChange(`${contactTitles[kind]} of ${person.name}`, person[kind], contact));
      }
    }
    reserveContacts(person, changes);
    addChanges(row, ...descriptions);
    return changes;
  }

  return { canManageAccounts, reserveContacts, planContactChanges };
}

export type AccountChanges = Contacts & { name?: string; staffNo?: string; designation?: string };
