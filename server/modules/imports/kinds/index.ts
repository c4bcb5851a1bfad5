import { allows } from '@chalkline/domain/access';
import { kindDefinitions, type ImportKind } from '@chalkline/domain/imports/kinds';
import type { Member } from '../../../context';
import { forbidden, invalid } from '../../../http/errors';
import { getMarkableExam } from '../../exams/records';
import { createBookImporter } from './books';
import { createDueImporter } from './dues';
import type { Importer } from './importer';
import { createMarkImporter } from './marks';
import { createStaffImporter } from './staff';
import { createStudentImporter } from './students';

const importerFactories = {
  students: createStudentImporter,
  staff: createStaffImporter,
  books: createBookImporter,
  dues: createDueImporter,
};

interface Target {
  kind: ImportKind;
  examId?: string | null;
}

function getTargetExam(ctx: Member, { examId }: Target) {
  if (!examId) throw invalid('examId', 'Choose the exam that the marks are for.');
  return getMarkableExam(ctx, examId);
}

/** Throws unless the caller may make this kind of change by hand. */
export function assertMayImport(ctx: Member, target: Target): void {
  if (!allows(kindDefinitions[target.kind].access, ctx.user)) throw forbidden();
  if (target.kind === 'marks') getTargetExam(ctx, target);
}

export function createImporter(ctx: Member, target: Target): Importer {
  assertMayImport(ctx, target);
  if (target.kind === 'marks') return createMarkImporter(ctx, () => getTargetExam(ctx, target));
  return importerFactories[target.kind](ctx);
}
