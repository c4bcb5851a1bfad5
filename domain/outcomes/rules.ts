import { sumBy } from '../collections';
import { toHundredths, toPercent } from '../exams/decimals';
import { weightDigitCount } from '../exams/exams';

/** A class is flagged when fewer than this percentage of its students reach the target. */
export const flagThresholdPercent = 60;

const weightScale = 10 ** weightDigitCount;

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

/** Σ(score ÷ max × weight) ÷ Σ(weight) × 100, as an exact fraction to which more scores can be added. */
export class AttainmentSum {
  private numerator = 0n;
  private commonMax = 1n;
  private weightSum = 0;

  add(scores: WeightedScore[]): this {
    for (const { score, maxMarks, weight } of scores) {
      if (score === null) continue;
      const scaledMax = BigInt(toHundredths(maxMarks));
      const scaledWeight = Math.round(weight * weightScale);
      if (this.commonMax % scaledMax !== 0n) {
        this.numerator *= scaledMax;
        this.commonMax *= scaledMax;
      }
      this.numerator += BigInt(toHundredths(score) * scaledWeight) * (this.commonMax / scaledMax);
      this.weightSum += scaledWeight;
    }
    return this;
  }

  /** `reached` compares before rounding. */
  getAttainment(target: number): Attainment {
    if (this.weightSum === 0) return { percent: null, reached: false };
    const denominator = this.commonMax * BigInt(this.weightSum);
    return {
      percent: toPercent(this.numerator, denominator),
      reached: this.numerator * 10_000n >= BigInt(toHundredths(target)) * denominator,
    };
  }
}

export const computeAttainment = (scores: WeightedScore[], target: number): Attainment =>
  new AttainmentSum().add(scores).getAttainment(target);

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
  const percents = attainments.map(({ percent }) => percent).filter((percent) => percent !== null);
  return percents.length > 0 ? averageHundredths(sumBy(percents, toHundredths), percents.length) : null;
}
