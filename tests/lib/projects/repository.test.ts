import {
  addLines,
  deleteLine,
  deleteProject,
  duplicateProject,
  listLines,
  listProjectSummaries,
  restoreLine,
  updateLine,
} from '@/lib/projects';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';

let storage;
let store;

beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
});

test('a line is stored exactly', async () => {
  const input = createLineInput({
    lengthMm: 1917.7,
    mark: "'); drop table line;--",
    endCuts: [
      { angleDeg: 33.69, side: 'h' },
      { angleDeg: -45, side: 'b' },
    ],
  });
  const project = await createProjectWithLines(store, [input]);
  expect(await listLines(store, project.id)).toMatchObject([input]);
});

test('the project list follows an edit', async () => {
  const project = await createProjectWithLines(store);
  const [line] = await listLines(store, project.id);
  await updateLine(store, { ...line, quantity: 1 });
  expect(await listProjectSummaries(store)).toMatchObject([{ massKg: expect.closeTo(134.4), pieceCount: 1 }]);
});

test('a restored line returns to its position', async () => {
  const project = await createProjectWithLines(store, [{ mark: 'A' }, { mark: 'B' }, { mark: 'C' }]);
  const lines = await listLines(store, project.id);
  await deleteLine(store, lines[1]);
  await restoreLine(store, lines[1]);
  expect(await listLines(store, project.id)).toEqual(lines);
});

test('deleting a project deletes its lines', async () => {
  await deleteProject(store, (await createProjectWithLines(store)).id);
  expect(storage.dumpRows().line).toEqual([]);
});

test('a duplicate outlives its original', async () => {
  const original = await createProjectWithLines(store);
  await duplicateProject(store, original.id, '(copy)');
  await deleteProject(store, original.id);
  expect(await listProjectSummaries(store)).toMatchObject([{ name: 'Gate (copy)', massKg: expect.closeTo(403.2) }]);
});

test('the duplicate of a project with the longest name fits the limit', async () => {
  const original = await createProjectWithLines(store, [], 'x'.repeat(80));
  expect((await duplicateProject(store, original.id, '(copy)')).name).toBe(`${'x'.repeat(73)} (copy)`);
});

test('adding lines in several batches is all or nothing', async () => {
  await expectAtomic(storage, () => createProjectWithLines(store, Array(1200).fill({})));
});

test('concurrent additions each get their own position', async () => {
  const { id } = await createProjectWithLines(store, []);
  await Promise.all(
    Array.from({ length: 20 }, () => addLines(store, { projectId: id, newName: '' }, [createLineInput()])),
  );
  expect(new Set((await listLines(store, id)).map(({ position }) => position)).size).toBe(20);
});

test('adding to a deleted project is refused by name', async () => {
  await expect(addLines(store, { projectId: 'deleted', newName: '' }, [createLineInput()])).rejects.toThrow(
    'projects.missing',
  );
});

test('lines past the limit are refused by name', async () => {
  await expect(createProjectWithLines(store, Array(20_001).fill({}))).rejects.toThrow('projects.tooManyLines');
});
