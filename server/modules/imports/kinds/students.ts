import { formatDate } from '@chalkline/domain/dates';
import { counted, dotted } from '@chalkline/domain/words';
import { newId } from '../../../db/db';
import { nameKey } from '../../../db/search';
import { today } from '../../../time';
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
import { createDuplicateCheck, isNewText } from './matching';
import { createContactPlanner, getFullName, type Contacts } from './people';
import { studentFields, type StudentValues } from './studentFields';
import { listGuardianPhones, planGuardians, type StudentRow } from './studentGuardians';
import {
  createNamesakeCheck,
  createStudentMatcher,
  listStoredStudents,
  type StoredStudent,
} from './studentMatching';
import { createSectionPlanner, describeNewSections, type PlannedSection } from './studentSections';
import { createStudentWriter, type NewStudent, type StudentUpdate } from './studentWrites';

/** An export writes "Left" as the section of a student who has none. */
const isMarkedLeft = ({ className, section }: StudentValues) =>
  !className && section?.toLowerCase() === 'left';

const listRowContacts = (values: StudentValues): Contacts[] =>
  [
    { email: values.email, phone: values.phone },
    { email: values.fatherEmail, phone: values.fatherPhone },
    { email: values.motherEmail, phone: values.motherPhone },
    { email: values.guardianEmail, phone: values.guardianPhone },
  ].filter(({ email, phone }) => email ?? phone);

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
  const contactPlanner = createContactPlanner(
    ctx,
    rows.flatMap(({ values }) => listRowContacts(values)),
  );
  const { sectionsById, newSections, resolveSection, planSection } = createSectionPlanner(ctx);
  const storedStudents = listStoredStudents(ctx);
  const findStudent = createStudentMatcher(storedStudents, ({ sectionId }, values) => {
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
    addChanges(
      row,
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
    const { values } = row;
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
      addChanges(row, describeChange('Section', current?.label ?? 'Left', section.label));
    }
    if (isNewText(name, student.name)) {
      update.accountChanges.name = name;
      addChanges(row, describeChange('Name', student.name, name));
    }
    if (values.dob && values.dob !== student.dob) {
      update.dob = values.dob;
      addChanges(row, describeChange('Born', student.dob && formatDate(student.dob), formatDate(values.dob)));
    }
    if (row.changes) updates.push(update);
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
  const guardians = planGuardians(ctx, contactPlanner, studentRows);

  return {
    notes: listNotes(newStudents, [...newSections], guardians.newParents.size),
    ...createStudentWriter(ctx, { storedStudents, newSections, newStudents, updates, guardians }),
  };
}

export const createStudentImporter = (ctx: ImportContext): Importer<StudentValues> => ({
  fields: studentFields,
  requiredFieldGroups: [['name', 'admissionNo', 'firstName']],
  createPlan: (rows) => createStudentPlan(ctx, rows),
});
