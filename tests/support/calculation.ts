import fc from 'fast-check';
import type { Calculation } from '@/lib/calc';
import { getTranslator, type Language } from '@/lib/i18n';
import type { Tool } from '@/lib/tools';
import { createFormatter, type UnitSystem } from '@/lib/units';

export function expectSolution<Result>(calculation: Calculation<Result>) {
  if (!calculation.ok) throw new Error(`Expected a solution, got ${JSON.stringify(calculation.issues)}`);
  return calculation;
}

/** "field: code" for each issue of a validation failure. */
export function listValidationIssues(calculation: Calculation<unknown>) {
  return calculation.ok ? [] : calculation.issues.map(({ field, code }) => `${field}: ${code}`);
}

export function listWarningCodes(calculation: Calculation<unknown>) {
  return expectSolution(calculation).warnings.map(({ code }) => code);
}

/** A copy of `expected` in which every number matches values that round to it at `decimalCount` decimals. */
export function matchRounded(expected, decimalCount = 2) {
  if (typeof expected === 'number') return expect.closeTo(expected, decimalCount);
  if (Array.isArray(expected)) return expected.map((item) => matchRounded(item, decimalCount));
  if (typeof expected !== 'object' || expected === null) return expected;
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, matchRounded(value, decimalCount)]));
}

/** Uniform in steps of 0.1; `fc.double` would crowd around 0. */
export function generateDecimal(min: number, max: number) {
  return fc.integer({ min: Math.round(10 * min), max: Math.round(10 * max) }).map((tenths) => tenths / 10);
}

export function createToolLocale(units: UnitSystem = 'metric', language: Language = 'en') {
  return { translate: getTranslator(language), formatter: createFormatter(language, units) };
}

export function createToolValues<Values>(
  tool: Tool<Values>,
  changes: Partial<Values> = {},
  units: UnitSystem = 'metric',
) {
  return { ...tool.createDefaults({ units, sizing: units === 'metric' ? 'EN' : 'US', defaultKerfMm: 3 }), ...changes };
}

export function evaluateTool<Values>(tool: Tool<Values>, changes: Partial<Values> = {}, units: UnitSystem = 'metric') {
  return tool.evaluate(createToolValues(tool, changes, units), createToolLocale(units));
}
