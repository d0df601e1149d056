import {
  deleteOffcut,
  deletePlan,
  filterSuitableOffcuts,
  getCutKey,
  listBars,
  listOffcuts,
  listTickedCutKeys,
  loadPlanInputs,
  loadSavedPlan,
  savePlan,
  setCutTicked,
  updateOffcut,
} from '@/lib/cutting';
import { addLines, deleteLine, deleteProject, listLines, updateLine } from '@/lib/projects';
import { addTestOffcut, CHECK_4_LINES, createDraftPlan, listOffcutLengthsMm, planAndSave } from '../../support/cutting';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';

const LONG_STOCK = { stock: [{ lengthMm: 12000, count: null }] };

let storage, store, gateId;
beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
  gateId = (await createProjectWithLines(store, CHECK_4_LINES)).id;
});

async function createBracketProject() {
  return (await createProjectWithLines(store, [{ lengthMm: 900, quantity: 1 }], 'Bracket')).id;
}

async function saveAndTick(copyIndex = 0) {
  const [bar] = listBars(await planAndSave(store, gateId));
  const address = { barId: bar.id, copyIndex, cutIndex: 0 };
  await setCutTicked(store, address, true);
  return address;
}

describe('saving a plan', () => {
  test.each([
    [500, [994]],
    [294, [294, 294, 994]],
    [995, []],
  ])('with a minimum of %d mm stores the leftovers %j', async (minOffcutMm, expected) => {
    await planAndSave(store, gateId, { minOffcutMm });
    expect(await listOffcutLengthsMm(store)).toEqual(expected);
  });

  test('replaces an offcut that it uses by its leftover', async () => {
    await addTestOffcut(store, 2000, 2);
    await planAndSave(store, await createBracketProject());
    expect(await listOffcutLengthsMm(store)).toEqual([1097, 2000]);
  });

  test('twice changes the offcuts once', async () => {
    await addTestOffcut(store, 2000);
    const bracketId = await createBracketProject();
    const draft = await createDraftPlan(store, bracketId);
    await savePlan(store, bracketId, draft);
    await savePlan(store, bracketId, draft);
    expect(await listOffcutLengthsMm(store)).toEqual([1097]);
  });

  test('is atomic', async () => {
    await addTestOffcut(store, 3300);
    await planAndSave(store, gateId);
    const draft = await createDraftPlan(store, gateId, LONG_STOCK);
    await expectAtomic(storage, () => savePlan(store, gateId, draft));
  });

  test('is refused if another project has taken its offcut', async () => {
    await addTestOffcut(store, 1000);
    const [firstId, secondId] = [await createBracketProject(), await createBracketProject()];
    const draft = await createDraftPlan(store, secondId);
    await planAndSave(store, firstId);
    await expect(savePlan(store, secondId, draft)).rejects.toThrow('cutting.offcutTaken');
  });

  test('is refused if a cut was ticked after it was planned', async () => {
    const draft = await createDraftPlan(store, gateId);
    await saveAndTick();
    await expect(savePlan(store, gateId, draft)).rejects.toThrow('cutting.planOutdated');
  });
});

