import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = process.argv[2] ?? '';

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

for (const platform of ['web', 'android', 'ios']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/index.ts'))
    throw new Error(`The ${platform} source maps do not list the release entry /index.ts`);
  const unshippedSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev/, test/ or bench/`);
}
