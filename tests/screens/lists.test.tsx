import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestStorage, createTestStore } from '../support/database';
import { createPickedFile, readListFixture } from '../support/lists';
import { createProjectWithLines } from '../support/projects';
import { renderApp } from './renderApp';

test('the route /project/[projectId]/import weighs typed notes', async () => {
  const database = createTestStorage();
  const project = await createProjectWithLines(await createTestStore(database));
  await renderApp(`/project/${project.id}/import`, { database });
  fireEvent.changeText(await screen.findByLabelText('Or paste or type the list'), '3x IPE 200 6000');
  fireEvent.press(screen.getByRole('button', { name: 'Review list' }));

  expect(await screen.findByTestId('review-mass')).toHaveTextContent('403.2 kg');
});

test.each(['gate.csv', 'gate.xlsx'])('the route /import reads the picked file %s', async (name) => {
  await renderApp('/import', { pickFile: async () => createPickedFile(readListFixture(name), name) });
  fireEvent.press(screen.getByText('Choose a file'));

  expect(await screen.findByRole('button', { name: 'Add 5 lines' })).toBeEnabled();
});
