/** An independent calculation of attainment, which shares no code with the product. */

export interface ModelComponent {
  /** In hundredths of a mark. */
  maxMarks: number;
  /** In tenths, by outcome index; 0 leaves the outcome unmapped. */
  weights: number[];
  /** In hundredths of a mark, by student id; null is an absence. */
  scores: Map<string, number | null>;
}

/** Rounds `numerator` ÷ `denominator` × 100 half up to two decimals, by quotient and remainder. */
function roundPercent(numerator: bigint, denominator: bigint): number | null {
  if (denominator === 0n) return null;
  const quotient = (numerator * 10_000n) / denominator;
  const remainder = (numerator * 10_000n) % denominator;
  return Number(2n * remainder >= denominator ? quotient + 1n : quotient) / 100;
}

export function calculateStudent(
  components: ModelComponent[],
  studentId: string,
  outcomeIndex: number,
  target: number,
) {
  const sat = components.filter(({ scores }) => scores.get(studentId) != null);
  const maxProduct = sat.reduce((product, { maxMarks }) => product * BigInt(maxMarks), 1n);
  let earned = 0n;
  let possible = 0n;
  for (const { scores, maxMarks, weights } of sat) {
    earned += (BigInt(scores.get(studentId)) * BigInt(weights[outcomeIndex]) * maxProduct) / BigInt(maxMarks);
    possible += BigInt(weights[outcomeIndex]) * maxProduct;
  }
  return {
    percent: roundPercent(earned, possible),
    reached: possible > 0n && earned * 100n >= BigInt(target) * possible,
  };
}

export function calculateSection(students: ReturnType<typeof calculateStudent>[]) {
  const assessed = students.filter(({ percent }) => percent !== null).length;
  const reached = students.filter((student) => student.reached).length;
  return {
    studentCount: students.length,
    assessed,
    reached,
    flagged: assessed > 0 && 5 * reached < 3 * students.length,
  };
}

export function calculatePool(sectionFigures: ReturnType<typeof calculateSection>[]) {
  const assessedFigures = sectionFigures.filter(({ assessed }) => assessed > 0);
  const studentCount = assessedFigures.reduce((sum, figure) => sum + figure.studentCount, 0);
  const reached = assessedFigures.reduce((sum, figure) => sum + figure.reached, 0);
  return { studentCount, reached, percentReached: roundPercent(BigInt(reached), BigInt(studentCount)) };
}
