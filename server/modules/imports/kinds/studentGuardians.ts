import { appendToGroup, groupBy } from '@chalkline/domain/collections';
import type { Student } from '@chalkline/domain/students';
import type { User } from '@chalkline/domain/users';
import { newId } from '../../../db/db';
import { addChanges, catchRefusal, describeChange, type ImportContext, type ImportRow } from './importer';
import { getPersonKey } from './matching';
import type { ContactPlanner, Contacts } from './people';
import type { StudentValues } from './studentFields';

type Child = Pick<Student, 'id' | 'userId' | 'name'>;
type Parent = Pick<User, 'id' | 'role' | 'name' | 'phone' | 'email' | 'studentIds'>;
type ParentChanges = Contacts & { name?: string };

export interface StudentRow {
  row: ImportRow<StudentValues>;
  student: Child;
}

/** One row's statement that a phone number is a guardian's of its student. */
interface GuardianEntry extends StudentRow {
  phone: string;
  name?: string;
  email?: string;
}

const maxChildCount = 5;
const placeholderPrefix = 'Guardian of ';
const isUnnamed = ({ name }: Parent) => name.startsWith(placeholderPrefix);

export const listGuardianPhones = ({ fatherPhone, motherPhone, guardianPhone }: StudentValues) =>
  [fatherPhone, motherPhone, guardianPhone].filter((phone) => phone !== undefined);

function listGuardianEntries({ row, student }: StudentRow): GuardianEntry[] {
  const { values } = row;
  const father = { name: values.fatherName, phone: values.fatherPhone, email: values.fatherEmail };
  const mother = { name: values.motherName, phone: values.motherPhone, email: values.motherEmail };
  const other = { name: values.guardianName, phone: values.guardianPhone, email: values.guardianEmail };
  // Files pair "Father's name" with "Phone", and "Guardian name" with "Father's phone".
  const parent = other.phone
    ? [father, mother].find(({ name, phone }) => name && !phone && !other.name)
    : [father, mother].find(({ phone }) => phone);
  if (parent) {
    const [target, source] = other.phone ? [other, parent] : [parent, other];
    if (!target.name || !source.name) target.email ??= source.email;
    target.name ??= source.name;
  }
  return [father, mother, other].flatMap(({ name, phone, email }, index, guardians) =>
    phone && guardians.findIndex((guardian) => guardian.phone === phone) === index
      ? { row, student, name, phone, email }
      : [],
  );
}

/** Why a number may be mistyped, in which case it opens no further child's records. */
function findHoldReason(entries: GuardianEntry[], owner: Parent | undefined): string | undefined {
  if (entries.length === 1 && !owner) return undefined;
  const names = [
    ...(owner && !isUnnamed(owner) ? [owner.name] : []),
    ...entries.flatMap(({ name }) => name ?? []),
  ];
  const [firstName = ''] = names;
  const otherName = names.find(
    (name) => name !== firstName && getPersonKey(name) !== getPersonKey(firstName),
  );
  if (otherName) return `it stands under different guardians’ names, ${firstName} and ${otherName}.`;
  const childCount = new Set([...(owner?.studentIds ?? []), ...entries.map(({ student }) => student.id)])
    .size;
  return childCount > maxChildCount ? `it stands over ${childCount} children.` : undefined;
}

export type GuardianPlan = ReturnType<typeof planGuardians>;

