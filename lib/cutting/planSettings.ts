import * as z from 'zod/mini';

export const PLAN_LIMITS = {
  maxKerfMm: 20,
  maxTrimMm: 500,
  minStockMm: 100,
  maxStockMm: 30_000,
  maxStockLengthCount: 8,
  maxStockCount: 9999,
  maxPieceCount: 100_000,
  maxLinesPerProfile: 2000,
  maxPdfDrawingCount: 2000,
};

const kerfSchema = z.number().check(z.minimum(0), z.maximum(PLAN_LIMITS.maxKerfMm));
const stockLengthSchema = z.number().check(z.minimum(PLAN_LIMITS.minStockMm), z.maximum(PLAN_LIMITS.maxStockMm));
const stockCountSchema = z.nullable(z.int().check(z.minimum(1), z.maximum(PLAN_LIMITS.maxStockCount)));
const stockSchema = z
  .array(z.object({ lengthMm: stockLengthSchema, count: stockCountSchema }))
  .check(z.minLength(1), z.maxLength(PLAN_LIMITS.maxStockLengthCount));

/** The part of the app's settings that a new plan starts from. */
export const sawSettingsSchema = z.object({
  defaultKerfMm: kerfSchema,
  defaultStockMm: stockLengthSchema,
  minOffcutMm: z.number().check(z.minimum(0), z.maximum(PLAN_LIMITS.maxStockMm)),
});

export const planSettingsSchema = z.object({
  kerfMm: kerfSchema,
  trimMm: z.number().check(z.minimum(0), z.maximum(PLAN_LIMITS.maxTrimMm)),
  minOffcutMm: sawSettingsSchema.shape.minOffcutMm,
  usesOffcuts: z.boolean(),
  /** For each profile that has no entry in `stockByProfile`. */
  stock: stockSchema,
  /** By `getProfileKey`. */
  stockByProfile: z.record(z.string(), stockSchema),
});

export type SawSettings = z.infer<typeof sawSettingsSchema>;
export type PlanSettings = z.infer<typeof planSettingsSchema>;
export type ProfileAndGrade = { profileId: string; gradeCode: string };

export function getProfileKey({ profileId, gradeCode }: ProfileAndGrade): string {
  return `${profileId} ${gradeCode}`;
}

export function createPlanSettings({ defaultKerfMm, defaultStockMm, minOffcutMm }: SawSettings): PlanSettings {
  return {
    kerfMm: defaultKerfMm,
    trimMm: 0,
    minOffcutMm,
    usesOffcuts: true,
    stock: [{ lengthMm: defaultStockMm, count: null }],
    stockByProfile: {},
  };
}

export function getProfileStock(settings: PlanSettings, profile: ProfileAndGrade): PlanSettings['stock'] {
  return settings.stockByProfile[getProfileKey(profile)] ?? settings.stock;
}

/** Stock equal to the plan's own makes the profile follow the plan again. */
export function setProfileStock(
  settings: PlanSettings,
  profile: ProfileAndGrade,
  stock: PlanSettings['stock'],
): PlanSettings {
  const stockByProfile = { ...settings.stockByProfile, [getProfileKey(profile)]: stock };
  if (JSON.stringify(stock) === JSON.stringify(settings.stock)) delete stockByProfile[getProfileKey(profile)];
  return { ...settings, stockByProfile };
}
