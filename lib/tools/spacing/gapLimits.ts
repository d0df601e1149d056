import type { MessageKey } from '../../i18n';
import { MM_PER_INCH, type UnitSystem } from '../../units';

/** `limit` is in the rule's own unit. `maxGapMm` is just under it where a sphere of that size must not pass. */
export type GapLimit = { region: MessageKey; rule: MessageKey; limit: string; maxGapMm: number };

const METRIC_LIMITS: GapLimit[] = [
  { region: 'spacing.netherlands', rule: 'spacing.formerLimit', limit: '100 mm', maxGapMm: 99 },
  { region: 'spacing.belgium', rule: 'spacing.gapLimit', limit: '110 mm', maxGapMm: 110 },
  { region: 'spacing.germany', rule: 'spacing.gapLimit', limit: '120 mm', maxGapMm: 120 },
  { region: 'spacing.germanNurseries', rule: 'spacing.gapLimit', limit: '89 mm', maxGapMm: 89 },
  { region: 'spacing.france', rule: 'spacing.gapLimit', limit: '110 mm', maxGapMm: 110 },
  { region: 'spacing.spain', rule: 'spacing.sphereLimit', limit: '100 mm', maxGapMm: 99 },
  { region: 'spacing.england', rule: 'spacing.sphereLimit', limit: '100 mm', maxGapMm: 99 },
];

const IMPERIAL_LIMITS: GapLimit[] = [
  {
    region: 'spacing.unitedStates',
    rule: 'spacing.sphereLimit',
    limit: '4 in',
    maxGapMm: 3.9375 * MM_PER_INCH,
  },
  {
    region: 'spacing.unitedStatesStairs',
    rule: 'spacing.sphereLimit',
    limit: '4 3/8 in',
    maxGapMm: 4.3125 * MM_PER_INCH,
  },
];

/** Those in `units` come first. They are hints, never a claim of compliance; docs/calculations.md gives the sources. */
export function listGapLimits(units: UnitSystem): GapLimit[] {
  return units === 'imperial' ? [...IMPERIAL_LIMITS, ...METRIC_LIMITS] : [...METRIC_LIMITS, ...IMPERIAL_LIMITS];
}
