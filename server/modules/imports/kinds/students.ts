import { formatDate } from '@chalkline/domain/dates';
import { counted, dotted } from '@chalkline/domain/words';
import { newId } from '../../../db/db';
import { saveChanges } from '../../../db/records';
import { nameKey } from '../../../db/search';
import { today } from '../../../time';
import { audit } from '../../audit/trail';
import { insertStudent } from '../../students/admit';
import { placeStudents } from '../../students/membership';
import { changeAccount, insertAccount } from '../../users/accounts';
import { userById } from '../../users/records';
import { indexUsers } from '../../users/search';
import { createRowError } from '../fields/field';
import {
  describeChange,
  planRows,
  type ImportContext,
  type Importer,
  type ImportRow,
  type Plan,
} from './importer';
import { createDuplicateCheck, isNewText } from './matching';
import { createContactPlanner, getFullName, type Contacts } from './people';
import { studentFields, type StudentValues } from './studentFields';
import { listGuardianPhones, planGuardians, type StudentRow } from './studentGuardians';
import { createNamesakeCheck, createStudentMatcher, type StoredStudent } from './studentMatching';
import { createSectionPlanner, describeNewSections, type PlannedSection } from './studentSections';

interface NewStudent extends Contacts {
  id: string;
  userId: string;
  name: string;
  admissionNo?: string;
  dob: string | null;
  section?: PlannedSection;
}

interface StudentUpdate {
  student: StoredStudent;
  accountChanges: Contacts & { name?: string };
  dob?: string;
  move?: { from?: PlannedSection; to: PlannedSection };
}

/** An export writes "Left" as the section of a student who has none. */
const isMarkedLeft = ({ className, section }: StudentValues) =>
  !className && section?.toLowerCase() === 'left';

/** Files often repeat a parent's contact as the student's, who must not sign in with it. */
function getOwnContacts({ values, warnings }: ImportRow<StudentValues>): Contacts {
  const guardianContacts = [
    ...listGuardianPhones(values),
    values.fatherEmail,
    values.motherEmail,
    values.guardianEmail,
  ];
  const [email, phone] = [values.email, values.phone].map((contact) => {
    if (!contact || !guardianContacts.includes(contact)) return contact;
    warnings.push(`${contact} is the guardian’s, so it is not stored as the student’s own.`);
    return undefined;
  });
  return { email, phone };
}

function storeUpdate(ctx: ImportContext, { student, accountChanges, dob, move }: StudentUpdate): void {
  if (dob) saveChanges(ctx.db, 'students', student, { dob });
  if (Object.keys(accountChanges).length > 0)
    changeAccount(ctx, userById(ctx, student.userId), accountChanges);
  if (!move) return;
  const change = { before: { section: move.from?.label ?? null }, after: { section: move.to.label } };
  audit(ctx, { action: 'student.moved', recordId: student.id, subject: student.name, ...change });
}

function listNotes(
  newStudents: NewStudent[],
  newSections: PlannedSection[],
  newParentCount: number,
): string[] {
  const unnumberedCount = newStudents.filter(({ admissionNo }) => !admissionNo).length;
  return [
    newSections.length > 0 && describeNewSections(newSections),
    unnumberedCount > 0 &&
      `${counted(unnumberedCount, 'student gets', 'students get')} the next free admission number.`,
    newParentCount > 0 &&
      `${counted(newParentCount, 'new parent account')}. Nobody is invited until you ask.`,
  ].filter((note) => note !== false);
}

