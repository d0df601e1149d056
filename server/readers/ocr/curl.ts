import { getCenterX } from './spans';
import { getMedian } from './statistics';
import type { TextBox } from './textBox';

/** Distances are in box heights. */
const MAX_SHIFT = 1.5;
const SHIFT_STEP = 0.05;
const MATCH_TOLERANCE = 0.35;
/** In matches per box height, so that a column moves to another row only on clear evidence. */
const SHIFT_PENALTY = 0.6;
const MIN_STRIP_BOX_COUNT = 4;

/** The boxes that one vertical line crosses: mostly the cells of a column. */
type Strip = { x: number; boxes: TextBox[] };

/** From left to right. */
function splitIntoStrips(boxes: TextBox[]): Strip[] {
  const strips: Strip[] = [];
  let remaining = boxes;
  while (remaining.length > 0) {
    const largest = remaining
      .map(getCenterX)
      .map((x) => ({
        x,
        boxes: remaining.filter(({ left, right }) => Math.min(left, right) <= x && x <= Math.max(left, right)),
      }))
      .reduce((best, strip) => (strip.boxes.length > best.boxes.length ? strip : best));
    strips.push(largest);
    remaining = remaining.filter((box) => !largest.boxes.includes(box));
  }
  return strips.sort((first, second) => first.x - second.x);
}

function hasDigit({ characters }: TextBox): boolean {
  return characters.some(({ text }) => /\d/.test(text));
}

/** The vertical shift near `previousShift` that puts the most of `boxes` level with one of `alignedBoxes`. */
function findShift(boxes: TextBox[], alignedBoxes: TextBox[], previousShift: number, height: number): number {
  // Titles match only titles, and values only values. Otherwise a shift of one row would fit almost as well.
  const offsetsByBox = boxes.map((box) =>
    alignedBoxes.filter((other) => hasDigit(other) === hasDigit(box)).map(({ y }) => y - box.y),
  );
  let best = { shift: previousShift, score: -Infinity };
  for (let change = -MAX_SHIFT; change <= MAX_SHIFT; change += SHIFT_STEP) {
    const shift = previousShift + change * height;
    let score = -SHIFT_PENALTY * Math.abs(change);
    for (const offsets of offsetsByBox) {
      const error = Math.min(...offsets.map((offset) => Math.abs(offset - shift))) / (MATCH_TOLERANCE * height);
      score += Math.max(0, 1 - error ** 2);
    }
    if (score > best.score) best = { shift, score };
  }
  return best.shift;
}

/** On curled or folded paper a column can lie a whole row too high or low. Levels each with those to its left. */
export function correctCurl(boxes: TextBox[]): TextBox[] {
  const height = getMedian(boxes.map((box) => box.height));
  const alignedBoxes: TextBox[] = [];
  let shift = 0;
  for (const strip of splitIntoStrips(boxes)) {
    if (strip.boxes.length >= MIN_STRIP_BOX_COUNT) shift = findShift(strip.boxes, alignedBoxes, shift, height);
    for (const box of strip.boxes) alignedBoxes.push({ ...box, y: box.y + shift });
  }
  return alignedBoxes;
}
