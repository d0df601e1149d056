import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestStorage, createTestStore } from '../support/database';
import { createPickedFile, readListFixture } from '../support/lists';
import { createProjectWithLines } from '../support/projects';
import { renderApp } from './renderApp';

const GATE_CSV = readListFixture('gate.csv').toString();

// A phone has no Buffer. If @exodus/bytes finds one while it loads, it takes Expo's UTF-8-only TextDecoder for Node's.
beforeAll(() => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
});

test('the route /project/[projectId]/import weighs typed notes', async () => {
  const database = createTestStorage();
  const project = await createProjectWithLines(await createTestStore(database));
  await renderApp(`/project/${project.id}/import`, { database });
  fireEvent.changeText(await screen.findByLabelText('Or paste or type the list'), '3x IPE 200 6000');
  fireEvent.press(screen.getByRole('button', { name: 'Review list' }));

  expect(await screen.findByTestId('review-mass')).toHaveTextContent('403.2 kg');
});

test.each([
  ['UTF-8', Buffer.from(GATE_CSV)],
  ['Windows-1252', Buffer.from(GATE_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${GATE_CSV}`, 'utf16le')],
  ['XLSX', readListFixture('gate.xlsx')],
])('the route /import reads a picked %s file', async (_, bytes) => {
  await renderApp('/import', { pickFile: async () => createPickedFile(bytes) });
  fireEvent.press(screen.getByText('Choose a file'));

  expect(await screen.findByRole('button', { name: 'Add 5 lines' })).toBeEnabled();
});
