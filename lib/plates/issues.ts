import type * as z from 'zod/mini';
import type { Issue } from '../calc/calculation';
import type { MessageKey } from '../i18n';
import type { Quantity, Unit } from '../units';
import { countFeatureCuts } from './cuts';
import { type Feature, PLATE_LIMITS } from './model';

export function getFeaturePath(featureIndex: number): string {
  return `features.${featureIndex}`;
}

export function createFeatureIssue(
  featureIndex: number,
  code: MessageKey,
  lengthsMm: Record<string, number> = {},
): Issue {
  const values = Object.entries(lengthsMm).map(([name, value]) => [name, { value, unit: 'mm' }] as const);
  return { field: getFeaturePath(featureIndex), code, values: Object.fromEntries(values) };
}

/** Field names end in their unit. */
export function getFieldUnit(field: string): Extract<Unit, 'mm' | 'deg' | 'count'> {
  if (field.endsWith('Deg')) return 'deg';
  return field.endsWith('Count') ? 'count' : 'mm';
}

function toCount(value: number): Quantity {
  return { value, unit: 'count' };
}

export function convertSchemaIssue(issue: z.core.$ZodIssue): Issue {
  const field = issue.path.join('.');
  const unit = getFieldUnit(field);
  if (field.endsWith('pointsMm')) {
    return { field, code: 'plateIssue.cornerCount', values: { max: toCount(PLATE_LIMITS.maxCornerCount) } };
  }
  if (unit === 'count') {
    return { field, code: 'field.wholeRange', values: { min: toCount(1), max: toCount(PLATE_LIMITS.maxCutCount) } };
  }
  switch (issue.code) {
    case 'too_small':
      return { field, code: 'plateIssue.atLeast', values: { min: { value: Number(issue.minimum), unit } } };
    case 'too_big':
      return { field, code: 'plateIssue.atMost', values: { max: { value: Number(issue.maximum), unit } } };
    default:
      return { field, code: 'field.empty' };
  }
}

export function findFeatureLimitIssue(features: Feature[]): Issue | undefined {
  const { maxCutCount, maxNotchCount } = PLATE_LIMITS;
  if (features.reduce((count, feature) => count + countFeatureCuts(feature), 0) > maxCutCount) {
    return { field: 'features', code: 'plateIssue.tooManyCuts', values: { max: toCount(maxCutCount) } };
  }
  if (features.filter(({ type }) => type === 'notch').length > maxNotchCount) {
    return { field: 'features', code: 'plateIssue.tooManyNotches', values: { max: toCount(maxNotchCount) } };
  }
  return undefined;
}
