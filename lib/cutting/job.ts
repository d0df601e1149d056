import { toRadians } from '../geometry';

/** `sawAngleDeg` is the angle from square of the steeper end. */
export type Part = { lengthMm: number; quantity: number; sawAngleDeg?: number };
/** Without a `count`, the supply is unlimited. */
export type StockLength = { lengthMm: number; count?: number | null };
export type JobOffcut = { lengthMm: number; quantity?: number; id?: string };

/** The parts of one profile and grade. `trimMm` comes off the start of every bar and includes its own kerf. */
export type CutJob = { parts: Part[]; stock: StockLength[]; offcuts?: JobOffcut[]; kerfMm: number; trimMm?: number };

/** `count` identical bars. `partIndexes` runs parallel to `cutsMm`. */
export type CutBar = {
  stockMm: number;
  cutsMm: number[];
  partIndexes: number[];
  count: number;
  leftoverMm: number;
  isOffcut: boolean;
  offcutId?: string;
};

export type UnplacedReason = 'needsJoint' | 'noRoomForTrim' | 'outOfStock';
export type UnplacedPart = { partIndex: number; lengthMm: number; quantity: number; reason: UnplacedReason };

export type CutPlan = {
  bars: CutBar[];
  unplaced: UnplacedPart[];
  /** No plan for the same parts needs less new stock. */
  provenOptimal: boolean;
  newStockMm: number;
  lowerBoundMm: number;
  /** New stock saved over first-fit decreasing. */
  savingMm: number;
};

/** The length of bar that the cut after a piece removes. */
export function computeCutWidthMm(kerfMm: number, sawAngleDeg = 0): number {
  return kerfMm / Math.cos(toRadians(sawAngleDeg));
}

function assertValue(name: string, value: number, isValid: boolean): void {
  if (!Number.isFinite(value) || !isValid) throw new RangeError(`${name} is out of range: ${value}`);
}

function assertCount(name: string, count: number): void {
  assertValue(name, count, Number.isInteger(count) && count >= 0);
}

export function assertValidJob({ parts, stock, offcuts = [], kerfMm, trimMm = 0 }: CutJob): void {
  assertValue('kerfMm', kerfMm, kerfMm >= 0);
  assertValue('trimMm', trimMm, trimMm >= 0);
  for (const { lengthMm } of [...parts, ...stock, ...offcuts]) assertValue('lengthMm', lengthMm, lengthMm > 0);
  for (const { quantity = 1 } of [...parts, ...offcuts]) assertCount('quantity', quantity);
  for (const { count } of stock) assertCount('count', count ?? 0);
  for (const { sawAngleDeg = 0 } of parts) assertValue('sawAngleDeg', sawAngleDeg, Math.abs(sawAngleDeg) < 90);
}
