import { TOLERANCE_MM } from '../geometry';
import { computeCutWidthMm, type CutBar, type CutJob, type CutPlan, type UnplacedReason } from './job';
import { computeGcd, type Packing, type PatternRun, type Problem, type Steps } from './solver/model';
import { sumBy } from './sum';

type BarSource = Pick<CutBar, 'stockMm' | 'isOffcut' | 'offcutId'>;

/** `quantity` counts the pieces that are not on a bar yet. */
type OpenPart = { partIndex: number; lengthMm: number; quantity: number };

/** A job in the solver's integer units, with what is needed to read a packing back. */
export type EncodedJob = {
  job: CutJob;
  problem: Problem;
  toMm: (units: number) => number;
  partIndexesByItem: number[][];
  sourcesByBin: BarSource[];
};

/** Nanometres hold every 1/64 in exactly. */
const NM_PER_MM = 1e6;

function toNm(lengthMm: number): number {
  return Math.round(lengthMm * NM_PER_MM);
}

function listSupplies({ stock, offcuts = [] }: CutJob): { source: BarSource; supply: number }[] {
  const countsByLength = new Map<number, number>();
  for (const { lengthMm, count } of stock) {
    countsByLength.set(lengthMm, (countsByLength.get(lengthMm) ?? 0) + (count ?? Infinity));
  }
  const offcutSupplies = offcuts.map(({ lengthMm, quantity = 1, id }) => ({
    source: { stockMm: lengthMm, isOffcut: true, offcutId: id },
    supply: quantity,
  }));
  const stockSupplies = [...countsByLength].map(([stockMm, supply]) => ({
    source: { stockMm, isOffcut: false },
    supply,
  }));
  return [offcutSupplies, stockSupplies]
    .flatMap((supplies) => supplies.sort((first, second) => first.source.stockMm - second.source.stockMm))
    .filter(({ supply }) => supply > 0);
}

type PartGroup = { lengthNm: number; sizeNm: number; demand: number; partIndexes: number[] };

/** Merges parts that the solver need not tell apart, largest first. */
function groupParts({ parts, kerfMm }: CutJob): PartGroup[] {
  const groups = new Map<string, PartGroup>();
  parts.forEach(({ lengthMm, quantity, sawAngleDeg = 0 }, partIndex) => {
    if (quantity === 0) return;
    const key = `${lengthMm} ${sawAngleDeg}`;
    const lengthNm = toNm(lengthMm);
    const sizeNm = lengthNm + toNm(computeCutWidthMm(kerfMm, sawAngleDeg));
    const group = groups.get(key) ?? { lengthNm, sizeNm, demand: 0, partIndexes: [] };
    group.demand += quantity;
    group.partIndexes.push(partIndex);
    groups.set(key, group);
  });
  return [...groups.values()].sort((first, second) => second.sizeNm - first.sizeNm);
}

/** Leaves out parts that fit no bar, and bars that hold no part. */
export function encodeJob(job: CutJob): EncodedJob {
  const [kerfNm, trimNm] = [toNm(job.kerfMm), toNm(job.trimMm ?? 0)];
  const allGroups = groupParts(job);
  const shortestPartNm = Math.min(...allGroups.map((group) => group.lengthNm));
  const supplies = listSupplies(job)
    .map((entry) => ({ ...entry, usableNm: toNm(entry.source.stockMm) - trimNm }))
    .filter(({ usableNm }) => usableNm >= shortestPartNm);
  const usableLengthsNm = supplies.map(({ usableNm }) => usableNm);
  const longestUsableNm = Math.max(...usableLengthsNm);
  const groups = allGroups.filter(({ lengthNm }) => lengthNm <= longestUsableNm);

  // The coarsest common unit keeps the numbers small, which interpreters handle faster.
  const partLengthsNm = groups.flatMap(({ lengthNm, sizeNm }) => [lengthNm, sizeNm]);
  const unitNm = [kerfNm, trimNm, ...usableLengthsNm, ...partLengthsNm].reduce(computeGcd);
  const toUnits = (lengthNm: number): number => Math.round(lengthNm / unitNm);
  const items = groups.map(({ lengthNm, sizeNm, demand }, index) => ({
    index,
    length: toUnits(lengthNm),
    size: toUnits(sizeNm),
    demand,
  }));
  const bins = supplies.map(({ source, supply, usableNm }, index) => ({
    index,
    usableLength: toUnits(usableNm),
    capacity: toUnits(usableNm + kerfNm),
    cost: source.isOffcut ? 0 : toUnits(usableNm + trimNm),
    supply,
  }));
  return {
    job,
    problem: { items, bins },
    toMm: (units) => (units * unitNm) / NM_PER_MM,
    partIndexesByItem: groups.map((group) => group.partIndexes),
    sourcesByBin: supplies.map(({ source }) => source),
  };
}

