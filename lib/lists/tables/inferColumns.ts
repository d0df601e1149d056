import { extractGradeText } from '../../profiles';
import { parseLengthMm } from '../../units';
import type { ColumnInference, NumberColumns } from '../model';
import type { NameReader } from '../nameReader';
import { splitNote } from '../notes/splitNote';
import { isTypicalQuantity, parseQuantity } from '../values';

const LENGTH_UNIT = /m$|['"’”]|ft|in/i;
const SHOWN_SAMPLE_COUNT = 3;

function listValues(rows: string[][], index: number): string[] {
  return rows.map((cells) => cells[index] ?? '').filter((cell) => cell !== '');
}

/** Whether `test` holds for more than half of the column's non-empty cells. */
function testColumn(rows: string[][], index: number, test: (cell: string) => boolean): boolean {
  const values = listValues(rows, index);
  return values.filter(test).length * 2 > values.length;
}

export function isNumberCell(cell: string): boolean {
  return parseLengthMm(cell, 'mm').ok || parseLengthMm(cell, 'in').ok || parseQuantity(cell) !== null;
}

export function isNumberColumn(rows: string[][], index: number): boolean {
  return testColumn(rows, index, isNumberCell);
}

export function isGradeColumn(rows: string[][], index: number): boolean {
  return testColumn(rows, index, (cell) => extractGradeText(cell).gradeText !== '');
}

/** Position numbers rise in equal steps: 1, 2, 3 or 10, 20, 30. */
export function isPositionColumn(rows: string[][], index: number): boolean {
  const values = listValues(rows, index).map(Number);
  const [first = NaN] = values;
  if (values.length < 2) return first === 1;
  return [1, 10].some((step) => values.every((value, rowIndex) => value === first + rowIndex * step));
}

export function joinCells(cells: string[], indexes: number[]): string {
  return indexes
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();
}

/** Of `options`, each a set of columns to join, the first that names the most profiles. */
export function chooseNameColumns(rows: string[][], options: number[][], names: NameReader): number[] | undefined {
  const scoreName = (text: string): number => {
    if (!/\d/.test(text) || isNumberCell(text)) return 0;
    const reading = names.readName(text);
    if (reading.status === 'found') return 4;
    if (splitNote(text, names)[0]?.nameReading.status === 'found') return 3;
    return reading.candidates.length > 0 && /\d\d|x/i.test(extractGradeText(text).remainder) ? 1 : 0;
  };
  const scores = options.map((indexes) => rows.reduce((sum, cells) => sum + scoreName(joinCells(cells, indexes)), 0));
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? options[scores.indexOf(bestScore)] : undefined;
}

/** Fills in the columns that `named` lacks from the number columns `indexes`. Weights and sums come last in a list. */
export function inferNumberColumns(rows: string[][], indexes: number[], named: NumberColumns): ColumnInference | null {
  const smallIndexes = indexes.filter((index) => testColumn(rows, index, isTypicalQuantity));
  const largeIndexes = indexes.filter((index) => !smallIndexes.includes(index));
  const unitIndex = largeIndexes.find((index) => testColumn(rows, index, (cell) => LENGTH_UNIT.test(cell)));
  const length = named.length ?? unitIndex ?? largeIndexes[0] ?? smallIndexes[0] ?? null;
  const wholeIndexes = indexes.filter(
    (index) => index !== length && testColumn(rows, index, (cell) => parseQuantity(cell) !== null),
  );
  const quantity =
    named.quantity ?? wholeIndexes.find((index) => smallIndexes.includes(index)) ?? wholeIndexes[0] ?? null;
  if (length === named.length && quantity === named.quantity) return null;

  const areDistinct =
    length !== null && quantity !== null && largeIndexes.includes(length) && smallIndexes.includes(quantity);
  // In the first column it could be an article number, and with decimals a weight.
  const isLengthInDoubt =
    named.length === null &&
    unitIndex === undefined &&
    largeIndexes.length > 1 &&
    (length === 0 || !testColumn(rows, length ?? 0, (cell) => /^\d+(?:[ .,]\d{3})?$/.test(cell)));
  const couldBePositions = quantity === 0 && rows.length > 2 && isPositionColumn(rows, 0);
  const candidateIndexes = [named.length, named.quantity, ...indexes].filter((index) => index !== null);
  return {
    length,
    quantity,
    isAmbiguous:
      isLengthInDoubt || (quantity !== null && (!areDistinct || couldBePositions || wholeIndexes.length > 1)),
    candidates: candidateIndexes
      .sort((first, second) => first - second)
      .map((index) => ({ index, samples: listValues(rows, index).slice(0, SHOWN_SAMPLE_COUNT) })),
  };
}
