import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const sha256 = z.hash('sha256');

/** Stored in every backup: a later release must still read this shape. */
const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.iso.datetime(),
  database: sha256,
  signingKey: sha256,
  uploads: z.record(z.string().regex(/^[\w-]+$/), sha256),
});
export type Manifest = z.infer<typeof manifestSchema>;

const getManifestPath = (backupDirectory: string) => path.join(backupDirectory, 'manifest.json');

/** Call last: the manifest marks the backup as complete. */
export const writeManifest = (backupDirectory: string, manifest: Manifest) =>
  writeFile(getManifestPath(backupDirectory), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });

export async function readManifest(backupDirectory: string): Promise<Manifest> {
  const file = getManifestPath(backupDirectory);
  if (!existsSync(file)) throw new Error(`The backup is incomplete: ${file} is missing.`);
  const text = await readFile(file, 'utf8');
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new Error(`The backup is damaged, or from a newer Chalkline: ${file} cannot be parsed.`);
  }
}
