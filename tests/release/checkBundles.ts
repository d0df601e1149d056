import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/release';
const PLATFORMS = ['ios', 'android'];

const BUILD_SETTINGS = { STALO_SCAN_URL: 'https://scan.stalo.example', STALO_REPORT_ADDRESS: 'reports@stalo.example' };

function exportBundles(buildSettings: Record<string, string>) {
  // The Hermes compiler ships for x64 Linux only.
  const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    encoding: 'utf8',
    env: { ...process.env, ...buildSettings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listOwnSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

for (const settingName of Object.keys(BUILD_SETTINGS)) {
  const { status, stderr } = exportBundles({ ...BUILD_SETTINGS, [settingName]: '' });
  if (status === 0 || !stderr.includes(`${settingName} must`))
    throw new Error(`A release build without ${settingName} must stop and name it`);
}

const build = exportBundles(BUILD_SETTINGS);
if (build.status !== 0) throw new Error(`expo export failed:\n${build.stdout}${build.stderr}`);
for (const platform of PLATFORMS) {
  const sources = listOwnSources(platform);
  const leaked = sources.filter((source) => /^\/?(dev|tests|server)\//.test(source));
  if (!sources.includes('/lib/adapters/sqlite.ts'))
    throw new Error(`The ${platform} source map does not list /lib/adapters/sqlite.ts`);
  if (leaked.length > 0) throw new Error(`The ${platform} release bundle contains ${leaked.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev, tests or server`);
}
