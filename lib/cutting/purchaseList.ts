import type { Store } from '../db/store';
import type { LineInput } from '../projects/line';
import { listBars, type ProfilePlan } from './plan';
import { DEFAULT_BUDGET_MS } from './planCuts';
import { loadPlanInputs } from './planInputs';
import { planProject } from './planProject';
import type { ProfileAndGrade } from './planSettings';
import { sumBy } from './sum';
import { countPieces } from './totals';

export type PurchaseBars = ProfileAndGrade & { lengthMm: number; quantity: number };

export type PurchaseList = {
  bars: PurchaseBars[];
  /** Parts that are on no bar: they need a joint, or the stock cannot cover them. */
  uncoveredLines: LineInput[];
  /** Pieces that come from offcuts, for which nothing is bought. */
  offcutPieceCount: number;
  /** The lines had changed, so the list comes from a new plan. That plan is not saved. */
  wasReplanned: boolean;
};

/** The new bars of one profile, longest first. */
export function listBarsToBuy({ profileId, gradeCode, bars }: ProfilePlan): PurchaseBars[] {
  const quantitiesByLength = new Map<number, number>();
  for (const { sourceOffcutId, stockMm, count } of bars) {
    if (sourceOffcutId === null) quantitiesByLength.set(stockMm, (quantitiesByLength.get(stockMm) ?? 0) + count);
  }
  return [...quantitiesByLength]
    .map(([lengthMm, quantity]) => ({ profileId, gradeCode, lengthMm, quantity }))
    .sort((first, second) => second.lengthMm - first.lengthMm);
}

/** What to order for the project's saved plan, or null if it has none. Writes nothing. */
export async function loadPurchaseList(store: Store, projectId: string): Promise<PurchaseList | null> {
  const inputs = await loadPlanInputs(store, projectId);
  const { savedPlan, isStale } = inputs;
  if (!savedPlan) return null;
  // An unsaved plan reserves nothing, so it counts only on the offcuts that the saved one holds.
  const offcuts = inputs.offcuts.map((offcut) => ({ ...offcut, quantity: offcut.heldQuantity }));
  const plan = isStale
    ? await planProject({ ...inputs, offcuts }, savedPlan.settings, { budgetMs: DEFAULT_BUDGET_MS })
    : savedPlan;
  const offcutBars = listBars(plan).filter((bar) => bar.sourceOffcutId !== null);
  return {
    bars: plan.profiles.flatMap(listBarsToBuy),
    uncoveredLines: plan.profiles.flatMap(({ profileId, gradeCode, unplaced }) =>
      unplaced.map(({ reason, ...pieces }) => ({ profileId, gradeCode, ...pieces })),
    ),
    offcutPieceCount: sumBy(offcutBars, (bar) => bar.count * countPieces(bar.pieces)),
    wasReplanned: isStale,
  };
}
