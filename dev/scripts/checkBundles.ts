/** Exports the Android and iOS bundles, and fails if either holds a file of dev/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['android', 'ios'];

function listSourcePaths(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] })
    .flatMap((sourceMap) => sourceMap.sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://roadcase.example', ...process.env } },
);

for (const platform of PLATFORMS) {
  const sourcePaths = listSourcePaths(platform);
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map lacks /src/App.tsx, so its paths have an unexpected form.`);
  }
  const devPaths = sourcePaths.filter((path) => path.startsWith('/dev/'));
  if (devPaths.length > 0) throw new Error(`The ${platform} bundle holds ${devPaths.join(', ')}.`);
  console.log(`The ${platform} bundle holds ${sourcePaths.length} modules, none from dev/.`);
}
