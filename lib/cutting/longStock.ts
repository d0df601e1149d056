import type { UnitSystem } from '../units';
import type { ProjectPlan } from './plan';
import { getProfileKey, PLAN_LIMITS } from './planSettings';

/** The usual long mill lengths: 12 m and 40 ft. */
const LONG_STOCK_MM: Record<UnitSystem, number> = { metric: 12_000, imperial: 12_192 };

/** The long mill length, if adding it to the plan's stock would place a piece that now needs a joint. Otherwise null. */
export function suggestLongStockMm({ settings, profiles }: ProjectPlan, units: UnitSystem): number | null {
  if (settings.stock.length >= PLAN_LIMITS.maxStockLengthCount) return null;
  const stockMm = LONG_STOCK_MM[units];
  const avoidsJoint = profiles
    .filter((profile) => !settings.stockByProfile[getProfileKey(profile)])
    .flatMap((profile) => profile.unplaced)
    .some(({ reason, lengthMm }) => reason === 'needsJoint' && lengthMm + settings.trimMm <= stockMm);
  return avoidsJoint ? stockMm : null;
}
