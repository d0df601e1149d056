import { addVector, computeMeanPoint, getVector, measurePointBounds, type Point, type Vector } from '../../geometry';
import type { Feature, PlateGeometry } from '../model';
import { toCoordinates, toPoint } from '../outline';
import { snapPoint, snapSize } from './grid';
import { getPolygonCorners, setPolygonCorners } from './selection';

/** Undefined for a feature that is positioned from the outline's bounds. */
export function getFeaturePosition(feature: Feature): Point | undefined {
  if (feature.type === 'polygonCutout') return computeMeanPoint(feature.pointsMm.map(toPoint));
  return 'xMm' in feature ? { xMm: feature.xMm, yMm: feature.yMm } : undefined;
}

function mapFeaturePoints(feature: Feature, mapPoint: (point: Point) => Point): Feature {
  if (feature.type === 'polygonCutout') {
    return { ...feature, pointsMm: feature.pointsMm.map((point) => toCoordinates(mapPoint(toPoint(point)))) };
  }
  return 'xMm' in feature ? { ...feature, ...mapPoint(feature) } : feature;
}

/** Translates by about `offset`, so that the result lies on the grid. A polygon keeps its exact shape. */
export function translateFeature(feature: Feature, offset: Vector, stepMm: number): Feature {
  return mapFeaturePoints(feature, (point) =>
    feature.type === 'polygonCutout'
      ? addVector(point, snapPoint(offset, stepMm))
      : snapPoint(addVector(point, offset), stepMm),
  );
}

/** Scales a feature's position about the origin, and keeps its size. */
export function scaleFeaturePosition(feature: Feature, xFactor: number, yFactor: number, stepMm: number): Feature {
  const position = getFeaturePosition(feature);
  if (!position) return feature;
  return translateFeature(
    feature,
    getVector(position, { xMm: position.xMm * xFactor, yMm: position.yMm * yFactor }),
    stepMm,
  );
}

/** Scales a drawn feature about the origin. */
export function scaleFeature(feature: Feature, factor: number, stepMm: number): Feature {
  const scaleSize = (sizeMm: number): number => snapSize(sizeMm * factor, stepMm);
  const moved = mapFeaturePoints(feature, ({ xMm, yMm }) =>
    snapPoint({ xMm: xMm * factor, yMm: yMm * factor }, stepMm),
  );
  if (moved.type === 'hole') return { ...moved, diameterMm: scaleSize(moved.diameterMm) };
  if (moved.type === 'cutout')
    return { ...moved, widthMm: scaleSize(moved.widthMm), heightMm: scaleSize(moved.heightMm) };
  return moved;
}

export function getLowerLeft(points: Point[]): Point {
  const { minXMm, minYMm } = measurePointBounds(points);
  return { xMm: minXMm, yMm: minYMm };
}

/** Translates `points` so that the lower left of their bounds is `lowerLeft`. */
export function alignLowerLeft(points: Point[], lowerLeft: Point): Point[] {
  const offset = getVector(getLowerLeft(points), lowerLeft);
  return points.map((point) => addVector(point, offset));
}

/** Moves the origin to the lower left of a polygon outline, so that positions are distances from its sides. */
export function normalizeOrigin(geometry: PlateGeometry): PlateGeometry {
  const corners = getPolygonCorners(geometry, 'outline');
  if (corners.length === 0) return geometry;
  const lowerLeft = getLowerLeft(corners);
  const translatePoint = (point: Point): Point => getVector(lowerLeft, point);
  const features = geometry.features.map((feature) => mapFeaturePoints(feature, translatePoint));
  return setPolygonCorners({ ...geometry, features }, 'outline', corners.map(translatePoint));
}
