import {
  type Bounds,
  type Contour,
  createCircle,
  createObround,
  createPolygon,
  createRectangle,
  getBoundsCenter,
  getPolarPoint,
  measureBounds,
  type Point,
  rotateContour,
  toRadians,
} from '../geometry';
import type { Feature, Notch } from './model';
import { toPoint } from './outline';

/** One closed contour of a feature. Only a round hole has `diameterMm`. */
export type Cut = { featureIndex: number; contour: Contour; bounds: Bounds; center: Point; diameterMm?: number };

type HoleFeature = Extract<Feature, { diameterMm: number }>;

export function countFeatureCuts(feature: Feature): number {
  switch (feature.type) {
    case 'cornerHoles':
      return 4;
    case 'holeGrid':
      return feature.columnCount * feature.rowCount;
    case 'boltCircle':
      return feature.holeCount;
    default:
      return 1;
  }
}

function listHoleCenters(feature: HoleFeature, plateBounds: Bounds): Point[] {
  const length = countFeatureCuts(feature);
  switch (feature.type) {
    case 'hole':
      return [{ xMm: feature.xMm, yMm: feature.yMm }];
    case 'cornerHoles': {
      const xsMm = [plateBounds.minXMm + feature.insetXMm, plateBounds.maxXMm - feature.insetXMm];
      const ysMm = [plateBounds.minYMm + feature.insetYMm, plateBounds.maxYMm - feature.insetYMm];
      return ysMm.flatMap((yMm) => xsMm.map((xMm) => ({ xMm, yMm })));
    }
    case 'holeGrid':
      return Array.from({ length }, (_, index) => ({
        xMm: feature.xMm + (index % feature.columnCount) * feature.pitchXMm,
        yMm: feature.yMm + Math.floor(index / feature.columnCount) * feature.pitchYMm,
      }));
    case 'boltCircle':
      return Array.from({ length }, (_, index) =>
        getPolarPoint(feature, feature.circleDiameterMm / 2, toRadians(feature.startAngleDeg + (360 * index) / length)),
      );
  }
}

function createHoleCut(center: Point, diameterMm: number, featureIndex: number): Cut {
  const { xMm, yMm } = center;
  const radiusMm = diameterMm / 2;
  const bounds = { minXMm: xMm - radiusMm, minYMm: yMm - radiusMm, maxXMm: xMm + radiusMm, maxYMm: yMm + radiusMm };
  return { featureIndex, contour: createCircle(diameterMm, center), bounds, center, diameterMm };
}

export function createContourCut(contour: Contour, featureIndex: number): Cut {
  const bounds = measureBounds(contour);
  return { featureIndex, contour, bounds, center: getBoundsCenter(bounds) };
}

export function listFeatureCuts(feature: Exclude<Feature, Notch>, featureIndex: number, plateBounds: Bounds): Cut[] {
  switch (feature.type) {
    case 'slot': {
      const contour = createObround(feature.overallLengthMm, feature.widthMm, feature);
      return [createContourCut(rotateContour(contour, feature, toRadians(feature.angleDeg)), featureIndex)];
    }
    case 'cutout': {
      const contour = createRectangle(feature.widthMm, feature.heightMm, feature.cornerRadiusMm, feature);
      return [createContourCut(contour, featureIndex)];
    }
    case 'polygonCutout':
      return [createContourCut(createPolygon(feature.pointsMm.map(toPoint)), featureIndex)];
    default:
      return listHoleCenters(feature, plateBounds).map((center) =>
        createHoleCut(center, feature.diameterMm, featureIndex),
      );
  }
}
