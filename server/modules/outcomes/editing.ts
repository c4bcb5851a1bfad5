import type { Checked } from '@chalkline/domain/endpoint';
import * as api from '@chalkline/domain/outcomes/outcomes';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { taken } from '../../http/errors';
import { audit } from '../audit/trail';
import { courseInScope } from '../courses/records';
import { getOutcomeRecord } from './records';
import { refillAfterTargetChange } from './refill';

function assertCodeIsUnique({ db }: Scoped, outcome: Pick<api.Outcome, 'id' | 'courseId' | 'code'>) {
  const { id, courseId, code } = outcome;
  if (db.has('SELECT 1 FROM outcomes WHERE courseId = ? AND code = ? AND id <> ?', courseId, code, id))
    throw taken('code', 'Another outcome of this course has this code.');
}

export function addOutcome(ctx: Scoped, input: Checked<typeof api.createOutcome>): api.Outcome {
  courseInScope(ctx, input.courseId);
  const row = {
    ...input,
    id: newId(),
    institutionId: ctx.institution.id,
    target: input.target ?? api.defaultTarget,
  };
  assertCodeIsUnique(ctx, row);
  ctx.db.insert('outcomes', row);
  return getOutcomeRecord(ctx, row.id);
}

export function changeOutcome(
  ctx: Scoped,
  { id, ...changes }: Checked<typeof api.updateOutcome>,
): api.Outcome {
  const before = getOutcomeRecord(ctx, id);
  assertCodeIsUnique(ctx, { ...before, ...changes });
  saveChanges(ctx.db, 'outcomes', before, changes);
  const after = getOutcomeRecord(ctx, id);
  if (after.target !== before.target) {
    refillAfterTargetChange(ctx, after);
    audit(ctx, {
      action: 'outcome.targetChanged',
      recordId: id,
      subject: after.code,
      before: { target: before.target },
      after: { target: after.target },
    });
  }
  return after;
}

export function removeOutcome(ctx: Scoped, id: string): void {
  const { code } = getOutcomeRecord(ctx, id);
  deleteUnused(ctx.db, 'outcomes', id, `An exam or a module refers to ${code}, so it is kept.`);
}
