import { join } from 'node:path';
import { Piscina } from 'piscina';

/** `fileName` is a module in this directory whose default export runs one task. */
export function createWorkerPool<Task, Result>(fileName: string, threadCount: number): Piscina<Task, Result> {
  return new Piscina({
    filename: join(__dirname, fileName),
    // In Node 20, `--import tsx` does not apply to worker threads.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: threadCount,
    maxThreads: threadCount,
  });
}
