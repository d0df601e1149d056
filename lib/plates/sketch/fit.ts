import {
  computeCrossProduct,
  computeDotProduct,
  computeMeanPoint,
  getPolarPoint,
  getVector,
  type Line,
  ORIGIN,
  type Point,
} from '../../geometry';

/** `alongMm` and `acrossMm` are the RMS spread of the points along the line and across it. */
export type LineFit = Line & { alongMm: number; acrossMm: number };
/** `errorMm` is the RMS distance of the points from the ellipse. */
export type EllipseFit = { center: Point; meanDiameterMm: number; aspectRatio: number; errorMm: number };

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeRms(values: number[]): number {
  return Math.sqrt(computeMean(values.map((value) => value ** 2)));
}

/** The principal axis of `points`: the total least squares line. Its direction has length 1. */
export function fitLine(points: Point[]): LineFit {
  const point = computeMeanPoint(points);
  const offsets = points.map((other) => getVector(point, other));
  const covariance = computeMean(offsets.map(({ xMm, yMm }) => xMm * yMm));
  const varianceDifference = computeMean(offsets.map(({ xMm, yMm }) => xMm ** 2 - yMm ** 2));
  const direction = getPolarPoint(ORIGIN, 1, Math.atan2(2 * covariance, varianceDifference) / 2);
  return {
    point,
    direction,
    alongMm: computeRms(offsets.map((offset) => computeDotProduct(offset, direction))),
    acrossMm: computeRms(offsets.map((offset) => computeCrossProduct(offset, direction))),
  };
}

/** The ellipse with the same second moments as a ring of evenly spaced points. */
export function fitEllipse(ring: Point[]): EllipseFit {
  const { point: center, direction, alongMm, acrossMm } = fitLine(ring);
  const normalizedRadii = ring.map((point) => {
    const offset = getVector(center, point);
    return Math.hypot(
      computeDotProduct(offset, direction) / alongMm,
      computeCrossProduct(offset, direction) / acrossMm,
    );
  });
  const meanRadius = computeMean(normalizedRadii);
  const scaleMm = (alongMm + acrossMm) / 2;
  return {
    center,
    meanDiameterMm: 2 * meanRadius * scaleMm,
    aspectRatio: alongMm / acrossMm,
    errorMm: computeRms(normalizedRadii.map((radius) => radius - meanRadius)) * scaleMm,
  };
}
