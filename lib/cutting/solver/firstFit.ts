import {
  addRun,
  type Bin,
  countRepeats,
  findCheapestBin,
  getDemand,
  getSizeInBin,
  getSupply,
  type Item,
  type Packing,
  type Problem,
  type Steps,
} from './model';

function takeLongestPieces({ items }: Problem, packing: Packing, bin: Bin): Item[] {
  const pieces: Item[] = [];
  let freeSize = bin.capacity;
  items.forEach((item) => {
    if (item.length > freeSize || packing.demands[item.index] === 0) return;
    const size = getSizeInBin(item, bin);
    for (let count = getDemand(packing, item); count > 0 && size <= freeSize; count--) {
      pieces.push(item);
      freeSize -= size;
    }
  });
  return pieces;
}

/**
 * Completes `packing` by first-fit decreasing: offcuts from short to long, then the longest stock.
 * Each filled bar is exchanged for the shortest one that holds its pieces.
 */
export function* packFirstFit(problem: Problem, packing: Packing): Steps<Packing> {
  const offcutBins = problem.bins.filter((bin) => bin.cost === 0);
  const stockBins = problem.bins.filter((bin) => bin.cost > 0).reverse();
  for (const bin of [...offcutBins, ...stockBins]) {
    while (getSupply(packing, bin) > 0) {
      const pieces = takeLongestPieces(problem, packing, bin);
      yield problem.items.length;
      if (pieces.length === 0) break;
      const pattern = { bin: findCheapestBin(problem, packing, pieces) ?? bin, pieces };
      addRun(packing, pattern, countRepeats(packing, pattern));
    }
  }
  return packing;
}
