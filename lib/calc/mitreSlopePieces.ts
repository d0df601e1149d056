import * as z from 'zod/mini';
import type { Calculation, Step } from './calculation';
import {
  kerfRule,
  lengthRule,
  type MeasuringLine,
  type ValidationFailure,
  rejectInput,
  validateInput,
} from './inputRules';
import { listSawSwingWarnings, type MitreCut } from './mitreCut';
import {
  checkPieceEdges,
  createSetbackFactorStep,
  listOverallSteps,
  measurePiece,
  type MitredPiece,
} from './mitredPiece';
import { mitreSlope, type MitreSlopeInput, type SlopeJoint } from './mitreSlope';
import { tanDeg } from './trigonometry';

export const SLOPE_EDGES = ['top', 'centre', 'bottom'] as const;
export const FAR_END_CUTS = ['square', 'plumb', 'level'] as const;
type FarEndCut = (typeof FAR_END_CUTS)[number];

const sizesSchema = z.object({
  length1Mm: lengthRule,
  length2Mm: lengthRule,
  measuredAlong: z.enum(SLOPE_EDGES),
  farEnd1: z.enum(FAR_END_CUTS),
  farEnd2: z.enum(FAR_END_CUTS),
  kerfMm: kerfRule,
});

export type SlopePiecesInput = MitreSlopeInput & z.infer<typeof sizesSchema>;
/** Each piece has its ends in the order of travel. Its outside edge is the bottom, so a positive cut shortens the top. */
export type SlopePieces = SlopeJoint & { pieces: [MitredPiece, MitredPiece] };

const MEASURING_LINES_BY_EDGE: Record<SlopePiecesInput['measuredAlong'], MeasuringLine> = {
  top: 'inside',
  centre: 'centre',
  bottom: 'outside',
};
const MAX_FAR_END_DEG = 89;

/** For the end at which a member starts. The end at which it stops takes the opposite sign. */
function getStartCutDeg(farEnd: FarEndCut, slopeDeg: number): number {
  return { square: 0, plumb: slopeDeg, level: slopeDeg < 0 ? slopeDeg + 90 : slopeDeg - 90 }[farEnd];
}

function createCut(sawDeg: number, depthMm: number): MitreCut {
  return { sawDeg, setbackMm: depthMm * tanDeg(sawDeg) };
}

function listMemberSteps(piece: MitredPiece, lengthMm: number, number: 1 | 2): Step[] {
  const endSteps = ([0, 1] as const).flatMap((end): Step[] => {
    const suffix = `${number}${end === 0 ? 'a' : 'b'}`;
    return [
      { symbol: `m${suffix}`, label: 'mitre.sawSetting', value: piece.sawDeg[end], unit: 'deg' },
      {
        symbol: `x${suffix}`,
        label: 'mitre.topShorterBy',
        formula: `{d${number}} × tan {m${suffix}}`,
        value: piece.setbackMm[end],
        unit: 'mm',
      },
    ];
  });
  const [length, outside, start, end] = [`L${number}`, `Lb${number}`, `x${number}a`, `x${number}b`];
  return [
    { symbol: length, label: 'common.length', value: lengthMm, unit: 'mm' },
    ...endSteps,
    {
      symbol: outside,
      label: 'tools.bottom',
      formula: `{${length}} + {f} × ({${start}} + {${end}})`,
      value: piece.outsideMm,
      unit: 'mm',
    },
    ...listOverallSteps(piece, { outside, setbacks: [start, end] }, String(number)),
  ];
}

function cutMember(
  input: SlopePiecesInput,
  joint: SlopeJoint,
  number: 1 | 2,
): { ok: true; piece: MitredPiece; farEndDeg: number } | ValidationFailure {
  const isFirst = number === 1;
  const [dimensionMm, depthMm] = [input[`length${number}Mm`], input[`depth${number}Mm`]];
  const farEndDeg = (isFirst ? 1 : -1) * getStartCutDeg(input[`farEnd${number}`], input[`slope${number}Deg`]);
  if (Math.abs(farEndDeg) > MAX_FAR_END_DEG) return rejectInput(`farEnd${number}`, 'mitre.cutAlongMember');

  const topShortSign = joint.outsideEdge === 'bottom' ? 1 : -1;
  const jointCut = createCut(topShortSign * joint.sawDeg[isFirst ? 0 : 1], depthMm);
  const farCut = createCut(farEndDeg, depthMm);
  const size = { dimensionMm, measuredAt: MEASURING_LINES_BY_EDGE[input.measuredAlong], kerfMm: input.kerfMm };
  const piece = isFirst ? measurePiece(size, farCut, jointCut) : measurePiece(size, jointCut, farCut);
  return checkPieceEdges(piece, dimensionMm, `length${number}Mm`) ?? { ok: true, piece, farEndDeg };
}

/** The two members of a bend in a slope as pieces to cut, each with a square, plumb or level far end. */
export function mitreSlopePieces(input: SlopePiecesInput): Calculation<SlopePieces> {
  const joint = validateInput(sizesSchema, input) ?? mitreSlope(input);
  if (!joint.ok) return joint;
  const first = cutMember(input, joint.result, 1);
  if (!first.ok) return first;
  const second = cutMember(input, joint.result, 2);
  if (!second.ok) return second;

  return {
    ...joint,
    result: { ...joint.result, pieces: [first.piece, second.piece] },
    working: [
      ...joint.working,
      { ...createSetbackFactorStep(MEASURING_LINES_BY_EDGE[input.measuredAlong]), label: 'mitre.edgeFactor' },
      { symbol: 'k', label: 'mitre.kerf', value: input.kerfMm, unit: 'mm' },
      ...listMemberSteps(first.piece, input.length1Mm, 1),
      ...listMemberSteps(second.piece, input.length2Mm, 2),
    ],
    warnings: [
      ...joint.warnings,
      ...listSawSwingWarnings(first.farEndDeg, 'farEnd1'),
      ...listSawSwingWarnings(second.farEndDeg, 'farEnd2'),
    ],
  };
}
