import { getMedian } from './statistics';
import type { Bounds, TextBox } from './textBox';

/** Distances are in box heights. */
const MAX_ROW_STEP = 0.5;
const MAX_BOX_OVERLAP = 0.8;
const HALF_CHARACTER_WIDTH = 0.2;
const MAX_CHARACTER_PITCH = 1;
const MAX_WORD_GAP = 0.9;

/** The model drops most spaces, so an unlikely one counts too. */
const MIN_SPACE_PROBABILITY = 0.06;

/** Digits, and the letters that tell HEA from HEB or IPE from UPN. Any other misread gives an unknown name. */
const CRITICAL_CHARACTER = /[\dABEIMNU]/;

/** `confidence` is the lowest of the word's critical characters. */
export type Word = Bounds & { text: string; confidence: number };
/** From left to right. */
export type Row = Word[];

/** Starts a new group wherever `isBoundary` holds for two neighbours. */
export function splitSequence<Item>(items: Item[], isBoundary: (previous: Item, next: Item) => boolean): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!previous || isBoundary(previous, item)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
}

function splitIntoWords({ characters, y, height }: TextBox): Word[] {
  const groups = splitSequence(
    characters,
    (previous, next) =>
      next.spaceProbability > MIN_SPACE_PROBABILITY || next.x - previous.x > MAX_CHARACTER_PITCH * height,
  );
  return groups.map((group) => {
    const xs = group.map(({ x }) => x);
    // A leading 0 is a diameter sign, which the model does not know.
    const criticalCharacters = group.filter(
      ({ text }, index) => CRITICAL_CHARACTER.test(text) && (index > 0 || text !== '0'),
    );
    return {
      text: group.map(({ text }) => text).join(''),
      confidence: Math.min(1, ...criticalCharacters.map(({ confidence }) => confidence)),
      left: Math.min(...xs) - HALF_CHARACTER_WIDTH * height,
      right: Math.max(...xs) + HALF_CHARACTER_WIDTH * height,
      y,
      height,
    };
  });
}

/** The vertical distance from the end of `row` to `box`, in box heights; Infinity if they overlap horizontally. */
function getRowStep(row: TextBox[], box: TextBox): number {
  const last = row.at(-1);
  if (!last) return Infinity;
  const height = Math.max(last.height, box.height);
  return last.right - box.left > MAX_BOX_OVERLAP * height ? Infinity : Math.abs(box.y - last.y) / height;
}

/** Boxes that overlap have both read the characters in the overlap. They become one box, with those characters once. */
function appendBox(row: TextBox[], box: TextBox): void {
  const last = row.at(-1);
  const textEndX = (last?.characters.at(-1)?.x ?? -Infinity) + HALF_CHARACTER_WIDTH * box.height;
  const newCharacters = box.characters.filter(({ x }) => x > textEndX);
  if (!last || newCharacters.length === box.characters.length) row.push(box);
  else row[row.length - 1] = { ...box, left: last.left, characters: [...last.characters, ...newCharacters] };
}

export function getRowY(row: Row): number {
  return getMedian(row.map(({ y }) => y));
}

/** Chains each box to its left neighbour, so that a row can follow curled paper or a handwritten line. */
export function groupRows(boxes: TextBox[]): Row[] {
  const rows: TextBox[][] = [];
  for (const box of [...boxes].sort((first, second) => first.left - second.left)) {
    const steps = rows.map((row) => getRowStep(row, box));
    const nearestRow = rows[steps.indexOf(Math.min(MAX_ROW_STEP, ...steps))];
    if (nearestRow) appendBox(nearestRow, box);
    else rows.push([box]);
  }
  return rows.map((row) => row.flatMap(splitIntoWords)).sort((first, second) => getRowY(first) - getRowY(second));
}

/** Splits `row` at each gap that is wider than a space. */
export function splitIntoPhrases(row: Row): Word[][] {
  return splitSequence(
    row,
    (previous, next) => next.left - previous.right > MAX_WORD_GAP * Math.max(previous.height, next.height),
  );
}

export function joinWords(words: Word[]): string {
  return words.map(({ text }) => text).join(' ');
}
