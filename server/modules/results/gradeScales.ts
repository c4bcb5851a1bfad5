import { defaultGradeBands, type GradeBand, type GradeScale } from '@chalkline/domain/results/grades';
import type { Scoped } from '../../context';
import { conflict } from '../../http/errors';
import { audit } from '../audit/trail';

export const getGradeScaleOfYear = ({ db, institution }: Scoped, year: number): GradeScale =>
  db.get<GradeScale>(
    'SELECT bands AS "bands:json", version FROM gradeScales WHERE institutionId = ? AND year <= ? ORDER BY year DESC',
    institution.id,
    year,
  ) ?? { bands: defaultGradeBands, version: 1 };

export function setGradeScale(ctx: Scoped, bands: GradeBand[], version?: number): GradeScale {
  const { id, currentYear } = ctx.institution;
  const before = getGradeScaleOfYear(ctx, currentYear);
  if (version !== undefined && version !== before.version)
    throw conflict('Someone else changed the grades since you opened them. Open them again.', 'stale');

  const after = {
    bands: [...bands].sort((left, right) => right.minPercent - left.minPercent),
    version: before.version + 1,
  };
  ctx.db.run(
    'INSERT OR REPLACE INTO gradeScales VALUES (?, ?, ?, ?)',
    id,
    currentYear,
    JSON.stringify(after.bands),
    after.version,
  );
  audit(ctx, { action: 'gradeScale.changed', recordId: id, subject: 'Grade bands', before, after });
  return after;
}
