import * as z from 'zod/mini';
import {
  HEIGHT_MEASUREMENTS,
  MEASURING_LINES,
  type MitredRectangle,
  OPENING_MEASUREMENTS,
  type SpacingInput,
} from '../../calc';
import { selectDefaultMm, storedNumberSchema } from '../fields';
import { createMember, memberSchema } from '../member';
import { createSlope, getSlopeDeg, slopeSchema } from '../slope';
import type { ToolSettings } from '../tool';

export const SPACING_KINDS = ['straight', 'sloped', 'curved'] as const;
export const CURVE_ENTRIES = ['radiusAndAngle', 'chordAndRise'] as const;

export const spacingValuesSchema = z.object({
  kind: z.enum(SPACING_KINDS),
  openingMm: storedNumberSchema,
  openingMeasured: z.enum(OPENING_MEASUREMENTS),
  slope: slopeSchema,
  curveEntry: z.enum(CURVE_ENTRIES),
  radiusMm: storedNumberSchema,
  angleDeg: storedNumberSchema,
  chordMm: storedNumberSchema,
  riseMm: storedNumberSchema,
  measuredAt: z.enum(MEASURING_LINES),
  railWidthMm: storedNumberSchema,
  baluster: memberSchema,
  maxGapMm: storedNumberSchema,
  heightMm: storedNumberSchema,
  heightMeasured: z.enum(HEIGHT_MEASUREMENTS),
  railDepthsSumMm: storedNumberSchema,
});

export type SpacingValues = z.infer<typeof spacingValuesSchema>;

export function createSpacingDefaults({ units, sizing }: ToolSettings): SpacingValues {
  return {
    kind: 'straight',
    openingMm: selectDefaultMm(units, 1500, 60),
    openingMeasured: 'horizontal',
    slope: createSlope(35, units),
    curveEntry: 'radiusAndAngle',
    radiusMm: selectDefaultMm(units, 1500, 60),
    angleDeg: 90,
    chordMm: selectDefaultMm(units, 2000, 72),
    riseMm: selectDefaultMm(units, 400, 15),
    measuredAt: 'centre',
    railWidthMm: selectDefaultMm(units, 40, 1.5),
    baluster: createMember(sizing === 'US' ? 'us-square-1_2-in' : 'en-round-12'),
    maxGapMm: selectDefaultMm(units, 99, 3.875),
    heightMm: selectDefaultMm(units, 800, 32),
    heightMeasured: 'plumbClear',
    railDepthsSumMm: selectDefaultMm(units, 80, 3),
  };
}

/** The values that fill the inside of a mitred frame with bars. */
export function createFrameInfill({ horizontal, vertical }: MitredRectangle): Partial<SpacingValues> {
  return { kind: 'straight', openingMm: horizontal.insideMm, heightMm: vertical.insideMm };
}

/** Leaves out every value whose field is hidden, so that it cannot be rejected. */
export function toSpacingInput(values: SpacingValues): SpacingInput {
  const { kind, openingMm, openingMeasured, measuredAt, maxGapMm, heightMm, heightMeasured } = values;
  const balusters = { balusterWidthMm: values.baluster.sizeMm, maxGapMm, heightMm };
  if (kind === 'straight') return { kind, openingMm, ...balusters };
  if (kind === 'sloped') {
    const railDepthsSumMm = heightMeasured === 'plumbOverall' ? values.railDepthsSumMm : undefined;
    return {
      kind,
      openingMm,
      openingMeasured,
      slopeDeg: getSlopeDeg(values.slope),
      heightMeasured,
      railDepthsSumMm,
      ...balusters,
    };
  }
  const { radiusMm, angleDeg, chordMm, riseMm } = values;
  const arc = values.curveEntry === 'chordAndRise' ? { chordMm, riseMm } : { radiusMm, angleDeg };
  return {
    kind,
    ...arc,
    measuredAt,
    railWidthMm: measuredAt === 'centre' ? undefined : values.railWidthMm,
    ...balusters,
  };
}
