import * as api from '@chalkline/domain/students';
import { saveChanges } from '../../db/records';
import { serializePage, whole } from '../../http/paging';
import { route } from '../../http/route';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { sectionInScope, visibleSection } from '../sections/scope';
import { changeAccount } from '../users/accounts';
import { invite } from '../users/invites';
import { userById, userInScope } from '../users/records';
import { buildUserMatch, usersMatching } from '../users/search';
import { addGuardian, parentWithPhone, removeGuardian } from './guardians';
import { placeStudents } from './membership';
import { assertValidBirthDate, getStudentRecord } from './records';
import { getStudentColumns, maySeeStudent, visibleStudent } from './scope';

const userWithAdmissionNoSql =
  'SELECT userId FROM students WHERE institutionId = @scope AND admissionNo = @q';

export const studentRoutes = [
  route(api.listStudents, (ctx, query) => {
    const { sectionId, guardianId, q } = query;
    if (sectionId) visibleSection(ctx, sectionId);
    if (guardianId) userInScope(ctx, guardianId);
    const scope = ctx.institution.id;
    const wholeInstitution = ctx.user.role === 'admin' && !sectionId && !guardianId;
    const studentJoin = `${q ? 'CROSS JOIN' : 'JOIN'} students s ON s.userId = u.id`;
    return serializePage(ctx.db, api.listStudents, query, {
      select: 'u.id, u.name',
      from: `${usersMatching(q)} ${wholeInstitution ? '' : studentJoin}`,
      where: [
        // The plus keeps SQLite from walking the institution to find a handful of students.
        wholeInstitution ? `u.institutionId = @scope AND u.role = 'student'` : '+s.institutionId = @scope',
        maySeeStudent(ctx),
        sectionId && 's.sectionId = @sectionId',
        guardianId && 's.id IN (SELECT studentId FROM guardians WHERE userId = @guardianId)',
      ],
      // The student whose admission number was typed comes first.
      orderBy: [...(q ? [`u.id IS NOT (${userWithAdmissionNoSql})`] : []), 'u.name', 'u.id'],
      params: { scope, me: ctx.user.id, match: buildUserMatch(scope, q) },
      details: {
        alias: 'u',
        select: getStudentColumns(ctx.user),
        join: 'CROSS JOIN students s ON s.userId = u.id',
      },
    });
  }),

  route(api.getStudent, (ctx, { id }) => getStudentRecord(ctx, id)),

  route(api.updateStudent, (ctx, { id, name, ...changes }) => {
    const student = visibleStudent(ctx, id);
    assertValidBirthDate(ctx, changes.dob);
    saveChanges(ctx.db, 'students', student, changes);
    if (name && name !== student.name) changeAccount(ctx, userById(ctx, student.userId), { name });
    return getStudentRecord(ctx, id);
  }),

  route(api.moveStudent, (ctx, { id, sectionId }) => {
    const student = visibleStudent(ctx, id);
    const section = sectionInScope(ctx, sectionId);
    if (student.sectionId !== sectionId) {
      placeStudents(ctx, [{ studentId: id, sectionId, from: today(ctx) }]);
      const change = { before: { section: student.sectionLabel }, after: { section: section.label } };
      audit(ctx, { action: 'student.moved', recordId: id, subject: student.name, ...change });
    }
    return getStudentRecord(ctx, id);
  }),

  route(api.findGuardian, (ctx, { phone }) => {
    const parent = parentWithPhone(ctx, phone);
    if (!parent) return whole([]);
    const children = parent.studentIds.map((id) => visibleStudent(ctx, id).name);
    return whole([{ userId: parent.id, name: parent.name, children }]);
  }),

  route(api.linkGuardian, (ctx, { id, ...details }) => {
    const parent = addGuardian(ctx, visibleStudent(ctx, id), details);
    const newlyLinked = !parent.studentIds.includes(id);
    if (newlyLinked) invite(ctx, parent);
    return getStudentRecord(ctx, id);
  }),

  route(api.unlinkGuardian, (ctx, { id, userId }) => {
    removeGuardian(ctx, visibleStudent(ctx, id), userId);
    return getStudentRecord(ctx, id);
  }),
];
