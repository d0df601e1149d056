/** Tensile strength up to 390, 490 and 640 N/mm², each named after its usual grade. */
export const STRENGTH_CLASSES = ['S235', 'S275', 'S355'] as const;
export type StrengthClass = (typeof STRENGTH_CLASSES)[number];

export const MAX_TABULATED_THICKNESS_MM = 20;

// Cold bending across the rolling direction. docs/calculations.md gives the source.
const THICKNESS_LIMITS_MM = [1, 1.5, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, MAX_TABULATED_THICKNESS_MM];
const MIN_RADII_MM: Record<StrengthClass, number[]> = {
  S235: [1, 1.6, 2.5, 3, 5, 6, 8, 10, 12, 16, 20, 25, 28, 36, 40],
  S275: [1.2, 2, 3, 4, 5, 8, 10, 12, 16, 20, 25, 28, 32, 40, 45],
  S355: [1.6, 2.5, 4, 5, 6, 8, 10, 16, 20, 25, 32, 36, 40, 45, 50],
};

/** Undefined above `MAX_TABULATED_THICKNESS_MM`. */
export function findMinBendRadiusMm(thicknessMm: number, strengthClass: StrengthClass): number | undefined {
  return MIN_RADII_MM[strengthClass][THICKNESS_LIMITS_MM.findIndex((limitMm) => thicknessMm <= limitMm)];
}

/** A grade that the table does not cover takes the class with the largest radii. */
export function getStrengthClass(gradeCode: string): StrengthClass {
  if (gradeCode.startsWith('S235')) return 'S235';
  return gradeCode.startsWith('S275') || gradeCode === 'A36' ? 'S275' : 'S355';
}
