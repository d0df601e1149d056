import * as z from 'zod/mini';
import { findProfile, type Profile } from '../../profiles';
import { selectDefaultMm, storedNumberSchema } from '../fields';
import { areSizesEqual } from '../member';
import type { ToolSettings } from '../tool';

export const BENDING_MODES = ['din', 'kFactor'] as const;

export const bendingValuesSchema = z.object({
  mode: z.enum(BENDING_MODES),
  legsMm: z.array(storedNumberSchema),
  bendAnglesDeg: z.array(storedNumberSchema),
  profileId: z.string(),
  thicknessMm: storedNumberSchema,
  insideRadiusMm: storedNumberSchema,
  kFactor: storedNumberSchema,
  gradeCode: z.string(),
  /** Along the bend lines; only the plate editor needs it. */
  blankWidthMm: storedNumberSchema,
});

export type BendingValues = z.infer<typeof bendingValuesSchema>;
type BentShape = Pick<BendingValues, 'legsMm' | 'bendAnglesDeg'>;

export function createBendingDefaults({ units, sizing }: ToolSettings): BendingValues {
  return {
    mode: sizing === 'US' ? 'kFactor' : 'din',
    legsMm: [selectDefaultMm(units, 80, 3), selectDefaultMm(units, 50, 2)],
    bendAnglesDeg: [90],
    profileId: '',
    thicknessMm: selectDefaultMm(units, 3, 0.125),
    insideRadiusMm: selectDefaultMm(units, 4, 0.25),
    kFactor: 0.4,
    gradeCode: sizing === 'US' ? 'A36' : 'S235JR',
    blankWidthMm: selectDefaultMm(units, 1000, 36),
  };
}

/** Undefined unless `profile` is a flat bar. Its section stands on edge, so `widthMm` is the thickness. */
export function createFlatBarValues({
  id,
  section,
}: Profile): Pick<BendingValues, 'profileId' | 'thicknessMm' | 'blankWidthMm'> | undefined {
  if (section.shape !== 'flatBar') return undefined;
  return { profileId: id, thicknessMm: section.widthMm, blankWidthMm: section.heightMm };
}

/** The picked flat bar, while the sizes are still its own. */
export function findFlatBar({ profileId, thicknessMm, blankWidthMm }: BendingValues): Profile | undefined {
  const profile = findProfile(profileId);
  const own = profile && createFlatBarValues(profile);
  const hasOwnSizes =
    own && areSizesEqual(own.thicknessMm, thicknessMm) && areSizesEqual(own.blankWidthMm, blankWidthMm);
  return hasOwnSizes ? profile : undefined;
}

/** Adds a right-angle bend, with a leg as long as the last one. */
export function appendBend({ legsMm, bendAnglesDeg }: BentShape): BentShape {
  return { legsMm: [...legsMm, ...legsMm.slice(-1)], bendAnglesDeg: [...bendAnglesDeg, 90] };
}

export function removeLastBend({ legsMm, bendAnglesDeg }: BentShape): BentShape {
  return { legsMm: legsMm.slice(0, -1), bendAnglesDeg: bendAnglesDeg.slice(0, -1) };
}
