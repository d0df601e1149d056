import * as z from 'zod/mini';
import { FAR_END_CUTS, MEASURING_LINES, SLOPE_EDGES } from '../../calc';
import { selectDefaultMm, storedNumberSchema } from '../fields';
import { createMember, type Member, memberSchema } from '../member';
import { createSlope, slopeSchema } from '../slope';
import type { ToolSettings } from '../tool';

export const MITRE_MODES = ['frame', 'piece', 'slope'] as const;
/** The second end of a single piece: like the first, square, or at a corner angle of its own. */
export const SECOND_ENDS = ['same', 'square', 'other'] as const;

export const mitreValuesSchema = z.object({
  mode: z.enum(MITRE_MODES),
  measuredAt: z.enum(MEASURING_LINES),
  widthMm: storedNumberSchema,
  heightMm: storedNumberSchema,
  dimensionMm: storedNumberSchema,
  quantity: storedNumberSchema,
  cornerDeg: storedNumberSchema,
  secondEnd: z.enum(SECOND_ENDS),
  secondCornerDeg: storedNumberSchema,
  slope1: slopeSchema,
  slope2: slopeSchema,
  length1Mm: storedNumberSchema,
  length2Mm: storedNumberSchema,
  measuredAlong: z.enum(SLOPE_EDGES),
  farEnd1: z.enum(FAR_END_CUTS),
  farEnd2: z.enum(FAR_END_CUTS),
  member: memberSchema,
  hasOtherMember: z.boolean(),
  otherMember: memberSchema,
  kerfMm: storedNumberSchema,
});

export type MitreValues = z.infer<typeof mitreValuesSchema>;

export function createMitreDefaults({ units, sizing, defaultKerfMm }: ToolSettings): MitreValues {
  const member = createMember(sizing === 'US' ? 'us-hss2x2x1_8' : 'en-shs-40x40x3-cf');
  return {
    mode: 'frame',
    measuredAt: 'outside',
    widthMm: selectDefaultMm(units, 1200, 48),
    heightMm: selectDefaultMm(units, 900, 36),
    dimensionMm: selectDefaultMm(units, 1000, 36),
    quantity: 1,
    cornerDeg: 90,
    secondEnd: 'same',
    secondCornerDeg: 135,
    slope1: createSlope(35, units),
    slope2: createSlope(0, units),
    length1Mm: selectDefaultMm(units, 2000, 72),
    length2Mm: selectDefaultMm(units, 300, 12),
    measuredAlong: 'top',
    farEnd1: 'square',
    farEnd2: 'square',
    member,
    hasOtherMember: false,
    otherMember: member,
    kerfMm: defaultKerfMm,
  };
}

/** The member that the first one joins. */
export function getOtherMember({ member, hasOtherMember, otherMember }: MitreValues): Member {
  return hasOtherMember ? otherMember : member;
}
