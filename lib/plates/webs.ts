// A web is the steel between two contours. A negative web is the depth by which they overlap.
import { flattenContour, getCyclicItem, measureDistanceMm, type Point, TOLERANCE_MM, toRadians } from '../geometry';
import { type Boundary, createBoundary, measureDepthMm, measureGapMm } from '../geometry/boundary';
import type { Cut } from './cuts';

/** The resolution of an overlap's reported depth. Whether contours overlap is computed exactly. */
const SAMPLE_STEP_DEG = 5;
const SAMPLE_DIRECTIONS_RAD = Array.from({ length: 360 / SAMPLE_STEP_DEG }, (_, index) =>
  toRadians(index * SAMPLE_STEP_DEG),
);

export function measureEdgeWebMm(cut: Cut, outline: Boundary): number {
  if (cut.diameterMm !== undefined) return measureDepthMm(cut.center, outline) - cut.diameterMm / 2;
  const boundary = createBoundary(cut.contour);
  const gapMm = measureGapMm(boundary, outline);
  if (gapMm > TOLERANCE_MM && outline.containsPoint(getCyclicItem(cut.contour, 0))) return gapMm;
  const cutDepthsMm = flattenContour(cut.contour, SAMPLE_STEP_DEG).map((point) => measureDepthMm(point, outline));
  // An inside corner of the outline can enter the cut between two of its points.
  const cornerDepthsMm = outline.contour.map((corner) => -measureDepthMm(corner, boundary));
  return Math.min(0, ...cutDepthsMm, ...cornerDepthsMm);
}

function projectPoints(points: Point[], directionRad: number): number[] {
  const [cos, sin] = [Math.cos(directionRad), Math.sin(directionRad)];
  return points.map(({ xMm, yMm }) => xMm * cos + yMm * sin);
}

/** The shortest translation that separates the convex hulls of two cuts. */
function measureOverlapMm(first: Cut, second: Cut): number {
  const firstPoints = flattenContour(first.contour, SAMPLE_STEP_DEG);
  const secondPoints = flattenContour(second.contour, SAMPLE_STEP_DEG);
  const overlapsMm = SAMPLE_DIRECTIONS_RAD.map(
    (directionRad) =>
      Math.max(...projectPoints(firstPoints, directionRad)) - Math.min(...projectPoints(secondPoints, directionRad)),
  );
  return Math.max(0, Math.min(...overlapsMm));
}

export function measureWebBetweenMm(first: Cut, second: Cut): number {
  if (first.diameterMm !== undefined) {
    const centerGapMm =
      second.diameterMm === undefined
        ? -measureDepthMm(first.center, createBoundary(second.contour))
        : measureDistanceMm(first.center, second.center) - second.diameterMm / 2;
    return centerGapMm - first.diameterMm / 2;
  }
  if (second.diameterMm !== undefined) return measureWebBetweenMm(second, first);
  const [firstBoundary, secondBoundary] = [createBoundary(first.contour), createBoundary(second.contour)];
  const gapMm = measureGapMm(firstBoundary, secondBoundary);
  const areDisjoint =
    gapMm > TOLERANCE_MM &&
    !firstBoundary.containsPoint(getCyclicItem(second.contour, 0)) &&
    !secondBoundary.containsPoint(getCyclicItem(first.contour, 0));
  return areDisjoint ? gapMm : -measureOverlapMm(first, second);
}
