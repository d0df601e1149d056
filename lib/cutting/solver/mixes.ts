import { sumBy } from '../sum';
import { type Bin, computeGcd, type Packing, type Problem } from './model';

/** A choice of bars: `counts` by bin index. Every mix includes all offcuts. */
export type Mix = { counts: number[]; cost: number };

/** A mix can hold all pieces only if its `barValues` (by bin index) add up to `requiredValue`. */
export type MixConstraint = { barValues: number[]; requiredValue: number };

/** Far above the rounding error of the sums, so that rounding never rules out a feasible mix. */
const RELATIVE_TOLERANCE = 1e-9;
const MAX_WORK = 20_000;

export function countBars({ bins }: Problem, { runs }: Packing): number[] {
  const counts = bins.map(() => 0);
  for (const { bin, count } of runs) counts[bin.index] = (counts[bin.index] as number) + count;
  return counts;
}

/** The cost of the bars of `counts` that `mix` lacks: how far a packing is from that mix. */
export function measureDroppedCost({ bins }: Problem, counts: number[], mix: Mix): number {
  return sumBy(
    bins,
    ({ cost, index }) => cost * Math.max(0, (counts[index] as number) - (mix.counts[index] as number)),
  );
}

/** The value that new bars must supply once all offcuts are used. */
function computeOpenValue({ bins }: Problem, { barValues, requiredValue }: MixConstraint): number {
  return bins.reduce(
    (value, bin) => (bin.cost === 0 ? value - bin.supply * (barValues[bin.index] as number) : value),
    requiredValue * (1 - RELATIVE_TOLERANCE),
  );
}

function computeLowestPrice(bins: Bin[], { barValues }: MixConstraint): number {
  return Math.min(...bins.map((bin) => bin.cost / (barValues[bin.index] as number)));
}

/** A lower bound on the cost of any mix that meets `constraint`. */
export function computeCostBound(problem: Problem, constraint: MixConstraint): number {
  const openValue = computeOpenValue(problem, constraint);
  if (openValue <= 0) return 0;
  const stockBins = problem.bins.filter((bin) => bin.cost > 0);
  const costStep = stockBins.map((bin) => bin.cost).reduce(computeGcd, 0) || 1;
  return Math.ceil((openValue * computeLowestPrice(stockBins, constraint)) / costStep) * costStep;
}

/**
 * The mixes of at least `minCounts` bars that cost less than `costLimit` and meet all `constraints`.
 * Of those that differ only in their count of the shortest stock, it lists the smallest and the largest.
 * `isComplete` is false if there were too many to try.
 */
export function listMixes(
  problem: Problem,
  constraints: MixConstraint[],
  costLimit: number,
  minCounts: number[],
): { mixes: Mix[]; isComplete: boolean; work: number } {
  const stockBins = problem.bins.filter((bin) => bin.cost > 0);
  const counts = problem.bins.map((bin) => (bin.cost === 0 ? bin.supply : 0));
  const levels = stockBins.map((bin, depth) => ({
    bin,
    minCount: minCounts[bin.index] as number,
    values: constraints.map(({ barValues }) => barValues[bin.index] as number),
    lowestPrices: constraints.map((constraint) => computeLowestPrice(stockBins.slice(0, depth + 1), constraint)),
  }));
  const mixes: Mix[] = [];
  let work = 0;

  /** `cost` and `openValues` already include `minCounts`. */
  function chooseCount(depth: number, cost: number, openValues: number[]): void {
    const level = levels[depth];
    if (!level) return;
    const { bin, minCount, values, lowestPrices } = level;
    work += 1 + constraints.length;
    const minExtraCost = openValues.reduce(
      (extraCost, value, index) =>
        value > 0 ? Math.max(extraCost, value * (lowestPrices[index] as number)) : extraCost,
      0,
    );
    if (cost + minExtraCost >= costLimit) return;
    const maxExtraCount = Math.min(bin.supply - minCount, Math.ceil((costLimit - cost) / bin.cost) - 1);
    if (depth === 0) {
      const minExtraCount = Math.ceil(minExtraCost / bin.cost);
      if (minExtraCount > maxExtraCount) return;
      for (const extraCount of new Set([minExtraCount, maxExtraCount])) {
        counts[bin.index] = minCount + extraCount;
        mixes.push({ counts: [...counts], cost: cost + extraCount * bin.cost });
        work += 5;
      }
      return;
    }
    for (let extraCount = maxExtraCount; extraCount >= 0 && work <= MAX_WORK; extraCount--) {
      counts[bin.index] = minCount + extraCount;
      const nextValues = openValues.map((value, index) => value - extraCount * (values[index] as number));
      chooseCount(depth - 1, cost + extraCount * bin.cost, nextValues);
    }
  }

  const baseCost = levels.reduce((cost, { bin, minCount }) => cost + bin.cost * minCount, 0);
  const openValues = constraints.map((constraint, index) =>
    levels.reduce(
      (value, { minCount, values }) => value - minCount * (values[index] as number),
      computeOpenValue(problem, constraint),
    ),
  );
  chooseCount(levels.length - 1, baseCost, openValues);
  return { mixes, isComplete: work <= MAX_WORK, work: 10 * work };
}
