import { computeCostBound, countBars, listMixes, type Mix, type MixConstraint } from './mixes';
import {
  createPacking,
  measureCost,
  measureUnplacedSize,
  mergeRuns,
  type Packing,
  type Problem,
  type Steps,
} from './model';
import { createRandom, type Random } from './random';

/** What the search strategies share. */
export type SearchState = {
  problem: Problem;
  random: Random;
  best: Packing;
  bestCost: number;
  /** Above 0 while limited stock leaves pieces of `best` unplaced. Placing them comes before saving stock. */
  unplacedSize: number;
  /** On the cost of placing every piece. */
  lowerBound: number;
  constraints: MixConstraint[];
  /** Cached by `listTargets`. */
  targets?: Mix[];
};

/** When there are too many mixes, only those that drop at most this many bars of each length are listed. */
const NEIGHBORHOOD_RADII = [Infinity, 4, 1];

export function addConstraint(state: SearchState, constraint: MixConstraint): void {
  state.constraints = [...state.constraints, constraint];
  state.lowerBound = Math.max(state.lowerBound, computeCostBound(state.problem, constraint));
  state.targets = undefined;
}

/** Keeps `packing` if it is better than the best so far. */
export function offerPacking(state: SearchState, packing: Packing): void {
  const unplacedSize = measureUnplacedSize(state.problem, packing);
  const bestCost = measureCost(packing);
  if ((unplacedSize - state.unplacedSize || bestCost - state.bestCost) >= 0) return;
  Object.assign(state, { best: mergeRuns(state.problem, packing.runs), bestCost, unplacedSize, targets: undefined });
}

export function createSearchState(problem: Problem): SearchState {
  const best = createPacking(problem);
  const unplacedSize = measureUnplacedSize(problem, best);
  const state = { problem, random: createRandom(), best, bestCost: 0, unplacedSize, lowerBound: 0, constraints: [] };
  addConstraint(state, {
    // A piece that fits only alone can exceed the capacity.
    barValues: problem.bins.map((bin) =>
      Math.max(bin.capacity, problem.items.find((item) => item.length <= bin.usableLength)?.size ?? 0),
    ),
    requiredValue: unplacedSize,
  });
  return state;
}

export function isOptimal({ unplacedSize, bestCost, lowerBound }: SearchState): boolean {
  return unplacedSize === 0 && bestCost <= lowerBound;
}

/** The mixes on which a packing would beat the best one. A complete list also raises the lower bound. */
export function* listTargets(state: SearchState): Steps<Mix[]> {
  const { problem, best, bestCost, constraints } = state;
  if (state.unplacedSize > 0) return [{ counts: problem.bins.map((bin) => bin.supply), cost: 0 }];
  let mixes = state.targets;
  for (const radius of NEIGHBORHOOD_RADII) {
    if (mixes) break;
    const minCounts = countBars(problem, best).map((count) => Math.max(0, count - radius));
    const listing = listMixes(problem, constraints, bestCost, minCounts);
    if (listing.isComplete && radius === Infinity) {
      state.lowerBound = listing.mixes.reduce((bound, mix) => Math.min(bound, mix.cost), bestCost);
    }
    if (listing.isComplete || radius === NEIGHBORHOOD_RADII.at(-1)) mixes = listing.mixes;
    // Another strategy may have changed the state since the last yield.
    if (state.best === best && state.constraints === constraints) state.targets = mixes;
    yield listing.work;
  }
  return mixes ?? [];
}

/** Returns a function that picks the least tried of `mixes`; among equals, the one that `rank` puts lowest. */
export function createTargetPicker(): (
  mixes: Mix[],
  rank: (mix: Mix) => number,
) => { mix: Mix; attemptCount: number } | undefined {
  const attemptCounts = new Map<string, number>();
  return (mixes, rank) => {
    let picked: { mix: Mix; attemptCount: number; rank: number } | undefined;
    for (const mix of mixes) {
      const entry = { mix, attemptCount: attemptCounts.get(mix.counts.join()) ?? 0, rank: rank(mix) };
      if (!picked || (entry.attemptCount - picked.attemptCount || entry.rank - picked.rank) < 0) picked = entry;
    }
    if (picked) attemptCounts.set(picked.mix.counts.join(), picked.attemptCount + 1);
    return picked;
  };
}
