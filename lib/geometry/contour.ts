import { toRadians } from './angles';

/** Lengths that differ by less than this are equal. */
export const TOLERANCE_MM = 1e-6;

/** The y axis points up. */
export type Point = { xMm: number; yMm: number };
/** `bulge` is tan(sweep / 4) of the edge that starts here: 0 is a line, positive is anticlockwise. */
export type Vertex = Point & { bulge: number };
/** Closed; the first vertex is not repeated. */
export type Contour = Vertex[];
export type Region = { outline: Contour; holes: Contour[] };

export type LineEdge = { kind: 'line'; start: Point; end: Point };
export type ArcEdge = {
  kind: 'arc';
  start: Point;
  end: Point;
  center: Point;
  radiusMm: number;
  startRad: number;
  sweepRad: number;
};
export type Edge = LineEdge | ArcEdge;

export function measureDistanceMm(from: Point, to: Point): number {
  return Math.hypot(to.xMm - from.xMm, to.yMm - from.yMm);
}

export function getPolarPoint(center: Point, radiusMm: number, angleRad: number): Point {
  return { xMm: center.xMm + radiusMm * Math.cos(angleRad), yMm: center.yMm + radiusMm * Math.sin(angleRad) };
}

export function getDirectionRad(from: Point, to: Point): number {
  return Math.atan2(to.yMm - from.yMm, to.xMm - from.xMm);
}

/** Indexes a non-empty array as a ring, so -1 is the last item and `items.length` the first. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[(index + items.length) % items.length] as Item;
}

export function createEdge(start: Vertex, end: Point): Edge {
  const { bulge } = start;
  if (bulge === 0) return { kind: 'line', start, end };
  const centerOffset = (1 - bulge * bulge) / (4 * bulge);
  const center = {
    xMm: (start.xMm + end.xMm) / 2 - centerOffset * (end.yMm - start.yMm),
    yMm: (start.yMm + end.yMm) / 2 + centerOffset * (end.xMm - start.xMm),
  };
  const radiusMm = measureDistanceMm(center, start);
  const startRad = getDirectionRad(center, start);
  return { kind: 'arc', start, end, center, radiusMm, startRad, sweepRad: 4 * Math.atan(bulge) };
}

export function listEdges(contour: Contour): Edge[] {
  return contour.map((vertex, index) => createEdge(vertex, getCyclicItem(contour, index + 1)));
}

/** The point at `fraction` of an edge's length. */
export function getEdgePoint(edge: Edge, fraction: number): Point {
  if (edge.kind === 'arc') return getPolarPoint(edge.center, edge.radiusMm, edge.startRad + fraction * edge.sweepRad);
  const { start, end } = edge;
  return { xMm: start.xMm + fraction * (end.xMm - start.xMm), yMm: start.yMm + fraction * (end.yMm - start.yMm) };
}

/** Replaces each arc with chords that span at most `maxStepDeg`. */
export function flattenContour(contour: Contour, maxStepDeg: number): Point[] {
  return listEdges(contour).flatMap((edge) => {
    if (edge.kind === 'line') return [edge.start];
    const stepCount = Math.ceil(Math.abs(edge.sweepRad) / toRadians(maxStepDeg));
    return Array.from({ length: stepCount }, (_, step) => getEdgePoint(edge, step / stepCount));
  });
}
