import type { DescribedOutcome } from '@chalkline/domain/outcomes/attainment';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';

/** For `outcomes o`, needing `@year`. */
export const outcomeColumns = `o.id, o.courseId, o.code, o.text, o.target, o.version,
  EXISTS (SELECT 1 FROM outcomeWeights w JOIN exams e ON e.id = w.examId JOIN sections s ON s.id = e.sectionId
          WHERE w.outcomeId = o.id AND NOT e.superseded AND s.year >= @year) AS "mapped:bool"`;

/** For `outcomes o JOIN courses c`. Leaves out `target`, of which a closed year keeps its own. */
export const describedOutcomeColumns =
  'o.id AS outcomeId, o.code, o.text, o.courseId, c.title AS courseTitle';

export const getOutcomeRecord = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<Outcome>(
      `SELECT ${outcomeColumns} FROM outcomes o WHERE o.id = @id AND o.institutionId = @scope`,
      {
        id,
        scope: institution.id,
        year: institution.currentYear,
      },
    ),
    'Outcome',
  );

export const getOutcomeInScope = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<DescribedOutcome>(
      `SELECT ${describedOutcomeColumns}, o.target FROM outcomes o JOIN courses c ON c.id = o.courseId
       WHERE o.id = ? AND o.institutionId = ?`,
      id,
      institution.id,
    ),
    'Outcome',
  );
