import { TOLERANCE_MM } from '../geometry/contour';
import type { Step } from './calculation';
import { type MeasuringLine, type ValidationFailure, rejectInput, toLength } from './inputRules';
import type { MitreCut } from './mitreCut';
import { cosDeg, TOLERANCE_DEG } from './trigonometry';

export type MitredPiece = {
  sawDeg: [number, number];
  setbackMm: [number, number];
  outsideMm: number;
  insideMm: number;
  /** From long point to long point. */
  overallMm: number;
  /** For one piece. The kerf goes into the stock, never into the part. */
  stockMm: number;
  /** For `quantity` pieces whose neighbours share a cut. Null unless both ends have the same mitre. */
  sharedStockMm: number | null;
};

type PieceSize = { dimensionMm: number; measuredAt: MeasuringLine; kerfMm: number; quantity?: number };

/** The share of each setback that lies beyond the measured size. */
const SETBACK_FACTORS: Record<MeasuringLine, number> = { outside: 0, centre: 0.5, inside: 1 };

export function createSetbackFactorStep(measuredAt: MeasuringLine): Step {
  return { symbol: 'f', label: 'mitre.setbackFactor', value: SETBACK_FACTORS[measuredAt], unit: 'ratio' };
}

function getSteepestDeg(sawDeg: number[]): number {
  return Math.max(...sawDeg.map(Math.abs));
}

export function measurePiece(
  { dimensionMm, measuredAt, kerfMm, quantity = 1 }: PieceSize,
  first: MitreCut,
  second: MitreCut,
): MitredPiece {
  const setbackSumMm = first.setbackMm + second.setbackMm;
  const outsideMm = dimensionMm + SETBACK_FACTORS[measuredAt] * setbackSumMm;
  const overallMm = outsideMm + Math.max(0, -first.setbackMm) + Math.max(0, -second.setbackMm);
  const steepestDeg = getSteepestDeg([first.sawDeg, second.sawDeg]);
  const stockMm = overallMm + kerfMm / cosDeg(steepestDeg);
  const canShareCuts = steepestDeg > TOLERANCE_DEG && Math.abs(first.sawDeg - second.sawDeg) < TOLERANCE_DEG;
  return {
    sawDeg: [first.sawDeg, second.sawDeg],
    setbackMm: [first.setbackMm, second.setbackMm],
    outsideMm,
    insideMm: outsideMm - setbackSumMm,
    overallMm,
    stockMm,
    sharedStockMm: canShareCuts ? quantity * stockMm - (quantity - 1) * Math.abs(first.setbackMm) : null,
  };
}

/** Rejects `field`, which holds `dimensionMm`, if the two cuts meet inside the piece. */
export function checkPieceEdges(piece: MitredPiece, dimensionMm: number, field: string): ValidationFailure | undefined {
  const shortEdgeMm = Math.min(piece.outsideMm, piece.insideMm);
  return shortEdgeMm > TOLERANCE_MM
    ? undefined
    : rejectInput(field, 'mitre.tooShort', { min: toLength(dimensionMm - shortEdgeMm) });
}

/** The overall length and the stock. `setbacks` and `outside` are the symbols of earlier steps, as is k. */
export function listOverallSteps(
  piece: MitredPiece,
  symbols: { outside: string; setbacks: [string, string] },
  suffix = '',
): Step[] {
  const [overall, steepest] = [`Lc${suffix}`, `M${suffix}`];
  const formula = `{${symbols.outside}} − min(0; {${symbols.setbacks[0]}}) − min(0; {${symbols.setbacks[1]}})`;
  return [
    { symbol: overall, label: 'mitre.overall', formula, value: piece.overallMm, unit: 'mm' },
    { symbol: steepest, label: 'mitre.steepestCut', value: getSteepestDeg(piece.sawDeg), unit: 'deg' },
    {
      symbol: `S${suffix}`,
      label: 'mitre.stockPerPiece',
      formula: `{${overall}} + {k} ÷ cos {${steepest}}`,
      value: piece.stockMm,
      unit: 'mm',
    },
  ];
}
