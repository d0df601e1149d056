import { MM_PER_FOOT, MM_PER_INCH, MM_PER_M } from './units';

export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';
export type ParseError = 'empty' | 'invalid' | 'ambiguous';
export type ParseResult = { ok: true; value: number } | { ok: false; error: ParseError };
/** How to read one separator before exactly three digits, as in "6.000" or "1,250". */
export type GroupedReading = 'thousands' | 'decimal' | 'ambiguous';

export const MM_PER_UNIT: Record<LengthUnit, number> = { mm: 1, cm: 10, m: MM_PER_M, in: MM_PER_INCH, ft: MM_PER_FOOT };

export const METRIC_UNIT_WORDS = /mm|cms?|(?:milli|mil[ií]|cent[ií])?m[eè]t(?:er|re|ro)s?|mtr?s?|m/;

const INCHES_PER_FOOT = 12;
const MAX_TEXT_LENGTH = 40;
const INVALID: ParseResult = { ok: false, error: 'invalid' };

const NEEDS_NORMALIZING = /[^ -~]|`|''| {2}/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const INCH_FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const METRIC_SUFFIX = new RegExp(`^(.*?) ?(${METRIC_UNIT_WORDS.source})\\.?$`);
/** "2m50" is how 2.50 m is spoken, and written in France and Belgium. */
const METRES_INFIX = /^(\d+) ?m(\d{2,3})$/;
const FEET_AND_REST = /^(.+?) ?(?:'|ft\.?|feet|foot)[ -]*(.*)$/;
const INCH_SUFFIX = / ?(?:"|in\.?|inch|inches)$/;

/** Replaces the curly quotes, primes, dashes and fraction glyphs of phone keyboards, and collapses whitespace. */
export function normalizeTypography(text: string): string {
  if (!NEEDS_NORMALIZING.test(text)) return text.trim();
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function normalizeMeasurementText(text: string): string {
  return normalizeTypography(text).toLowerCase();
}

function scaleResult(result: ParseResult, factor: number): ParseResult {
  // Rounding removes binary noise: 1.1 m is 1100 mm, not 1100.0000000000002. Adding 0 turns -0 into 0.
  return result.ok && factor !== 1 ? { ok: true, value: Number((result.value * factor).toPrecision(14)) + 0 } : result;
}

function parseUnsigned(text: string, groupedReading: GroupedReading): ParseResult {
  const isOneGroup = ONE_GROUP_NUMBER.test(text);
  if (isOneGroup && groupedReading === 'ambiguous') return { ok: false, error: 'ambiguous' };
  if (PLAIN_NUMBER.test(text) && !(isOneGroup && groupedReading === 'thousands')) {
    return { ok: true, value: Number(text.replace(',', '.')) };
  }
  const [, whole, , decimals = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  return whole ? { ok: true, value: Number(`${whole.replace(/\D/g, '')}.${decimals}`) } : INVALID;
}

function parseSigned(text: string, parseMagnitude: (magnitude: string) => ParseResult): ParseResult {
  const trimmed = text.trim();
  if (trimmed === '') return { ok: false, error: 'empty' };
  if (trimmed.length > MAX_TEXT_LENGTH) return INVALID;
  const plain = normalizeMeasurementText(trimmed);
  return scaleResult(parseMagnitude(plain.replace(/^[-+] ?/, '')), plain.startsWith('-') ? -1 : 1);
}

/** Reads a number with a decimal comma or point, and optional thousands separators. */
export function parseNumber(text: string, groupedReading: GroupedReading = 'decimal'): ParseResult {
  return parseSigned(text, (magnitude) => parseUnsigned(magnitude, groupedReading));
}

export function parseAngleDeg(text: string): ParseResult {
  return parseNumber(text.replace(/[°º]\s*$/, ''));
}

function parseImperialNumber(text: string): ParseResult {
  const [, whole = '0', numerator, denominator] = INCH_FRACTION.exec(text) ?? [];
  if (numerator === undefined) return parseUnsigned(text, text.includes(',') ? 'ambiguous' : 'decimal');
  // "31/2" is 3 1/2 with its space missing, not 15.5.
  if (Number(numerator) >= Number(denominator)) return INVALID;
  return { ok: true, value: Number(whole) + Number(numerator) / Number(denominator) };
}

function parseInUnit(text: string, unit: LengthUnit, groupedMmReading: GroupedReading): ParseResult {
  if (unit === 'in' || unit === 'ft') return scaleResult(parseImperialNumber(text), MM_PER_UNIT[unit]);
  const readings = { mm: groupedMmReading, cm: 'ambiguous', m: 'decimal' } as const;
  return scaleResult(parseUnsigned(text, readings[unit]), MM_PER_UNIT[unit]);
}

function readMetricUnit(word: string): LengthUnit {
  if (word.startsWith('c')) return 'cm';
  return /^(mm|mil)/.test(word) ? 'mm' : 'm';
}

function parseFeetAndInches(feetText: string, inchText: string): ParseResult {
  // 6'000 is how Switzerland writes 6000.
  if (/^\d{3}$/.test(inchText)) return { ok: false, error: 'ambiguous' };
  const feet = parseImperialNumber(feetText);
  const inches = parseImperialNumber(inchText.replace(INCH_SUFFIX, '') || '0');
  if (!feet.ok) return feet;
  return inches.ok
    ? scaleResult({ ok: true, value: feet.value * INCHES_PER_FOOT + inches.value }, MM_PER_INCH)
    : inches;
}

/**
 * Reads a length into mm. A unit in the text wins over `defaultUnit`.
 * "6.000" mm is 6000 mm; pass 'ambiguous' for small sizes, where "3.175" could be a decimal.
 */
export function parseLengthMm(
  text: string,
  defaultUnit: LengthUnit,
  groupedMmReading: GroupedReading = 'thousands',
): ParseResult {
  return parseSigned(text, (magnitude) => {
    const [, metricNumber, metricUnit = ''] = METRIC_SUFFIX.exec(magnitude.replace(METRES_INFIX, '$1.$2m')) ?? [];
    if (metricNumber !== undefined) {
      return parseInUnit(metricNumber, readMetricUnit(metricUnit), groupedMmReading);
    }
    const [, feetText, inchText = ''] = FEET_AND_REST.exec(magnitude) ?? [];
    if (feetText !== undefined) return parseFeetAndInches(feetText, inchText);
    const unit = INCH_SUFFIX.test(magnitude) ? 'in' : defaultUnit;
    return parseInUnit(magnitude.replace(INCH_SUFFIX, ''), unit, groupedMmReading);
  });
}
