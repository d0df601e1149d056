import { spawnSync } from 'node:child_process';

const port = process.env.PORT ?? '8081';
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal there is nobody to scan a QR code, and this stops a DevTools download.
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
};

console.log(`Open Stalo in a browser: http://localhost:${port}`);
const expoArguments = ['start', __dirname, '--go', '--port', port, ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  env,
  stdio: 'inherit',
});
process.exitCode = status ?? 0;
