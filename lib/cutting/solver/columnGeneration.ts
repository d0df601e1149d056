import { sumBy } from '../sum';
import { type Candidate, solveKnapsack } from './knapsack';
import type { MixConstraint } from './mixes';
import {
  type Bin,
  countRepeats,
  getDemand,
  getSupply,
  listOpenItems,
  type Packing,
  type Pattern,
  type PatternRun,
  type Problem,
  type Steps,
} from './model';
import { type Column, computeObjective, computeReducedCost, createSimplex, enterColumn, type Simplex } from './simplex';

/** The counts of `runs` are fractions. `constraint` holds for the open pieces, even if the optimum was not reached. */
export type Relaxation = { runs: PatternRun[]; constraint: MixConstraint };

export type RelaxationOptions = {
  startPatterns: Pattern[];
  /** Ascending node limits for pricing; the next is tried only when one finds no column. */
  nodeCounts: number[];
  /** Solving stops once the objective is this low, since the last columns are the slowest to find. */
  sufficientCost: number;
};

/** The cost of leaving a piece unplaced, per unit of its size. A new bar costs about 1 per unit. */
const UNPLACED_COST_FACTOR = 50;
const RELATIVE_COST_TOLERANCE = 1e-6;
const MAX_PIVOTS_PER_ROW = 60;

function findCheapestColumn(simplex: Simplex, columns: Column[], tolerance: number): Column | undefined {
  let cheapest: Column | undefined;
  let lowestCost = -tolerance;
  columns.forEach((column) => {
    const reducedCost = computeReducedCost(simplex, column);
    if (reducedCost >= lowestCost) return;
    cheapest = column;
    lowestCost = reducedCost;
  });
  return cheapest;
}

/**
 * Solves the Gilmore-Gomory linear relaxation for the pieces and bars that `packing` leaves open.
 * It has a row for each open item, and one for each bin in limited supply.
 */
export function* solveRelaxation(
  problem: Problem,
  packing: Packing,
  { startPatterns, nodeCounts, sufficientCost }: RelaxationOptions,
): Steps<Relaxation> {
  const items = listOpenItems(problem, packing);
  // Bins at supply 0 are priced too, so that the constraint holds for every mix.
  const { bins } = problem;
  const limitedBins = bins.filter((bin) => getSupply(packing, bin) < Infinity);
  const rowIndexes = new Map([...items, ...limitedBins].map((owner, row) => [owner, row]));
  const maxCapacity = Math.max(0, ...bins.map((bin) => bin.capacity));
  const tolerance = RELATIVE_COST_TOLERANCE * maxCapacity;

  const createColumn = ({ bin, pieces }: Pattern): Column => ({
    rows: [...pieces, bin].flatMap((owner) => rowIndexes.get(owner) ?? []),
    coefficient: 1,
    cost: bin.cost,
    pattern: { bin, pieces },
  });
  const unplacedColumns = items.map((item, row): Column => ({
    rows: [row],
    coefficient: 1,
    cost: maxCapacity + UNPLACED_COST_FACTOR * item.size,
  }));
  const surplusColumns = items.map((_, row): Column => ({ rows: [row], coefficient: -1, cost: 0 }));
  const slackColumns = limitedBins.map((_, index): Column => ({
    rows: [items.length + index],
    coefficient: 1,
    cost: 0,
  }));
  const columns = [
    ...surplusColumns,
    ...slackColumns,
    ...startPatterns.filter((pattern) => countRepeats(packing, pattern) > 0).map(createColumn),
  ];
  const simplex = createSimplex(
    [...unplacedColumns, ...slackColumns],
    [...items.map((item) => getDemand(packing, item)), ...limitedBins.map((bin) => getSupply(packing, bin))],
  );

  let constraint: MixConstraint = { barValues: problem.bins.map(() => 0), requiredValue: 0 };
  const pricingOrder = [...bins];
  /** Finds a column of negative reduced cost. If there is none, it records the constraint that the duals prove. */
  function* priceColumn(nodeCount: number): Steps<Column | undefined> {
    const candidates = items
      .map((item, row): Candidate => {
        const density = (simplex.duals[row] as number) / item.size;
        return { item, size: item.size, density, maxCount: getDemand(packing, item) };
      })
      .filter(({ density }) => density > RELATIVE_COST_TOLERANCE)
      .sort((first, second) => second.density - first.density);
    const barValues = problem.bins.map(() => 0);
    for (let pricedCount = 0; pricedCount < bins.length; pricedCount++) {
      // Rotates, so that every bin has its turn at supplying the next column.
      const bin = pricingOrder.pop() as Bin;
      pricingOrder.unshift(bin);
      const breakEvenValue = Math.max(0, computeReducedCost(simplex, createColumn({ bin, pieces: [] })));
      const filling = solveKnapsack(candidates, bin, nodeCount, breakEvenValue + tolerance);
      yield filling.work + 20 * items.length;
      if (filling.pieces.length > 0) return createColumn(filling);
      barValues[bin.index] = filling.valueBound;
    }
    constraint = {
      barValues,
      requiredValue: sumBy(candidates, ({ size, density, maxCount }) => size * density * maxCount),
    };
    return undefined;
  }

  for (let pivotCount = 0; pivotCount < MAX_PIVOTS_PER_ROW * rowIndexes.size; pivotCount++) {
    let column = findCheapestColumn(simplex, columns, tolerance);
    if (!column && computeObjective(simplex) <= sufficientCost + tolerance) break;
    for (const nodeCount of nodeCounts) column ??= yield* priceColumn(nodeCount);
    const work = column ? enterColumn(simplex, column) : 0;
    if (work === 0) break;
    yield work + 8 * columns.length;
  }
  const runs = simplex.basis.flatMap(({ column, value }) =>
    column.pattern ? { ...column.pattern, count: value } : [],
  );
  return { runs, constraint };
}
