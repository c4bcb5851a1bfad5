import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const compressibleFilePattern = /\.(js|css|html|json|ttf|wasm|ico|svg)$/;

async function writeAtomically(file: string, content: Buffer) {
  await writeFile(`${file}.partial`, content);
  await rename(`${file}.partial`, file);
}

async function publishFile(source: string, destination: string) {
  const content = await readFile(source);
  await mkdir(path.dirname(destination), { recursive: true });
  if (compressibleFilePattern.test(source)) {
    const level = constants.Z_BEST_COMPRESSION;
    await writeAtomically(`${destination}.gz`, await promisify(gzip)(content, { level }));
    await writeAtomically(`${destination}.br`, await promisify(brotliCompress)(content));
  }
  await writeAtomically(destination, content);
}

/**
 * Copies an Expo export into `webRoot`, with gzip and Brotli variants.
 * The chunks of earlier builds stay, because a tab that was opened before the deploy still requests them.
 */
export async function publishWebBuild(exportDirectory: string, webRoot: string): Promise<void> {
  const entries = await readdir(exportDirectory, { recursive: true, withFileTypes: true });
  const assetFiles = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(exportDirectory, path.join(entry.parentPath, entry.name)))
    .filter((file) => file !== 'index.html');
  const publish = (file: string) => publishFile(path.join(exportDirectory, file), path.join(webRoot, file));

  await Promise.all(assetFiles.map(publish));
  // Last, so that it never references a chunk that is not there yet.
  await publish('index.html');
}
