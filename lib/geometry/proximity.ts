import type { Bounds } from './measure';

/** A lower limit of the distance between two shapes; negative if their bounds overlap. */
export function measureBoundsGapMm(first: Bounds, second: Bounds): number {
  return Math.max(
    first.minXMm - second.maxXMm,
    second.minXMm - first.maxXMm,
    first.minYMm - second.maxYMm,
    second.minYMm - first.maxYMm,
  );
}

function measureSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Visits each pair whose bounds are at most `rangeMm` apart, by a sweep along the axis with the larger spread. */
export function visitNearPairs<Item extends { bounds: Bounds }>(
  items: Item[],
  rangeMm: number,
  visit: (first: Item, second: Item) => void,
): void {
  const isHorizontal =
    measureSpread(items.map(({ bounds }) => bounds.minXMm)) >= measureSpread(items.map(({ bounds }) => bounds.minYMm));
  const [minKey, maxKey] = isHorizontal ? (['minXMm', 'maxXMm'] as const) : (['minYMm', 'maxYMm'] as const);
  const sorted = [...items].sort((first, second) => first.bounds[minKey] - second.bounds[minKey]);
  sorted.forEach((first, firstIndex) => {
    const sweepEndMm = first.bounds[maxKey] + rangeMm;
    for (let index = firstIndex + 1; index < sorted.length; index++) {
      const second = sorted[index] as Item;
      if (second.bounds[minKey] > sweepEndMm) break;
      if (measureBoundsGapMm(first.bounds, second.bounds) <= rangeMm) visit(first, second);
    }
  });
}
