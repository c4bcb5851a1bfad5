import { saveChanges } from '../../../db/records';
import type { StagingDb } from '../../../db/stagingDb';
import { today } from '../../../time';
import { audit } from '../../audit/trail';
import { insertCohortStudent } from '../../outcomes/cohorts';
import { refillAfterPlacement } from '../../outcomes/placement';
import { insertSection } from '../../sections/records';
import { insertStudent, reserveAdmissionNumbers } from '../../students/admit';
import { insertGuardianLink } from '../../students/guardians';
import { recountSections, storePlacements } from '../../students/membership';
import { insertAccount } from '../../users/accounts';
import type { SearchablePerson } from '../../users/search';
import type { FinishWrites, ImportContext, PlanWriter } from './importer';
import type { AccountChanges, Contacts } from './people';
import { indexPlannedPeople, storeAccountChanges } from './peopleWrites';
import type { GuardianPlan } from './studentGuardians';
import type { StoredStudent } from './studentMatching';
import type { PlannedSection } from './studentSections';

export interface NewStudent extends Contacts {
  id: string;
  userId: string;
  name: string;
  admissionNo?: string;
  dob: string | null;
  section?: PlannedSection;
}

export interface StudentUpdate {
  student: StoredStudent;
  accountChanges: AccountChanges;
  dob?: string;
  move?: { from?: PlannedSection; to: PlannedSection };
}

interface StudentChanges {
  storedStudents: StoredStudent[];
  newSections: Set<PlannedSection>;
  newStudents: NewStudent[];
  updates: StudentUpdate[];
  guardians: GuardianPlan;
}

const hasAccountChanges = ({ accountChanges }: StudentUpdate) => Object.keys(accountChanges).length > 0;

function storeNewStudents(
  ctx: ImportContext,
  { newStudents, newSections }: StudentChanges,
  reportProgress: (fraction: number) => void,
): void {
  if (newStudents.length === 0) return;
  const admissionNumbers = reserveAdmissionNumbers(
    ctx,
    newStudents.map(({ admissionNo }) => admissionNo),
  );
  newStudents.forEach((student, index) => {
    const { id, userId, name, email, phone, dob, section } = student;
    student.admissionNo = admissionNumbers[index] ?? '';
    insertAccount(ctx, { id: userId, role: 'student', name, email, phone });
    insertStudent(ctx, { id, userId, admissionNo: student.admissionNo, dob, sectionId: section?.id });
    // New students in a new section have no marks, so it has no figures to refill.
    if (section && newSections.has(section)) insertCohortStudent(ctx, section.id, id);
    reportProgress(index / newStudents.length);
  });
  recountSections(ctx, [...new Set(newStudents.flatMap(({ section }) => section?.id ?? []))]);
}

function storeUpdates(ctx: ImportContext, db: StagingDb, updates: StudentUpdate[]): void {
  for (const { student, dob } of updates) if (dob) saveChanges(ctx.db, 'students', student, { dob });
  storeAccountChanges(
    ctx,
    db,
    new Map(
      updates.filter(hasAccountChanges).map((update) => [update.student.userId, update.accountChanges]),
    ),
  );
  for (const { student, move } of updates) {
    if (!move) continue;
    const change = { before: { section: move.from?.label ?? null }, after: { section: move.to.label } };
    audit(ctx, { action: 'student.moved', recordId: student.id, subject: student.name, ...change });
  }
}

function storeGuardians(
  ctx: ImportContext,
  db: StagingDb,
  { changesByParent, newParents, links }: GuardianPlan,
): void {
  storeAccountChanges(ctx, db, new Map([...changesByParent].map(([{ id }, changes]) => [id, changes])));
  for (const parent of newParents) insertAccount(ctx, parent);
  for (const { student, parent } of links) insertGuardianLink(ctx, student, parent);
}

/** Everyone whose search words change, with the details that they will have. */
function listPeopleToIndex(changes: StudentChanges): SearchablePerson[] {
  const { storedStudents, newStudents, updates, guardians } = changes;
  const { changesByParent, newParents, links, parentsByStudentId } = guardians;
  const changedParents = [...changesByParent.keys()];
  const accountChangesByStudent = new Map(
    updates.filter(hasAccountChanges).map(({ student, accountChanges }) => [student, accountChanges]),
  );
  const idsWithChangedGuardians = new Set([
    ...links.map(({ student }) => student.id),
    ...changedParents.flatMap(({ studentIds }) => studentIds),
  ]);
  const describeStudent = ({ id, userId, name, admissionNo, phone }: NewStudent | StoredStudent) => ({
    id: userId,
    name,
    number: admissionNo,
    phones: [phone, ...(parentsByStudentId.get(id) ?? []).map((parent) => parent.phone)],
  });

  return [
    ...storedStudents
      .filter((student) => accountChangesByStudent.has(student) || idsWithChangedGuardians.has(student.id))
      .map((student) => describeStudent({ ...student, ...accountChangesByStudent.get(student) })),
    ...newStudents.map(describeStudent),
    ...[...changedParents, ...newParents].map(({ id, name, phone }) => ({ id, name, phones: [phone] })),
  ];
}

function stageStudentWrites(
  ctx: ImportContext,
  db: StagingDb,
  changes: StudentChanges,
  reportProgress: (fraction: number) => void,
): void {
  for (const section of changes.newSections) insertSection(ctx, section.id, section);
  storeNewStudents(ctx, changes, (fraction) => reportProgress(0.5 * fraction));
  storeUpdates(ctx, db, changes.updates);
  storeGuardians(ctx, db, changes.guardians);
  reportProgress(0.8);
  indexPlannedPeople(ctx, listPeopleToIndex(changes));
  reportProgress(1);
}

/** Returns the sections that students leave or join. */
function storeMoves(ctx: ImportContext, updates: StudentUpdate[]): string[] {
  const from = today(ctx);
  return storePlacements(
    ctx,
    updates.flatMap(({ student, move }) =>
      move ? { studentId: student.id, sectionId: move.to.id, from } : [],
    ),
  );
}

const listJoinedSectionIds = ({ newStudents, newSections }: StudentChanges) =>
  newStudents.flatMap(({ section }) => (section && !newSections.has(section) ? section.id : []));

const createFinisher =
  (ctx: ImportContext, sectionIds: Set<string>): FinishWrites =>
  () =>
    refillAfterPlacement(ctx, sectionIds);

export const createStudentWriter = (ctx: ImportContext, changes: StudentChanges): PlanWriter => ({
  stageWrites(db, reportProgress) {
    stageStudentWrites(ctx, db, changes, reportProgress);
    const movedSectionIds = storeMoves(ctx, changes.updates);
    return createFinisher(ctx, new Set([...movedSectionIds, ...listJoinedSectionIds(changes)]));
  },
});
