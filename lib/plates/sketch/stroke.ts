import {
  addVector,
  computeMeanPoint,
  getBoundsSize,
  getCyclicItem,
  getVector,
  measureDistanceMm,
  measurePointBounds,
  type Point,
} from '../../geometry';

/** The positions of a finger, in plate coordinates. Tolerances are in canvas pixels, since jitter does not zoom. */
export type Stroke = Point[];

const SAMPLE_SPACING_PX = 2;
const SMOOTHING_RADIUS_SAMPLES = 2;
const JOIN_DISTANCE_PX = 36;
/** The largest gap between the ends of a closed stroke: a fraction of its diagonal, within a range. */
const CLOSING_GAP = { fraction: 0.3, minPx: 12, maxPx: 56 };
/** The fraction of a stroke, at either end, that may overshoot its other end. */
const OVERSHOOT_FRACTION = 0.3;

export function measureDiagonalMm(points: Point[]): number {
  const { widthMm, heightMm } = getBoundsSize(measurePointBounds(points));
  return Math.hypot(widthMm, heightMm);
}

/** Resamples at equal distances, so that drawing speed has no weight, and applies a moving average. */
export function smoothStroke(stroke: Stroke, pxPerMm: number): Stroke {
  const spacingMm = SAMPLE_SPACING_PX / pxPerMm;
  const samples = stroke.slice(0, 1);
  for (const point of stroke) {
    const last = getCyclicItem(samples, -1);
    const distanceMm = measureDistanceMm(last, point);
    for (let travelMm = spacingMm; travelMm <= distanceMm; travelMm += spacingMm) {
      samples.push(addVector(last, getVector(last, point), travelMm / distanceMm));
    }
  }
  return samples.map((_, index) =>
    computeMeanPoint(
      samples.slice(Math.max(0, index - SMOOTHING_RADIUS_SAMPLES), index + SMOOTHING_RADIUS_SAMPLES + 1),
    ),
  );
}

/** Cuts the tail of `stroke` where it passes nearest to the start. */
function trimOvershoot(stroke: Stroke): { loop: Stroke; gapMm: number } {
  const tailIndex = Math.floor((1 - OVERSHOOT_FRACTION) * stroke.length);
  const gapsMm = stroke.slice(tailIndex).map((point) => measureDistanceMm(point, getCyclicItem(stroke, 0)));
  const gapMm = Math.min(...gapsMm);
  return { loop: stroke.slice(0, tailIndex + gapsMm.indexOf(gapMm) + 1), gapMm };
}

/** The stroke as a ring without overshoot, or null if it does not end near its start. */
export function closeStroke(stroke: Stroke, pxPerMm: number): Stroke | null {
  const [forward, backward] = [trimOvershoot(stroke), trimOvershoot([...stroke].reverse())];
  const { loop, gapMm } = forward.gapMm <= backward.gapMm ? forward : backward;
  const { fraction, minPx, maxPx } = CLOSING_GAP;
  const maxGapPx = Math.min(maxPx, Math.max(minPx, fraction * measureDiagonalMm(stroke) * pxPerMm));
  return gapMm * pxPerMm <= maxGapPx ? loop : null;
}

/** Continues `openStroke` with `stroke` if an end of each meets. Otherwise `stroke` replaces it. */
export function joinStrokes(openStroke: Stroke, stroke: Stroke, pxPerMm: number): Stroke {
  if (openStroke.length === 0) return stroke;
  const [nearest] = [openStroke, [...openStroke].reverse()]
    .flatMap((head) => [stroke, [...stroke].reverse()].map((tail) => ({ head, tail })))
    .map(({ head, tail }) => ({
      head,
      tail,
      gapMm: measureDistanceMm(getCyclicItem(head, -1), getCyclicItem(tail, 0)),
    }))
    .filter(({ gapMm }) => gapMm * pxPerMm <= JOIN_DISTANCE_PX)
    .sort((first, second) => first.gapMm - second.gapMm);
  return nearest ? [...nearest.head, ...nearest.tail] : stroke;
}
