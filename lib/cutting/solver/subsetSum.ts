import { type Candidate, solveKnapsack } from './knapsack';
import {
  addRun,
  countRepeats,
  getDemand,
  getSupply,
  measureLoad,
  type Packing,
  type Pattern,
  type Problem,
  type Steps,
} from './model';

const MAX_NODE_COUNT = 300;

/** The open items, longest first, limited so that any filling can be cut `repeatCount` times. */
function listSizeCandidates(problem: Problem, packing: Packing, repeatCount: number): Candidate[] {
  return problem.items
    .filter((item) => (packing.demands[item.index] as number) >= repeatCount)
    .map((item) => ({
      item,
      size: item.size,
      density: 1,
      maxCount: Math.floor(getDemand(packing, item) / repeatCount),
    }));
}

/** The shortest offcut that holds anything, or else the stock length that can be filled with the least waste. */
export function* findFullestPattern(problem: Problem, packing: Packing, repeatCount = 1): Steps<Pattern | undefined> {
  const candidates = listSizeCandidates(problem, packing, repeatCount);
  let fullest: Pattern | undefined;
  let highestYield = 0;
  for (const bin of problem.bins) {
    if (getSupply(packing, bin) < repeatCount) continue;
    const filling = solveKnapsack(candidates, bin, MAX_NODE_COUNT + 4 * candidates.length);
    yield filling.work;
    if (filling.pieces.length === 0) continue;
    if (bin.cost === 0) return filling;
    const materialYield = measureLoad(filling) / bin.capacity;
    if (materialYield >= highestYield) [fullest, highestYield] = [filling, materialYield];
  }
  return fullest;
}

/** Completes `packing` by repeating, each time, the fullest bar that the open pieces allow. */
export function* packFullestFirst(problem: Problem, packing: Packing): Steps<Packing> {
  for (;;) {
    const pattern = yield* findFullestPattern(problem, packing);
    if (!pattern) return packing;
    addRun(packing, pattern, countRepeats(packing, pattern));
  }
}
