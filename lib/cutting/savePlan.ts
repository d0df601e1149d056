import { insertRows, runTransaction, type Store } from '../db/store';
import type { OffcutRow } from '../db/tables/cutting';
import { UserError } from '../i18n/userError';
import { touchProject } from '../projects/projectRepository';
import { adjustOffcutQuantities, pruneOffcuts } from './offcuts';
import { listBars, type PlanBar, type ProjectPlan, type SavedBar } from './plan';
import { loadPlanInputs, type PlanInputs } from './planInputs';
import { deletePlanRows, insertPlanRows } from './planRepository';
import type { ProfileAndGrade } from './planSettings';

/** Released bars return the offcuts that they took and withdraw their leftovers; new bars take their offcuts. */
function sumOffcutChanges(releasedBars: SavedBar[], newBars: PlanBar[]): Map<string, number> {
  const changesById = new Map<string, number>();
  const addChange = (offcutId: string | null, change: number): void => {
    if (offcutId !== null) changesById.set(offcutId, (changesById.get(offcutId) ?? 0) + change);
  };
  for (const { sourceOffcutId, leftoverOffcutId, count } of releasedBars) {
    addChange(sourceOffcutId, count);
    addChange(leftoverOffcutId, -count);
  }
  for (const { sourceOffcutId, count } of newBars) addChange(sourceOffcutId, -count);
  return changesById;
}

/** Whether `plan` was made for the present lines, and keeps exactly the bars that now count as cut. */
function isPlanCurrent(plan: ProjectPlan, { linesKey, keptBars }: PlanInputs): boolean {
  const createBarsKey = (bars: PlanBar[]): string =>
    bars
      .flatMap(({ id, count }) => (id === null ? [] : `${id} ${count}`))
      .sort()
      .join();
  return plan.linesKey === linesKey && createBarsKey(listBars(plan)) === createBarsKey(keptBars);
}

/** Replaces the project's saved plan, takes the offcuts that `plan` uses and stores its leftovers, all or nothing. */
export function savePlan(outerStore: Store, projectId: string, plan: ProjectPlan): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await touchProject(store, projectId);
    const inputs = await loadPlanInputs(store, projectId);
    if (!isPlanCurrent(plan, inputs)) throw new UserError('cutting.planOutdated');
    const newBars = listBars(plan).filter((bar) => bar.id === null);
    await adjustOffcutQuantities(store, sumOffcutChanges(inputs.releasedBars, newBars));

    const savedAtMs = store.getTimeMs();
    const keptBarsById = new Map<string | null, SavedBar>(inputs.keptBars.map((bar) => [bar.id, bar]));
    const leftovers: OffcutRow[] = [];
    const createSavedBar = (bar: PlanBar, { profileId, gradeCode }: ProfileAndGrade): SavedBar => {
      const leftoverOffcutId = bar.isLeftoverReusable ? store.createId() : null;
      if (leftoverOffcutId !== null) {
        const leftover = { profileId, gradeCode, lengthMm: bar.leftoverMm, quantity: bar.count, note: '' };
        leftovers.push({ ...leftover, id: leftoverOffcutId, createdAtMs: savedAtMs });
      }
      return { ...bar, id: store.createId(), profileId, gradeCode, leftoverOffcutId };
    };
    const profiles = plan.profiles.map((profile) => ({
      ...profile,
      bars: profile.bars.map((bar) => keptBarsById.get(bar.id) ?? createSavedBar(bar, profile)),
    }));

    await deletePlanRows(store, projectId);
    await insertRows(store, 'offcut', leftovers);
    await insertPlanRows(store, projectId, { ...plan, profiles, savedAtMs });
    await pruneOffcuts(store);
  });
}

/** Undoes the saved plan for the bars that are not cut. What cut bars took or left over stays as it is. */
export function deletePlan(outerStore: Store, projectId: string): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    const { releasedBars } = await loadPlanInputs(store, projectId);
    await adjustOffcutQuantities(store, sumOffcutChanges(releasedBars, []));
    await deletePlanRows(store, projectId);
    await pruneOffcuts(store);
  });
}
