import { loadPurchaseList, setProfileStock } from '@/lib/cutting';
import { addLines } from '@/lib/projects';
import { addTestOffcut, CHECK_4_LINES, PLAN_SETTINGS, planAndSave } from '../../support/cutting';
import { createTestStore } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function createPlannedProject(lines, settings = {}) {
  const { id } = await createProjectWithLines(store, lines);
  await planAndSave(store, id, settings);
  return id;
}

test('a project without a saved plan has no purchase list', async () => {
  const { id } = await createProjectWithLines(store);
  expect(await loadPurchaseList(store, id)).toBeNull();
});

test('each profile and grade is planned by itself, on its own stock', async () => {
  const lines = [{ lengthMm: 1000 }, { lengthMm: 1000, gradeCode: 'S355J2' }];
  const settings = setProfileStock(PLAN_SETTINGS, createLineInput(lines[1]), [{ lengthMm: 12000, count: null }]);
  expect((await loadPurchaseList(store, await createPlannedProject(lines, settings))).bars).toEqual([
    { profileId: 'en-ipe-200', gradeCode: 'S235JR', lengthMm: 6000, quantity: 1 },
    { profileId: 'en-ipe-200', gradeCode: 'S355J2', lengthMm: 12000, quantity: 1 },
  ]);
});

test('a line that needs a joint stays on the list', async () => {
  const line = createLineInput({ lengthMm: 7000, mark: 'Beam' });
  expect((await loadPurchaseList(store, await createPlannedProject([line]))).uncoveredLines).toEqual([line]);
});

test('nothing is bought for pieces from offcuts', async () => {
  await addTestOffcut(store, 2000);
  const projectId = await createPlannedProject([{ lengthMm: 900, quantity: 2 }]);
  expect(await loadPurchaseList(store, projectId)).toMatchObject({ bars: [], offcutPieceCount: 2 });
});

test('a stale plan is run again, without offcuts that it does not hold', async () => {
  const projectId = await createPlannedProject(CHECK_4_LINES);
  await addTestOffcut(store, 5500);
  await addLines(store, { projectId, newName: '' }, [createLineInput({ lengthMm: 5000, quantity: 1 })]);
  expect(await loadPurchaseList(store, projectId)).toMatchObject({ bars: [{ quantity: 4 }], wasReplanned: true });
});
