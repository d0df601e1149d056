import { runTransaction, type Store } from '../db/store';
import type { LineInput } from '../projects/line';
import { listLines } from '../projects/lineRepository';
import { listOffcutRecords, type Offcut } from './offcuts';
import { createLinesKey, listBars, type SavedBar, type SavedPlan } from './plan';
import { loadSavedPlan } from './planRepository';

/** All that planning a project depends on, read at one moment. */
export type PlanInputs = {
  lines: LineInput[];
  linesKey: string;
  savedPlan: SavedPlan | null;
  /** The lines have changed since `savedPlan` was made. */
  isStale: boolean;
  /** The bars of `savedPlan` that count as cut, which every new plan keeps. */
  keptBars: SavedBar[];
  /** The other bars of `savedPlan`, which a new plan replaces. */
  releasedBars: SavedBar[];
  /** What a new plan may use. `quantity` includes `heldQuantity`, which `releasedBars` return. */
  offcuts: (Offcut & { heldQuantity: number })[];
};

/** A bar counts as cut once it has a ticked cut, or its leftover has left the offcut memory. */
function countCutCopies({ count, ticks, leftoverOffcutId }: SavedBar, quantitiesById: Map<string, number>): number {
  const usedLeftoverCount = leftoverOffcutId === null ? 0 : count - (quantitiesById.get(leftoverOffcutId) ?? 0);
  return Math.max(Object.keys(ticks).length, usedLeftoverCount);
}

export function loadPlanInputs(outerStore: Store, projectId: string): Promise<PlanInputs> {
  return runTransaction(outerStore, async (store) => {
    const lines = await listLines(store, projectId);
    const savedPlan = await loadSavedPlan(store, projectId);
    const records = await listOffcutRecords(store);
    const quantitiesById = new Map(records.map(({ id, quantity }) => [id, quantity]));

    const keptBars: SavedBar[] = [];
    const releasedBars: SavedBar[] = [];
    const heldQuantitiesById = new Map<string | null, number>();
    for (const bar of savedPlan ? listBars(savedPlan) : []) {
      const keptCount = countCutCopies(bar, quantitiesById);
      const releasedCount = bar.count - keptCount;
      // The ticked copies are renumbered from 0, so that they are among those kept.
      if (keptCount > 0) keptBars.push({ ...bar, count: keptCount, ticks: { ...Object.values(bar.ticks) } });
      if (releasedCount > 0) releasedBars.push({ ...bar, count: releasedCount, ticks: {} });
      heldQuantitiesById.set(bar.sourceOffcutId, (heldQuantitiesById.get(bar.sourceOffcutId) ?? 0) + releasedCount);
    }

    const offcuts = records
      .filter((offcut) => offcut.sourceProjectId !== projectId)
      .map((offcut) => {
        const heldQuantity = heldQuantitiesById.get(offcut.id) ?? 0;
        return { ...offcut, quantity: offcut.quantity + heldQuantity, heldQuantity };
      });
    const linesKey = createLinesKey(lines);
    const isStale = savedPlan !== null && savedPlan.linesKey !== linesKey;
    return { lines, linesKey, savedPlan, isStale, keptBars, releasedBars, offcuts };
  });
}
