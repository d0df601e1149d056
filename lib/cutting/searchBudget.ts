import type { Steps } from './solver/model';

export type SearchOptions = {
  /** How long to search for a better plan than first-fit. The search ends sooner when it has proof. */
  budgetMs: number;
  /** Ends the search early; the best plan so far is still returned. */
  signal?: AbortSignal;
};

/** Passes `steps` on until they end, `deadlineMs` (on the `performance` clock) passes or `signal` aborts. */
export function* limitSteps(steps: Steps, deadlineMs: number, signal?: AbortSignal): Steps {
  while (performance.now() < deadlineMs && !signal?.aborted) {
    const step = steps.next();
    if (step.done) return;
    yield step.value;
  }
}
