import {
  addOffcut,
  createPlanSettings,
  DEFAULT_BUDGET_MS,
  loadPlanInputs,
  type OffcutInput,
  planProject,
  savePlan,
} from '@/lib/cutting';
import type { SampleContext } from './context';

const OFFCUTS: OffcutInput[] = [
  { profileId: 'en-rhs-60x40x3-cf', gradeCode: 'S235JRH', lengthMm: 1900, quantity: 1, note: 'Rack A' },
  { profileId: 'en-flat-40x8', gradeCode: 'S235JR', lengthMm: 2200, quantity: 2, note: 'Rack B' },
  { profileId: 'en-hea-160', gradeCode: 'S355J2', lengthMm: 3100, quantity: 1, note: 'Yard' },
];

export async function loadSampleCutting({ store, projects: { gate } }: SampleContext): Promise<void> {
  for (const offcut of OFFCUTS) await addOffcut(store, offcut);
  const settings = createPlanSettings({ defaultKerfMm: 3, defaultStockMm: 6000, minOffcutMm: 500 });
  const plan = await planProject(await loadPlanInputs(store, gate.id), settings, { budgetMs: DEFAULT_BUDGET_MS });
  await savePlan(store, gate.id, plan);
}
