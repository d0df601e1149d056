import { type BufferGeometry, ExtrudeGeometry, Path, Shape, Vector2 } from 'three';
import { type Contour, flattenContour } from '../geometry';
import { createSectionRegion } from './outline';
import type { Section } from './profile';

/** Fine enough for flat-shaded facets to read as a curve. */
const ARC_STEP_DEG = 2;
const BAR_LENGTH = 1.8;

/** A short bar of the true section, centred and scaled so that its larger side is 1. Not in the index: it imports three. */
export function extrudeSection(section: Section): BufferGeometry {
  const { outline, holes } = createSectionRegion(section);
  const unitMm = Math.max(section.heightMm, section.widthMm);
  const toVectors = (contour: Contour): Vector2[] =>
    flattenContour(contour, ARC_STEP_DEG).map(({ xMm, yMm }) => new Vector2(xMm / unitMm, yMm / unitMm));
  const shape = new Shape(toVectors(outline));
  shape.holes.push(...holes.map((hole) => new Path(toVectors(hole))));
  return new ExtrudeGeometry(shape, { depth: BAR_LENGTH, bevelEnabled: false }).center();
}
