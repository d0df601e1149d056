import type { MessageKey } from '../../i18n';
import { MM_PER_INCH } from '../../units';

/** `maxGapMm` is under `limitMm` where a sphere of that size must not pass. */
export type GapLimit = { region: MessageKey; rule: MessageKey; limitMm: number; maxGapMm: number };

/** Hints, never a claim of compliance. docs/calculations.md gives the sources. */
export const GAP_LIMITS: GapLimit[] = [
  { region: 'spacing.netherlands', rule: 'spacing.formerLimit', limitMm: 100, maxGapMm: 99 },
  { region: 'spacing.belgium', rule: 'spacing.gapLimit', limitMm: 110, maxGapMm: 110 },
  { region: 'spacing.germany', rule: 'spacing.gapLimit', limitMm: 120, maxGapMm: 120 },
  { region: 'spacing.germanNurseries', rule: 'spacing.gapLimit', limitMm: 89, maxGapMm: 89 },
  { region: 'spacing.france', rule: 'spacing.gapLimit', limitMm: 110, maxGapMm: 110 },
  { region: 'spacing.spain', rule: 'spacing.sphereLimit', limitMm: 100, maxGapMm: 99 },
  { region: 'spacing.england', rule: 'spacing.sphereLimit', limitMm: 100, maxGapMm: 99 },
  {
    region: 'spacing.unitedStates',
    rule: 'spacing.sphereLimit',
    limitMm: 4 * MM_PER_INCH,
    maxGapMm: 3.9375 * MM_PER_INCH,
  },
  {
    region: 'spacing.unitedStatesStairs',
    rule: 'spacing.sphereLimit',
    limitMm: 4.375 * MM_PER_INCH,
    maxGapMm: 4.3125 * MM_PER_INCH,
  },
];
