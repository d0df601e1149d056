import * as z from 'zod/mini';
import type { MessageKey } from '../i18n';
import type { Quantity, Unit } from '../units';
import type { Issue } from './calculation';

export type ValidationFailure = { ok: false; issues: Issue[] };

export const MEASURING_LINES = ['inside', 'centre', 'outside'] as const;
export type MeasuringLine = (typeof MEASURING_LINES)[number];

export function toLength(valueMm: number): Quantity {
  return { value: valueMm, unit: 'mm' };
}

export function toAngle(valueDeg: number): Quantity {
  return { value: valueDeg, unit: 'deg' };
}

function defineRule(isValid: (value: number) => boolean, issue: Omit<Issue, 'field'>): z.ZodMiniType<number, number> {
  return z.custom<number>((value) => typeof value === 'number' && isValid(value), { params: issue });
}

/** Accepts `min` to `max` inclusive, so NaN and infinity fail. */
export function defineRange(
  min: number,
  max: number,
  unit: Unit,
  code: MessageKey = 'field.range',
): z.ZodMiniType<number, number> {
  const values = { min: { value: min, unit }, max: { value: max, unit } };
  const isInRange = (value: number): boolean => value >= min && value <= max;
  return unit === 'count'
    ? defineRule((value) => Number.isInteger(value) && isInRange(value), { code: 'field.wholeRange', values })
    : defineRule(isInRange, { code, values });
}

export const lengthRule = defineRange(0.1, 100_000, 'mm');
/** A dimension of a section. */
export const sizeRule = defineRange(0.1, 5000, 'mm');
export const kerfRule = defineRange(0, 50, 'mm');
export const slopeRule = defineRange(-90, 90, 'deg', 'tools.slopeRange');
/** For formulas that divide by the cosine of the slope. */
export const nonVerticalSlopeRule = defineRange(-89, 89, 'deg', 'tools.slopeRange');

export function rejectInput(field: string, code: MessageKey, values?: Issue['values']): ValidationFailure {
  return { ok: false, issues: [{ field, code, values }] };
}

/** Returns undefined if `input` satisfies `schema`. */
export function validateInput(schema: z.ZodMiniType, input: unknown): ValidationFailure | undefined {
  const { error } = schema.safeParse(input);
  if (!error) return undefined;
  const issues = error.issues.map((issue): Issue => ({
    field: issue.path.join('.'),
    code: 'field.empty',
    ...(issue.code === 'custom' ? issue.params : undefined),
  }));
  return { ok: false, issues };
}
