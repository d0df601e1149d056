import * as z from 'zod/mini';
import { atanDeg, type Calculation, type Step, tanDeg } from '../calc';
import type { UnitSystem } from '../units';
import { selectDefaultMm, storedNumberSchema } from './fields';

export const SLOPE_ENTRIES = ['angle', 'riseAndRun'] as const;

/** `entry` says which of the numbers count. */
export const slopeSchema = z.object({
  entry: z.enum(SLOPE_ENTRIES),
  angleDeg: storedNumberSchema,
  riseMm: storedNumberSchema,
  runMm: storedNumberSchema,
});

export type Slope = z.infer<typeof slopeSchema>;

export function createSlope(angleDeg: number, units: UnitSystem): Slope {
  return { entry: 'angle', angleDeg, riseMm: Number.NaN, runMm: selectDefaultMm(units, 1000, 12) };
}

/** NaN unless the run is above 0. */
export function getSlopeDeg({ entry, angleDeg, riseMm, runMm }: Slope): number {
  if (entry === 'angle') return angleDeg;
  return runMm > 0 ? atanDeg(riseMm / runMm) : Number.NaN;
}

/** The same slope, entered the other way. A plumb member has no rise and run. */
export function switchSlopeEntry(slope: Slope, entry: Slope['entry']): Slope {
  if (entry === slope.entry) return slope;
  const angleDeg = getSlopeDeg(slope);
  const riseMm = Math.abs(angleDeg) < 90 ? slope.runMm * tanDeg(angleDeg) : Number.NaN;
  return { ...slope, entry, angleDeg, riseMm };
}

function expandSlopeStep(step: Step, slope: Slope | undefined): Step[] {
  if (slope?.entry !== 'riseAndRun') return [step];
  const [rise, run] = [step.symbol.replace('s', 'v'), step.symbol.replace('s', 'u')];
  return [
    { symbol: rise, label: 'tools.rise', value: slope.riseMm, unit: 'mm' },
    { symbol: run, label: 'tools.run', value: slope.runMm, unit: 'mm' },
    { ...step, formula: `atan({${rise}} ÷ {${run}})` },
  ];
}

/** Shows in the working how each slope follows from its rise and run. */
export function addSlopeWorking<Result>(
  calculation: Calculation<Result>,
  slopesBySymbol: Record<string, Slope>,
): Calculation<Result> {
  if (!calculation.ok) return calculation;
  return {
    ...calculation,
    working: calculation.working.flatMap((step) => expandSlopeStep(step, slopesBySymbol[step.symbol])),
  };
}
