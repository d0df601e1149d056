import type { Point } from '../../geometry';
import { MM_PER_INCH, type UnitSystem } from '../../units';

type GridSettings = {
  optionsMm: number[];
  defaultMm: number;
  /** The resolution of sizes that the app estimates, such as a drawn hole's diameter. */
  sizeStepMm: number;
};

export const GRID_SETTINGS: Record<UnitSystem, GridSettings> = {
  metric: { optionsMm: [1, 5, 10, 25, 50], defaultMm: 10, sizeStepMm: 1 },
  imperial: {
    optionsMm: [1 / 16, 1 / 4, 1 / 2, 1, 2].map((inches) => inches * MM_PER_INCH),
    defaultMm: MM_PER_INCH / 2,
    sizeStepMm: MM_PER_INCH / 16,
  },
};

export function snapLength(lengthMm: number, stepMm: number): number {
  return Math.round(lengthMm / stepMm) * stepMm;
}

/** At least one step. */
export function snapSize(sizeMm: number, stepMm: number): number {
  return Math.max(stepMm, snapLength(sizeMm, stepMm));
}

export function snapPoint({ xMm, yMm }: Point, stepMm: number): Point {
  return { xMm: snapLength(xMm, stepMm), yMm: snapLength(yMm, stepMm) };
}
