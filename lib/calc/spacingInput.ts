import * as z from 'zod/mini';
import {
  defineRange,
  lengthRule,
  MEASURING_LINES,
  nonVerticalSlopeRule,
  type ValidationFailure,
  sizeRule,
  validateInput,
} from './inputRules';

export const OPENING_MEASUREMENTS = ['horizontal', 'alongRail'] as const;
export const HEIGHT_MEASUREMENTS = ['plumbClear', 'squareClear', 'plumbOverall'] as const;

const balusterShape = {
  balusterWidthMm: sizeRule,
  maxGapMm: sizeRule,
  /** Without it, the result has no baluster length. */
  heightMm: z.optional(lengthRule),
  heightMeasured: z.optional(z.enum(HEIGHT_MEASUREMENTS)),
  /** For `plumbOverall`. */
  railDepthsSumMm: z.optional(defineRange(0, 5000, 'mm')),
};

const curveShape = {
  kind: z.literal('curved'),
  /** The line on which the curve was measured and will be marked. A face needs `railWidthMm`. */
  measuredAt: z.optional(z.enum(MEASURING_LINES)),
  railWidthMm: z.optional(sizeRule),
};

const straightSchema = z.object({ kind: z.literal('straight'), openingMm: lengthRule, ...balusterShape });
const slopedSchema = z.object({
  kind: z.literal('sloped'),
  openingMm: lengthRule,
  openingMeasured: z.optional(z.enum(OPENING_MEASUREMENTS)),
  slopeDeg: nonVerticalSlopeRule,
  ...balusterShape,
});
const radiusSchema = z.object({
  radiusMm: defineRange(1, 1_000_000, 'mm'),
  angleDeg: defineRange(0.1, 360, 'deg'),
  ...curveShape,
  ...balusterShape,
});
const chordSchema = z.object({ chordMm: lengthRule, riseMm: lengthRule, ...curveShape, ...balusterShape });
const schemaByKind = z.discriminatedUnion('kind', [straightSchema, slopedSchema, radiusSchema]);

export type SlopedSpacingInput = z.infer<typeof slopedSchema>;
export type CurvedSpacingInput = z.infer<typeof radiusSchema> | z.infer<typeof chordSchema>;
export type SpacingInput = z.infer<typeof straightSchema> | SlopedSpacingInput | CurvedSpacingInput;

export function validateSpacingInput(input: SpacingInput): ValidationFailure | undefined {
  return validateInput(input.kind === 'curved' && 'chordMm' in input ? chordSchema : schemaByKind, input);
}
