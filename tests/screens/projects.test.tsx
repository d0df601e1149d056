import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestStorage, createTestStore } from '../support/database';
import { createProjectWithLines } from '../support/projects';
import { renderApp } from './renderApp';

async function renderWithGate(getUrl) {
  const database = createTestStorage();
  const project = await createProjectWithLines(await createTestStore(database));
  await renderApp(getUrl(project.id), { database });
}

afterEach(() => jest.restoreAllMocks());

test('the list shows each project with its mass', async () => {
  await renderWithGate(() => '/projects');
  expect(await screen.findByTestId('project-row')).toHaveTextContent(/Gate.*403\.2 kg/);
});

test.each(['', '/summary'])('the route /project/[projectId]%s shows the total', async (suffix) => {
  await renderWithGate((id) => `/project/${id}${suffix}`);
  expect(await screen.findByTestId('total-mass')).toHaveTextContent('403.2 kg');
});

test('adding lines starts with the profile search', async () => {
  await renderWithGate((id) => `/project/${id}/add`);
  expect(await screen.findByText('Gate · 3 pieces · 403.2 kg')).toBeVisible();
});

test('a link to a deleted project says so', async () => {
  await renderApp('/project/deleted');
  expect(await screen.findByText('Not found')).toBeVisible();
});

test('a failed write is shown, and the form keeps its input', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const database = createTestStorage();
  await renderApp('/projects', { database });
  await screen.findByText('No projects yet');
  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Gate');
  database.sqlite.exec('pragma query_only = on');
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(await screen.findByTestId('toast')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Gate');
});
