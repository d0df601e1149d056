import * as z from 'zod/mini';
import type { Calculation } from '../calc';
import type { Translate } from '../i18n';
import { MM_PER_INCH, type UnitSystem } from '../units';
import type { Tool } from './tool';

/** An empty or unreadable field holds NaN, which JSON stores as null. */
export const storedNumberSchema = z.pipe(
  z.nullable(z.number()),
  z.transform((value) => value ?? Number.NaN),
);

/** A default that is a round number in the user's units. */
export function selectDefaultMm(units: UnitSystem, metricMm: number, imperialInches: number): number {
  return units === 'imperial' ? imperialInches * MM_PER_INCH : metricMm;
}

/** `field` is a key of the values, or an item of a list such as "legsMm.2". */
export function formatFieldLabel<Values>(tool: Tool<Values>, field: string, translate: Translate): string {
  const [name, index = 0] = field.split('.');
  return translate(tool.fieldLabels[name as keyof Values], { number: Number(index) + 1 });
}

/** Moves the issues of a validation failure from paths in the calculator's input to the form fields behind them. */
export function renameIssueFields<Result>(
  calculation: Calculation<Result>,
  fieldsByPath: Record<string, string>,
): Calculation<Result> {
  if (calculation.ok) return calculation;
  return {
    ok: false,
    issues: calculation.issues.map((issue) => ({ ...issue, field: fieldsByPath[issue.field] ?? issue.field })),
  };
}

export function getResult<Result>(calculation: Calculation<Result>): Result | undefined {
  return calculation.ok ? calculation.result : undefined;
}
