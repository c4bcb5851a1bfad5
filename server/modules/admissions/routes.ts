import * as api from '@chalkline/domain/admissions';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { getTextKey, splitWords } from '../../db/search';
import { invalid } from '../../http/errors';
import { page } from '../../http/paging';
import { ok, route } from '../../http/route';
import { today } from '../../time';
import { holdFiles } from '../files/holding';
import { visibleStudent } from '../students/scope';
import { readPhone } from '../users/contacts';
import { parsePhoneQuery } from '../users/search';
import {
  applicationColumns,
  applicationInScope,
  checkStage,
  decide,
  enrol,
  moveTo,
  undecided,
} from './pipeline';

/** Counting each range of the index costs less than GROUP BY, which compares every row. */
function countByStage({ db, institution }: Member) {
  const stages = db.all<{ status: api.ApplicationStatus; count: number }>(
    `SELECT value AS status, (SELECT count(*) FROM applications WHERE institutionId = ? AND status = value) AS count
     FROM json_each(?)`,
    institution.id,
    JSON.stringify(api.applicationStatus.options),
  );
  return Object.fromEntries(
    stages.filter(({ count }) => count > 0).map(({ status, count }) => [status, count]),
  );
}

/** Updates the search key of an application that was just saved, and returns the application. */
function indexApplication(ctx: Member, id: string): api.Application {
  const application = applicationInScope(ctx, id);
  const { applicantName, guardianName, guardianPhone } = application;
  const searchKey = getTextKey([applicantName, guardianName, guardianPhone].join(' '));
  ctx.db.update('applications', id, { searchKey });
  return application;
}

export const admissionRoutes = [
  route(api.listApplications, (ctx, query) => {
    const words = query.q ? splitWords(parsePhoneQuery(query.q) ?? query.q) : [];
    const { items, next } = page<api.Application>(ctx.db, query, {
      select: applicationColumns,
      from: 'applications a',
      where: [
        'institutionId = @scope',
        query.status && 'status = @status',
        // The first word rules out most rows, at less cost than the subquery. A word holds no wildcard.
        query.q && "searchKey GLOB ('*' || @firstWord || '*')",
        query.q && 'NOT EXISTS (SELECT 1 FROM json_each(@words) WHERE NOT instr(searchKey, value))',
      ],
      orderBy: ['a.id'],
      descending: true,
      params: {
        scope: ctx.institution.id,
        words: JSON.stringify(words),
        firstWord: words[0],
      },
    });
    return { items, next, counts: countByStage(ctx) };
  }),

  route(api.createApplication, (ctx, { documents = [], ...details }) => {
    const id = newId();
    ctx.db.insert('applications', {
      ...details,
      id,
      institutionId: ctx.institution.id,
      guardianPhone: readPhone(details.guardianPhone, ctx.institution.country, 'guardianPhone'),
      appliedOn: today(ctx),
    });
    holdFiles(ctx, { kind: 'application', id }, documents);
    return indexApplication(ctx, id);
  }),

  route(api.getApplication, (ctx, { id }) => applicationInScope(ctx, id)),

  route(api.updateApplication, (ctx, { id, documents, ...changes }) => {
    const application = applicationInScope(ctx, id);
    checkStage(application, [...undecided, 'accepted', 'rejected'], 'changed');
    if (application.status === 'rejected' && changes.note === null)
      throw invalid('note', 'A rejection needs a note');
    const guardianPhone = readPhone(changes.guardianPhone, ctx.institution.country, 'guardianPhone');
    saveChanges(ctx.db, 'applications', application, { ...changes, guardianPhone });
    if (documents) holdFiles(ctx, { kind: 'application', id }, documents);
    return indexApplication(ctx, id);
  }),

  route(api.deleteApplication, (ctx, { id }) => {
    checkStage(applicationInScope(ctx, id), undecided, 'deleted');
    holdFiles(ctx, { kind: 'application', id }, []);
    ctx.db.run('DELETE FROM applications WHERE id = ?', id);
    return ok;
  }),

  route(api.reviewApplication, (ctx, { id }) => {
    const application = applicationInScope(ctx, id);
    checkStage(application, ['submitted'], 'taken under review');
    return moveTo(ctx, application, 'review');
  }),

  route(api.reopenApplication, (ctx, { id }) => {
    const application = applicationInScope(ctx, id);
    checkStage(application, ['accepted', 'rejected'], 'reopened');
    return moveTo(ctx, application, 'review');
  }),

  route(api.acceptApplication, (ctx, { id }) => decide(ctx, id, 'accepted')),

  route(api.rejectApplication, (ctx, { id, note }) => decide(ctx, id, 'rejected', note)),

  route(api.enrolApplicant, (ctx, details) => {
    const application = applicationInScope(ctx, details.id);
    const studentId = application.studentId ?? enrol(ctx, application, details);
    const { userId, admissionNo } = visibleStudent(ctx, studentId);
    return { ...applicationInScope(ctx, details.id), studentId, userId, admissionNo };
  }),
];