function createStudentPlan(ctx: ImportContext, rows: ImportRow<StudentValues>[]): Plan {
  const currentDate = today(ctx);
  const contactPlanner = createContactPlanner(ctx);
  const { sectionsById, newSections, resolveSection, planSection, storeNewSections } =
    createSectionPlanner(ctx);
  const findStudent = createStudentMatcher(ctx, ({ sectionId }, values) => {
    const current = sectionsById.get(sectionId);
    return isMarkedLeft(values) ? !current : resolveSection(values, current) === current;
  });
  const assertUniqueNumber = createDuplicateCheck('admission number');
  const assertUniqueStudent = createDuplicateCheck('student');
  const assertDistinctFromNamesakes = createNamesakeCheck(rows);
  const newStudents: NewStudent[] = [];
  const updates: StudentUpdate[] = [];
  const studentRows: StudentRow[] = [];

  function planNewStudent(row: ImportRow<StudentValues>, name: string | undefined): NewStudent {
    const { values } = row;
    const { admissionNo, dob = null } = values;
    if (!name) throw createRowError('A new student needs a name.');
    const section = isMarkedLeft(values) ? undefined : resolveSection(values);
    if (!section && !isMarkedLeft(values)) throw createRowError('A new student needs a class.');
    const student = { id: newId(), userId: newId(), name, admissionNo, dob, section, ...getOwnContacts(row) };
    contactPlanner.reserveContacts({ id: student.userId, role: 'student', name }, student);
    if (section) planSection(section);
    newStudents.push(student);
    row.isNew = true;
    row.changes.push(
      dotted(
        admissionNo && `No. ${admissionNo}`,
        section?.label ?? 'Left',
        dob && `Born ${formatDate(dob)}`,
        student.phone,
        student.email,
      ),
    );
    return student;
  }

  function planUpdate(row: ImportRow<StudentValues>, name: string | undefined, student: StoredStudent): void {
    const { values, changes } = row;
    assertUniqueStudent(student.id, row.number);
    const current = sectionsById.get(student.sectionId);
    const section = !current || isMarkedLeft(values) ? current : resolveSection(values, current);
    if (!current && !isMarkedLeft(values) && (values.className || values.section))
      row.warnings.push(
        `${student.name} has left, and an import does not readmit. Do that on the student’s page.`,
      );
    if (isMarkedLeft(values) && current)
      row.warnings.push('An import does not record leaving. Do that on the student’s page.');
    const account = { ...student, id: student.userId, role: 'student' as const };
    const update: StudentUpdate = {
      student,
      accountChanges: contactPlanner.planContactChanges(account, getOwnContacts(row), row),
    };
    if (section && section !== current) {
      planSection(section);
      update.move = { from: current, to: section };
      changes.push(describeChange('Section', current?.label ?? 'Left', section.label));
    }
    if (isNewText(name, student.name)) {
      update.accountChanges.name = name;
      changes.push(describeChange('Name', student.name, name));
    }
    if (values.dob && values.dob !== student.dob) {
      update.dob = values.dob;
      changes.push(describeChange('Born', student.dob && formatDate(student.dob), formatDate(values.dob)));
    }
    if (changes.length > 0) updates.push(update);
  }

  planRows(rows, (row) => {
    const { values } = row;
    const name = getFullName(values);
    row.label = name;
    if (values.dob && values.dob > currentDate)
      throw createRowError(`The date of birth, ${formatDate(values.dob)}, is in the future.`);
    if (values.admissionNo) assertUniqueNumber(nameKey(values.admissionNo), row.number);
    else assertDistinctFromNamesakes(row);
    const storedStudent = findStudent(values, name);
    row.label ??= storedStudent?.name;
    if (storedStudent) planUpdate(row, name, storedStudent);
    studentRows.push({ row, student: storedStudent ?? planNewStudent(row, name) });
  });
  const { newParentCount, storeGuardians } = planGuardians(ctx, contactPlanner, studentRows);

  return {
    notes: listNotes(newStudents, [...newSections], newParentCount),
    apply(reportProgress) {
      storeNewSections();
      // Given numbers go first, so that generated numbers follow the highest of them.
      newStudents.sort((first, second) => Number(!first.admissionNo) - Number(!second.admissionNo));
      newStudents.forEach((student, index) => {
        const { userId, name, email, phone } = student;
        insertAccount(ctx, { id: userId, role: 'student', name, email, phone });
        insertStudent(ctx, student);
        reportProgress((0.3 * index) / newStudents.length);
      });
      for (const update of updates) storeUpdate(ctx, update);
      placeStudents(ctx, [
        ...newStudents.flatMap(({ id, section }) =>
          section?.id ? { studentId: id, sectionId: section.id, from: null } : [],
        ),
        ...updates.flatMap(({ student, move }) =>
          move?.to.id ? { studentId: student.id, sectionId: move.to.id, from: currentDate } : [],
        ),
      ]);
      reportProgress(0.45);
      const linkedUserIds = storeGuardians();
      reportProgress(0.7);
      indexUsers(ctx.db, [...new Set([...newStudents.map(({ userId }) => userId), ...linkedUserIds])]);
    },
  };
}

export const createStudentImporter = (ctx: ImportContext): Importer<StudentValues> => ({
  fields: studentFields,
  requiredFieldGroups: [['name', 'admissionNo', 'firstName']],
  createPlan: (rows) => createStudentPlan(ctx, rows),
});
