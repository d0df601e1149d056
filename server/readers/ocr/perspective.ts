import { getCenterX } from './spans';
import { getMedian } from './statistics';
import type { TextBox } from './textBox';

/** What a camera tilt of about 25° leaves after deskewing. */
const MAX_SLOPE = 0.14;
const SLOPE_STEP = 0.005;
/** In box heights. Offsets that differ by more are not aligned at all. */
const ALIGNMENT_TOLERANCE = 0.3;

/** A point on one of a set of parallel lines: `position` runs along the lines and `offset` across them. */
type Sample = { position: number; offset: number };
type Correction = (sample: Sample) => number;

const SLOPES = Array.from(
  { length: 2 * Math.round(MAX_SLOPE / SLOPE_STEP) + 1 },
  (_, index) => index * SLOPE_STEP - MAX_SLOPE,
);

/** Counts the pairs of nearly equal `offsets`, each weighted by how near. */
function scoreAlignment(offsets: Float64Array, tolerance: number): number {
  let score = 0;
  offsets.sort().forEach((offset, index) => {
    for (let next = index + 1; (offsets[next] ?? Infinity) - offset < tolerance; next++) {
      score += 1 - ((offsets[next] ?? 0) - offset) / tolerance;
    }
  });
  return score;
}

/** In perspective, the slope of parallel lines changes linearly from the first to the last. Searches both slopes. */
function findCorrection(samples: Sample[], tolerance: number): Correction {
  const centerPosition = getMedian(samples.map(({ position }) => position));
  const firstOffset = Math.min(...samples.map(({ offset }) => offset));
  const offsetRange = Math.max(...samples.map(({ offset }) => offset - firstOffset), 1);
  let best = { score: -Infinity, correct: ({ offset }: Sample) => offset };
  for (const firstSlope of SLOPES) {
    for (const lastSlope of SLOPES) {
      const correct: Correction = ({ position, offset }) => {
        const slope = firstSlope + ((lastSlope - firstSlope) * (offset - firstOffset)) / offsetRange;
        return offset - slope * (position - centerPosition);
      };
      // The penalty leaves a page with nothing to align as it is.
      const penalty = (Math.abs(firstSlope) + Math.abs(lastSlope)) / MAX_SLOPE;
      const score = scoreAlignment(new Float64Array(samples.map(correct)), tolerance) - penalty;
      if (score > best.score) best = { score, correct };
    }
  }
  return best.correct;
}

/** Moves `boxes` so that rows are horizontal and columns vertical. */
export function correctPerspective(boxes: TextBox[]): TextBox[] {
  const tolerance = ALIGNMENT_TOLERANCE * getMedian(boxes.map(({ height }) => height));
  const rowSamples = boxes.map((box) => ({ position: getCenterX(box), offset: box.y }));
  const columnSamples = boxes.flatMap(({ left, right, y }) => [left, right].map((offset) => ({ position: y, offset })));
  const correctY = findCorrection(rowSamples, tolerance);
  const correctColumn = findCorrection(columnSamples, tolerance);
  return boxes.map((box) => {
    const correctX = (x: number): number => correctColumn({ position: box.y, offset: x });
    return {
      left: correctX(box.left),
      right: correctX(box.right),
      y: correctY({ position: getCenterX(box), offset: box.y }),
      height: box.height,
      characters: box.characters.map((character) => ({ ...character, x: correctX(character.x) })),
    };
  });
}
