import {
  getBoundsCenter,
  getBoundsSize,
  isAxisAligned,
  measurePointBounds,
  ORIGIN,
  type Point,
  createPolygon,
  measureVectorMm,
} from '../../geometry';
import { snapPoint, snapSize } from '../editing/grid';
import { listEdgeVectors } from '../editing/polygonEdits';
import { alignLowerLeft } from '../editing/transforms';
import { type Feature, type Outline, PLATE_LIMITS } from '../model';
import { toCoordinates } from '../outline';
import { type EllipseFit, fitEllipse } from './fit';
import { fitPolygon, type PolygonFit } from './fitPolygon';
import { closeStroke, measureDiagonalMm, smoothStroke, type Stroke } from './stroke';

export type SketchShape = { kind: 'circle'; center: Point; diameterMm: number } | { kind: 'polygon'; corners: Point[] };
export type Recognition = SketchShape | { kind: 'open' } | { kind: 'unrecognized' };

const MIN_STROKE_DIAGONAL_PX = 12;
const MAX_CIRCLE_ASPECT_RATIO = 1.6;
/** The largest RMS deviation of a circle, as a fraction of its diameter. */
const MAX_CIRCLE_ERROR = 0.045;
/** A fingertip cannot draw corners on a smaller loop. */
const MIN_POLYGON_DIAMETER_PX = 36;

function isRound(ellipse: EllipseFit, polygon: PolygonFit, pxPerMm: number): boolean {
  if (!(ellipse.aspectRatio < MAX_CIRCLE_ASPECT_RATIO)) return false;
  if (ellipse.meanDiameterMm * pxPerMm < MIN_POLYGON_DIAMETER_PX) return true;
  if (ellipse.errorMm > MAX_CIRCLE_ERROR * ellipse.meanDiameterMm) return false;
  // A polygon's error on a circle falls with the square of its side count, so it is normalised to four sides.
  return ellipse.errorMm < polygon.errorMm * Math.max(1, polygon.sideCount / 4) ** 2;
}

/** Positions are snapped to the grid; a circle's diameter is not. */
export function recognizeStroke(stroke: Stroke, gridMm: number, pxPerMm: number): Recognition {
  if (stroke.length < 2 || measureDiagonalMm(stroke) * pxPerMm < MIN_STROKE_DIAGONAL_PX)
    return { kind: 'unrecognized' };
  const ring = closeStroke(smoothStroke(stroke, pxPerMm), pxPerMm);
  if (!ring) return { kind: 'open' };
  const ellipse = fitEllipse(ring);
  const polygon = fitPolygon(ring, gridMm, pxPerMm);
  if (isRound(ellipse, polygon, pxPerMm))
    return { kind: 'circle', center: snapPoint(ellipse.center, gridMm), diameterMm: ellipse.meanDiameterMm };
  const { corners } = polygon;
  const isPolygon = corners.length >= 3 && corners.length <= PLATE_LIMITS.maxCornerCount;
  return isPolygon ? { kind: 'polygon', corners } : { kind: 'unrecognized' };
}

/** A polygon runs anticlockwise from the corner nearest to the origin. */
export function createSketchOutline(shape: SketchShape, gridMm: number): Outline {
  if (shape.kind === 'circle') return { shape: 'disc', diameterMm: snapSize(shape.diameterMm, 2 * gridMm) };
  const corners = createPolygon(alignLowerLeft(shape.corners, ORIGIN));
  const distancesMm = corners.map(measureVectorMm);
  const firstIndex = distancesMm.indexOf(Math.min(...distancesMm));
  return {
    shape: 'polygon',
    pointsMm: [...corners.slice(firstIndex), ...corners.slice(0, firstIndex)].map(toCoordinates),
  };
}

export function createSketchFeature(shape: SketchShape, sizeStepMm: number): Feature {
  if (shape.kind === 'circle')
    return { type: 'hole', ...shape.center, diameterMm: snapSize(shape.diameterMm, sizeStepMm) };
  const isRectangle = shape.corners.length === 4 && listEdgeVectors(shape.corners).every(isAxisAligned);
  if (!isRectangle) return { type: 'polygonCutout', pointsMm: shape.corners.map(toCoordinates) };
  const bounds = measurePointBounds(shape.corners);
  return { type: 'cutout', ...getBoundsCenter(bounds), ...getBoundsSize(bounds), cornerRadiusMm: 0 };
}
