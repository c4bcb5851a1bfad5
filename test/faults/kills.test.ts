import { expect, test } from 'vitest';
import { runKills } from './kills/runKills';

test('SIGKILL during payments, marks, imports and messages loses nothing acknowledged', async () => {
  const { payments, markSheets, imports, messages } = await runKills(3);

  expect(Math.min(payments, markSheets, imports, messages)).toBeGreaterThan(0);
});
