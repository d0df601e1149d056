import { readHeader, readHeaderCell } from '../../../lib/lists/tables/header';
import { repairHeaderText } from './repairText';
import { joinWords, type Row, splitIntoPhrases, type Word } from './rows';
import { getMedian } from './statistics';
import { getCenterX } from './textBox';

const BOUNDARY_STEP_PX = 4;

type Span = { left: number; right: number };

function getSpan(spans: Span[]): Span {
  return { left: Math.min(...spans.map(({ left }) => left)), right: Math.max(...spans.map(({ right }) => right)) };
}

/** Negative where the spans overlap. */
function getGap(first: Span, second: Span): number {
  return Math.max(first.left - second.right, second.left - first.right);
}

function selectWords(row: Row, { left, right }: Span): Word[] {
  return row.filter((word) => left <= getCenterX(word) && getCenterX(word) < right);
}

function countFilledRows(rows: Row[], span: Span): number {
  return rows.filter((row) => selectWords(row, span).length > 0).length;
}

/** Returns the words of the column titles, or undefined if `row` is no header. Balloon numbers are left out. */
export function findHeaderWords(row: Row): Word[] | undefined {
  const words = row.map((word) => ({ ...word, text: repairHeaderText(word.text) }));
  const titles = splitIntoPhrases(words).filter((phrase) => !/\d/.test(joinWords(phrase)));
  const titleWords = titles.flat();
  const isMostlyTitles = titleWords.length > words.length / 2;
  return isMostlyTitles && readHeader(titleWords.map(({ text }) => text)) ? titleWords : undefined;
}

/** In a tight table two titles are only a space apart. They are separate if each has values of its own below it. */
function splitTitle(words: Word[], rows: Row[]): Word[][] {
  for (let index = 1; index < words.length; index++) {
    const [head, tail] = [words.slice(0, index), words.slice(index)];
    const hasOwnValue = (row: Row, own: Word[], other: Word[]): boolean =>
      row.some((word) => getGap(word, getSpan(own)) < 0 && getGap(word, getSpan(other)) > 0);
    const splitRowCount = rows.filter((row) => hasOwnValue(row, head, tail) && hasOwnValue(row, tail, head)).length;
    const areBothTitles = [head, tail].every((part) => readHeaderCell(joinWords(part)).role !== null);
    if (areBothTitles && splitRowCount > rows.length / 2) return [head, ...splitTitle(tail, rows)];
  }
  return [words];
}

/** The x between two titles that cuts the fewest words and leaves values on both sides; of those, the clearest. */
function findBoundary(rows: Row[], leftColumn: Span, rightTitle: Span): number {
  const words = rows.flat();
  let best = { x: leftColumn.right, score: -Infinity, clearance: 0 };
  for (let x = leftColumn.right; x <= rightTitle.left; x += BOUNDARY_STEP_PX) {
    const gaps = words.map((word) => getGap(word, { left: x, right: x }));
    // The left side weighs more, since spreadsheets align titles left and numbers right.
    const score =
      2 * countFilledRows(rows, { left: leftColumn.left, right: x }) +
      countFilledRows(rows, { left: x, right: rightTitle.right }) -
      gaps.filter((gap) => gap < 0).length;
    const clearance = Math.min(...gaps);
    if (score > best.score || (score === best.score && clearance > best.clearance)) best = { x, score, clearance };
  }
  return best.x;
}

/** The usual span of the values nearest to `title`, with `title` itself. */
function getValueSpan(rows: Row[], title: Span): Span {
  const spans = rows.flatMap((row) =>
    splitIntoPhrases(row)
      .map(getSpan)
      .sort((first, second) => getGap(first, title) - getGap(second, title))
      .slice(0, 1),
  );
  return {
    left: Math.min(title.left, getMedian(spans.map(({ left }) => left))),
    right: Math.max(title.right, getMedian(spans.map(({ right }) => right))),
  };
}

export type Table = { titles: string[]; splitRow: (row: Row) => Word[][] };

/** Locates the columns under `headerWords` from the positions of the values in `rows`. */
export function createTable(headerWords: Word[], rows: Row[]): Table {
  const headerSpan = getSpan(headerWords);
  const countNumbers = (row: Row): number =>
    row.filter((word) => /\d/.test(word.text) && getGap(word, headerSpan) < 0).length;
  const valueRows = rows.filter((row) => countNumbers(row) >= 2);
  const titles = splitIntoPhrases(headerWords).flatMap((phrase) => splitTitle(phrase, valueRows));

  const columns: Span[] = [];
  titles.map(getSpan).forEach((title, index, spans) => {
    const left = columns.at(-1)?.right ?? -Infinity;
    const nextTitle = spans[index + 1];
    columns.push({
      left,
      right: nextTitle ? findBoundary(valueRows, { left, right: title.right }, nextTitle) : Infinity,
    });
  });
  const valueSpans = titles.map((title) => getValueSpan(valueRows, getSpan(title)));
  const tableSpan = getSpan(valueSpans);

  return {
    titles: titles.map(joinWords),
    splitRow: (row) => {
      // On a drawing, balloons, dimensions and border letters share rows with the parts list.
      const words = splitIntoPhrases(row)
        .filter((phrase) => getGap(getSpan(phrase), tableSpan) < 0)
        .flat();
      return columns.map((column) => selectWords(words, column));
    },
  };
}
