import { roleNames } from '@chalkline/domain/access';
import { appendToGroup } from '@chalkline/domain/collections';
import type { User } from '@chalkline/domain/users';
import { dotted } from '@chalkline/domain/words';
import { newId } from '../../../db/db';
import { nameKey } from '../../../db/search';
import { listSalaryStructures } from '../../payroll/records';
import type { NewAccount } from '../../users/accounts';
import { hasRole } from '../../users/search';
import { createRowError } from '../fields/field';
import {
  addChanges,
  describeChange,
  planRows,
  type ImportContext,
  type Importer,
  type ImportRow,
  type Plan,
} from './importer';
import {
  createDuplicateCheck,
  createIdentifierLookup,
  getPersonKey,
  hasCommonWord,
  isNewText,
} from './matching';
import { contactKinds, createContactPlanner, getFullName, type AccountChanges } from './people';
import { staffFields, type StaffValues } from './staffFields';
import { planSalary } from './staffSalaries';
import { createStaffWriter, type SalaryChange } from './staffWrites';

type StoredStaff = Pick<
  User,
  'id' | 'role' | 'name' | 'email' | 'phone' | 'active' | 'staffNo' | 'designation'
>;

function parseRole(role: string): 'faculty' | 'admin' | undefined {
  if (/^(admin|administrator|office)$/i.test(role)) return 'admin';
  if (/^(student|parent|trust ?admin.*)$/i.test(role))
    throw createRowError(`Role “${role}” is not Faculty or Administrator.`);
  return /^(faculty|teacher|teaching)$/i.test(role) ? 'faculty' : undefined;
}

/** Matches by staff number, else by contact, else by name when nothing else could tell the two apart. */
function createStaffMatcher({ db, institution }: ImportContext) {
  const users = db.all<StoredStaff>(
    `SELECT u.id, u.role, u.name, u.email, u.phone, u.active AS "active:bool", u.staffNo, u.designation
     FROM users u WHERE u.institutionId = ? AND ${hasRole.staff}`,
    institution.id,
  );
  const findByStaffNo = createIdentifierLookup(users, ({ staffNo }) => staffNo);
  const usersByContact = new Map<string | null | undefined, StoredStaff[]>();
  const usersByName = new Map<string, StoredStaff[]>();
  for (const user of users) {
    for (const kind of contactKinds) appendToGroup(usersByContact, user[kind], user);
    appendToGroup(usersByName, getPersonKey(user.name), user);
  }

  return (
    { staffNo, name, email, phone, role }: StaffValues,
    isNameUnique: boolean,
  ): StoredStaff | undefined => {
    const numberedUser = staffNo && findByStaffNo(staffNo, (user) => !name || hasCommonWord(name, user.name));
    if (numberedUser) return numberedUser;
    let candidates = [...new Set([email, phone].flatMap((contact) => usersByContact.get(contact) ?? []))];
    if (candidates.length === 0 && name && isNameUnique) {
      candidates = (usersByName.get(getPersonKey(name)) ?? []).filter(
        (user) => !(staffNo && user.staffNo) && !((email || phone) && (user.email || user.phone)),
      );
    }
    const [user, rival] =
      candidates.length > 1
        ? candidates.filter((other) => other.active && (!role || other.role === parseRole(role)))
        : candidates;
    if (rival || (!user && candidates.length > 0))
      throw createRowError(
        `This row matches several accounts (${candidates
          .slice(0, 3)
          .map((other) => other.name)
          .join(', ')}). Give it a staff number that is on one of them.`,
      );
    if (user?.staffNo && staffNo)
      throw createRowError(`${user.name}, staff no. ${user.staffNo}, already has this contact.`);
    return user;
  };
}

