import { sumBy } from '../sum';

/** A distinct part. `size` is `length` plus its cut. All lengths in the solver are integers, so sums are exact. */
export type Item = { index: number; length: number; size: number; demand: number };
/** A stock length or, at cost 0, an offcut. `capacity` is `usableLength` plus one kerf, since the last cut is free. */
export type Bin = { index: number; usableLength: number; capacity: number; cost: number; supply: number };
/** `items` are sorted by descending size; `bins` by ascending cost, then capacity. */
export type Problem = { items: Item[]; bins: Bin[] };

/** The pieces on one bar. */
export type Pattern = { bin: Bin; pieces: Item[] };
export type PatternRun = Pattern & { count: number };

/** A packing in progress. `demands` (by item index) and `supplies` (by bin index) hold what `runs` leave over. */
export type Packing = { runs: PatternRun[]; demands: number[]; supplies: number[] };

/** An interruptible computation. Each yield gives a rough count of the inner-loop iterations since the last one. */
export type Steps<Result = void> = Generator<number, Result, void>;

export function createPacking({ items, bins }: Problem, supplies = bins.map((bin) => bin.supply)): Packing {
  return { runs: [], demands: items.map((item) => item.demand), supplies: [...supplies] };
}

export function copyPacking({ runs, demands, supplies }: Packing): Packing {
  return { runs: [...runs], demands: [...demands], supplies: [...supplies] };
}

export function getDemand({ demands }: Packing, item: Item): number {
  return demands[item.index] as number;
}

export function getSupply({ supplies }: Packing, bin: Bin): number {
  return supplies[bin.index] as number;
}

export function listOpenItems({ items }: Problem, { demands }: Packing): Item[] {
  return items.filter((item) => demands[item.index] !== 0);
}

export function listOpenBins({ bins }: Problem, { supplies }: Packing): Bin[] {
  return bins.filter((bin) => supplies[bin.index] !== 0);
}

export function addRun(packing: Packing, { bin, pieces }: Pattern, count: number): void {
  if (count === 0 || pieces.length === 0) return;
  packing.runs.push({ bin, pieces, count });
  packing.supplies[bin.index] = getSupply(packing, bin) - count;
  for (const item of pieces) packing.demands[item.index] = getDemand(packing, item) - count;
}

function getPatternKey({ bin, pieces }: Pattern): string {
  return `${bin.index}:${pieces.map((item) => item.index).join()}`;
}

/** Builds a packing from `runs`, with pieces longest first and identical patterns merged. */
export function mergeRuns(problem: Problem, runs: PatternRun[]): Packing {
  const runsByKey = new Map<string, PatternRun>();
  for (const { bin, pieces, count } of runs) {
    const run = { bin, pieces: [...pieces].sort((first, second) => first.index - second.index), count };
    const key = getPatternKey(run);
    run.count += runsByKey.get(key)?.count ?? 0;
    runsByKey.set(key, run);
  }
  const packing = createPacking(problem);
  for (const run of runsByKey.values()) addRun(packing, run, run.count);
  return packing;
}

/** How often `packing` can still take a pattern. Equal pieces of the pattern must be adjacent. */
export function countRepeats(packing: Packing, { bin, pieces }: Pattern): number {
  let repeatCount = getSupply(packing, bin);
  let equalCount = 0;
  pieces.forEach((item, index) => {
    equalCount = index > 0 && item === pieces[index - 1] ? equalCount + 1 : 1;
    repeatCount = Math.min(repeatCount, Math.floor(getDemand(packing, item) / equalCount));
  });
  return repeatCount;
}

/** A mitred piece as long as the bar exceeds the capacity by its wider cut, but still fits alone. */
export function getSizeInBin(item: Item, bin: Bin): number {
  return item.size > bin.capacity && item.length <= bin.usableLength ? bin.capacity : item.size;
}

export function measureLoad({ bin, pieces }: Pattern): number {
  return pieces.reduce((load, item) => load + getSizeInBin(item, bin), 0);
}

export function measureCost({ runs }: Pick<Packing, 'runs'>): number {
  return sumBy(runs, ({ bin, count }) => bin.cost * count);
}

export function measureUnplacedSize({ items }: Problem, packing: Packing): number {
  return sumBy(items, (item) => item.size * getDemand(packing, item));
}

export function findCheapestBin(problem: Problem, packing: Packing, pieces: Item[]): Bin | undefined {
  return problem.bins.find((bin) => getSupply(packing, bin) > 0 && measureLoad({ bin, pieces }) <= bin.capacity);
}

export function computeGcd(first: number, second: number): number {
  return second === 0 ? first : computeGcd(second, first % second);
}
