import { sumBy } from '../sum';
import { packFirstFit } from './firstFit';
import {
  addRun,
  countRepeats,
  getDemand,
  getSupply,
  type Item,
  listOpenBins,
  listOpenItems,
  measureCost,
  measureLoad,
  measureUnplacedSize,
  mergeRuns,
  type Packing,
  type PatternRun,
  type Problem,
  type Steps,
} from './model';
import { createRandom, drawSample } from './random';
import { findFullestPattern, packFullestFirst } from './subsetSum';

/** A leftover of a whole bar is worth this many patterns; one of half a bar is worth a quarter of that. */
const LEFTOVER_WEIGHT = 5;
const FIRST_REPACKED_RUN_COUNT = 50;
const MAX_REPACKED_RUN_COUNT = 5;
const ATTEMPTS_PER_RUN = 6;

/** A packing with no runs, in which the pieces and bars of `runs` and the unused offcuts of `packing` are open. */
function openRuns({ items, bins }: Problem, packing: Packing, runs: PatternRun[]): Packing {
  const supplies = bins.map((bin) => (bin.cost === 0 ? getSupply(packing, bin) : 0));
  const opened: Packing = { runs: [], demands: new Array<number>(items.length).fill(0), supplies };
  for (const { bin, pieces, count } of runs) {
    supplies[bin.index] = getSupply(opened, bin) + count;
    for (const item of pieces) opened.demands[item.index] = getDemand(opened, item) + count;
  }
  return opened;
}

/** Takes, each time, the most repeatable pattern whose waste the open bars allow. */
function* packMostRepeatedFirst(problem: Problem, packing: Packing): Steps<Packing> {
  let spareCapacity =
    sumBy(problem.bins, (bin) => bin.capacity * getSupply(packing, bin)) - measureUnplacedSize(problem, packing);
  let repeatCount = Math.min(Math.max(...packing.supplies), Math.max(...packing.demands));
  while (repeatCount > 1) {
    const pattern = yield* findFullestPattern(problem, packing, repeatCount);
    const slack = pattern ? pattern.bin.capacity - measureLoad(pattern) : Infinity;
    if (pattern && slack * sumBy(packing.supplies, (supply) => supply) <= spareCapacity) {
      const count = countRepeats(packing, pattern);
      addRun(packing, pattern, count);
      spareCapacity -= slack * count;
    } else {
      repeatCount = Math.floor(0.8 * repeatCount);
    }
  }
  return yield* packFullestFirst(problem, packing);
}

function measureOffcutLoad(runs: PatternRun[]): number {
  return sumBy(runs, (run) => (run.bin.cost === 0 ? measureLoad(run) * run.count : 0));
}

/** Lower is better: few patterns, and leftovers that are long rather than many. */
function scoreRuns(runs: PatternRun[], barCapacity: number): number {
  return (
    runs.length -
    LEFTOVER_WEIGHT * sumBy(runs, (run) => run.count * ((run.bin.capacity - measureLoad(run)) / barCapacity) ** 2)
  );
}

function findEmptiestRun(runs: PatternRun[]): PatternRun | undefined {
  const slacks = runs.map((run) => run.bin.capacity - measureLoad(run));
  return runs[slacks.indexOf(Math.max(...slacks))];
}

/** Moves pieces from new bars to offcuts, until no unused offcut holds such a piece. */
function* fillOffcuts(problem: Problem, start: Packing): Steps<Packing> {
  let packing = start;
  for (;;) {
    const offcut = listOpenBins(problem, packing).findLast((bin) => bin.cost === 0);
    if (!offcut) return packing;
    const donor = findEmptiestRun(
      packing.runs.filter(({ bin, pieces }) => bin.cost > 0 && (pieces.at(-1) as Item).length <= offcut.usableLength),
    );
    if (!donor) return packing;
    const count = Math.min(donor.count, getSupply(packing, offcut));
    const repacked = yield* packFirstFit(problem, openRuns(problem, packing, [{ ...donor, count }]));
    const otherRuns = packing.runs.map((run) => (run === donor ? { ...run, count: run.count - count } : run));
    packing = mergeRuns(problem, [...otherRuns, ...repacked.runs]);
  }
}

/** Repacks a few runs at a time at no extra cost: for fuller offcuts, then for fewer patterns and longer leftovers. */
export function* refinePacking(problem: Problem, start: Packing, maxAttemptCount: number): Steps<Packing> {
  const random = createRandom();
  const barCapacity = Math.max(...problem.bins.map((bin) => bin.capacity));
  const attemptCount = Math.min(maxAttemptCount, ATTEMPTS_PER_RUN * start.runs.length);
  let packing = yield* fillOffcuts(problem, start);
  let emptiestRun = findEmptiestRun(packing.runs);
  for (let attemptIndex = 0; attemptIndex < attemptCount && emptiestRun; attemptIndex++) {
    // Attempts alternate between the two aims. The first one repacks all runs of a usual job.
    const isForLeftovers = attemptIndex % 2 === 1;
    const sampleSize =
      attemptIndex === 0 ? FIRST_REPACKED_RUN_COUNT : 2 + Math.floor(random() * (MAX_REPACKED_RUN_COUNT - 1));
    const chosenRuns = new Set(drawSample(packing.runs, sampleSize, random));
    if (isForLeftovers) chosenRuns.add(emptiestRun);
    const runs = [...chosenRuns];
    const opened = openRuns(problem, packing, runs);
    const subproblem = { items: listOpenItems(problem, opened), bins: problem.bins };
    const repacked = yield* (isForLeftovers ? packFullestFirst : packMostRepeatedFirst)(subproblem, opened);
    const change =
      measureUnplacedSize(subproblem, repacked) ||
      measureCost(repacked) - measureCost({ runs }) ||
      measureOffcutLoad(runs) - measureOffcutLoad(repacked.runs) ||
      scoreRuns(repacked.runs, barCapacity) - scoreRuns(runs, barCapacity);
    if (change >= 0) continue;
    packing = mergeRuns(problem, [...packing.runs.filter((run) => !chosenRuns.has(run)), ...repacked.runs]);
    emptiestRun = findEmptiestRun(packing.runs);
  }
  return yield* fillOffcuts(problem, packing);
}
