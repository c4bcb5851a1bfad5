import { parseArgs } from 'node:util';
import { fieldErrors } from '@chalkline/domain/fields';
import type { z } from 'zod';
import { buildServer } from '../app';
import type { Core } from '../context';
import { openData } from '../dataDir';
import { readSettings, type Settings } from '../settings';

/** Runs a command, and reports a failure as a message instead of a stack. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

export function readOptions<Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const result = schema.safeParse(parseArgs({ options }).values);
  if (result.success) return result.data;
  const problems = Object.entries(fieldErrors(result.error)).map(
    ([name, problem]) => `--${name}: ${problem}`,
  );
  throw new Error(problems.join('\n'));
}

/** Makes one change to the data. A server may be running on it meanwhile. */
export async function changeData<Result>(
  settings: Settings,
  change: (core: Core) => Result,
): Promise<Result> {
  const db = openData(settings.DATA_DIR);
  try {
    const { core } = await buildServer({ db, clock: Date, settings });
    return db.transaction(() => change(core));
  } finally {
    db.close();
  }
}
