import type { Pattern } from './model';

/** `coefficient` is added once for each entry of `rows`. Only a column that cuts a bar has a `pattern`. */
export type Column = { rows: number[]; coefficient: 1 | -1; cost: number; pattern?: Pattern };

/** A basic variable, with its row of the basis inverse. */
type BasisEntry = { column: Column; value: number; inverseRow: number[] };

/** A revised simplex that minimises cost subject to equality rows. It exposes the duals that pricing needs. */
export type Simplex = { basis: BasisEntry[]; duals: number[] };

const PIVOT_TOLERANCE = 1e-7;
const ZERO_TOLERANCE = 1e-11;

/** `unitColumns[row]` has a single 1, in `row`. */
export function createSimplex(unitColumns: Column[], rightHandSides: number[]): Simplex {
  const basis = unitColumns.map((column, row) => ({
    column,
    value: rightHandSides[row] as number,
    inverseRow: new Array<number>(unitColumns.length).fill(0).fill(1, row, row + 1),
  }));
  return { basis, duals: unitColumns.map((column) => column.cost) };
}

function multiplyColumn(vector: number[], { rows, coefficient }: Column): number {
  let sum = 0;
  for (let index = rows.length - 1; index >= 0; index--) sum += vector[rows[index] as number] as number;
  return coefficient * sum;
}

export function computeReducedCost({ duals }: Simplex, column: Column): number {
  return column.cost - multiplyColumn(duals, column);
}

export function computeObjective({ basis }: Simplex): number {
  return basis.reduce((cost, { column, value }) => cost + column.cost * value, 0);
}

/** Adds `factor` times `source` to `target`, at `indexes` only. */
function addMultiple(target: number[], source: number[], factor: number, indexes: number[]): void {
  for (let position = indexes.length - 1; position >= 0; position--) {
    const index = indexes[position] as number;
    target[index] = (target[index] as number) + factor * (source[index] as number);
  }
}

/** Brings `column` into the basis. Returns the work done, or 0 if rounding errors leave no row to pivot on. */
export function enterColumn(simplex: Simplex, column: Column): number {
  const { basis, duals } = simplex;
  const rates = basis.map((entry) => multiplyColumn(entry.inverseRow, column));
  let [leavingRow, stepLength] = [-1, Infinity];
  rates.forEach((rate, row) => {
    if (rate < PIVOT_TOLERANCE) return;
    // The tolerance makes the largest rate win among degenerate rows, which keeps the inverse accurate.
    const ratio = ((basis[row] as BasisEntry).value + ZERO_TOLERANCE) / rate;
    if (ratio >= stepLength) return;
    leavingRow = row;
    stepLength = ratio;
  });
  const leaving = basis[leavingRow];
  if (!leaving) return 0;

  const pivot = rates[leavingRow] as number;
  const nonZeroIndexes: number[] = [];
  const pivotRow = leaving.inverseRow.map((entry, index) => {
    if (entry < ZERO_TOLERANCE && entry > -ZERO_TOLERANCE) return 0;
    nonZeroIndexes.push(index);
    return entry / pivot;
  });
  const enteringValue = leaving.value / pivot;
  let work = basis.length * (column.rows.length + 8);
  rates.forEach((rate, row) => {
    if (row === leavingRow || (rate < ZERO_TOLERANCE && rate > -ZERO_TOLERANCE)) return;
    const entry = basis[row] as BasisEntry;
    entry.value = Math.max(0, entry.value - rate * enteringValue);
    addMultiple(entry.inverseRow, pivotRow, -rate, nonZeroIndexes);
    work += nonZeroIndexes.length;
  });
  addMultiple(duals, pivotRow, computeReducedCost(simplex, column), nonZeroIndexes);
  basis[leavingRow] = { column, value: enteringValue, inverseRow: pivotRow };
  return work;
}
