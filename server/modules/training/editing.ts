import type { Checked } from '@chalkline/domain/endpoint';
import type * as api from '@chalkline/domain/training/modules';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { forbidden, invalid } from '../../http/errors';
import { today } from '../../time';
import { assertSectionMembers } from '../exams/roster';
import { holdFiles } from '../files/holding';
import { takePublicationNo } from '../outcomes/evidence';
import { getOutcomeInScope } from '../outcomes/records';
import { listStudentsBelowTarget } from '../outcomes/sectionAttainment';
import { writableSection } from '../sections/scope';
import { getVisibleModule } from './records';

/** With null, the module is for the whole section. */
function setAssignees(ctx: Member, id: string, sectionId: string, studentIds: string[] | null) {
  assertSectionMembers(ctx, sectionId, studentIds ?? []);
  ctx.db.run('DELETE FROM moduleStudents WHERE moduleId = ?', id);
  ctx.db.run(
    'INSERT INTO moduleStudents SELECT DISTINCT ?, value FROM json_each(?)',
    id,
    JSON.stringify(studentIds ?? []),
  );
  ctx.db.update('modules', id, { targeted: studentIds !== null });
}

function listIdsBelowTarget(ctx: Member, sectionId: string, outcomeId: string): string[] {
  const studentIds = listStudentsBelowTarget(ctx, [sectionId])
    .filter(({ outcomes }) => outcomes.some((outcome) => outcome.outcomeId === outcomeId))
    .map(({ studentId }) => studentId);
  if (studentIds.length === 0) throw invalid('outcomeId', 'No student is below the target of this outcome');
  return studentIds;
}

export function postModule(ctx: Member, input: Checked<typeof api.createModule>): api.TrainingModule {
  const { files = [], studentIds, ...fields } = input;
  const { sectionId, outcomeId } = fields;
  writableSection(ctx, sectionId);
  if (outcomeId) getOutcomeInScope(ctx, outcomeId);
  const assigneeIds =
    outcomeId && studentIds === undefined ? listIdsBelowTarget(ctx, sectionId, outcomeId) : studentIds;

  const id = newId();
  ctx.db.insert('modules', {
    ...fields,
    id,
    institutionId: ctx.institution.id,
    authorId: ctx.user.id,
    postedOn: today(ctx),
    publicationNo: takePublicationNo(ctx),
  });
  if (assigneeIds) setAssignees(ctx, id, sectionId, assigneeIds);
  holdFiles(ctx, { kind: 'module', id }, files);
  return getVisibleModule(ctx, id);
}

function getEditableModule(ctx: Member, id: string): api.TrainingModule {
  const trainingModule = getVisibleModule(ctx, id);
  if (trainingModule.authorId !== ctx.user.id && ctx.user.role !== 'admin')
    throw forbidden('Only its author or the office changes a module.');
  return trainingModule;
}

export function changeModule(ctx: Member, input: Checked<typeof api.updateModule>): api.TrainingModule {
  const { id, files, studentIds, ...changes } = input;
  const before = getEditableModule(ctx, id);
  saveChanges(ctx.db, 'modules', before, changes);
  if (studentIds !== undefined) setAssignees(ctx, id, before.sectionId, studentIds);
  if (files) holdFiles(ctx, { kind: 'module', id }, files);
  return getVisibleModule(ctx, id);
}

export function removeModule(ctx: Member, id: string): void {
  getEditableModule(ctx, id);
  holdFiles(ctx, { kind: 'module', id }, []);
  ctx.db.run('DELETE FROM modules WHERE id = ?', id);
}
