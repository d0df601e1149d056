import {
  addOffcut,
  createPlanSettings,
  listOffcuts,
  loadPlanInputs,
  loadSavedPlan,
  planProject,
  type PlanSettings,
  savePlan,
} from '@/lib/cutting';
import type { Store } from '@/lib/db';

export const PLAN_SETTINGS = createPlanSettings({ defaultKerfMm: 3, defaultStockMm: 6000, minOffcutMm: 500 });

/** Acceptance check 4: three bars, with leftovers of 294, 294 and 994 mm. */
export const CHECK_4_LINES = [
  { lengthMm: 2500, quantity: 4, mark: 'A' },
  { lengthMm: 3200, quantity: 2, mark: 'B' },
];

export async function createDraftPlan(store: Store, projectId: string, settings: Partial<PlanSettings> = {}) {
  return planProject(await loadPlanInputs(store, projectId), { ...PLAN_SETTINGS, ...settings }, { budgetMs: 100 });
}

export async function planAndSave(store: Store, projectId: string, settings: Partial<PlanSettings> = {}) {
  await savePlan(store, projectId, await createDraftPlan(store, projectId, settings));
  return loadSavedPlan(store, projectId);
}

/** Of the profile and grade of `createLineInput`. */
export function addTestOffcut(store: Store, lengthMm: number, quantity = 1) {
  return addOffcut(store, { profileId: 'en-ipe-200', gradeCode: 'S235JR', lengthMm, quantity, note: '' });
}

/** One entry per free piece, shortest first. */
export async function listOffcutLengthsMm(store: Store) {
  return (await listOffcuts(store)).flatMap(({ lengthMm, quantity }) => Array(quantity).fill(lengthMm));
}
