import { computeAttainment, computePercentReached, isFlagged } from '@chalkline/domain/outcomes/rules';
import { expect, test } from 'vitest';

const createScore = (score: number | null, maxMarks: number, weight = 1) => ({ score, maxMarks, weight });

test.each([
  ['an absence is left out', [createScore(40, 50), createScore(null, 50)], 80, true],
  ['a zero counts', [createScore(40, 50), createScore(0, 50)], 40, false],
  ['all absent is not assessed', [createScore(null, 50)], null, false],
  ['exactly the target reaches it', [createScore(15, 50), createScore(35, 50, 3)], 60, true],
  ['a figure that only rounds up to the target does not reach it', [createScore(599.99, 1000)], 60, false],
])('%s', (_, scores, percent, reached) => {
  expect(computeAttainment(scores, 60)).toEqual({ percent, reached });
});

test('a class that nobody has been assessed in is not flagged', () => {
  expect(isFlagged({ studentCount: 40, assessed: 0, reached: 0 })).toBe(false);
});

test('90 of 100 and 450 of 900 pool to 54%', () => {
  expect(computePercentReached({ studentCount: 100 + 900, reached: 90 + 450 })).toBe(54);
});
