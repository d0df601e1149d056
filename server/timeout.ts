/** Runs `work` with a signal that aborts after `timeoutMs`, or as soon as `parentSignal` does. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  // Node 20 garbage-collects an AbortSignal.timeout() that only AbortSignal.any() refers to.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await work(AbortSignal.any([parentSignal, controller.signal]));
  } finally {
    clearTimeout(timer);
  }
}
