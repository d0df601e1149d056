import type { Translate } from '../i18n';
import type { Formatter, Unit } from '../units';
import { GEOMETRY_SOURCE, type Issue, type Step } from './calculation';

/** A step as text: `symbol` = `formula` = `substitution` = `result`. */
export type WorkingLine = { symbol: string; label?: string; formula?: string; substitution?: string; result: string };

const SYMBOL_PATTERN = /\{([^}]+)\}/g;
const DECIMAL_CONSTANT_PATTERN = /\b\d+\.\d+/g;
/** More digits than elsewhere, so that the user's own calculator reproduces the result. */
const WORKING_DECIMALS: Partial<Record<Unit, number>> = { 'kg/m': 4, kg: 3, m: 4, 'm2/m': 4 };

export function formatWorking(steps: Step[], formatter: Formatter, translate: Translate): WorkingLine[] {
  const operandsBySymbol = new Map<string, string>();
  return steps.map(({ symbol, label, formula: rawFormula, value, unit }) => {
    const formula = rawFormula?.replace(DECIMAL_CONSTANT_PATTERN, (constant) =>
      formatter.formatValue(Number(constant), 'ratio'),
    );
    const result = formatter.formatQuantity(value, unit, WORKING_DECIMALS[unit]);
    const substitution = formula?.replace(SYMBOL_PATTERN, (_, name: string) => operandsBySymbol.get(name) ?? name);
    operandsBySymbol.set(symbol, result.startsWith('-') ? `(${result})` : result);
    return {
      symbol,
      label: label && translate(label),
      formula: formula?.replace(SYMBOL_PATTERN, '$1'),
      substitution,
      result,
    };
  });
}

export function formatSource(source: string, translate: Translate): string {
  return source === GEOMETRY_SOURCE ? translate('working.geometry') : translate('working.source', { source });
}

export function formatIssue({ code, values = {} }: Issue, formatter: Formatter, translate: Translate): string {
  const texts = Object.entries(values).map(
    ([name, { value, unit }]) => [name, formatter.formatQuantity(value, unit)] as const,
  );
  return translate(code, Object.fromEntries(texts));
}
