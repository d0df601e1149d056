import { type Bin, getSizeInBin, type Item } from './model';

/** `density` is the value of a piece per unit of its size. */
export type Candidate = { item: Item; size: number; density: number; maxCount: number };

/** No filling of the bin is worth more than `valueBound`, which equals `value` if the search was complete. */
export type Filling = { bin: Bin; pieces: Item[]; value: number; valueBound: number; work: number };

const RELATIVE_TOLERANCE = 1e-10;
const WORK_PER_NODE = 5;
/** Each piece is one level of recursion, so the search gives up on a bar of more pieces than this. */
const MAX_DEPTH = 1000;

/**
 * The most valuable pieces for one bar, by branch and bound. `candidates` are sorted by descending density.
 * Gives no pieces if it finds nothing worth more than `minValue` within `maxNodeCount` nodes.
 */
export function solveKnapsack(candidates: Candidate[], bin: Bin, maxNodeCount: number, minValue = 0): Filling {
  const candidateCount = candidates.length;
  const minSizesFrom = new Array<number>(candidateCount + 1).fill(bin.capacity + 1);
  const chosen: Item[] = [];
  let bestPieces: Item[] = [];
  let bestValue = minValue;
  let nodeCount = 0;

  for (let index = candidateCount - 1; index >= 0; index--) {
    const { item, size, density } = candidates[index] as Candidate;
    const nextMinSize = minSizesFrom[index + 1] as number;
    minSizesFrom[index] = size < nextMinSize ? size : nextMinSize;
    const fitsOnlyAlone = size > bin.capacity && getSizeInBin(item, bin) < size;
    if (fitsOnlyAlone && size * density > bestValue) [bestPieces, bestValue] = [[item], size * density];
  }

  let valueToBeat = bestValue * (1 + RELATIVE_TOLERANCE);
  function extendFilling(
    firstIndex: number,
    firstUseCount: number,
    depth: number,
    freeSize: number,
    value: number,
  ): void {
    for (let index = firstIndex; (minSizesFrom[index] as number) <= freeSize; index++) {
      const candidate = candidates[index] as Candidate;
      nodeCount++;
      if (candidate.size > freeSize) continue;
      if (value + freeSize * candidate.density <= valueToBeat) return;
      const useCount = index === firstIndex ? firstUseCount + 1 : 1;
      if (useCount > candidate.maxCount) continue;
      const nextValue = value + candidate.size * candidate.density;
      chosen[depth] = candidate.item;
      if (depth < MAX_DEPTH) extendFilling(index, useCount, depth + 1, freeSize - candidate.size, nextValue);
      else nodeCount += maxNodeCount;
      if (nextValue > valueToBeat) {
        bestPieces = chosen.slice(0, depth + 1);
        bestValue = nextValue;
        valueToBeat = nextValue * (1 + RELATIVE_TOLERANCE);
      }
      if (nodeCount > maxNodeCount) return;
    }
  }
  extendFilling(0, 0, 0, bin.capacity, 0);

  const densityBound = bin.capacity * (candidates[0]?.density ?? 0);
  return {
    bin,
    pieces: bestPieces,
    value: bestValue,
    valueBound: nodeCount > maxNodeCount ? Math.max(bestValue, densityBound) : bestValue,
    work: WORK_PER_NODE * (nodeCount + candidateCount),
  };
}
