import * as z from 'zod/mini';
import { TOLERANCE_MM } from '../geometry/contour';
import { type Calculation, GEOMETRY_SOURCE, type Step } from './calculation';
import {
  defineRange,
  kerfRule,
  lengthRule,
  MEASURING_LINES,
  type MeasuringLine,
  refuseInput,
  sizeRule,
  toLength,
  validateInput,
} from './inputRules';
import { computeMitreCut, listMitreCutSteps, listMitreCutWarnings, type MitreCut, SQUARE_CUT } from './mitreCut';
import { cosDeg, TOLERANCE_DEG } from './trigonometry';

/** Null is a square end. */
const endSchema = z.nullable(z.object({ cornerDeg: defineRange(0.1, 179.9, 'deg'), otherDepthMm: sizeRule }));

const inputSchema = z.object({
  dimensionMm: lengthRule,
  measuredAt: z.enum(MEASURING_LINES),
  /** In the plane of the frame. */
  depthMm: sizeRule,
  ends: z.tuple([endSchema, endSchema]),
  kerfMm: kerfRule,
  quantity: z.optional(defineRange(1, 9999, 'count')),
});

export type MitreFrameInput = z.infer<typeof inputSchema>;
type MitreEnd = z.infer<typeof endSchema>;

export type MitredPiece = {
  sawDeg: [number, number];
  setbackMm: [number, number];
  outsideMm: number;
  insideMm: number;
  /** From long point to long point. */
  overallMm: number;
  /** For one piece, with its kerf. */
  stockMm: number;
  /** For `quantity` pieces whose neighbours share a cut. Null unless both ends have the same mitre. */
  sharedStockMm: number | null;
};

/** The share of each setback that lies beyond the measured size. */
const SETBACK_FACTORS: Record<MeasuringLine, number> = { outside: 0, centre: 0.5, inside: 1 };

export function createSetbackFactorStep(measuredAt: MeasuringLine): Step {
  return { symbol: 'f', label: 'mitre.setbackFactor', value: SETBACK_FACTORS[measuredAt], unit: 'ratio' };
}

function cutEnd(end: MitreEnd, depthMm: number): MitreCut {
  return end ? computeMitreCut(end.cornerDeg, depthMm, end.otherDepthMm) : SQUARE_CUT;
}

function listEndSteps(end: MitreEnd, suffix: number, depthMm: number): Step[] {
  if (!end) return [{ symbol: `x${suffix}`, label: 'mitre.squareEnd', value: 0, unit: 'mm' }];
  const symbols = { corner: `γ${suffix}`, depth: 'd', otherDepth: `d${suffix}` };
  return [
    { symbol: symbols.corner, label: 'mitre.cornerAngle', value: end.cornerDeg, unit: 'deg' },
    { symbol: symbols.otherDepth, label: 'mitre.otherDepth', value: end.otherDepthMm, unit: 'mm' },
    ...listMitreCutSteps(cutEnd(end, depthMm), suffix, symbols),
  ];
}

function listSteps(input: MitreFrameInput, piece: MitredPiece, steepestDeg: number): Step[] {
  const steps: Step[] = [
    { symbol: 'L', label: 'common.length', value: input.dimensionMm, unit: 'mm' },
    createSetbackFactorStep(input.measuredAt),
    { symbol: 'd', label: 'mitre.depth', value: input.depthMm, unit: 'mm' },
    { symbol: 'k', label: 'mitre.kerf', value: input.kerfMm, unit: 'mm' },
    ...input.ends.flatMap((end, index) => listEndSteps(end, index + 1, input.depthMm)),
    {
      symbol: 'Lo',
      label: 'mitre.outsideEdge',
      formula: '{L} + {f} × ({x1} + {x2})',
      value: piece.outsideMm,
      unit: 'mm',
    },
    { symbol: 'Li', label: 'mitre.insideEdge', formula: '{Lo} − {x1} − {x2}', value: piece.insideMm, unit: 'mm' },
    {
      symbol: 'Lc',
      label: 'mitre.overall',
      formula: '{Lo} − min(0; {x1}) − min(0; {x2})',
      value: piece.overallMm,
      unit: 'mm',
    },
    { symbol: 'm', label: 'mitre.steepestCut', value: steepestDeg, unit: 'deg' },
    { symbol: 'S', label: 'mitre.stockPerPiece', formula: '{Lc} + {k} ÷ cos {m}', value: piece.stockMm, unit: 'mm' },
  ];
  const { quantity = 1 } = input;
  if (piece.sharedStockMm === null || quantity === 1) return steps;
  return [
    ...steps,
    { symbol: 'n', label: 'common.quantity', value: quantity, unit: 'count' },
    {
      symbol: 'Sn',
      label: 'mitre.sharedStock',
      formula: '{n} × ({S} − |{x1}|) + |{x1}|',
      value: piece.sharedStockMm,
      unit: 'mm',
    },
  ];
}

/** One member of a flat frame. The kerf goes into the stock used, never into the part. */
export function mitreFrame(input: MitreFrameInput): Calculation<MitredPiece> {
  const refusal = validateInput(inputSchema, input);
  if (refusal) return refusal;

  const { dimensionMm, measuredAt, depthMm, ends, kerfMm, quantity = 1 } = input;
  const [first, second] = [cutEnd(ends[0], depthMm), cutEnd(ends[1], depthMm)];
  const setbackSumMm = first.setbackMm + second.setbackMm;
  const outsideMm = dimensionMm + SETBACK_FACTORS[measuredAt] * setbackSumMm;
  const insideMm = outsideMm - setbackSumMm;
  const shortEdgeMm = Math.min(outsideMm, insideMm);
  if (shortEdgeMm <= TOLERANCE_MM) {
    return refuseInput('dimensionMm', 'mitre.tooShort', { min: toLength(dimensionMm - shortEdgeMm) });
  }

  const overallMm = outsideMm + Math.max(0, -first.setbackMm) + Math.max(0, -second.setbackMm);
  const steepestDeg = Math.max(Math.abs(first.sawDeg), Math.abs(second.sawDeg));
  const stockMm = overallMm + kerfMm / cosDeg(steepestDeg);
  const canShareCuts = steepestDeg > TOLERANCE_DEG && Math.abs(first.sawDeg - second.sawDeg) < TOLERANCE_DEG;
  const piece: MitredPiece = {
    sawDeg: [first.sawDeg, second.sawDeg],
    setbackMm: [first.setbackMm, second.setbackMm],
    outsideMm,
    insideMm,
    overallMm,
    stockMm,
    sharedStockMm: canShareCuts ? quantity * stockMm - (quantity - 1) * Math.abs(first.setbackMm) : null,
  };
  const warnings = ends.flatMap((end, index) =>
    end ? listMitreCutWarnings(cutEnd(end, depthMm), end.cornerDeg, `ends.${index}.cornerDeg`) : [],
  );
  return { ok: true, result: piece, working: listSteps(input, piece, steepestDeg), warnings, source: GEOMETRY_SOURCE };
}