/** A problem with a guardian is a warning: the student is imported without that link. */
export function planGuardians(ctx: ImportContext, contactPlanner: ContactPlanner, studentRows: StudentRow[]) {
  const storedParents = ctx.db.all<Parent & Pick<User, 'active'>>(
    `SELECT u.id, u.role, u.name, u.phone, u.email, u.active AS "active:bool",
       (SELECT json_group_array(studentId) FROM guardians WHERE userId = u.id) AS "studentIds:json"
     FROM users u WHERE u.institutionId = ? AND u.role = 'parent'`,
    ctx.institution.id,
  );
  const parentsByPhone = new Map<string | null, Parent>(
    storedParents.filter(({ active }) => active).map((parent) => [parent.phone, parent]),
  );
  const parentsByStudentId = new Map<string, Parent[]>();
  for (const parent of storedParents) {
    for (const studentId of parent.studentIds) appendToGroup(parentsByStudentId, studentId, parent);
  }

  const entries = studentRows.flatMap(listGuardianEntries);
  const entriesByPhone = groupBy(entries, ({ phone }): Parent['phone'] => phone);
  const holdReasonsByPhone = new Map(
    [...entriesByPhone].map(([phone, group]) => [phone, findHoldReason(group, parentsByPhone.get(phone))]),
  );

  const newParents = new Set<Parent>();
  const changesByParent = new Map<Parent, ParentChanges>();
  const reviewedParents = new Set<Parent>();
  const links: { student: Child; parent: Parent }[] = [];

  function changeParent(parent: Parent, changes: ParentChanges): void {
    if (Object.keys(changes).length === 0) return;
    changesByParent.set(parent, { ...changesByParent.get(parent), ...changes });
    Object.assign(parent, changes);
    if (changes.phone) parentsByPhone.set(changes.phone, parent);
  }

  /** Once for each parent, takes the name and address from the first rows that give them. */
  function planDetails(parent: Parent): void {
    if (newParents.has(parent) || reviewedParents.has(parent)) return;
    reviewedParents.add(parent);
    const group = entriesByPhone.get(parent.phone) ?? [];
    const isCorrection =
      group.every(({ student }) => parent.studentIds.includes(student.id)) &&
      !findHoldReason(group, undefined);
    if (holdReasonsByPhone.get(parent.phone) && !isCorrection) return;

    const named = group.find(({ name }) => name);
    if (named?.name && getPersonKey(named.name) !== getPersonKey(parent.name)) {
      if (contactPlanner.canManageAccounts) {
        addChanges(named.row, describeChange('Guardian', parent.name, named.name));
        changeParent(parent, { name: named.name });
      } else
        named.row.warnings.push(
          `${parent.name} is not renamed: only an administrator with full access does that.`,
        );
    }
    const addressed = group.find(({ email }) => email);
    if (!addressed) return;
    const { email, row } = addressed;
    const refusal = catchRefusal(() =>
      changeParent(parent, contactPlanner.planContactChanges(parent, { email }, row)),
    );
    if (refusal) row.warnings.push(`${email} is not stored. ${refusal}`);
  }

  function createParent({ phone, student, row }: GuardianEntry): Parent {
    const group = entriesByPhone.get(phone) ?? [];
    const name = group.find((entry) => entry.name)?.name ?? placeholderPrefix + student.name;
    const email = group.find((entry) => entry.email)?.email;
    const parent: Parent = { id: newId(), role: 'parent', name, phone, email: null, studentIds: [] };
    contactPlanner.reserveContacts(parent, { phone });
    const refusal = email && catchRefusal(() => contactPlanner.reserveContacts(parent, { email }));
    if (refusal) row.warnings.push(`${email} is not stored. ${refusal}`);
    else parent.email = email ?? null;
    newParents.add(parent);
    parentsByPhone.set(phone, parent);
    return parent;
  }

  function planEntry(entry: GuardianEntry): void {
    const { row, student, name, phone } = entry;
    const linkedParents = parentsByStudentId.get(student.id) ?? [];
    const linkedParent = linkedParents.find((parent) => parent.phone === phone);
    if (linkedParent) return planDetails(linkedParent);

    const holdReason = holdReasonsByPhone.get(phone);
    if (holdReason) {
      row.warnings.push(`${phone} is held back: ${holdReason} Correct it, or link it on the student’s page.`);
      return;
    }

    const owner = parentsByPhone.get(phone);
    const namesake = linkedParents.find(
      (parent) =>
        getPersonKey(parent.name) === getPersonKey(name ?? placeholderPrefix + student.name) &&
        !listGuardianPhones(row.values).includes(parent.phone ?? ''),
    );
    if (namesake && !owner) {
      if (entriesByPhone.has(namesake.phone))
        row.warnings.push(
          `${phone} is not stored: another row gives ${namesake.phone} for ${namesake.name}.`,
        );
      else changeParent(namesake, contactPlanner.planContactChanges(namesake, { phone }, row));
      return planDetails(namesake);
    }

    const parent = owner ?? createParent(entry);
    links.push({ student, parent });
    addChanges(row, `Guardian: ${parent.name}, ${phone}`);
    planDetails(parent);
  }

  for (const entry of entries) {
    const refusal = catchRefusal(() => planEntry(entry));
    if (refusal) entry.row.warnings.push(`${entry.phone} is held back. ${refusal}`);
  }

  for (const { student, parent } of links) appendToGroup(parentsByStudentId, student.id, parent);
  return { newParents, changesByParent, links, parentsByStudentId };
}
