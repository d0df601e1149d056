import type { Point } from './contour';

/** A displacement or a direction. */
export type Vector = Point;
export type Line = { point: Point; direction: Vector };

/** The sine of the largest angle that counts as zero. */
const ANGLE_TOLERANCE = 1e-6;

export function getVector(from: Point, to: Point): Vector {
  return { xMm: to.xMm - from.xMm, yMm: to.yMm - from.yMm };
}

/** `point` + `factor` × `vector`. */
export function addVector(point: Point, vector: Vector, factor = 1): Point {
  return { xMm: point.xMm + factor * vector.xMm, yMm: point.yMm + factor * vector.yMm };
}

export function measureVectorMm({ xMm, yMm }: Vector): number {
  return Math.hypot(xMm, yMm);
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.xMm * second.xMm + first.yMm * second.yMm;
}

export function computeCrossProduct(first: Vector, second: Vector): number {
  return first.xMm * second.yMm - first.yMm * second.xMm;
}

export function areParallel(first: Vector, second: Vector): boolean {
  return (
    Math.abs(computeCrossProduct(first, second)) <= ANGLE_TOLERANCE * measureVectorMm(first) * measureVectorMm(second)
  );
}

/** False if either vector is zero. */
export function arePerpendicular(first: Vector, second: Vector): boolean {
  return (
    Math.abs(computeDotProduct(first, second)) < ANGLE_TOLERANCE * measureVectorMm(first) * measureVectorMm(second)
  );
}

export function isAxisAligned(vector: Vector): boolean {
  return areParallel(vector, { xMm: 1, yMm: 0 }) || areParallel(vector, { xMm: 0, yMm: 1 });
}

/** Undefined for parallel lines. */
export function intersectLines(first: Line, second: Line): Point | undefined {
  if (areParallel(first.direction, second.direction)) return undefined;
  const offset = getVector(first.point, second.point);
  const factor = computeCrossProduct(offset, second.direction) / computeCrossProduct(first.direction, second.direction);
  return addVector(first.point, first.direction, factor);
}

export function computeMeanPoint(points: Point[]): Point {
  return points.reduce((mean, point) => addVector(mean, point, 1 / points.length), { xMm: 0, yMm: 0 });
}
