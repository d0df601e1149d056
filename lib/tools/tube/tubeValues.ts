import * as z from 'zod/mini';
import { DEFAULT_PAPER_MM, TUBE_CONTACTS } from '../../calc';
import { getLocalPageSize } from '../../documents/page';
import { findProfile, getProfile, type Profile } from '../../profiles';
import { selectDefaultMm, storedNumberSchema } from '../fields';
import { areSizesEqual } from '../member';
import type { ToolSettings } from '../tool';

export const STATION_COUNTS = [8, 12, 16, 24, 36] as const;
export const TEMPLATE_PAGE_SIZES = ['A4', 'Letter'] as const;

export const tubeValuesSchema = z.object({
  mainProfileId: z.string(),
  mainOdMm: storedNumberSchema,
  branchProfileId: z.string(),
  branchOdMm: storedNumberSchema,
  wallMm: storedNumberSchema,
  angleDeg: storedNumberSchema,
  offsetMm: storedNumberSchema,
  /** From the work point to the free end. Optional: only the cut list needs it. */
  branchLengthMm: storedNumberSchema,
  contact: z.enum(TUBE_CONTACTS),
  paperMm: storedNumberSchema,
  stationCount: z.number(),
  pageSize: z.enum(TEMPLATE_PAGE_SIZES),
});

export type TubeValues = z.infer<typeof tubeValuesSchema>;

/** Undefined unless `profile` is round. The main member may be a solid bar. */
export function createMainValues({ id, section }: Profile): Pick<TubeValues, 'mainProfileId' | 'mainOdMm'> | undefined {
  const isRound = section.shape === 'roundTube' || section.shape === 'roundBar';
  return isRound ? { mainProfileId: id, mainOdMm: section.heightMm } : undefined;
}

/** Undefined unless `profile` is a round tube. */
export function createBranchValues({
  id,
  section,
}: Profile): Pick<TubeValues, 'branchProfileId' | 'branchOdMm' | 'wallMm'> | undefined {
  if (section.shape !== 'roundTube') return undefined;
  return { branchProfileId: id, branchOdMm: section.heightMm, wallMm: section.thicknessMm };
}

/** The picked profiles, each while the sizes are still its own. */
export function findTubeProfiles(values: TubeValues): { main?: Profile; branch?: Profile } {
  const [main, branch] = [findProfile(values.mainProfileId), findProfile(values.branchProfileId)];
  const branchSizes = branch && createBranchValues(branch);
  const hasBranchSizes =
    branchSizes &&
    areSizesEqual(branchSizes.branchOdMm, values.branchOdMm) &&
    areSizesEqual(branchSizes.wallMm, values.wallMm);
  return {
    main: main && areSizesEqual(main.section.heightMm, values.mainOdMm) ? main : undefined,
    branch: hasBranchSizes ? branch : undefined,
  };
}

export function createTubeDefaults({ units, sizing }: ToolSettings): TubeValues {
  const main = createMainValues(getProfile(sizing === 'US' ? 'us-pipe1-1_2std' : 'en-chs-48.3x3.2-hf'));
  const branch = createBranchValues(getProfile(sizing === 'US' ? 'us-pipe1-1_4std' : 'en-chs-42.4x2.6-cf'));
  if (!main || !branch) throw new Error(`The default profiles for sizing ${sizing} must be round tubes`);
  return {
    ...main,
    ...branch,
    angleDeg: 60,
    offsetMm: 0,
    branchLengthMm: Number.NaN,
    contact: 'square',
    paperMm: selectDefaultMm(units, DEFAULT_PAPER_MM, 0.004),
    stationCount: 16,
    pageSize: getLocalPageSize(units),
  };
}
