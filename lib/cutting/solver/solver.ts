import { searchByDiving } from './diving';
import { searchByEjection } from './ejectionSearch';
import { packFirstFit } from './firstFit';
import { interleaveSteps } from './interleave';
import { createPacking, measureCost, type Packing, type Problem, type Steps } from './model';
import { refinePacking } from './refine';
import { createSearchState, isOptimal, listTargets, offerPacking, type SearchState } from './searchState';
import { packFullestFirst } from './subsetSum';

export type SolverResult = { packing: Packing; lowerBound: number; firstFitCost: number; isOptimal: boolean };

/** `improve` resumes the search and ends only with proof. Until it has run, `finish` gives plain first-fit. */
export type Solver = { improve: () => Steps; finish: () => Steps<SolverResult> };

/** The basis inverse grows with the square of the row count, and beyond this no relaxation ends in time. */
const MAX_RELAXATION_ROW_COUNT = 300;
/** Diving settles most workshop jobs within this much work, so it starts alone. */
const DIVING_ONLY_WORK = 1_500_000;
/** Refining takes a share of the work that the search took, so that an easy job stays instant. */
const REFINE_ATTEMPTS = { min: 4, max: 100, workEach: 25_000 };

function* searchBetterPackings(state: SearchState): Steps {
  const { problem } = state;
  yield* listTargets(state);
  offerPacking(state, yield* packFullestFirst(problem, createPacking(problem)));
  if (problem.items.length + problem.bins.length > MAX_RELAXATION_ROW_COUNT) return yield* searchByEjection(state);
  const diving = searchByDiving(state);
  for (let totalWork = 0; totalWork < DIVING_ONLY_WORK;) {
    const work = diving.next().value ?? 0;
    totalWork += work;
    yield work;
  }
  yield* interleaveSteps([diving, searchByEjection(state)]);
}

export function* startSolver(problem: Problem): Steps<Solver> {
  const state = createSearchState(problem);
  offerPacking(state, yield* packFirstFit(problem, createPacking(problem)));
  const firstFitCost = measureCost(state.best);
  const search = searchBetterPackings(state);
  let hasSearched = false;
  let searchWork = 0;
  return {
    *improve() {
      hasSearched = true;
      while (!isOptimal(state)) {
        const work = search.next().value ?? 0;
        searchWork += work;
        yield work;
      }
    },
    *finish() {
      const { min, max, workEach } = REFINE_ATTEMPTS;
      const attemptCount = Math.min(max, min + searchWork / workEach);
      const packing = hasSearched ? yield* refinePacking(problem, state.best, attemptCount) : state.best;
      offerPacking(state, packing);
      return {
        packing,
        lowerBound: Math.min(state.lowerBound, state.bestCost),
        firstFitCost,
        isOptimal: isOptimal(state),
      };
    },
  };
}
