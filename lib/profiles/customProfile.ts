import { formatInchFraction, MM_PER_INCH } from '../units';
import { createCustomSection } from './customSection';
import { type Family, FAMILY_INFO, type Sizing } from './families';
import type { Process, Profile } from './profile';
import { computeSectionProperties } from './sectionProperties';

/** In the family's own unit: mm for EN, inches for US. `numbers` is the order in the designation. */
type NominalSize = { height: number; width: number; thickness: number; numbers: number[] };

/** The families whose sizes can be computed, with the start of their designation. */
const CUSTOM_FAMILIES: Partial<Record<Family, { prefix: string; standard: string | null }>> = {
  SHS: { prefix: 'SHS ', standard: 'EN 10219-2' },
  RHS: { prefix: 'RHS ', standard: 'EN 10219-2' },
  CHS: { prefix: 'CHS ', standard: 'EN 10219-2' },
  L: { prefix: 'L ', standard: 'EN 10056-1' },
  FLAT: { prefix: 'Flat ', standard: 'EN 10058' },
  ROUND: { prefix: 'Round ', standard: 'EN 10060' },
  SQUARE: { prefix: 'Square ', standard: 'EN 10059' },
  HEX: { prefix: 'Hex ', standard: 'EN 10061' },
  L_TUBE: { prefix: 'L-tube ', standard: null },
  T_TUBE: { prefix: 'T-tube ', standard: null },
  Z_TUBE: { prefix: 'Z-tube ', standard: null },
  HSS: { prefix: 'HSS', standard: 'ASTM A500' },
  HSS_ROUND: { prefix: 'HSS', standard: 'ASTM A500' },
  US_L: { prefix: 'L', standard: 'ASTM A6' },
  US_FLAT: { prefix: 'Flat ', standard: 'ASTM A6' },
  US_ROUND: { prefix: 'Round ', standard: 'ASTM A6' },
  US_SQUARE: { prefix: 'Square ', standard: 'ASTM A6' },
};
const FAMILIES_WITH_PROCESS: Family[] = ['SHS', 'RHS', 'CHS'];
const HOT_FINISHED_STANDARD = 'EN 10210-2';

/** Numbers outside these ranges were meant in the other unit, or are not a size. */
const SIZE_LIMITS: Record<Sizing, { minNumber: number; minHeight: number; maxNumber: number; maxThickness: number }> = {
  EN: { minNumber: 0.4, minHeight: 3, maxNumber: 2500, maxThickness: 100 },
  US: { minNumber: 0.02, minHeight: 0.1, maxNumber: 36, maxThickness: 1.5 },
};

const ID_PATTERN = /^custom-([a-z_]+)-([\d.x]+)(-hf)?$/;

function arrangeSides(family: Family, numbers: number[]): NominalSize | undefined {
  const [first = 0, second = 0] = numbers;
  const [sideA = 0, sideB = 0, thickness = 0, ...excess] = numbers.length === 2 ? [first, first, second] : numbers;
  if (excess.length > 0 || thickness === 0) return undefined;
  if ((family === 'SHS' && sideA !== sideB) || (family === 'RHS' && sideA === sideB)) return undefined;
  const [height, width] = [Math.max(sideA, sideB), Math.min(sideA, sideB)];
  return { height, width, thickness, numbers: [height, width, thickness] };
}

function arrangeNumbers(family: Family, numbers: number[]): NominalSize | undefined {
  const [first = 0, second = 0, third = 0] = numbers;
  switch (FAMILY_INFO[family].shape) {
    case 'boxTube':
    case 'angle':
      return arrangeSides(family, numbers);
    case 'roundTube':
      return numbers.length === 2 ? { height: first, width: first, thickness: second, numbers } : undefined;
    case 'lTube':
    case 'tTube':
    case 'zTube':
      return numbers.length === 3 ? { height: first, width: second, thickness: third, numbers } : undefined;
    case 'flatBar': {
      if (numbers.length !== 2 || first === second) return undefined;
      const [height, width] = [Math.max(first, second), Math.min(first, second)];
      return { height, width, thickness: 0, numbers: family === 'US_FLAT' ? [width, height] : [height, width] };
    }
    default:
      return numbers.length === 1 ? { height: first, width: first, thickness: 0, numbers } : undefined;
  }
}

function isWithinLimits({ height, thickness, numbers }: NominalSize, sizing: Sizing): boolean {
  const { minNumber, minHeight, maxNumber, maxThickness } = SIZE_LIMITS[sizing];
  return (
    height >= minHeight &&
    thickness <= maxThickness &&
    numbers.every((value) => value >= minNumber && value <= maxNumber)
  );
}

function formatNumbers(numbers: number[], sizing: Sizing): string {
  if (sizing === 'EN') return numbers.join('x');
  const parts = numbers.map((inches) =>
    Number.isInteger(inches * 64) ? formatInchFraction(inches, 64).replace(' ', '-') : inches,
  );
  return `${parts.join('X')} in`;
}

/** Computes a size that the catalogue lacks. `numbers` are as typed, in mm for EN families and inches for US ones. */
export function createCustomProfile(
  family: Family,
  numbers: number[],
  requestedProcess?: Process,
): Profile | undefined {
  const naming = CUSTOM_FAMILIES[family];
  const size = naming && arrangeNumbers(family, numbers);
  const { sizing, shape } = FAMILY_INFO[family];
  if (!naming || !size || !isWithinLimits(size, sizing)) return undefined;

  const process = FAMILIES_WITH_PROCESS.includes(family) ? (requestedProcess ?? 'coldFormed') : null;
  const unitMm = sizing === 'US' ? MM_PER_INCH : 1;
  const section = createCustomSection({
    shape,
    sizing,
    process,
    heightMm: size.height * unitMm,
    widthMm: size.width * unitMm,
    thicknessMm: size.thickness * unitMm,
  });
  if (!section) return undefined;

  const isHotFinished = process === 'hotFinished';
  return {
    // The id holds the whole definition, so a custom size needs no database row.
    id: `custom-${family.toLowerCase()}-${size.numbers.join('x')}${isHotFinished ? '-hf' : ''}`,
    family,
    sizing,
    designation: naming.prefix + formatNumbers(size.numbers, sizing),
    metricDesignation: null,
    process,
    standard: isHotFinished ? HOT_FINISHED_STANDARD : naming.standard,
    isTradeSize: true,
    isCustom: true,
    provenance: 'computed',
    section,
    ...computeSectionProperties(section),
  };
}

export function parseCustomProfileId(id: string): Profile | undefined {
  const [, familyName = '', numbers = '', hotSuffix] = ID_PATTERN.exec(id) ?? [];
  const family = familyName.toUpperCase() as Family;
  if (!(family in CUSTOM_FAMILIES)) return undefined;
  const profile = createCustomProfile(family, numbers.split('x').map(Number), hotSuffix ? 'hotFinished' : undefined);
  return profile?.id === id ? profile : undefined;
}
