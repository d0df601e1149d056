import * as z from 'zod/mini';
import { findGrade, getGrade } from '../profiles/grades';
import { type Formatter, MM_PER_M } from '../units';
import { PLATE_LIMITS, plateGeometrySchema } from './model';

export const plateDetailsSchema = z.object({
  name: z.string().check(z.trim(), z.minLength(1), z.maxLength(PLATE_LIMITS.maxNameLength)),
  quantity: z.int().check(z.minimum(1), z.maximum(PLATE_LIMITS.maxQuantity)),
});

export const plateInputSchema = z.extend(plateDetailsSchema, {
  gradeCode: z.string().check(z.refine((code) => findGrade(code) !== undefined)),
  geometry: plateGeometrySchema,
});

export const savedPlateSchema = z.extend(plateInputSchema, {
  id: z.string(),
  projectId: z.nullable(z.string()),
  /** Of one piece. Computed on saving, so that totals and lists need no geometry code. */
  measures: z.object({ widthMm: z.number(), heightMm: z.number(), netAreaMm2: z.number(), cutLengthMm: z.number() }),
});

export type PlateDetails = z.infer<typeof plateDetailsSchema>;
export type PlateInput = z.infer<typeof plateInputSchema>;
/** Only a plate that passed the check is saved. */
export type SavedPlate = z.infer<typeof savedPlateSchema>;
export type PlateMeasures = SavedPlate['measures'];

export function computeSheetMassKg(areaMm2: number, thicknessMm: number, densityKgM3: number): number {
  return ((areaMm2 * thicknessMm) / MM_PER_M ** 3) * densityKgM3;
}

/** The mass of all `quantity` pieces. */
export function computePlateMassKg({ measures, geometry, gradeCode, quantity }: SavedPlate): number {
  return computeSheetMassKg(measures.netAreaMm2 * quantity, geometry.thicknessMm, getGrade(gradeCode).densityKgM3);
}

/** A dimension without its unit: "12.5", or "1 1/4" in inches. An empty field shows as "?". */
export function formatDimension(lengthMm: number, formatter: Formatter): string {
  return Number.isNaN(lengthMm) ? '?' : formatter.formatLengthInput(lengthMm, 'size');
}

/** Overall width, height and thickness: "300 × 200 × 10 mm", or "Ø250 × 12 mm" for a disc. */
export function formatPlateSize(
  { measures, geometry }: Pick<SavedPlate, 'measures' | 'geometry'>,
  formatter: Formatter,
): string {
  const [width, height, thickness] = [measures.widthMm, measures.heightMm, geometry.thicknessMm].map((sizeMm) =>
    formatDimension(sizeMm, formatter),
  );
  const outlineSize =
    geometry.outline.shape === 'disc'
      ? `Ø${formatDimension(geometry.outline.diameterMm, formatter)}`
      : `${width} × ${height}`;
  return `${outlineSize} × ${thickness} ${formatter.getUnitSymbol('mm')}`;
}
