import fc from 'fast-check';

type Position = [x: number, y: number];
type StrokeOptions = {
  seed: number;
  /** The fraction of the path that is drawn: below 1 leaves a gap, above 1 overshoots the start. */
  coverage?: number;
  /** The fraction of the path at which the stroke starts. */
  startFraction?: number;
  stepPx?: number;
  jitterPx?: number;
  driftPx?: number;
};

export function createEllipsePath([x, y]: Position, radiusX: number, radiusY = radiusX): Position[] {
  return Array.from({ length: 48 }, (_, index) => {
    const angleRad = (index * Math.PI) / 24;
    return [x + radiusX * Math.cos(angleRad), y + radiusY * Math.sin(angleRad)];
  });
}

function getPositionAt(path: Position[], lengths: number[], distance: number): Position {
  let index = 0;
  for (; distance > lengths[index]; index = (index + 1) % path.length) distance -= lengths[index];
  const [[x, y], [nextX, nextY]] = [path[index], path[(index + 1) % path.length]];
  return [x + ((nextX - x) * distance) / lengths[index], y + ((nextY - y) * distance) / lengths[index]];
}

/** Simulates a finger along a closed path: random jitter on each sample, and a slow sinusoidal drift. */
export function simulateStroke(path: Position[], options: StrokeOptions): Position[] {
  const { seed, coverage = 0.98, startFraction = 0, stepPx = 6, jitterPx = 2, driftPx = 2 } = options;
  const lengths = path.map(([x, y], index) => {
    const [nextX, nextY] = path[(index + 1) % path.length];
    return Math.hypot(nextX - x, nextY - y);
  });
  const perimeter = lengths.reduce((sum, length) => sum + length);
  const sampleCount = Math.ceil((perimeter * coverage) / stepPx) + 1;
  const [phaseX, phaseY, ...noise] = fc
    .sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed, numRuns: 2 * sampleCount + 2 })
    .map((value) => value / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    const distance = startFraction * perimeter + index * stepPx;
    const [x, y] = getPositionAt(path, lengths, distance);
    return [
      x + jitterPx * noise[2 * index] + driftPx * Math.sin(distance / 23 + Math.PI * phaseX),
      y + jitterPx * noise[2 * index + 1] + driftPx * Math.sin(distance / 31 + Math.PI * phaseY),
    ];
  });
}
