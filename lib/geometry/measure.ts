import {
  type ArcEdge,
  type Contour,
  type Edge,
  getPolarPoint,
  listEdges,
  measureDistanceMm,
  type Point,
  type Region,
} from './contour';

export type Bounds = { minXMm: number; minYMm: number; maxXMm: number; maxYMm: number };
/** Second moments are about the horizontal (x) and vertical (y) axes through the centroid. */
export type AreaProperties = { areaMm2: number; centroid: Point; ixMm4: number; iyMm4: number };

/** Signed integrals of 1, x, y, x² and y² over an area. */
type Moments = { area: number; x: number; y: number; xx: number; yy: number };

const NO_MOMENTS: Moments = { area: 0, x: 0, y: 0, xx: 0, yy: 0 };
const FULL_TURN_RAD = 2 * Math.PI;
const AXIS_DIRECTIONS_RAD = [0, 0.5 * Math.PI, Math.PI, 1.5 * Math.PI];

function addMoments(sum: Moments, term: Moments, sign = 1): Moments {
  return {
    area: sum.area + sign * term.area,
    x: sum.x + sign * term.x,
    y: sum.y + sign * term.y,
    xx: sum.xx + sign * term.xx,
    yy: sum.yy + sign * term.yy,
  };
}

/** The triangle between the origin and the chord of an edge. */
function integrateTriangle({ start, end }: Edge): Moments {
  const area = (start.xMm * end.yMm - end.xMm * start.yMm) / 2;
  return {
    area,
    x: (area * (start.xMm + end.xMm)) / 3,
    y: (area * (start.yMm + end.yMm)) / 3,
    xx: (area * (start.xMm ** 2 + start.xMm * end.xMm + end.xMm ** 2)) / 6,
    yy: (area * (start.yMm ** 2 + start.yMm * end.yMm + end.yMm ** 2)) / 6,
  };
}

/** The circular segment between an arc and its chord; u runs along its axis of symmetry, v across. */
function integrateSegment({ center, radiusMm, startRad, sweepRad }: ArcEdge): Moments {
  const halfRad = sweepRad / 2;
  const [sin, cos] = [Math.sin(halfRad), Math.cos(halfRad)];
  const area = radiusMm ** 2 * (halfRad - sin * cos);
  const u = (2 / 3) * (radiusMm * sin) ** 3;
  const uu = (radiusMm ** 2 * area) / 4 + (radiusMm ** 4 * sin ** 3 * cos) / 2;
  const vv = (radiusMm ** 2 * area) / 4 - (radiusMm ** 4 * sin ** 3 * cos) / 6;
  const [axisX, axisY] = [Math.cos(startRad + halfRad), Math.sin(startRad + halfRad)];
  return {
    area,
    x: center.xMm * area + axisX * u,
    y: center.yMm * area + axisY * u,
    xx: center.xMm ** 2 * area + 2 * center.xMm * axisX * u + axisX ** 2 * uu + axisY ** 2 * vv,
    yy: center.yMm ** 2 * area + 2 * center.yMm * axisY * u + axisY ** 2 * uu + axisX ** 2 * vv,
  };
}

function integrateContour(contour: Contour): Moments {
  let sum = NO_MOMENTS;
  for (const edge of listEdges(contour)) {
    sum = addMoments(sum, integrateTriangle(edge));
    if (edge.kind === 'arc') sum = addMoments(sum, integrateSegment(edge));
  }
  // A clockwise contour integrates to negative values.
  return addMoments(NO_MOMENTS, sum, Math.sign(sum.area));
}

export function measureAreaMm2(contour: Contour): number {
  return integrateContour(contour).area;
}

export function measureRegion({ outline, holes }: Region): AreaProperties {
  const net = holes.reduce((sum, hole) => addMoments(sum, integrateContour(hole), -1), integrateContour(outline));
  return {
    areaMm2: net.area,
    centroid: { xMm: net.x / net.area, yMm: net.y / net.area },
    ixMm4: net.yy - net.y ** 2 / net.area,
    iyMm4: net.xx - net.x ** 2 / net.area,
  };
}

export function measureEdgeMm(edge: Edge): number {
  return edge.kind === 'arc' ? edge.radiusMm * Math.abs(edge.sweepRad) : measureDistanceMm(edge.start, edge.end);
}

export function measurePerimeterMm(contour: Contour): number {
  return listEdges(contour).reduce((sumMm, edge) => sumMm + measureEdgeMm(edge), 0);
}

function listExtremePoints(edge: Edge): Point[] {
  if (edge.kind === 'line') return [edge.start];
  const crossedRad = AXIS_DIRECTIONS_RAD.filter((axisRad) => {
    const travelRad = (Math.sign(edge.sweepRad) * (axisRad - edge.startRad) + 2 * FULL_TURN_RAD) % FULL_TURN_RAD;
    return travelRad <= Math.abs(edge.sweepRad);
  });
  return [edge.start, ...crossedRad.map((axisRad) => getPolarPoint(edge.center, edge.radiusMm, axisRad))];
}

export function measurePointBounds(points: Point[]): Bounds {
  const xsMm = points.map((point) => point.xMm);
  const ysMm = points.map((point) => point.yMm);
  return { minXMm: Math.min(...xsMm), minYMm: Math.min(...ysMm), maxXMm: Math.max(...xsMm), maxYMm: Math.max(...ysMm) };
}

export function measureBounds(contour: Contour): Bounds {
  return measurePointBounds(listEdges(contour).flatMap(listExtremePoints));
}

export function measureEdgeBounds(edge: Edge): Bounds {
  return measurePointBounds([...listExtremePoints(edge), edge.end]);
}

export function getBoundsSize({ minXMm, minYMm, maxXMm, maxYMm }: Bounds): { widthMm: number; heightMm: number } {
  return { widthMm: maxXMm - minXMm, heightMm: maxYMm - minYMm };
}

export function getBoundsCenter({ minXMm, minYMm, maxXMm, maxYMm }: Bounds): Point {
  return { xMm: (minXMm + maxXMm) / 2, yMm: (minYMm + maxYMm) / 2 };
}

export function isClockwise(corners: Point[]): boolean {
  const edges = listEdges(corners.map((corner) => ({ ...corner, bulge: 0 })));
  return edges.reduce((areaMm2, edge) => areaMm2 + integrateTriangle(edge).area, 0) < 0;
}
