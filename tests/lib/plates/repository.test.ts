import {
  deletePlate,
  duplicatePlate,
  findPlate,
  listPlates,
  listProjectPlates,
  removePlateFromProject,
  restorePlateToProject,
  savePlate,
} from '@/lib/plates';
import {
  deleteProject,
  duplicateProject,
  listProjectSummaries,
  loadProjectContents,
  weighProject,
} from '@/lib/projects';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';
import { createHole, createNotch, createPlate, createPlateInput } from '../../support/plates';
import { createProjectWithLines } from '../../support/projects';

const NEW_PROJECT = { target: { projectId: null, newName: 'Gate' } };
let storage;
let store;

beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
});

test('a saved plate opens with its exact geometry', async () => {
  const { densityKgM3, ...geometry } = createPlate([createHole(50.8, 60.325, 20.6375), createNotch()]);
  const { id } = await savePlate(store, createPlateInput({ geometry }));
  expect((await findPlate(store, id)).geometry).toEqual(geometry);
});

test('saving under the same id replaces the plate', async () => {
  const { id } = await savePlate(store, createPlateInput());
  await savePlate(store, createPlateInput({ geometry: createPlate([createNotch()]) }), { plateId: id });
  expect(await listPlates(store)).toMatchObject([{ id, measures: { netAreaMm2: expect.closeTo(58_800) } }]);
});

test('a blocked plate is not saved', async () => {
  const geometry = createPlate([createHole(400, 100)]);
  await expect(savePlate(store, createPlateInput({ geometry }))).rejects.toThrow('plates.blocked');
});

test('saving into a new project is atomic', async () => {
  await expectAtomic(storage, () => savePlate(store, createPlateInput(), NEW_PROJECT));
});

test('a duplicate belongs to no project', async () => {
  const plate = await savePlate(store, createPlateInput(), NEW_PROJECT);
  expect(await duplicatePlate(store, plate, '(copy)')).toEqual({
    ...plate,
    id: expect.any(String),
    name: 'Base plate (copy)',
    projectId: null,
  });
});

test('deleting a plate leaves the others', async () => {
  const [deleted, kept] = [await savePlate(store, createPlateInput()), await savePlate(store, createPlateInput())];
  await deletePlate(store, deleted.id);
  expect(await listPlates(store)).toEqual([kept]);
});

describe('in a project', () => {
  test('plates count in mass, trade mass, pieces and paint area', async () => {
    const { projectId } = await savePlate(store, createPlateInput(), NEW_PROJECT);
    // Four of 0.6 dm³, each with two faces of 0.06 m² and 0.01 m² of edge.
    expect((await loadProjectContents(store, projectId)).totals).toEqual({
      massKg: expect.closeTo(18.84, 6),
      tradeMassKg: expect.closeTo(19.2, 6),
      paintAreaM2: expect.closeTo(0.52, 6),
      pieceCount: 4,
      lengthMm: 0,
    });
  });

  test('the list of projects adds plates to lines', async () => {
    const { id } = await createProjectWithLines(store);
    await savePlate(store, createPlateInput(), { target: { projectId: id, newName: '' } });
    await savePlate(store, createPlateInput({ name: 'In no project' }));
    expect(await listProjectSummaries(store)).toMatchObject([
      { massKg: expect.closeTo(403.2 + 18.84, 6), pieceCount: 7 },
    ]);
  });

  test('the working numbers plates after profiles', async () => {
    const { id } = await createProjectWithLines(store);
    await savePlate(store, createPlateInput(), { target: { projectId: id, newName: '' } });
    const { profileTotals, plates } = await loadProjectContents(store, id);
    expect(weighProject(profileTotals, plates).working.slice(-2)).toMatchObject([
      { symbol: 'm2', value: expect.closeTo(18.84, 6) },
      { formula: '{m1} + {m2}', value: expect.closeTo(422.04, 6) },
    ]);
  });

  test('a duplicated project has its own plates', async () => {
    const plate = await savePlate(store, createPlateInput(), NEW_PROJECT);
    const copy = await duplicateProject(store, plate.projectId, '(copy)');
    await deletePlate(store, plate.id);
    expect(await listProjectPlates(store, copy.id)).toEqual([{ ...plate, id: expect.any(String), projectId: copy.id }]);
  });

  test('a plate outlives its project', async () => {
    const plate = await savePlate(store, createPlateInput(), NEW_PROJECT);
    await deleteProject(store, plate.projectId);
    expect(await listPlates(store)).toEqual([{ ...plate, projectId: null }]);
  });

  test('removal from the project can be undone', async () => {
    const plate = await savePlate(store, createPlateInput(), NEW_PROJECT);
    await removePlateFromProject(store, plate);
    expect(await listProjectPlates(store, plate.projectId)).toEqual([]);
    await restorePlateToProject(store, plate);
    expect(await listProjectPlates(store, plate.projectId)).toEqual([plate]);
  });
});
