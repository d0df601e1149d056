import { LINE_LIMITS } from '../../projects/line';
import type { LengthUnit } from '../../units';
import { LIST_LIMITS } from '../limits';
import type { ColumnInference, NumberColumns, ReadOptions } from '../model';
import type { NameReader } from '../nameReader';
import { type ColumnRole, type HeaderCell, readHeaderCell } from './header';
import {
  chooseNameColumns,
  inferNumberColumns,
  isGradeColumn,
  isNumberColumn,
  isPositionColumn,
  joinCells,
} from './inferColumns';

/** The column indexes of each field. */
export type TableLayout = NumberColumns & {
  name: number[];
  /** The inches of a length whose feet are in the `length` column. */
  inches: number | null;
  grade: number | null;
  mark: number | null;
  endCuts: number[];
  /** Columns that hold the unit of the column before them. */
  units: number[];
  headerUnit: LengthUnit | null;
  /** Null without a header. */
  headerCellCount: number | null;
  isPlateTable: boolean;
  inference: ColumnInference | null;
};

/** The columns that have one of `roles`, in the order of `roles`. */
function findColumns(header: HeaderCell[], ...roles: (ColumnRole | null)[]): number[] {
  return roles.flatMap((role) => header.flatMap((cell, index) => (cell.role === role ? [index] : [])));
}

function findNameColumns(header: HeaderCell[], rows: string[][], names: NameReader): number[] {
  const sizes = findColumns(header, 'size');
  const textColumns = findColumns(header, 'profile', 'description', 'material', 'number', 'nombre', null);
  const options = [
    ...textColumns.map((index) => [index, ...sizes]),
    ...[...textColumns, ...sizes].map((index) => [index]),
    ...textColumns.filter((index) => textColumns.includes(index + 1)).map((index) => [index, index + 1]),
  ];
  return chooseNameColumns(rows, options, names) ?? findColumns(header, 'profile', 'size', 'description').slice(0, 1);
}

function findNamedNumberColumns(header: HeaderCell[], rows: string[][], options: ReadOptions): NumberColumns {
  const preferred = options.quantityKind ?? 'ordered';
  const quantity =
    findColumns(header, preferred, 'count', 'quantity', 'ordered', 'delivered')[0] ??
    findColumns(header, 'nombre').find((index) => isNumberColumn(rows, index));
  const length = findColumns(header, 'length')[0] ?? findColumns(header, null).find((index) => header[index]?.unit);
  return { length: length ?? null, quantity: quantity ?? null };
}

/** The unit is in the header cell, or alone in the cell under it. */
function findHeaderUnit(header: HeaderCell[], rows: string[][], index: number): LengthUnit | null {
  const cellBelow = rows[0]?.[index] ?? '';
  return header[index]?.unit ?? (/\d/.test(cellBelow) ? null : readHeaderCell(cellBelow).unit);
}

/** Assigns columns by the words of `namedHeader` and, where it is null or silent, by the values in `sampleRows`. */
export function createLayout(
  namedHeader: HeaderCell[] | null,
  sampleRows: string[][],
  names: NameReader,
  options: ReadOptions,
): TableLayout {
  const columnCount = Math.min(
    LIST_LIMITS.maxColumnCount,
    namedHeader?.length ?? Math.max(0, ...sampleRows.map((cells) => cells.length)),
  );
  const header = Array.from({ length: columnCount }, (_, index) => namedHeader?.[index] ?? { role: null, unit: null });
  const name = findNameColumns(header, sampleRows, names);
  const rows = sampleRows.filter((cells) => name.length === 0 || /\d/.test(joinCells(cells, name)));
  const named = findNamedNumberColumns(header, rows, options);
  const findFreeColumns = (...roles: (ColumnRole | null)[]): number[] =>
    findColumns(header, ...roles).filter(
      (index) => !name.includes(index) && index !== named.length && index !== named.quantity,
    );

  const grade =
    findFreeColumns('grade', 'material')[0] ??
    findFreeColumns('profile', null).find((index) => isGradeColumn(rows, index));
  const hasInchColumn =
    named.length !== null && header[named.length]?.unit === 'ft' && header[named.length + 1]?.unit === 'in';
  const inches = hasInchColumn ? (named.length ?? 0) + 1 : null;
  const unnamed = findFreeColumns('number', null).filter((index) => index !== grade && index !== inches);
  const numberIndexes = unnamed.filter((index) => isNumberColumn(rows, index));
  const position = numberIndexes
    .slice(0, namedHeader || numberIndexes.length > 2 ? 1 : 0)
    .find((index) => index < (name[0] ?? 1) && isPositionColumn(rows, index));
  const otherIndexes = findFreeColumns('total', ...(named.length === null ? (['size'] as const) : []));
  const candidateIndexes = [
    ...numberIndexes.filter((index) => index !== position),
    ...otherIndexes.filter((index) => isNumberColumn(rows, index)),
  ];
  const inference = inferNumberColumns(rows, candidateIndexes, named);
  // A column under a header that was not understood can be anything, so the user confirms it.
  const isAmbiguous = !options.numberColumns && (namedHeader !== null || Boolean(inference?.isAmbiguous));
  const chosen = inference && { ...inference, ...options.numberColumns, isAmbiguous };
  const { length, quantity } = chosen ?? named;

  const fitsMark = (index: number): boolean =>
    rows.some((cells) => cells[index]) &&
    rows.every((cells) => (cells[index] ?? '').length <= LINE_LIMITS.maxMarkLength);
  const markIndexes = namedHeader
    ? [...findFreeColumns('mark'), ...findFreeColumns('number', 'description', 'nombre').filter(fitsMark)]
    : unnamed.filter((index) => index === position || (!numberIndexes.includes(index) && fitsMark(index)));
  return {
    name,
    length,
    inches,
    quantity,
    grade: grade ?? null,
    mark: markIndexes.find((index) => index !== length && index !== quantity) ?? null,
    endCuts: findColumns(header, 'endCut', 'angle').slice(0, 2),
    units: findColumns(header, 'unit'),
    headerUnit: length === null ? null : findHeaderUnit(header, sampleRows, length),
    headerCellCount: namedHeader?.length ?? null,
    isPlateTable: header[0]?.role === 'plate',
    inference: chosen,
  };
}
