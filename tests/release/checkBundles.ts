import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/release';
const PLATFORMS = ['ios', 'android'];

function exportBundles() {
  // The Hermes compiler ships for x64 Linux only.
  const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listOwnSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = listOwnSources(platform);
  const leaked = sources.filter((source) => /^\/?(dev|tests|server)\//.test(source));
  if (!sources.includes('/lib/adapters/sqlite.ts'))
    throw new Error(`The ${platform} source map does not list /lib/adapters/sqlite.ts`);
  if (leaked.length > 0) throw new Error(`The ${platform} release bundle contains ${leaked.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev, tests or server`);
}
