import { readHeader, readHeaderCell } from '../../../lib/lists/tables/header';
import { repairHeaderText } from './repairText';
import { getRowY, joinWords, type Row, splitIntoPhrases, type Word } from './rows';
import { doSpansOverlap, mergeSpans } from './spans';
import { getMedian } from './statistics';

/** Between the lines of a wrapped title, in box heights. */
const MAX_TITLE_LINE_PITCH = 1.2;

/** The rows from `startIndex` up to, but not including, `endIndex`. `phrases` are in reading order. */
export type Header = { startIndex: number; endIndex: number; phrases: Word[][] };

/** Leaves out numbers, such as a balloon beside the header. Returns none for a row that is mostly numbers. */
function listTitlePhrases(row: Row): Word[][] {
  const words = row.map((word) => ({ ...word, text: repairHeaderText(word.text) }));
  const phrases = splitIntoPhrases(words);
  const titlePhrases = phrases.filter((phrase) => !/\d/.test(joinWords(phrase)));
  return titlePhrases.flat().length > words.length / 2 ? titlePhrases : [];
}

export function findHeaders(rows: Row[]): Header[] {
  const phrasesByRow = rows.map(listTitlePhrases);
  const headers: Header[] = [];
  phrasesByRow.forEach((phrases, index) => {
    const words = phrases.flat();
    if (index < (headers.at(-1)?.endIndex ?? 0) || !readHeader(words.map(({ text }) => text))) return;
    const maxDistance = MAX_TITLE_LINE_PITCH * getMedian(words.map(({ height }) => height));
    const isTitleLine = (lineIndex: number): boolean => {
      const lineWords = phrasesByRow[lineIndex]?.flat() ?? [];
      return lineWords.length > 0 && Math.abs(getRowY(lineWords) - getRowY(words)) < maxDistance;
    };
    let [startIndex, endIndex] = [index, index + 1];
    while (isTitleLine(startIndex - 1)) startIndex--;
    while (isTitleLine(endIndex)) endIndex++;
    headers.push({ startIndex, endIndex, phrases: phrasesByRow.slice(startIndex, endIndex).flat() });
  });
  return headers;
}

function hasOwnValue(row: Row, title: Word[], otherTitle: Word[]): boolean {
  const values = row.filter((word) => doSpansOverlap(word, mergeSpans(title)));
  return values.length > 0 && !values.some((word) => doSpansOverlap(word, mergeSpans(otherTitle)));
}

/** In a tight table two titles are only a space apart. They are separate if each has values of its own below it. */
function splitPhrase(phrase: Word[], valueRows: Row[]): Word[][] {
  // From the right, so that "Total length" keeps both words where its values are aligned left.
  for (let index = phrase.length - 1; index > 0; index--) {
    const [head, tail] = [phrase.slice(0, index), phrase.slice(index)];
    const areBothTitles = [head, tail].every((part) => readHeaderCell(joinWords(part)).role !== null);
    const splitRows = valueRows.filter((row) => hasOwnValue(row, head, tail) && hasOwnValue(row, tail, head));
    if (areBothTitles && splitRows.length > valueRows.length / 2) return [...splitPhrase(head, valueRows), tail];
  }
  return [phrase];
}

/** Returns the words of each column's title, from left to right. */
export function listTitles({ phrases }: Header, valueRows: Row[]): Word[][] {
  const parts = phrases.flatMap((phrase) => splitPhrase(phrase, valueRows));
  const doOverlap = (first: Word[], second: Word[]): boolean => doSpansOverlap(mergeSpans(first), mergeSpans(second));
  const isCaption = (part: Word[]): boolean => {
    const coveredParts = parts.filter((other) => doOverlap(part, other));
    return coveredParts.some((first) => coveredParts.some((second) => !doOverlap(first, second)));
  };
  const titles: Word[][] = [];
  // A caption spans several columns, and would merge them.
  for (const part of parts.filter((candidate) => !isCaption(candidate))) {
    const titleAbove = titles.find((title) => doOverlap(title, part));
    if (titleAbove) titleAbove.push(...part);
    else titles.push([...part]);
  }
  return titles.sort((first, second) => mergeSpans(first).left - mergeSpans(second).left);
}
