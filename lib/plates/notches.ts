import type { Issue } from '../calc/calculation';
import {
  type Bounds,
  type Contour,
  createRectangle,
  getBoundsSize,
  measureAreaMm2,
  measurePointBounds,
  getBoundsCenter,
  type Point,
  TOLERANCE_MM,
} from '../geometry';
import { isSimpleContour, subtractContour } from '../geometry/boundary';
import { createFeatureIssue } from './issues';
import type { Notch } from './model';

/** A cutter that ends outside the plate shares no edge with the outline. */
const CUTTER_OVERRUN_MM = 1;

export function isHorizontalSide(side: Notch['side']): boolean {
  return side === 'bottom' || side === 'top';
}

function getSideLengthMm(side: Notch['side'], bounds: Bounds): number {
  const { widthMm, heightMm } = getBoundsSize(bounds);
  return isHorizontalSide(side) ? widthMm : heightMm;
}

/** The point at `offsetMm` along a side of `bounds` and `depthMm` inwards from it. */
export function getSidePoint(side: Notch['side'], bounds: Bounds, offsetMm: number, depthMm: number): Point {
  switch (side) {
    case 'bottom':
      return { xMm: bounds.minXMm + offsetMm, yMm: bounds.minYMm + depthMm };
    case 'top':
      return { xMm: bounds.minXMm + offsetMm, yMm: bounds.maxYMm - depthMm };
    case 'left':
      return { xMm: bounds.minXMm + depthMm, yMm: bounds.minYMm + offsetMm };
    case 'right':
      return { xMm: bounds.maxXMm - depthMm, yMm: bounds.minYMm + offsetMm };
  }
}

function createRectangleBetween(corner: Point, oppositeCorner: Point, radiusMm: number): Contour {
  const bounds = measurePointBounds([corner, oppositeCorner]);
  const { widthMm, heightMm } = getBoundsSize(bounds);
  return createRectangle(widthMm, heightMm, radiusMm, getBoundsCenter(bounds));
}

/** The nominal rectangle of a notch, to show and select it. */
export function createNotchContour({ side, offsetMm, widthMm, depthMm }: Notch, bounds: Bounds): Contour {
  return createRectangleBetween(
    getSidePoint(side, bounds, offsetMm, 0),
    getSidePoint(side, bounds, offsetMm + widthMm, depthMm),
    0,
  );
}

/** A notch that reaches an end of its side removes that corner of the plate. */
function createCutter({ side, offsetMm, widthMm, depthMm, insideRadiusMm }: Notch, bounds: Bounds): Contour {
  const overrunMm = insideRadiusMm + CUTTER_OVERRUN_MM;
  const reachesEnd = offsetMm + widthMm >= getSideLengthMm(side, bounds) - TOLERANCE_MM;
  const startMm = offsetMm <= TOLERANCE_MM ? -overrunMm : offsetMm;
  const endMm = offsetMm + widthMm + (reachesEnd ? overrunMm : 0);
  return createRectangleBetween(
    getSidePoint(side, bounds, startMm, -overrunMm),
    getSidePoint(side, bounds, endMm, depthMm),
    insideRadiusMm,
  );
}

/** Returns the notched contour, or the unchanged contour and an issue. `bounds` are those before any notch. */
export function cutNotch(
  contour: Contour,
  notch: Notch,
  featureIndex: number,
  bounds: Bounds,
): { contour: Contour; issue?: Issue } {
  const protrusionMm = notch.offsetMm + notch.widthMm - getSideLengthMm(notch.side, bounds);
  if (protrusionMm > TOLERANCE_MM) {
    return { contour, issue: createFeatureIssue(featureIndex, 'plateIssue.outside', { distance: protrusionMm }) };
  }
  const [piece, ...otherPieces] = subtractContour(contour, createCutter(notch, bounds));
  // Pieces that meet in a single point come back as one contour that touches itself.
  if (!piece || otherPieces.length > 0 || !isSimpleContour(piece)) {
    return { contour, issue: createFeatureIssue(featureIndex, 'plateIssue.notchSplits') };
  }
  if (measureAreaMm2(contour) - measureAreaMm2(piece) <= TOLERANCE_MM) {
    return { contour, issue: createFeatureIssue(featureIndex, 'plateIssue.notchMisses') };
  }
  return { contour: piece };
}