function getUnplacedReason({ stock, trimMm = 0 }: CutJob, lengthMm: number): UnplacedReason {
  if (stock.length === 0) return 'outOfStock';
  const longestStockMm = Math.max(...stock.map((entry) => entry.lengthMm)) + TOLERANCE_MM;
  if (lengthMm > longestStockMm) return 'needsJoint';
  return lengthMm > longestStockMm - trimMm ? 'noRoomForTrim' : 'outOfStock';
}

/** Offcuts first, then long stock before short, then the most repeated. */
function compareRuns(first: PatternRun, second: PatternRun): number {
  return (
    Math.sign(first.bin.cost) - Math.sign(second.bin.cost) ||
    second.bin.index - first.bin.index ||
    second.count - first.count ||
    sumBy(second.pieces, (item) => item.size) - sumBy(first.pieces, (item) => item.size)
  );
}

/** Assigns a part to every piece. A run splits where the parts of equal length change. */
export function* decodePacking(encoded: EncodedJob, packing: Packing): Steps<Pick<CutPlan, 'bars' | 'unplaced'>> {
  const { job, toMm, partIndexesByItem, sourcesByBin } = encoded;
  const openParts = job.parts.map(({ lengthMm, quantity }, partIndex) => ({ partIndex, lengthMm, quantity }));

  const queuesByItem = partIndexesByItem.map((partIndexes) => partIndexes.map((index) => openParts[index] as OpenPart));
  const takePart = (itemIndex: number): OpenPart => {
    const queue = queuesByItem[itemIndex] as OpenPart[];
    if (queue[0]?.quantity === 0) queue.shift();
    const part = queue[0] as OpenPart;
    part.quantity--;
    return part;
  };

  const bars: CutBar[] = [];
  for (const { bin, pieces, count } of [...packing.runs].sort(compareRuns)) {
    const leftoverMm = toMm(Math.max(0, bin.usableLength - sumBy(pieces, (item) => item.size)));
    for (let openCount = count; openCount > 0;) {
      const parts = pieces.map((item) => takePart(item.index));
      const usesByPart = new Map<OpenPart, number>();
      for (const part of parts) usesByPart.set(part, (usesByPart.get(part) ?? 0) + 1);
      let copyCount = openCount - 1;
      usesByPart.forEach((useCount, part) => (copyCount = Math.min(copyCount, Math.floor(part.quantity / useCount))));
      for (const part of parts) part.quantity -= copyCount;
      bars.push({
        ...(sourcesByBin[bin.index] as BarSource),
        cutsMm: parts.map((part) => part.lengthMm),
        partIndexes: parts.map((part) => part.partIndex),
        count: 1 + copyCount,
        leftoverMm,
      });
      openCount -= 1 + copyCount;
      yield pieces.length;
    }
  }
  const unplaced = openParts
    .filter((part) => part.quantity > 0)
    .map((part) => ({ ...part, reason: getUnplacedReason(job, part.lengthMm) }));
  return { bars, unplaced };
}
