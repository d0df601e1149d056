import Papa from 'papaparse';
import { assertLineCount, assertListSize, LIST_LIMITS } from './limits';
import { createNameReader, type NameReader } from './nameReader';
import { readHeader } from './tables/header';
import { isNumberCell } from './tables/inferColumns';

const DELIMITERS = ['\t', ';', '|', ','];
const LINE_BREAK = /\r\n?|[\n\u2028\u2029]/;
const CONTENT = /[^\s;,|]/;
/** Greedy, so it searches back from the end. */
const UP_TO_LAST_CONTENT = /^[^]*[^\s;,|]/;
const SAMPLE_LINE_COUNT = 30;
const MAX_SAMPLE_LINE_LENGTH = 2000;

function parseDelimited(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unbalanced quote is an inch or ditto mark. Fast mode takes quotes literally, so no later row is swallowed.
  return errors.length === 0 ? data : Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

function isTableRow(cells: string[], names: NameReader): boolean {
  // "koker 40x40x2,5 850" must not count as the cells "koker 40x40x2" and "5 850".
  const hasNumber = cells.some((cell) => isNumberCell(cell) && !/^\d+ \d{3}/.test(cell));
  const isName = (text: string): boolean => names.readName(text).status === 'found';
  return hasNumber && cells.some((cell, index) => isName(/\d/.test(cell) ? cell : `${cell} ${cells[index + 1]}`));
}

/** Counting delimiters cannot tell a decimal comma from a column, so the delimiter must give a header or profiles. */
function findDelimiter(sampleLines: string[]): string | undefined {
  const sampleText = sampleLines.join('\n');
  const names = createNameReader();
  const samples = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter)).map((delimiter) => {
    const rows = parseDelimited(sampleText, delimiter).filter((cells) => cells.length > 1);
    return { delimiter, rows: rows.map((cells) => cells.map((cell) => cell.trim())) };
  });
  const best =
    samples.find(({ rows }) => rows.some(readHeader)) ??
    samples.find(({ delimiter, rows }) => {
      const tableRowCount = rows.filter((cells) => isTableRow(cells, names)).length;
      return delimiter === ',' ? tableRowCount > 0 && tableRowCount * 2 >= rows.length : tableRowCount > 0;
    });
  return best?.delimiter;
}

/** Splits pasted or decoded text into rows of cells. Without columns, each line is a row of one cell. */
export function parseListText(rawText: string): string[][] {
  assertListSize(rawText.length);
  const { maxRowCount, maxRowNumber } = LIST_LIMITS;
  // Excel can append a million rows of bare delimiters.
  const text = UP_TO_LAST_CONTENT.exec(rawText)?.[0] ?? '';
  const lines = text.split(LINE_BREAK, maxRowNumber + 1);
  assertLineCount(lines.length, maxRowNumber);
  const filledLines = lines.filter((line) => CONTENT.test(line));
  assertLineCount(filledLines.length, maxRowCount);
  const sampleLines = filledLines.slice(0, SAMPLE_LINE_COUNT).map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH));
  const delimiter = findDelimiter(sampleLines);
  if (delimiter) return parseDelimited(lines.join('\n'), delimiter);

  const splitAtGaps = (line: string): string[] => line.trim().split(/\s{2,}/);
  const isSpaceAligned = sampleLines.some((line) => readHeader(splitAtGaps(line)));
  return lines.map((line) => (isSpaceAligned ? splitAtGaps(line) : [line]));
}
