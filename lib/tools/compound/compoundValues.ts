import * as z from 'zod/mini';
import type { MitreCompoundInput } from '../../calc';
import { findProfile, getProfile, type Profile } from '../../profiles';
import { storedNumberSchema } from '../fields';
import { areSizesEqual } from '../member';
import { createSlope, getSlopeDeg, slopeSchema } from '../slope';
import type { ToolSettings } from '../tool';

export const COMPOUND_JOINTS = ['twoMembers', 'plumbFace'] as const;
export const TURN_SIDES = ['left', 'right'] as const;
export const SECTION_FORMS = ['rectangular', 'round'] as const;

export const compoundValuesSchema = z.object({
  joint: z.enum(COMPOUND_JOINTS),
  slope1: slopeSchema,
  slope2: slopeSchema,
  turnDeg: storedNumberSchema,
  /** The turn for a plumb face, which has another range and default than `turnDeg`. */
  skewDeg: storedNumberSchema,
  turnSide: z.enum(TURN_SIDES),
  profileId: z.string(),
  sectionForm: z.enum(SECTION_FORMS),
  widthMm: storedNumberSchema,
  heightMm: storedNumberSchema,
  diameterMm: storedNumberSchema,
  /** Along the centre lines, from the joint. Optional: only the cut list needs them. */
  length1Mm: storedNumberSchema,
  length2Mm: storedNumberSchema,
});

export type CompoundValues = z.infer<typeof compoundValuesSchema>;
type SectionValues = Pick<CompoundValues, 'profileId' | 'sectionForm' | 'widthMm' | 'heightMm' | 'diameterMm'>;

export function createCompoundSection({ id, section }: Profile): SectionValues {
  const { shape, widthMm, heightMm } = section;
  const sectionForm = shape === 'roundTube' || shape === 'roundBar' ? 'round' : 'rectangular';
  return { profileId: id, sectionForm, widthMm, heightMm, diameterMm: heightMm };
}

/** The picked profile, while the sizes are still its own, upright or on its side. */
export function findCompoundProfile(values: CompoundValues): Profile | undefined {
  const profile = findProfile(values.profileId);
  if (!profile) return undefined;
  const own = createCompoundSection(profile);
  if (own.sectionForm !== values.sectionForm) return undefined;
  const hasSides = (widthMm: number, heightMm: number): boolean =>
    areSizesEqual(values.widthMm, widthMm) && areSizesEqual(values.heightMm, heightMm);
  const hasOwnSizes =
    own.sectionForm === 'round'
      ? areSizesEqual(values.diameterMm, own.diameterMm)
      : hasSides(own.widthMm, own.heightMm) || hasSides(own.heightMm, own.widthMm);
  return hasOwnSizes ? profile : undefined;
}

export function createCompoundDefaults({ units, sizing }: ToolSettings): CompoundValues {
  return {
    joint: 'twoMembers',
    slope1: createSlope(35, units),
    slope2: createSlope(0, units),
    turnDeg: 90,
    skewDeg: 30,
    turnSide: 'left',
    length1Mm: Number.NaN,
    length2Mm: Number.NaN,
    ...createCompoundSection(getProfile(sizing === 'US' ? 'us-hss1-1_2x1-1_2x1_8' : 'en-shs-40x40x3-cf')),
  };
}

export function toCompoundInput(values: CompoundValues): MitreCompoundInput {
  const { widthMm, heightMm, diameterMm } = values;
  const section =
    values.sectionForm === 'round'
      ? { widthMm: diameterMm, heightMm: diameterMm, isRound: true }
      : { widthMm, heightMm };
  const slope1Deg = getSlopeDeg(values.slope1);
  const turnSign = values.turnSide === 'left' ? 1 : -1;
  return values.joint === 'plumbFace'
    ? { joint: 'plumbFace', slope1Deg, turnDeg: turnSign * values.skewDeg, ...section }
    : {
        joint: 'twoMembers',
        slope1Deg,
        slope2Deg: getSlopeDeg(values.slope2),
        turnDeg: turnSign * values.turnDeg,
        ...section,
      };
}

/** The form field behind each number of `input`. */
export function mapCompoundFields(
  input: MitreCompoundInput,
): Record<'slope1Deg' | 'slope2Deg' | 'turnDeg' | 'widthMm' | 'heightMm', keyof CompoundValues> {
  return {
    slope1Deg: 'slope1',
    slope2Deg: 'slope2',
    turnDeg: input.joint === 'plumbFace' ? 'skewDeg' : 'turnDeg',
    widthMm: input.isRound ? 'diameterMm' : 'widthMm',
    heightMm: input.isRound ? 'diameterMm' : 'heightMm',
  };
}