function createStaffPlan(ctx: ImportContext, rows: ImportRow<StaffValues>[]): Plan {
  const { canManageAccounts, reserveContacts, planContactChanges } = createContactPlanner(
    ctx,
    rows.map(({ values }) => values),
  );
  const structuresByUserId = new Map(
    listSalaryStructures(ctx).map((structure) => [structure.userId, structure]),
  );
  const findUser = createStaffMatcher(ctx);
  const assertUniquePerson = createDuplicateCheck('person');
  const assertUniqueStaffNo = createDuplicateCheck('staff number');
  const assertUniqueContact = createDuplicateCheck('e-mail address or phone number');
  const newAccounts: NewAccount[] = [];
  const changesByUserId = new Map<string, AccountChanges>();
  const salaries: SalaryChange[] = [];

  function planNewAccount(row: ImportRow<StaffValues>): void {
    const { name, staffNo, email, phone, role: roleText = 'faculty' } = row.values;
    if (!canManageAccounts)
      throw createRowError(
        'Nobody on the staff matches this row. Only an administrator with full access adds accounts.',
      );
    if (!name) throw createRowError('A new member of staff needs a name.');
    const role = parseRole(roleText);
    // A "Role" column often holds job titles.
    const designation = row.values.designation ?? (role ? undefined : roleText);
    const account = {
      id: newId(),
      role: role ?? 'faculty',
      name,
      staffNo,
      email,
      phone,
      designation,
      duties: [],
    };
    addChanges(row, dotted(staffNo, roleNames[account.role], designation, phone, email));
    const terms = planSalary(ctx, row, undefined);
    reserveContacts(account, account);
    row.isNew = true;
    newAccounts.push(account);
    if (terms) salaries.push({ owner: { userId: account.id, name }, terms });
  }

  function planUpdate(row: ImportRow<StaffValues>, user: StoredStaff): void {
    const { values } = row;
    assertUniquePerson(user.id, row.number);
    if (values.role && (parseRole(values.role) ?? user.role) !== user.role)
      row.warnings.push(`${user.name} stays ${roleNames[user.role]}: an account’s role never changes.`);
    const stored = structuresByUserId.get(user.id);
    const terms = planSalary(ctx, row, stored);
    const changes: AccountChanges = planContactChanges(user, values, row);
    for (const key of ['name', 'staffNo', 'designation'] as const) {
      const value = values[key];
      const { title } = staffFields[key];
      if (!isNewText(value, user[key]) || (key === 'staffNo' && user.staffNo)) continue;
      if (canManageAccounts) {
        changes[key] = value;
        addChanges(row, describeChange(title, user[key], value));
      } else
        row.warnings.push(
          `${title} is not changed: only an administrator with full access changes accounts.`,
        );
    }
    if (Object.keys(changes).length > 0) changesByUserId.set(user.id, changes);
    if (terms) salaries.push({ owner: { userId: user.id, name: changes.name ?? user.name }, terms, stored });
  }

  const rowsByName = new Map<string, ImportRow<StaffValues>[]>();
  for (const row of rows) {
    row.values.name = getFullName(row.values);
    appendToGroup(rowsByName, getPersonKey(row.values.name ?? ''), row);
  }

  planRows(rows, (row) => {
    const { name, staffNo, email, phone } = row.values;
    const isNameUnique = rowsByName.get(getPersonKey(name ?? ''))?.length === 1;
    if (staffNo) assertUniqueStaffNo(nameKey(staffNo), row.number);
    for (const contact of [email, phone]) if (contact) assertUniqueContact(contact, row.number);
    if (name && !isNameUnique && !staffNo && !email && !phone)
      throw createRowError(
        'Another row has the same name. Add a staff number or a contact to tell them apart.',
      );
    const user = findUser(row.values, isNameUnique);
    row.label = name ?? user?.name;
    if (user) planUpdate(row, user);
    else planNewAccount(row);
  });

  return {
    notes: [
      newAccounts.length > 0 && 'Nobody is invited until you ask.',
      newAccounts.some(({ role }) => role === 'admin') &&
        'New administrators start with no duties. Choose those under People.',
    ].filter((note) => note !== false),
    ...createStaffWriter(ctx, { newAccounts, changesByUserId, salaries }),
  };
}

export const createStaffImporter = (ctx: ImportContext): Importer<StaffValues> => ({
  fields: staffFields,
  requiredFieldGroups: [['name', 'staffNo', 'firstName', 'email', 'phone']],
  createPlan: (rows) => createStaffPlan(ctx, rows),
});
