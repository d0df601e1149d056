import type { Steps } from './solver/model';

export type SearchOptions = {
  /** How long to search for a better plan than first-fit. The search ends sooner when it has proof. */
  budgetMs: number;
  /** Ends the search early; the best plan so far is still returned. */
  signal?: AbortSignal;
};

/** Leaves room for the last step and a render within the 50 ms that a user notices. */
const SLICE_MS = 12;

/** Runs `steps` to the end, and yields to the event loop after each slice. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceEndMs = performance.now() + SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEndMs) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEndMs = performance.now() + SLICE_MS;
  }
}

/** Passes `steps` on until they end, `deadlineMs` (on the `performance` clock) passes or `signal` aborts. */
export function* limitSteps(steps: Steps, deadlineMs: number, signal?: AbortSignal): Steps {
  while (performance.now() < deadlineMs && !signal?.aborted) {
    const step = steps.next();
    if (step.done) return;
    yield step.value;
  }
}
