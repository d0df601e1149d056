import type { Sizing } from './families';
import type { Process, Section, SectionShape } from './profile';

export type CustomSize = {
  shape: SectionShape;
  sizing: Sizing;
  process: Process | null;
  heightMm: number;
  widthMm: number;
  /** 0 for solid bars. */
  thicknessMm: number;
};

const LIP_MM = 15;

/** Corner radii as multiples of the wall: AISC, EN 10210-2 and EN 10219-2. */
function getCornerFactors({ sizing, process, thicknessMm }: CustomSize): { outer: number; inner: number } {
  if (sizing === 'US') return { outer: 2, inner: 1 };
  if (process === 'hotFinished') return { outer: 1.5, inner: 1 };
  if (thicknessMm <= 6) return { outer: 2, inner: 1 };
  return thicknessMm <= 10 ? { outer: 2.5, inner: 1.5 } : { outer: 3, inner: 2 };
}

/** Returns undefined if the wall or its radii do not fit, or if only a mill table defines the shape. */
export function createCustomSection(size: CustomSize): Section | undefined {
  const { shape, heightMm, widthMm, thicknessMm } = size;
  const shortSideMm = Math.min(heightMm, widthMm);
  switch (shape) {
    case 'boxTube': {
      const factors = getCornerFactors(size);
      const [outerRadiusMm, innerRadiusMm] = [factors.outer * thicknessMm, factors.inner * thicknessMm];
      if (2 * (innerRadiusMm + thicknessMm) > shortSideMm) return undefined;
      return { shape, heightMm, widthMm, thicknessMm, outerRadiusMm, innerRadiusMm };
    }
    case 'roundTube':
      return 2 * thicknessMm < heightMm ? { shape, heightMm, widthMm, thicknessMm } : undefined;
    case 'angle':
      if (2.5 * thicknessMm > shortSideMm) return undefined;
      return { shape, heightMm, widthMm, thicknessMm, rootRadiusMm: thicknessMm, toeRadiusMm: thicknessMm / 2 };
    case 'lTube':
    case 'tTube':
    case 'zTube':
      if (4 * thicknessMm > shortSideMm || 1.5 * thicknessMm > LIP_MM) return undefined;
      return {
        shape,
        heightMm,
        widthMm: widthMm + (shape === 'lTube' ? LIP_MM : 2 * LIP_MM),
        tubeWidthMm: widthMm,
        lipMm: LIP_MM,
        thicknessMm,
        outerRadiusMm: 1.5 * thicknessMm,
        innerRadiusMm: 0.5 * thicknessMm,
      };
    case 'flatBar':
    case 'squareBar':
    case 'roundBar':
      return { shape, heightMm, widthMm };
    case 'hexBar':
      return { shape, heightMm, widthMm: (2 * heightMm) / Math.sqrt(3) };
    case 'iBeam':
    case 'channel':
    case 'tee':
      return undefined;
  }
}
