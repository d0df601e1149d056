import type { Language } from '../i18n';
import { formatFeetAndInches, formatInchFraction } from './imperial';
import { DISPLAY_UNITS, MM_PER_INCH, MM_PER_M, type Unit, type UnitSystem } from './units';

/** Every argument is a stored, metric value. */
export type Formatter = {
  units: UnitSystem;
  /** No conversion and no thousands separator, so the text can be typed back. */
  formatNumber: (value: number, maxDecimals: number) => string;
  getUnitSymbol: (unit: Unit) => string;
  /** The converted number alone: "22.4". */
  formatValue: (value: number, unit: Unit, maxDecimals?: number) => string;
  /** The converted number with its unit: "22.4 kg/m". */
  formatQuantity: (value: number, unit: Unit, maxDecimals?: number) => string;
  /** As read from a tape: "1200.5 mm" or `3' 11 1/4"`. */
  formatLength: (lengthMm: number) => string;
  /** A sum of lengths: "18 m" or `59' 0 11/16"`. */
  formatTotalLength: (lengthMm: number) => string;
  /** The text that a length field starts with. A `size` is a small dimension that needs more than 1/16 in. */
  formatLengthInput: (lengthMm: number, kind: 'length' | 'size') => string;
  formatMoney: (amount: number, currencyCode: string) => string;
  formatDate: (timeMs: number) => string;
};

/** "6.000 mm" would be misread across borders, so these have no thousands separator. */
const UNGROUPED_UNITS: Unit[] = ['mm', 'count'];
/** These keep three significant digits when their usual decimals would show fewer. */
const SIGNIFICANT_UNITS: Unit[] = ['cm2', 'cm3', 'cm4', 'kg', 'kg/m', 'm2', 'm2/m'];
const MAX_DECIMALS = 5;

// Constructing an Intl format costs far more than using it.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatDecimal(
  value: number,
  locale: string,
  minDecimals: number,
  maxDecimals: number,
  useGrouping: boolean,
): string {
  const cacheKey = `${locale} ${minDecimals} ${maxDecimals} ${useGrouping}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping,
    });
    numberFormats.set(cacheKey, numberFormat);
  }
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** maxDecimals;
  return numberFormat.format(roundsToZero ? 0 : value);
}

function countSignificantDecimals(value: number): number {
  return value === 0 ? 0 : Math.min(MAX_DECIMALS, 2 - Math.floor(Math.log10(Math.abs(value))));
}

export function createFormatter(language: Language, units: UnitSystem): Formatter {
  const isImperial = units === 'imperial';
  const locale = language === 'en' && !isImperial ? 'en-GB' : language;

  const formatNumber: Formatter['formatNumber'] = (value, maxDecimals) =>
    formatDecimal(value, locale, 0, maxDecimals, false);
  const getUnitSymbol: Formatter['getUnitSymbol'] = (unit) => DISPLAY_UNITS[unit][units].symbol;

  const formatValue: Formatter['formatValue'] = (value, unit, maxDecimals) => {
    const { factor, decimals, minDecimals = 0 } = DISPLAY_UNITS[unit][units];
    const converted = value * factor;
    const significantDecimals = SIGNIFICANT_UNITS.includes(unit) ? countSignificantDecimals(converted) : 0;
    const decimalCount = maxDecimals ?? Math.max(decimals, significantDecimals);
    return formatDecimal(
      converted,
      locale,
      Math.min(minDecimals, decimalCount),
      decimalCount,
      !UNGROUPED_UNITS.includes(unit),
    );
  };

  const formatQuantity: Formatter['formatQuantity'] = (value, unit, maxDecimals) => {
    const symbol = getUnitSymbol(unit);
    const separator = symbol === '' || unit === 'deg' ? '' : ' ';
    return formatValue(value, unit, maxDecimals) + separator + symbol;
  };

  const formatLengthInput: Formatter['formatLengthInput'] = (lengthMm, kind) => {
    if (!isImperial) return formatNumber(lengthMm, 2);
    if (kind === 'length') return formatFeetAndInches(lengthMm);
    const inches = lengthMm / MM_PER_INCH;
    const isFraction = inches > 0 && Math.abs(inches * 32 - Math.round(inches * 32)) < 1e-6;
    return isFraction ? formatInchFraction(inches, 32) : formatNumber(inches, 4);
  };

  return {
    units,
    formatNumber,
    getUnitSymbol,
    formatValue,
    formatQuantity,
    formatLengthInput,
    formatLength: (lengthMm) => (isImperial ? formatFeetAndInches(lengthMm) : formatQuantity(lengthMm, 'mm', 1)),
    formatTotalLength: (lengthMm) =>
      isImperial ? formatFeetAndInches(lengthMm) : formatQuantity(lengthMm / MM_PER_M, 'm', 2),
    formatMoney: (amount, currency) => new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    formatDate: (timeMs) =>
      new Date(timeMs).toLocaleDateString(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
  };
}
