import { sumBy } from '../collections';
import { toHundredths, toPercent } from '../exams/decimals';
import { weightDigitCount } from '../exams/exams';

/** A class is flagged when fewer than this percentage of its students reach the target. */
export const flagThresholdPercent = 60;

export interface WeightedScore {
  /** Null for an absence. */
  score: number | null;
  maxMarks: number;
  weight: number;
}

export interface Attainment {
  /** Null when not assessed. */
  percent: number | null;
  reached: boolean;
}

/** Σ(score ÷ max × weight) ÷ Σ(weight) × 100 as an exact fraction. `reached` compares before rounding. */
export function computeAttainment(scores: WeightedScore[], target: number): Attainment {
  let numerator = 0n;
  let commonMax = 1n;
  let weightSum = 0;
  for (const { score, maxMarks, weight } of scores) {
    if (score === null) continue;
    const scaledMax = BigInt(toHundredths(maxMarks));
    const scaledWeight = Math.round(weight * 10 ** weightDigitCount);
    if (commonMax % scaledMax !== 0n) {
      numerator *= scaledMax;
      commonMax *= scaledMax;
    }
    numerator += BigInt(toHundredths(score) * scaledWeight) * (commonMax / scaledMax);
    weightSum += scaledWeight;
  }
  if (weightSum === 0) return { percent: null, reached: false };
  const denominator = commonMax * BigInt(weightSum);
  return {
    percent: toPercent(numerator, denominator),
    reached: numerator * 10_000n >= BigInt(toHundredths(target)) * denominator,
  };
}

export const isBelowTarget = ({ percent, reached }: Attainment) => percent !== null && !reached;

interface HeadCounts {
  studentCount: number;
  reached: number;
}

export const isFlagged = ({ studentCount, assessed, reached }: HeadCounts & { assessed: number }) =>
  assessed > 0 && reached * 100 < studentCount * flagThresholdPercent;

export const computePercentReached = ({ studentCount, reached }: HeadCounts) =>
  studentCount > 0 ? toPercent(reached, studentCount) : null;

/** The mean of `count` percentages, given their sum in hundredths. */
export const averageHundredths = (sum: number, count: number) => toPercent(sum, count * 10_000);

/** The mean of the assessed students' percentages. */
export function computeAveragePercent(attainments: Attainment[]): number | null {
  const percents = attainments.flatMap(({ percent }) => percent ?? []);
  return percents.length > 0 ? averageHundredths(sumBy(percents, toHundredths), percents.length) : null;
}
