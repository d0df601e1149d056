import DxfParser from 'dxf-parser';

const CHORDS_PER_MM = 2;

/** Follows the DXF definition of a bulge, independently of lib/geometry. */
function flattenSegment(start, end) {
  if (!start.bulge) return [start];
  const sweep = 4 * Math.atan(start.bulge);
  const chordLength = Math.hypot(end.x - start.x, end.y - start.y);
  const chordAngle = Math.atan2(end.y - start.y, end.x - start.x);
  const chordCount = Math.max(200, Math.ceil(CHORDS_PER_MM * chordLength * Math.abs(sweep)));
  return Array.from({ length: chordCount }, (_, index) => {
    const partialSweep = (sweep * index) / chordCount;
    const length = (chordLength * Math.sin(partialSweep / 2)) / Math.sin(sweep / 2);
    const angle = chordAngle - (sweep - partialSweep) / 2;
    return { x: start.x + length * Math.cos(angle), y: start.y + length * Math.sin(angle) };
  });
}

/** `bounds` is [minX, minY, maxX, maxY]. */
function measureEntity({ type, center, radius, vertices }) {
  if (type === 'CIRCLE') {
    return {
      area: Math.PI * radius ** 2,
      bounds: [center.x - radius, center.y - radius, center.x + radius, center.y + radius],
    };
  }
  const points = vertices.flatMap((vertex, index) => flattenSegment(vertex, vertices[(index + 1) % vertices.length]));
  const doubledArea = points.reduce(
    (sum, { x, y }, index) => sum + points.at(index - 1).x * y - x * points.at(index - 1).y,
    0,
  );
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    area: Math.abs(doubledArea) / 2,
    bounds: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
  };
}

/** Parses a DXF with dxf-parser and measures it. The largest contour is taken as the outline. */
export function readDxf(text: string) {
  const { header, entities } = new DxfParser().parseSync(text) as { header; entities };
  const [outline, ...cuts] = entities.map(measureEntity).sort((first, second) => second.area - first.area);
  return {
    header,
    entities,
    bounds: outline.bounds,
    netArea: cuts.reduce((area, cut) => area - cut.area, outline.area),
    /** Each is [x, y, diameter]. */
    circles: entities
      .filter(({ type }) => type === 'CIRCLE')
      .map(({ center, radius }) => [center.x, center.y, 2 * radius]),
  };
}
