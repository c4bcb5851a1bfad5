import { expect, test } from 'vitest';
import { getDueBadge } from '../../components/diary/dueBadge';

test.each([
  ['2026-06-30', 'Was due 30 Jun', 'neutral'],
  ['2026-07-01', 'Due today', 'warning'],
  ['2026-07-02', 'Due tomorrow', 'warning'],
  ['2026-07-03', 'Due 3 Jul', 'warning'],
])('on 1 July, a due date of %s reads "%s"', (dueDate, label, tone) => {
  expect(getDueBadge(dueDate, '2026-07-01')).toMatchObject({ label, tone });
});
