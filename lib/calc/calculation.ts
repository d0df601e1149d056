import type { MessageKey } from '../i18n';
import type { Quantity, Unit } from '../units';

/**
 * One line of the working. In `formula`, a {symbol} names an earlier step.
 * Formulas hold no unit factors, so they stay true in imperial.
 */
export type Step = { symbol: string; label?: MessageKey; formula?: string; value: number; unit: Unit };

/** `field` is a path into the input, such as "wallMm" or "features.3". `values` fill the message of `code`. */
export type Issue = { field: string; code: MessageKey; values?: Record<string, Quantity> };

/** The `source` of a calculation to which no standard applies. */
export const GEOMETRY_SOURCE = 'geometry';

export type Solution<Result> = { ok: true; result: Result; working: Step[]; warnings: Issue[]; source: string };
export type Calculation<Result> = Solution<Result> | { ok: false; issues: Issue[] };
