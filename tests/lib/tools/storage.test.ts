import {
  BENDING_TOOL,
  COMPOUND_TOOL,
  createSlope,
  deleteSavedCalculation,
  findSavedCalculation,
  listSavedCalculations,
  loadToolMemory,
  loadToolSession,
  MITRE_TOOL,
  saveCalculation,
  SPACING_TOOL,
  TUBE_TOOL,
  updateToolMemory,
} from '@/lib/tools';
import { createToolValues } from '../../support/calculation';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

function saveFrame(name, changes = {}, previous = undefined) {
  return saveCalculation(store, MITRE_TOOL, { name, values: createToolValues(MITRE_TOOL, changes) }, previous);
}

describe('saved calculations', () => {
  test.each([MITRE_TOOL, COMPOUND_TOOL, SPACING_TOOL, BENDING_TOOL, TUBE_TOOL])(
    '$id reopens with every value',
    async (tool) => {
      const values = createToolValues(tool, {}, 'imperial');
      const { id } = await saveCalculation(store, tool, { name: ' Stair ', values });
      expect(await findSavedCalculation(store, tool, id)).toEqual({ id, name: 'Stair', values });
    },
  );

  test('the same name updates the opened calculation', async () => {
    const first = await saveFrame('Gate');
    await saveFrame('Gate', { widthMm: 1500 }, first);
    expect((await findSavedCalculation(store, MITRE_TOOL, first.id)).values.widthMm).toBe(1500);
  });

  test('another name leaves the opened calculation as it was', async () => {
    const first = await saveFrame('Gate');
    await saveFrame('Wicket', { widthMm: 700 }, first);
    expect(await findSavedCalculation(store, MITRE_TOOL, first.id)).toEqual(first);
  });

  test('deleting removes only that calculation', async () => {
    await saveFrame('Gate');
    await deleteSavedCalculation(store, (await saveFrame('Wicket')).id);
    expect(await listSavedCalculations(store)).toMatchObject([{ name: 'Gate' }]);
  });

  test("a tool does not open another tool's calculation", async () => {
    expect(await loadToolSession(store, TUBE_TOOL, 'metric', (await saveFrame('Gate')).id)).toBeNull();
  });
});

describe('tool memory', () => {
  test('holds only the values that were set, also from concurrent writes', async () => {
    await Promise.all(
      [{ widthMm: 1500 }, { heightMm: Number.NaN }].map((changes) =>
        updateToolMemory(store, MITRE_TOOL, 'metric', changes),
      ),
    );
    expect(await loadToolMemory(store, MITRE_TOOL, 'metric')).toStrictEqual({ widthMm: 1500, heightMm: Number.NaN });
  });

  test('is separate for each unit system', async () => {
    await updateToolMemory(store, MITRE_TOOL, 'metric', { widthMm: 1500 });
    expect(await loadToolMemory(store, MITRE_TOOL, 'imperial')).toEqual({});
  });

  test('offers the last slope that is not level to the other tools', async () => {
    await updateToolMemory(store, MITRE_TOOL, 'metric', { slope1: createSlope(38, 'metric') });
    await updateToolMemory(store, MITRE_TOOL, 'metric', { slope2: createSlope(0, 'metric') });
    expect((await loadToolSession(store, SPACING_TOOL, 'metric')).lastSlope.angleDeg).toBe(38);
  });

  test('is written all or nothing', async () => {
    const storage = createTestStorage();
    const failingStore = await createTestStore(storage);
    await expectAtomic(storage, () =>
      updateToolMemory(failingStore, SPACING_TOOL, 'metric', { slope: createSlope(38, 'metric') }),
    );
  });
});
