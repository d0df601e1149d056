import { decodePacking, encodeJob } from './encoding';
import { assertValidJob, type CutJob, type CutPlan } from './job';
import { runInSlices } from '../scheduling';
import { limitSteps, type SearchOptions } from './searchBudget';
import { measureCost, type Steps } from './solver/model';
import { startSolver } from './solver/solver';

export const DEFAULT_BUDGET_MS = 1000;

/** `improve` resumes where it was interrupted. `getPlan` gives the best plan so far. */
export type CutSearch = { improve: () => Steps; getPlan: () => Steps<CutPlan> };

/** Ends as soon as there is a first-fit plan. */
export function* startCutSearch(job: CutJob): Steps<CutSearch> {
  assertValidJob(job);
  const encoded = encodeJob(job);
  yield job.parts.length;
  const solver = yield* startSolver(encoded.problem);
  return {
    improve: solver.improve,
    *getPlan() {
      const { packing, lowerBound, firstFitCost, isOptimal } = yield* solver.finish();
      const cost = measureCost(packing);
      return {
        ...(yield* decodePacking(encoded, packing)),
        provenOptimal: isOptimal,
        newStockMm: encoded.toMm(cost),
        lowerBoundMm: encoded.toMm(lowerBound),
        savingMm: encoded.toMm(Math.max(0, firstFitCost - cost)),
      };
    },
  };
}

/** Plans the bars for one profile and grade. Rejects with a RangeError if a value of `job` is out of range. */
export async function planCuts(
  job: CutJob,
  { budgetMs = DEFAULT_BUDGET_MS, signal }: Partial<SearchOptions> = {},
): Promise<CutPlan> {
  const deadlineMs = performance.now() + budgetMs;
  function* searchPlan(): Steps<CutPlan> {
    const search = yield* startCutSearch(job);
    yield* limitSteps(search.improve(), deadlineMs, signal);
    return yield* search.getPlan();
  }
  return runInSlices(searchPlan());
}