describe('planning again', () => {
  test("never uses the plan's own leftovers", async () => {
    const [, barWithLeftover] = listBars(await planAndSave(store, gateId));
    await setCutTicked(store, { barId: barWithLeftover.id, copyIndex: 0, cutIndex: 0 }, true);
    await addLines(store, { projectId: gateId, newName: '' }, [createLineInput({ lengthMm: 900, quantity: 1 })]);
    expect(listBars(await planAndSave(store, gateId)).filter((bar) => bar.sourceOffcutId)).toEqual([]);
  });

  test('returns an offcut that the new plan does not use', async () => {
    await addTestOffcut(store, 1000);
    const bracketId = await createBracketProject();
    await planAndSave(store, bracketId);
    await planAndSave(store, bracketId, { usesOffcuts: false });
    expect(await listOffcutLengthsMm(store)).toEqual([1000, 5097]);
  });

  test('keeps only the ticked one of two identical bars, with its tick', async () => {
    await saveAndTick(1);
    expect(listBars(await planAndSave(store, gateId, LONG_STOCK))).toMatchObject([
      { stockMm: 6000, count: 1, ticks: { 0: [0] } },
      { stockMm: 12000, count: 1 },
    ]);
  });

  test('releases a bar whose tick was removed', async () => {
    await setCutTicked(store, await saveAndTick(), false);
    expect((await loadPlanInputs(store, gateId)).keptBars).toEqual([]);
  });

  test('keeps a bar whose leftover another project uses', async () => {
    await planAndSave(store, gateId);
    await planAndSave(store, await createBracketProject());
    expect(listBars(await planAndSave(store, gateId, LONG_STOCK))[0]).toMatchObject({ stockMm: 6000, leftoverMm: 994 });
  });

  test('does not restore a leftover that the user deleted', async () => {
    await planAndSave(store, gateId);
    await deleteOffcut(store, (await listOffcuts(store))[0].id);
    await planAndSave(store, gateId);
    expect(await listOffcutLengthsMm(store)).toEqual([]);
  });

  test('does not double a leftover whose length the user corrected', async () => {
    await planAndSave(store, gateId);
    const [leftover] = await listOffcuts(store);
    await updateOffcut(store, leftover.id, { ...leftover, lengthMm: 990 });
    await planAndSave(store, gateId);
    expect(await listOffcutLengthsMm(store)).toEqual([990]);
  });

  test('lists the pieces on a kept bar whose lines are gone', async () => {
    await saveAndTick();
    for (const line of await listLines(store, gateId)) await deleteLine(store, line);
    expect((await planAndSave(store, gateId)).profiles[0].surplus).toMatchObject([
      { lengthMm: 3200, quantity: 1 },
      { lengthMm: 2500, quantity: 1 },
    ]);
  });

  test('counts a cut piece whose mark was changed', async () => {
    await saveAndTick();
    for (const line of await listLines(store, gateId)) await updateLine(store, { ...line, mark: 'New' });
    expect((await planAndSave(store, gateId)).profiles[0].surplus).toEqual([]);
  });
});

test('a tick marks one cut of one bar', async () => {
  const address = await saveAndTick(1);
  expect(listBars(await loadSavedPlan(store, gateId)).flatMap(listTickedCutKeys)).toEqual([getCutKey(address)]);
});

test('a plan is stale once a line changes', async () => {
  await planAndSave(store, gateId);
  expect((await loadPlanInputs(store, gateId)).isStale).toBe(false);
  await updateLine(store, { ...(await listLines(store, gateId))[0], quantity: 5 });
  expect((await loadPlanInputs(store, gateId)).isStale).toBe(true);
});

test('deleting a project changes no offcut', async () => {
  await addTestOffcut(store, 3300);
  await planAndSave(store, gateId);
  const rowsBefore = storage.dumpRows().offcut;
  await deleteProject(store, gateId);
  expect(storage.dumpRows().offcut).toEqual(rowsBefore);
});

test('deleting an uncut plan restores the offcuts', async () => {
  await addTestOffcut(store, 3300);
  await planAndSave(store, gateId);
  await deletePlan(store, gateId);
  expect(await listOffcutLengthsMm(store)).toEqual([3300]);
});

test('a project past the piece limit is refused', async () => {
  const { id } = await createProjectWithLines(store, Array(11).fill({ quantity: 9999 }));
  await expect(createDraftPlan(store, id)).rejects.toThrow('cutting.tooLarge');
});

describe('the 994 mm leftover', () => {
  async function countSuitableOffcuts(line, projectId = null) {
    await planAndSave(store, gateId);
    return filterSuitableOffcuts(await listOffcuts(store), createLineInput(line), projectId).length;
  }

  test('suits a line of exactly that length', async () => {
    expect(await countSuitableOffcuts({ lengthMm: 994 })).toBe(1);
  });

  test.each([{ lengthMm: 995 }, { lengthMm: 900, gradeCode: 'S355J2' }])('does not suit %j', async (line) => {
    expect(await countSuitableOffcuts(line)).toBe(0);
  });

  test('is not offered to the project that leaves it', async () => {
    expect(await countSuitableOffcuts({ lengthMm: 900 }, gateId)).toBe(0);
  });
});
