import {
  type Contour,
  getCyclicItem,
  getDirectionRad,
  getPolarPoint,
  measureDistanceMm,
  type Point,
  TOLERANCE_MM,
  type Vertex,
} from './contour';
import { isClockwise } from './measure';

export const ORIGIN: Point = { xMm: 0, yMm: 0 };

export type Corner = Point & { radiusMm: number };

function roundCorner(previous: Point, corner: Corner, next: Point): Vertex[] {
  if (corner.radiusMm === 0) return [{ xMm: corner.xMm, yMm: corner.yMm, bulge: 0 }];
  const incomingRad = getDirectionRad(previous, corner);
  const outgoingRad = getDirectionRad(corner, next);
  const turnRad = Math.atan2(Math.sin(outgoingRad - incomingRad), Math.cos(outgoingRad - incomingRad));
  const tangentMm = corner.radiusMm * Math.tan(Math.abs(turnRad) / 2);
  return [
    { ...getPolarPoint(corner, -tangentMm, incomingRad), bulge: Math.tan(turnRad / 4) },
    { ...getPolarPoint(corner, tangentMm, outgoingRad), bulge: 0 },
  ];
}

/** Drops each point of a ring that coincides with its successor. At least one point remains. */
export function removeRepeatedPoints<Item extends Point>(points: Item[]): Item[] {
  const distinct = points.filter(
    (point, index) => measureDistanceMm(point, getCyclicItem(points, index + 1)) > TOLERANCE_MM,
  );
  return distinct.length > 0 ? distinct : points.slice(0, 1);
}

/** Runs anticlockwise, whichever way `corners` run. */
export function createPolygon(corners: Point[]): Contour {
  const contour = removeRepeatedPoints(corners).map(({ xMm, yMm }) => ({ xMm, yMm, bulge: 0 }));
  return isClockwise(contour) ? contour.reverse() : contour;
}

export function rotateContour(contour: Contour, center: Point, angleRad: number): Contour {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  return contour.map(({ xMm, yMm, bulge }) => ({
    xMm: center.xMm + (xMm - center.xMm) * cos - (yMm - center.yMm) * sin,
    yMm: center.yMm + (xMm - center.xMm) * sin + (yMm - center.yMm) * cos,
    bulge,
  }));
}

/** Rounds the corners of a polygon with tangent arcs. */
export function roundCorners(corners: Corner[]): Contour {
  const vertices = corners.flatMap((corner, index) =>
    roundCorner(getCyclicItem(corners, index - 1), corner, getCyclicItem(corners, index + 1)),
  );
  // Two arcs that meet would leave a zero-length line between them.
  return removeRepeatedPoints(vertices);
}

export function createRectangle(widthMm: number, heightMm: number, radiusMm = 0, center: Point = ORIGIN): Contour {
  const [leftMm, rightMm] = [center.xMm - widthMm / 2, center.xMm + widthMm / 2];
  const [bottomMm, topMm] = [center.yMm - heightMm / 2, center.yMm + heightMm / 2];
  return roundCorners([
    { xMm: leftMm, yMm: bottomMm, radiusMm },
    { xMm: rightMm, yMm: bottomMm, radiusMm },
    { xMm: rightMm, yMm: topMm, radiusMm },
    { xMm: leftMm, yMm: topMm, radiusMm },
  ]);
}

export function createCircle(diameterMm: number, center: Point = ORIGIN): Contour {
  return [
    { xMm: center.xMm + diameterMm / 2, yMm: center.yMm, bulge: 1 },
    { xMm: center.xMm - diameterMm / 2, yMm: center.yMm, bulge: 1 },
  ];
}

/** Two half circles joined by horizontal lines. `lengthMm` is overall. */
export function createObround(lengthMm: number, widthMm: number, center: Point): Contour {
  const [leftMm, rightMm] = [center.xMm - (lengthMm - widthMm) / 2, center.xMm + (lengthMm - widthMm) / 2];
  const [bottomMm, topMm] = [center.yMm - widthMm / 2, center.yMm + widthMm / 2];
  return removeRepeatedPoints([
    { xMm: leftMm, yMm: bottomMm, bulge: 0 },
    { xMm: rightMm, yMm: bottomMm, bulge: 1 },
    { xMm: rightMm, yMm: topMm, bulge: 0 },
    { xMm: leftMm, yMm: topMm, bulge: 1 },
  ]);
}
