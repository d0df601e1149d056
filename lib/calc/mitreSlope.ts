import * as z from 'zod/mini';
import { type Calculation, GEOMETRY_SOURCE, type Issue, type Step } from './calculation';
import { rejectInput, sizeRule, slopeRule, validateInput } from './inputRules';
import { computeMitreCut, listMitreCutSteps, listMitreCutWarnings, SQUARE_CUT } from './mitreCut';
import { TOLERANCE_DEG } from './trigonometry';

/** Slopes are from level, rising positive, travelling from member 1 into member 2. */
const inputSchema = z.object({ slope1Deg: slopeRule, slope2Deg: slopeRule, depth1Mm: sizeRule, depth2Mm: sizeRule });

export type MitreSlopeInput = z.infer<typeof inputSchema>;
export type SlopeJoint = {
  includedDeg: number;
  sawDeg: [number, number];
  setbackMm: [number, number];
  outsideEdge: 'top' | 'bottom';
};

const MIN_INCLUDED_DEG = 0.1;

/** A bend in a slope: a flat frame stood upright. */
export function mitreSlope(input: MitreSlopeInput): Calculation<SlopeJoint> {
  const failure = validateInput(inputSchema, input);
  if (failure) return failure;

  const { slope1Deg, slope2Deg, depth1Mm, depth2Mm } = input;
  const includedDeg = 180 - Math.abs(slope2Deg - slope1Deg);
  if (includedDeg < MIN_INCLUDED_DEG) return rejectInput('slope2Deg', 'tools.doublesBack');

  const isStraight = includedDeg > 180 - TOLERANCE_DEG;
  const first = isStraight ? SQUARE_CUT : computeMitreCut(includedDeg, depth1Mm, depth2Mm);
  const second = isStraight ? SQUARE_CUT : computeMitreCut(includedDeg, depth2Mm, depth1Mm);
  const result: SlopeJoint = {
    includedDeg,
    sawDeg: [first.sawDeg, second.sawDeg],
    setbackMm: [first.setbackMm, second.setbackMm],
    outsideEdge: slope2Deg > slope1Deg ? 'bottom' : 'top',
  };
  const jointSteps: Step[] = [
    { symbol: 's1', label: 'tools.slope1', value: slope1Deg, unit: 'deg' },
    { symbol: 's2', label: 'tools.slope2', value: slope2Deg, unit: 'deg' },
    { symbol: 'd1', label: 'mitre.depth', value: depth1Mm, unit: 'mm' },
    { symbol: 'd2', label: 'mitre.otherDepth', value: depth2Mm, unit: 'mm' },
    { symbol: 'γ', label: 'mitre.cornerAngle', formula: '180° − |{s2} − {s1}|', value: includedDeg, unit: 'deg' },
  ];
  if (isStraight) {
    const warnings: Issue[] = [{ field: 'slope2Deg', code: 'mitre.noCutNeeded' }];
    return { ok: true, result, working: jointSteps, warnings, source: GEOMETRY_SOURCE };
  }
  const working = [
    ...jointSteps,
    ...listMitreCutSteps(first, 1, { corner: 'γ', depth: 'd1', otherDepth: 'd2' }),
    ...listMitreCutSteps(second, 2, { corner: 'γ', depth: 'd2', otherDepth: 'd1' }),
  ];
  const warnings = [first, second].flatMap((cut) => listMitreCutWarnings(cut, includedDeg, 'slope2Deg'));
  return { ok: true, result, working, warnings, source: GEOMETRY_SOURCE };
}
