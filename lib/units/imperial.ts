import { MM_PER_INCH } from './units';

/** A tape measure's finest division. */
const TAPE_DENOMINATOR = 16;
const INCHES_PER_FOOT = 12;

/** Rounds non-negative inches to the nearest 1/`denominator`, a power of two: "3 1/2". */
export function formatInchFraction(inches: number, denominator = TAPE_DENOMINATOR): string {
  const stepCount = Math.round(inches * denominator);
  const whole = Math.floor(stepCount / denominator);
  let [numerator, divisor] = [stepCount % denominator, denominator];
  if (numerator === 0) return String(whole);
  while (numerator % 2 === 0) [numerator, divisor] = [numerator / 2, divisor / 2];
  return whole === 0 ? `${numerator}/${divisor}` : `${whole} ${numerator}/${divisor}`;
}

/** `19' 8 1/4"`, to the nearest 1/16 in. */
export function formatFeetAndInches(lengthMm: number): string {
  const totalInches = Math.round((Math.abs(lengthMm) / MM_PER_INCH) * TAPE_DENOMINATOR) / TAPE_DENOMINATOR;
  const sign = lengthMm < 0 && totalInches > 0 ? '-' : '';
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  if (feet === 0) return `${sign}${formatInchFraction(inches)}"`;
  const leadingZero = inches > 0 && inches < 1 ? '0 ' : '';
  return `${sign}${feet}' ${leadingZero}${formatInchFraction(inches)}"`;
}

/** The fractions that the imperial key row offers, coarsest first. */
export const INCH_FRACTION_KEYS = [8, 4, 12, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15].map((sixteenths) =>
  formatInchFraction(sixteenths / TAPE_DENOMINATOR),
);

/** Applies a key of the imperial key row (`'`, `"` or a fraction) to typed text. A fraction replaces the previous one. */
export function applyImperialKey(text: string, key: string): string {
  const body = text.replace(/["\s]+$/, '');
  if (key === "'") return body.includes("'") ? text : `${body}' `;
  if (key === '"') return `${body}"`;
  return `${body.replace(/\s*\d+\/\d+$/, '')} ${key}"`.trimStart();
}
