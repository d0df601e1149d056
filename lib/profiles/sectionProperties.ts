import { measureBounds, measurePerimeterMm, measureRegion } from '../geometry';
import { createSectionRegion } from './outline';
import type { Section, SectionProperties } from './profile';

/** The density that section tables assume. */
export const REFERENCE_DENSITY_KG_M3 = 7850;

export function computeSectionProperties(section: Section): SectionProperties {
  const region = createSectionRegion(section);
  const { areaMm2, centroid, ixMm4, iyMm4 } = measureRegion(region);
  const bounds = measureBounds(region.outline);
  const verticalFibreMm = Math.max(bounds.maxYMm - centroid.yMm, centroid.yMm - bounds.minYMm);
  const horizontalFibreMm = Math.max(bounds.maxXMm - centroid.xMm, centroid.xMm - bounds.minXMm);
  return {
    massKgPerM: (areaMm2 / 1e6) * REFERENCE_DENSITY_KG_M3,
    areaCm2: areaMm2 / 1e2,
    iyCm4: ixMm4 / 1e4,
    izCm4: iyMm4 / 1e4,
    wyCm3: ixMm4 / verticalFibreMm / 1e3,
    wzCm3: iyMm4 / horizontalFibreMm / 1e3,
    surfaceM2PerM: measurePerimeterMm(region.outline) / 1e3,
  };
}
