import * as z from 'zod/mini';
import { type Calculation, GEOMETRY_SOURCE, type Step } from './calculation';
import { defineRange, kerfRule, lengthRule, MEASURING_LINES, sizeRule, validateInput } from './inputRules';
import { computeMitreCut, listMitreCutSteps, listMitreCutWarnings, type MitreCut, SQUARE_CUT } from './mitreCut';
import {
  checkPieceEdges,
  createSetbackFactorStep,
  listOverallSteps,
  measurePiece,
  type MitredPiece,
} from './mitredPiece';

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

function listSteps(input: MitreFrameInput, piece: MitredPiece): Step[] {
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
    ...listOverallSteps(piece, { outside: 'Lo', setbacks: ['x1', 'x2'] }),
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

/** One member of a flat frame. */
export function mitreFrame(input: MitreFrameInput): Calculation<MitredPiece> {
  const failure = validateInput(inputSchema, input);
  if (failure) return failure;

  const { dimensionMm, depthMm, ends } = input;
  const piece = measurePiece(input, cutEnd(ends[0], depthMm), cutEnd(ends[1], depthMm));
  const edgeFailure = checkPieceEdges(piece, dimensionMm, 'dimensionMm');
  if (edgeFailure) return edgeFailure;

  const warnings = ends.flatMap((end, index) =>
    end ? listMitreCutWarnings(cutEnd(end, depthMm), end.cornerDeg, `ends.${index}.cornerDeg`) : [],
  );
  return { ok: true, result: piece, working: listSteps(input, piece), warnings, source: GEOMETRY_SOURCE };
}
