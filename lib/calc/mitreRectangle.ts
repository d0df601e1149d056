import * as z from 'zod/mini';
import { TOLERANCE_MM } from '../geometry/contour';
import { type Calculation, GEOMETRY_SOURCE, type Step } from './calculation';
import { kerfRule, lengthRule, MEASURING_LINES, sizeRule, validateInput } from './inputRules';
import { listSawSwingWarnings } from './mitreCut';
import { createSetbackFactorStep, type MitredPiece } from './mitredPiece';
import { mitreFrame } from './mitreFrame';

const inputSchema = z.object({
  widthMm: lengthRule,
  heightMm: lengthRule,
  measuredAt: z.enum(MEASURING_LINES),
  /** Of the top and bottom members. */
  depthMm: sizeRule,
  /** Of the two side members. */
  otherDepthMm: sizeRule,
  kerfMm: kerfRule,
});

export type MitreRectangleInput = z.infer<typeof inputSchema>;
export type MitredRectangle = {
  /** The frame has two of each. */
  horizontal: MitredPiece;
  vertical: MitredPiece;
  diagonalMm: number;
  insideDiagonalMm: number;
  stockMm: number;
  /** With three shared cuts. Null if the depths differ. */
  sharedStockMm: number | null;
};

function listSteps(input: MitreRectangleInput, frame: MitredRectangle): Step[] {
  const { horizontal, vertical, sharedStockMm } = frame;
  const steps: Step[] = [
    { symbol: 'W', label: 'library.width', value: input.widthMm, unit: 'mm' },
    { symbol: 'H', label: 'library.height', value: input.heightMm, unit: 'mm' },
    createSetbackFactorStep(input.measuredAt),
    { symbol: 'd1', label: 'mitre.depth', value: input.depthMm, unit: 'mm' },
    { symbol: 'd2', label: 'mitre.otherDepth', value: input.otherDepthMm, unit: 'mm' },
    { symbol: 'k', label: 'mitre.kerf', value: input.kerfMm, unit: 'mm' },
    { symbol: 'm1', label: 'mitre.sawSetting', formula: 'atan({d2} ÷ {d1})', value: horizontal.sawDeg[0], unit: 'deg' },
    { symbol: 'm2', label: 'mitre.sawSetting', formula: 'atan({d1} ÷ {d2})', value: vertical.sawDeg[0], unit: 'deg' },
    {
      symbol: 'L1',
      label: 'mitre.horizontals',
      formula: '{W} + 2 × {f} × {d2}',
      value: horizontal.overallMm,
      unit: 'mm',
    },
    { symbol: 'L2', label: 'mitre.verticals', formula: '{H} + 2 × {f} × {d1}', value: vertical.overallMm, unit: 'mm' },
    { symbol: 'D', label: 'mitre.diagonal', formula: '√(({L1})² + ({L2})²)', value: frame.diagonalMm, unit: 'mm' },
    {
      symbol: 'S',
      label: 'mitre.stock',
      formula: '2 × ({L1} + {k} ÷ cos {m1} + {L2} + {k} ÷ cos {m2})',
      value: frame.stockMm,
      unit: 'mm',
    },
  ];
  if (sharedStockMm === null) return steps;
  return [
    ...steps,
    { symbol: 'Sn', label: 'mitre.sharedStock', formula: '{S} − 3 × {d1}', value: sharedStockMm, unit: 'mm' },
  ];
}

/** A whole rectangular frame: its four pieces and the diagonal for squaring it. */
export function mitreRectangle(input: MitreRectangleInput): Calculation<MitredRectangle> {
  const failure = validateInput(inputSchema, input);
  if (failure) return failure;

  const { measuredAt, kerfMm } = input;
  const cutSide = (field: 'widthMm' | 'heightMm', depthMm: number, otherDepthMm: number): Calculation<MitredPiece> => {
    const end = { cornerDeg: 90, otherDepthMm };
    const side = mitreFrame({ dimensionMm: input[field], measuredAt, depthMm, ends: [end, end], kerfMm });
    return side.ok ? side : { ok: false, issues: side.issues.map((issue) => ({ ...issue, field })) };
  };
  const widthSide = cutSide('widthMm', input.depthMm, input.otherDepthMm);
  if (!widthSide.ok) return widthSide;
  const heightSide = cutSide('heightMm', input.otherDepthMm, input.depthMm);
  if (!heightSide.ok) return heightSide;

  const [horizontal, vertical] = [widthSide.result, heightSide.result];
  const stockMm = 2 * (horizontal.stockMm + vertical.stockMm);
  const hasEqualDepths = Math.abs(input.depthMm - input.otherDepthMm) < TOLERANCE_MM;
  const frame = {
    horizontal,
    vertical,
    diagonalMm: Math.hypot(horizontal.outsideMm, vertical.outsideMm),
    insideDiagonalMm: Math.hypot(horizontal.insideMm, vertical.insideMm),
    stockMm,
    sharedStockMm: hasEqualDepths ? stockMm - 3 * input.depthMm : null,
  };
  const warnings = listSawSwingWarnings(Math.max(horizontal.sawDeg[0], vertical.sawDeg[0]), 'otherDepthMm');
  return { ok: true, result: frame, working: listSteps(input, frame), warnings, source: GEOMETRY_SOURCE };
}
