import { groupBy } from '@chalkline/domain/collections';
import type { Student } from '@chalkline/domain/students';
import type { User } from '@chalkline/domain/users';
import { nameKey } from '../../../db/search';
import { createRowError } from '../fields/field';
import type { ImportContext, ImportRow } from './importer';
import { createIdentifierLookup, hasCommonWord } from './matching';
import { getFullName } from './people';
import type { StudentValues } from './studentFields';
import { listGuardianPhones } from './studentGuardians';
import { getLabelKey } from './studentSections';

export type StoredStudent = Omit<Student, 'sectionLabel' | 'guardianPhone'> &
  Pick<User, 'email' | 'phone'> & { guardianPhones: string[] };

export const listStoredStudents = ({ db, institution }: ImportContext) =>
  db.all<StoredStudent>(
    `SELECT s.id, s.userId, s.admissionNo, s.sectionId, s.dob, s.version, u.name, u.email, u.phone,
       (SELECT json_group_array(p.phone) FROM guardians g JOIN users p ON p.id = g.userId
        WHERE g.studentId = s.id) AS "guardianPhones:json"
     FROM students s JOIN users u ON u.id = s.userId WHERE s.institutionId = ?`,
    institution.id,
  );

/** Refuses a row whose name is plainly not that of the student who has its admission number. */
export function assertNameMatches(
  student: Pick<Student, 'name' | 'admissionNo'>,
  name: string | undefined,
): void {
  if (name && !hasCommonWord(name, student.name))
    throw createRowError(`Admission no. ${student.admissionNo} belongs to ${student.name}, not ${name}.`);
}

/** Bounds the pairwise comparison of rows that have one name. */
const maxNamesakeCount = 500;

const getSectionKey = ({ className = '', section = '' }: StudentValues) =>
  getLabelKey(`${className} ${section}`);

function couldBeOneStudent(first: StudentValues, second: StudentValues): boolean {
  if (first.dob && second.dob && first.dob !== second.dob) return false;
  const firstPhones = listGuardianPhones(first);
  const secondPhones = listGuardianPhones(second);
  if (firstPhones.length > 0 && secondPhones.length > 0)
    return firstPhones.some((phone) => secondPhones.includes(phone));
  return getSectionKey(first) === getSectionKey(second);
}

/** Returns a function that refuses an unnumbered row when a numbered or earlier row could be the same student. */
export function createNamesakeCheck(rows: ImportRow<StudentValues>[]) {
  const getNameKey = ({ values }: ImportRow<StudentValues>) => nameKey(getFullName(values) ?? '');
  const hasUnnumberedRow = rows.some(({ values }) => !values.admissionNo);
  const rowsByName = groupBy(hasUnnumberedRow ? rows : [], getNameKey);
  rowsByName.delete('');

  return (row: ImportRow<StudentValues>): void => {
    const namesakes = rowsByName.get(getNameKey(row)) ?? [];
    if (namesakes.length > maxNamesakeCount)
      throw createRowError('So many rows have this name that each needs an admission number.');
    const duplicate = namesakes.find(
      ({ number, values }) =>
        (number < row.number || values.admissionNo) && couldBeOneStudent(row.values, values),
    );
    if (duplicate)
      throw createRowError(
        `Row ${duplicate.number} may be the same student. Give this row an admission number if it is not.`,
      );
  };
}

/** Returns a function that finds the stored student whom a row describes. */
export function createStudentMatcher(
  students: StoredStudent[],
  isInNamedSection: (student: StoredStudent, values: StudentValues) => boolean,
) {
  const findByAdmissionNo = createIdentifierLookup(students, ({ admissionNo }) => admissionNo);
  const studentsByName = groupBy(students, (student) => nameKey(student.name));

  function findByNumber(admissionNo: string, name: string | undefined, { dob }: StudentValues) {
    const student = findByAdmissionNo(
      admissionNo,
      (candidate) => !name || nameKey(name) === nameKey(candidate.name),
    );
    // Another name with another date of birth is another child, not a correction.
    if (student?.dob && dob && dob !== student.dob) assertNameMatches(student, name);
    return student;
  }

  function findByName(name: string, values: StudentValues) {
    const phones = listGuardianPhones(values);
    const namesakes = (studentsByName.get(nameKey(name)) ?? []).filter(
      ({ dob }) => !dob || !values.dob || dob === values.dob,
    );
    // A shared phone outweighs the section, which outweighs the date of birth.
    const scores = namesakes.map((student) => {
      const sharesPhone = phones.some((phone) => student.guardianPhones.includes(phone));
      const hasOtherPhones = !sharesPhone && phones.length > 0 && student.guardianPhones.length > 0;
      const isInSection = isInNamedSection(student, values);
      if (!sharesPhone && (hasOtherPhones || !isInSection)) return 0;
      const lacksPhonesToo = phones.length === 0 && student.guardianPhones.length === 0;
      return (
        4 * Number(sharesPhone) +
        2 * Number(isInSection) +
        Number(student.dob === (values.dob ?? null)) +
        Number(lacksPhonesToo) / 2
      );
    });
    const bestScore = Math.max(0, ...scores);
    const [student, rival] = namesakes.filter(({ dob }, index) =>
      bestScore > 0 ? scores[index] === bestScore : dob === values.dob,
    );
    if (student && (rival || bestScore === 0))
      throw createRowError(
        `This may be ${student.name}, no. ${student.admissionNo}. Give the row an admission number to tell them apart.`,
      );
    return student;
  }

  return (values: StudentValues, name: string | undefined): StoredStudent | undefined => {
    if (values.admissionNo) return findByNumber(values.admissionNo, name, values);
    return name ? findByName(name, values) : undefined;
  };
}
