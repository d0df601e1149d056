import { sumBy } from '../sum';
import { type Relaxation, solveRelaxation } from './columnGeneration';
import { completeByEjection } from './ejectionSearch';
import {
  addRun,
  copyPacking,
  countRepeats,
  createPacking,
  measureCost,
  mergeRuns,
  type Packing,
  type Steps,
} from './model';
import { addConstraint, createTargetPicker, listTargets, offerPacking, type SearchState } from './searchState';
import { packFullestFirst } from './subsetSum';

/** Node limits for pricing: a bound needs a complete search, and a dive only a good column. */
const PROOF_NODE_COUNTS = [900, 3600, 15_000, 60_000];
const DIVE_NODE_COUNTS = [900, 3600];
const INTEGER_TOLERANCE = 1e-6;

/** Whether the duals prove that the open bars of `packing` cannot hold its open pieces. */
function isRefuted({ supplies }: Packing, { constraint }: Relaxation): boolean {
  const availableValue = sumBy([...constraint.barValues.entries()], ([index, value]) =>
    value > 0 ? value * (supplies[index] as number) : 0,
  );
  return availableValue < constraint.requiredValue;
}

/** Fixes the whole bars of the relaxation or, if it has none, one of its largest fractions. */
function fixRuns({ random }: SearchState, packing: Packing, { runs }: Relaxation, noise: number): boolean {
  const runCount = packing.runs.length;
  for (const run of runs) {
    const wholeCount = Math.max(0, Math.floor(run.count + INTEGER_TOLERANCE - noise * random()));
    addRun(packing, run, Math.min(wholeCount, countRepeats(packing, run)));
  }
  if (packing.runs.length > runCount) return true;
  const [largest] = runs
    .filter((run) => run.count > INTEGER_TOLERANCE)
    .map((run) => ({ run, score: run.count * (1 + noise * random()) }))
    .sort((first, second) => second.score - first.score);
  if (largest) addRun(packing, largest.run, 1);
  return largest !== undefined;
}

/** Rounds the relaxation a few bars at a time, and solves it again for the rest. */
function* dive(
  state: SearchState,
  packing: Packing,
  rootRelaxation: Relaxation,
  targetCost: number,
  noise: number,
): Steps {
  const { problem } = state;
  let relaxation = rootRelaxation;
  while (fixRuns(state, packing, relaxation, noise)) {
    const filled = yield* packFullestFirst(problem, copyPacking(packing));
    // Pieces that the mix leaves over go on any other stock.
    offerPacking(state, yield* packFullestFirst(problem, mergeRuns(problem, filled.runs)));
    if (relaxation === rootRelaxation) yield* completeByEjection(state, packing);
    relaxation = yield* solveRelaxation(problem, packing, {
      startPatterns: relaxation.runs,
      nodeCounts: DIVE_NODE_COUNTS,
      sufficientCost: targetCost - measureCost(packing),
    });
    if (state.unplacedSize === 0 && isRefuted(packing, relaxation)) return;
  }
}

/** Bounds the cost with the relaxation, then tries mixes cheapest first: each is refuted by its duals or dived into. */
export function* searchByDiving(state: SearchState): Steps {
  const { problem } = state;
  let relaxation = yield* solveRelaxation(problem, createPacking(problem), {
    startPatterns: state.best.runs,
    nodeCounts: PROOF_NODE_COUNTS,
    sufficientCost: state.lowerBound,
  });
  addConstraint(state, relaxation.constraint);
  yield* listTargets(state);
  yield* dive(state, createPacking(problem), relaxation, state.lowerBound, 0);

  const pickTarget = createTargetPicker();
  for (;;) {
    const target = pickTarget(yield* listTargets(state), (mix) => mix.cost);
    const packing = createPacking(problem, target?.mix.counts);
    const targetCost = target?.mix.cost ?? state.lowerBound;
    relaxation = yield* solveRelaxation(problem, packing, {
      startPatterns: relaxation.runs,
      nodeCounts: PROOF_NODE_COUNTS,
      sufficientCost: targetCost,
    });
    if (state.unplacedSize === 0 && isRefuted(packing, relaxation)) addConstraint(state, relaxation.constraint);
    else yield* dive(state, packing, relaxation, targetCost, target?.attemptCount === 0 ? 0 : state.random());
  }
}
