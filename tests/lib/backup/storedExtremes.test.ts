/** Whatever the app can store, a restore must accept. */
import { createPlanSettings, loadPlanInputs, loadSavedPlan, planProject, savePlan, setCutTicked } from '@/lib/cutting';
import { createTemplate, savePlate } from '@/lib/plates';
import { searchProfiles } from '@/lib/profiles';
import { deleteLine, deleteProject, listLines } from '@/lib/projects';
import { createLineInput, createProjectWithLines } from '../../support/projects';
import { createTestRequest } from '../../support/requests';
import { createInstallation, createWorkshop } from '../../support/workshop';
import { createBackupBytes, dumpUserRows, restoreBytes } from './backupFiles';

const PLAN_SETTINGS = createPlanSettings({ defaultKerfMm: 3, defaultStockMm: 6000, minOffcutMm: 0 });

async function expectRoundTrip(source) {
  const target = await createInstallation();
  await restoreBytes(target, await createBackupBytes(source));
  expect(dumpUserRows(target)).toEqual(dumpUserRows(source));
}

async function planAndSave(store, projectId, settings = PLAN_SETTINGS) {
  await savePlan(
    store,
    projectId,
    await planProject(await loadPlanInputs(store, projectId), settings, { budgetMs: 20 }),
  );
  return loadSavedPlan(store, projectId);
}

test('a size that is not in the catalogue', async () => {
  const source = await createInstallation();
  const [profile] = searchProfiles('CHS 61.7x2.3');
  expect(profile.provenance).toBe('computed');
  await createProjectWithLines(source.store, [{ profileId: profile.id }]);
  await expectRoundTrip(source);
});

test('a plan with parts that need a joint or have no stock', async () => {
  const source = await createInstallation();
  const { id } = await createProjectWithLines(source.store, [{ lengthMm: 24_000 }, { lengthMm: 5000 }]);
  const plan = await planAndSave(source.store, id, { ...PLAN_SETTINGS, stock: [{ lengthMm: 6000, count: 1 }] });
  expect(plan.profiles[0].unplaced).toHaveLength(2);
  await expectRoundTrip(source);
});

test('a plan with a ticked cut that the list no longer asks for', async () => {
  const source = await createInstallation();
  const { store } = source;
  const { id } = await createProjectWithLines(store, [
    { lengthMm: 2000, quantity: 1 },
    { lengthMm: 900, quantity: 1 },
  ]);
  const [bar] = (await planAndSave(store, id)).profiles[0].bars;
  await setCutTicked(store, { barId: bar.id, copyIndex: 0, cutIndex: 0 }, true);
  await deleteLine(store, (await listLines(store, id))[0]);
  expect((await planAndSave(store, id)).profiles[0].surplus).toHaveLength(1);
  await expectRoundTrip(source);
});

test('a request for plates and for whole bars past the limits of a line', async () => {
  const source = await createInstallation();
  const geometry = createTemplate('flange', 'imperial');
  const plate = await savePlate(source.store, { name: 'Flange', gradeCode: 'S235JR', quantity: 2, geometry });
  const bars = { ...createLineInput({ lengthMm: 30_000, quantity: 12_000 }), isWholeBar: true };
  await createTestRequest(source.store, { lines: [bars], plates: [plate] });
  await expectRoundTrip(source);
});

test('requests, deliveries, plates and offcuts whose projects are deleted', async () => {
  const source = await createWorkshop();
  for (const { id } of source.storage.dumpRows().project) await deleteProject(source.store, id);
  await expectRoundTrip(source);
});

test('a company whose logo file is missing', async () => {
  const source = await createWorkshop();
  source.fileContents.clear();
  await expectRoundTrip(source);
});
