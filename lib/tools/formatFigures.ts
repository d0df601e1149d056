import { formatInchFraction, type Formatter, MM_PER_INCH } from '../units';
import type { ResultTable } from './tool';

export function formatAngle(angleDeg: number, formatter: Formatter): string {
  return formatter.formatQuantity(angleDeg, 'deg');
}

/** "33.7° / 56.3°" */
export function formatAngleList(anglesDeg: number[], formatter: Formatter): string {
  return anglesDeg.map((angleDeg) => formatter.formatQuantity(angleDeg, 'deg', 1)).join(' / ');
}

/** One angle if both read the same. */
export function formatAnglePair([firstDeg, secondDeg]: [number, number], formatter: Formatter): string {
  const firstText = formatAngle(firstDeg, formatter);
  return firstText === formatAngle(secondDeg, formatter)
    ? firstText
    : formatAngleList([firstDeg, secondDeg], formatter);
}

/** A length on a drawing or in a table, where millimetres go without their unit. Imperial rounds to 1/16 in. */
export function formatDimension(lengthMm: number, formatter: Formatter): string {
  return formatter.units === 'imperial' ? formatter.formatLength(lengthMm) : formatter.formatNumber(lengthMm, 1);
}

/** As `formatDimension`, for a dimension that needs more than a tape's precision. */
export function formatFineDimension(lengthMm: number, formatter: Formatter): string {
  const decimalText = formatter.formatValue(lengthMm, 'mm');
  if (formatter.units === 'metric') return decimalText;
  const inputText = formatter.formatLengthInput(lengthMm, 'size');
  return `${inputText.includes('/') ? inputText : decimalText}"`;
}

/** A mark that is scribed with a steel rule, for which 1/16 in is too coarse. */
export function formatThirtySeconds(lengthMm: number): string {
  return `${formatInchFraction(lengthMm / MM_PER_INCH, 32)}"`;
}

export function createTable(headings: string[], rows: string[][]): ResultTable {
  return { headings, rowCount: rows.length, formatRow: (index) => rows[index] ?? [] };
}
