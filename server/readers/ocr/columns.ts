import { type Header, listTitles } from './headers';
import { joinWords, type Row, splitIntoPhrases, type Word } from './rows';
import { doSpansOverlap, getCenterX, getGap, mergeSpans, type Span } from './spans';
import { getMedian } from './statistics';

const BOUNDARY_STEP_PX = 4;

export type Columns = { titles: string[]; splitRow: (row: Row) => Word[][] };

function selectWords(row: Row, { left, right }: Span): Word[] {
  return row.filter((word) => left <= getCenterX(word) && getCenterX(word) < right);
}

function countFilledRows(rows: Row[], span: Span): number {
  return rows.filter((row) => selectWords(row, span).length > 0).length;
}

/** The x between two titles that cuts the fewest words and leaves values on both sides, in the widest such gap. */
function findBoundary(rows: Row[], leftColumn: Span, rightTitle: Span): number {
  const words = rows.flat();
  // A row of one phrase, such as the second line of a description, shows no columns.
  const tabularRows = rows.filter((row) => splitIntoPhrases(row).length > 1);
  let best = { x: leftColumn.right, score: -Infinity, clearance: 0 };
  for (let x = leftColumn.right; x <= rightTitle.left; x += BOUNDARY_STEP_PX) {
    const gaps = words.map((word) => getGap(word, { left: x, right: x }));
    // The left side weighs more, since spreadsheets align titles left and numbers right.
    const score =
      2 * countFilledRows(tabularRows, { left: leftColumn.left, right: x }) +
      countFilledRows(tabularRows, { left: x, right: rightTitle.right }) -
      gaps.filter((gap) => gap < 0).length;
    const clearance = Math.min(...gaps);
    if (score > best.score || (score === best.score && clearance > best.clearance)) best = { x, score, clearance };
  }
  return best.x;
}

/** The median span of the phrase nearest to `title` in each of its `cells`. */
function getValueSpan(cells: Word[][], title: Span): Span {
  const spans = cells.map((words) => {
    const phraseSpans = splitIntoPhrases(words).map(mergeSpans);
    return phraseSpans.sort((first, second) => getGap(first, title) - getGap(second, title))[0] ?? title;
  });
  return { left: getMedian(spans.map(({ left }) => left)), right: getMedian(spans.map(({ right }) => right)) };
}

/** Locates the columns of `header` from the positions of the values in `rows`. */
export function findColumns(header: Header, rows: Row[]): Columns {
  const headerSpan = mergeSpans(header.phrases.flat());
  const isValue = (word: Word): boolean => /\d/.test(word.text) && doSpansOverlap(word, headerSpan);
  const valueRows = rows.filter((row) => row.filter(isValue).length >= 2);
  const titles = listTitles(header, valueRows);
  const titleSpans = titles.map(mergeSpans);

  const columnSpans: Span[] = [];
  const valueSpans: Span[] = [];
  titleSpans.forEach((title, index) => {
    const left = columnSpans.at(-1)?.right ?? -Infinity;
    const nextTitle = titleSpans[index + 1];
    const right = nextTitle ? findBoundary(valueRows, { left, right: title.right }, nextTitle) : Infinity;
    columnSpans.push({ left, right });
    const cells = valueRows.map((row) => selectWords(row, { left, right }));
    valueSpans.push(getValueSpan(cells, title));
  });
  const tableSpan = mergeSpans([...titleSpans, ...valueSpans]);

  return {
    titles: titles.map(joinWords),
    splitRow: (row) => {
      // On a drawing, balloons, dimensions and border letters share rows with the parts list.
      const phrases = splitIntoPhrases(row).filter((phrase) => doSpansOverlap(mergeSpans(phrase), tableSpan));
      return columnSpans.map((span) => selectWords(phrases.flat(), span));
    },
  };
}
