import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createTestDatabase } from './database';

export const TEST_SECRET = 'a-secret-that-only-the-tests-use-0123456789';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)"/;

/** Runs the command of `npm run server` on a free loopback port. The process inherits no environment variable. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { SCAN_SECRET: TEST_SECRET, SCAN_HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exit = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = LISTENING_PATTERN.exec(output);
        if (match) resolve(match[1]);
      });
    }
    exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}: ${output}`)), reject);
  });
  const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    await exit;
  };
  return { url, pid: child.pid, getOutput: () => output, stop };
}

/** Starts the server on a database of its own, which `stop` drops. A browser client needs the CORS_ORIGIN setting. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const server = await startServerProcess({ DATABASE_URL: database.url, ...settings }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const stop = async () => {
    await server.stop();
    await database.drop();
  };
  return { ...server, databaseUrl: database.url, stop };
}
