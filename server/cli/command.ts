import path from 'node:path';
import { parseArgs } from 'node:util';
import { fieldErrors } from '@chalkline/domain/fields';
import type { z } from 'zod';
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

export function readDirectoryArgument(script: string): string {
  const [directory, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory || extraArguments.length > 0) throw new Error(`Usage: npm run ${script} -- DIR`);
  // npm runs a script in the package's root, and keeps the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '', directory);
}
