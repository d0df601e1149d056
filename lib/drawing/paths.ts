import { type Edge, listEdges, type Region } from '../geometry';
import type { CanvasPoint, Emphasis, PathShape, PathStyle } from './model';
import type { Viewport } from './viewport';

/** Every number of a drawing passes through here: NaN crashes react-native-svg in native code. */
export function roundCoordinate(value: number): number {
  if (!Number.isFinite(value)) throw new RangeError(`Drawing coordinate must be finite, got ${value}`);
  return Math.round(value * 100) / 100;
}

function formatPoint({ xPx, yPx }: CanvasPoint): string {
  return `${roundCoordinate(xPx)} ${roundCoordinate(yPx)}`;
}

function formatEdges(edges: Edge[], { pxPerMm, toCanvas }: Viewport): string {
  const commands = edges.map((edge, index) => {
    const move = index === 0 ? `M${formatPoint(toCanvas(edge.start))}` : '';
    const end = formatPoint(toCanvas(edge.end));
    if (edge.kind === 'line') return `${move}L${end}`;
    // Rounded down: SVG enlarges a radius that is too small, but one that is too large distorts a half circle.
    const radiusPx = roundCoordinate(Math.max(0.01, edge.radiusMm * pxPerMm - 0.015));
    const largeArcFlag = Math.abs(edge.sweepRad) > Math.PI ? 1 : 0;
    const sweepFlag = edge.sweepRad < 0 ? 1 : 0;
    return `${move}A${radiusPx} ${radiusPx} 0 ${largeArcFlag} ${sweepFlag} ${end}`;
  });
  return commands.join('');
}

export function drawRegion(
  region: Region,
  viewport: Viewport,
  style: PathStyle = 'steel',
  emphasis?: Emphasis,
): PathShape {
  const contours = [region.outline, ...region.holes].filter((contour) => contour.length > 0);
  const data = contours.map((contour) => `${formatEdges(listEdges(contour), viewport)}Z`).join('');
  return { kind: 'path', data, style, emphasis };
}

export function drawPolyline(points: CanvasPoint[], style: PathStyle, emphasis?: Emphasis): PathShape {
  const data = points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
  return { kind: 'path', data, style, emphasis };
}

export function drawPolygon(points: CanvasPoint[], style: PathStyle, emphasis?: Emphasis): PathShape {
  const polyline = drawPolyline(points, style, emphasis);
  return points.length > 0 ? { ...polyline, data: `${polyline.data}Z` } : polyline;
}
