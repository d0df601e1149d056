import * as z from 'zod/mini';
import { toRadians } from '../geometry/angles';
import { TOLERANCE_MM } from '../geometry/contour';
import { findMinBendRadiusMm, MAX_TABULATED_THICKNESS_MM, STRENGTH_CLASSES } from './bendRadius';
import { type Calculation, GEOMETRY_SOURCE, type Issue } from './calculation';
import { listFlatLengthSteps } from './flatLengthWorking';
import { defineRange, lengthRule, rejectInput, sizeRule, toLength, validateInput } from './inputRules';
import { tanDeg } from './trigonometry';

export const MAX_BEND_COUNT = 100;

const plateShape = {
  /** Outside sizes: to the virtual sharp up to 90°, and to the tangent of the bend beyond that. */
  legsMm: z.array(lengthRule),
  /** The angle bent through, positive up. There is one fewer than there are legs. */
  bendAnglesDeg: z.array(defineRange(-180, 180, 'deg')),
  thicknessMm: sizeRule,
  insideRadiusMm: defineRange(0, 5000, 'mm'),
  /** For the small-radius warning; S235 if omitted. */
  strengthClass: z.optional(z.enum(STRENGTH_CLASSES)),
};
const inputSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('din'), ...plateShape }),
  z.object({ mode: z.literal('kFactor'), ...plateShape, kFactor: defineRange(0, 1, 'ratio') }),
]);

export type FlatLengthInput = z.infer<typeof inputSchema>;
export type Bend = {
  angleDeg: number;
  /** From the end of a leg's outside size back to the start of the bend zone. */
  setbackMm: number;
  allowanceMm: number;
  /** Negative on a hem. */
  deductionMm: number;
  /** DIN 6935 deducts nothing for a shallow bend. */
  isNeglected: boolean;
};
export type FlatBlank = {
  flatMm: number;
  allowanceMm: number[];
  deductionMm: number[];
  /** The middle of each bend zone, from the free edge of the first leg. */
  bendLinesMm: number[];
  bends: Bend[];
  kFactor: number;
  /** In DIN mode only: twice the K-factor. */
  dinK?: number;
};

/** DIN 6935 sets the deduction to 0 above an opening angle of 165°. */
const DIN_MIN_BEND_DEG = 15;
const MAX_USUAL_K_FACTOR = 0.5;

function computeDinK({ insideRadiusMm, thicknessMm }: FlatLengthInput): number {
  const ratio = insideRadiusMm / thicknessMm;
  return ratio > 5 ? 1 : Math.max(0, 0.65 + 0.5 * Math.log10(ratio));
}

function computeBend(angleDeg: number, kFactor: number, { mode, insideRadiusMm, thicknessMm }: FlatLengthInput): Bend {
  const bentDeg = Math.abs(angleDeg);
  const setbackMm = (insideRadiusMm + thicknessMm) * tanDeg(Math.min(bentDeg, 90) / 2);
  const allowanceMm = toRadians(bentDeg) * (insideRadiusMm + kFactor * thicknessMm);
  const isNeglected = mode === 'din' && bentDeg < DIN_MIN_BEND_DEG;
  return { angleDeg, setbackMm, allowanceMm, deductionMm: isNeglected ? 0 : 2 * setbackMm - allowanceMm, isNeglected };
}

function listShapeIssues(legsMm: number[], bends: Bend[]): Issue[] {
  const zeroBends = bends.flatMap(({ angleDeg }, index): Issue[] =>
    angleDeg === 0 ? [{ field: `bendAnglesDeg.${index}`, code: 'bending.zeroAngle' }] : [],
  );
  const shortLegs = legsMm.flatMap((legMm, index): Issue[] => {
    const minMm = (bends[index - 1]?.setbackMm ?? 0) + (bends[index]?.setbackMm ?? 0);
    return legMm < minMm - TOLERANCE_MM
      ? [{ field: `legsMm.${index}`, code: 'bending.legTooShort', values: { min: toLength(minMm) } }]
      : [];
  });
  return [...zeroBends, ...shortLegs];
}

function listWarnings(input: FlatLengthInput, bends: Bend[]): Issue[] {
  const warnings: Issue[] = [];
  const minRadiusMm = findMinBendRadiusMm(input.thicknessMm, input.strengthClass ?? 'S235');
  if (minRadiusMm === undefined) {
    warnings.push({
      field: 'thicknessMm',
      code: 'bending.noRadiusData',
      values: { max: toLength(MAX_TABULATED_THICKNESS_MM) },
    });
  } else if (input.insideRadiusMm < minRadiusMm - TOLERANCE_MM) {
    warnings.push({ field: 'insideRadiusMm', code: 'bending.smallRadius', values: { min: toLength(minRadiusMm) } });
  }
  if (input.mode === 'kFactor' && input.kFactor > MAX_USUAL_K_FACTOR) {
    warnings.push({
      field: 'kFactor',
      code: 'bending.largeKFactor',
      values: { half: { value: input.kFactor / 2, unit: 'ratio' } },
    });
  }
  for (const [index, { isNeglected, setbackMm, allowanceMm }] of bends.entries()) {
    if (!isNeglected) continue;
    warnings.push({
      field: `bendAnglesDeg.${index}`,
      code: 'bending.neglectedDeduction',
      values: { number: { value: index + 1, unit: 'count' }, amount: toLength(2 * setbackMm - allowanceMm) },
    });
  }
  return warnings;
}

function unfoldLegs(legsMm: number[], bends: Bend[]): Pick<FlatBlank, 'flatMm' | 'bendLinesMm'> {
  const bendLinesMm: number[] = [];
  let flatMm = 0;
  for (const [index, legMm] of legsMm.entries()) {
    flatMm += legMm;
    const bend = bends[index];
    if (!bend) continue;
    bendLinesMm.push(flatMm - bend.deductionMm / 2);
    flatMm -= bend.deductionMm;
  }
  return { flatMm, bendLinesMm };
}

/** The flat length of a folded plate, by DIN 6935 or by a K-factor. */
export function flatLength(input: FlatLengthInput): Calculation<FlatBlank> {
  const failure = validateInput(inputSchema, input);
  if (failure) return failure;
  const { legsMm, bendAnglesDeg } = input;
  if (legsMm.length !== bendAnglesDeg.length + 1 || bendAnglesDeg.length > MAX_BEND_COUNT) {
    return rejectInput('bendAnglesDeg', 'bending.bendCount', { max: { value: MAX_BEND_COUNT, unit: 'count' } });
  }

  const kFactor = input.mode === 'din' ? computeDinK(input) / 2 : input.kFactor;
  const bends = bendAnglesDeg.map((angleDeg) => computeBend(angleDeg, kFactor, input));
  const issues = listShapeIssues(legsMm, bends);
  if (issues.length > 0) return { ok: false, issues };

  const blank: FlatBlank = {
    ...unfoldLegs(legsMm, bends),
    allowanceMm: bends.map((bend) => bend.allowanceMm),
    deductionMm: bends.map((bend) => bend.deductionMm),
    bends,
    kFactor,
    dinK: input.mode === 'din' ? 2 * kFactor : undefined,
  };
  return {
    ok: true,
    result: blank,
    working: listFlatLengthSteps(input, blank),
    warnings: listWarnings(input, bends),
    source: input.mode === 'din' ? 'DIN 6935' : GEOMETRY_SOURCE,
  };
}
