import type { WeightedScore } from '@chalkline/domain/outcomes/rules';
import type { Core } from '../../context';

/** One student's mark in a published component, as it counts toward one outcome. */
export interface OutcomeScore extends WeightedScore {
  outcomeId: string;
  courseId: string;
  year: number;
}

interface StudentResult {
  studentId: string;
  examId: string;
  /** By component position. */
  scores: (number | null)[];
}

interface ExamWeights {
  id: string;
  courseId: string;
  year: number;
  weights: [position: number, maxMarks: number, outcomeId: string, weight: number][];
}

function loadExamWeights({ db }: Core, examIds: Set<string>, onlyCourseId?: string) {
  const exams = db.all<ExamWeights>(
    `SELECT e.id, e.courseId, s.year,
       (SELECT json_group_array(json_array(position, c.maxMarks, w.outcomeId, w.weight))
        FROM outcomeWeights w CROSS JOIN examComponents c USING (examId, position) WHERE examId = e.id) AS "weights:json"
     FROM json_each(?) entry CROSS JOIN exams e ON e.id = entry.value CROSS JOIN sections s ON s.id = e.sectionId
     WHERE e.courseId = coalesce(?, e.courseId)`,
    JSON.stringify([...examIds]),
    onlyCourseId,
  );
  return new Map(exams.map((exam) => [exam.id, exam]));
}

/** These students' published marks, from any section, in no order. Each exam is read once for all of them. */
export function loadScoresByStudent(
  core: Core,
  studentIds: string[],
  onlyCourseId?: string,
): Map<string, OutcomeScore[]> {
  const results = core.db.all<StudentResult>(
    `SELECT r.studentId, r.examId, r.scores AS "scores:json"
     FROM json_each(?) entry CROSS JOIN studentResults r ON r.studentId = entry.value`,
    JSON.stringify(studentIds),
  );
  const examsById = loadExamWeights(core, new Set(results.map(({ examId }) => examId)), onlyCourseId);
  const scoresByStudent = new Map<string, OutcomeScore[]>(studentIds.map((id) => [id, []]));
  for (const { studentId, examId, scores } of results) {
    const exam = examsById.get(examId);
    if (!exam) continue;
    const { courseId, year, weights } = exam;
    const studentScores = scoresByStudent.get(studentId);
    for (const [position, maxMarks, outcomeId, weight] of weights)
      studentScores?.push({ outcomeId, courseId, year, maxMarks, weight, score: scores[position] ?? null });
  }
  return scoresByStudent;
}

export const listStudentScores = (core: Core, studentId: string, courseId?: string) =>
  loadScoresByStudent(core, [studentId], courseId).get(studentId) ?? [];
