import { allows } from '@chalkline/domain/access';
import { academicAdmins, type ExamSummary } from '@chalkline/domain/exams/exams';
import type { ExamsHome } from '@chalkline/domain/exams/home';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller, type Member } from '../../context';
import { today } from '../../time';
import { getPooledAttainment } from '../outcomes/pooled';
import { getIncompleteModuleSummary } from '../training/progress';
import { taughtClassesSql, viewConditions } from './listing';
import { buildRosterCondition, examSummaryColumns } from './records';

const maxListedExams = 3;

function getFamilyHome(ctx: Member, student: Student): ExamsHome {
  const upcoming = ctx.db.all<ExamSummary>(
    `SELECT ${examSummaryColumns} FROM exams e
     WHERE e.sectionId = @sectionId AND ${viewConditions.upcoming} AND ${buildRosterCondition('@studentId')}
     ORDER BY e.date, e.id LIMIT ${maxListedExams}`,
    { sectionId: student.sectionId, studentId: student.id, today: today(ctx) },
  );
  return { upcoming, incompleteModules: getIncompleteModuleSummary(ctx, student) };
}

function getFacultyHome(ctx: Member): ExamsHome {
  const params = { me: ctx.user.id, today: today(ctx), year: ctx.institution.currentYear };
  const openExams = ctx.db.all<ExamSummary & { toMark: boolean }>(
    `SELECT ${examSummaryColumns}, ${viewConditions.toMark} AS "toMark:bool"
     FROM (${taughtClassesSql}) t CROSS JOIN exams e USING (sectionId, courseId)
     WHERE e.status IN ('scheduled', 'marking') ORDER BY e.date, e.id`,
    params,
  );
  const examsToMark = openExams.filter(({ toMark }) => toMark);
  return {
    upcoming: openExams.filter(({ toMark }) => !toMark).slice(0, maxListedExams),
    toMark: { count: examsToMark.length, oldest: examsToMark.slice(0, maxListedExams) },
    flaggedClassCount: ctx.db.number(
      `SELECT count(*) FROM (${taughtClassesSql}) t CROSS JOIN classAttainment a USING (sectionId, courseId)
       WHERE a.year = @year AND a.flaggedCount > 0`,
      params,
    ),
  };
}

function getOfficeHome(ctx: Member): ExamsHome {
  const { percentReached, flaggedClassCount } = getPooledAttainment(ctx);
  const toPublishCount = ctx.db.number(
    `SELECT count(*) FROM exams WHERE institutionId = ? AND status = 'submitted'`,
    ctx.institution.id,
  );
  return { percentReached, flaggedClassCount, toPublishCount };
}

export function getExamsHome(ctx: Caller, student?: Student): ExamsHome | undefined {
  if (!isMember(ctx)) return { percentReached: getPooledAttainment(ctx).percentReached };
  if (student) return getFamilyHome(ctx, student);
  if (ctx.user.role === 'faculty') return getFacultyHome(ctx);
  return allows(academicAdmins, ctx.user) ? getOfficeHome(ctx) : undefined;
}
