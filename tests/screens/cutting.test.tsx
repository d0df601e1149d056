import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';
import { CHECK_4_LINES, planAndSave } from '../support/cutting';
import { createTestStorage, createTestStore } from '../support/database';
import { createProjectWithLines } from '../support/projects';
import { renderApp } from './renderApp';

jest.mock('expo-keep-awake');

async function renderWithGate(getUrl, { isPlanSaved = true, lines = CHECK_4_LINES } = {}) {
  // The planner yields through timers, which the previous render left faked.
  jest.useRealTimers();
  const database = createTestStorage();
  const store = await createTestStore(database);
  const { id } = await createProjectWithLines(store, lines);
  if (isPlanSaved) await planAndSave(store, id);
  await renderApp(getUrl(id), { database });
  return database;
}

test('a project without a saved plan opens on a draft', async () => {
  await renderWithGate((id) => `/project/${id}/plan`, { isPlanSaved: false });
  expect(await screen.findByTestId('plan-quality')).toHaveTextContent(/Best possible/);
  expect(screen.getByTestId('bars-to-buy')).toHaveTextContent('3 bars');
});

test('a project past the limits is refused with the reason', async () => {
  await renderWithGate((id) => `/project/${id}/plan`, {
    isPlanSaved: false,
    lines: Array(11).fill({ quantity: 9999 }),
  });
  expect(await screen.findByText(/at most 100000 pieces/)).toBeVisible();
});

test('the saw list counts a ticked cut', async () => {
  await renderWithGate((id) => `/project/${id}/saw-list`);
  fireEvent.press((await screen.findAllByRole('checkbox'))[0]);
  expect(await screen.findByText('1 / 6')).toBeVisible();
});

test('a tick that cannot be stored is taken back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const database = await renderWithGate((id) => `/project/${id}/saw-list`);
  const [firstCut] = await screen.findAllByRole('checkbox');
  database.sqlite.exec('pragma query_only = on');
  fireEvent.press(firstCut);
  await screen.findByTestId('toast');
  expect(await screen.findByText('0 / 6')).toBeVisible();
  logError.mockRestore();
});

test('the saw list keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderWithGate((id) => `/project/${id}/saw-list`);
  await screen.findByTestId('saw-progress');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the saw list asks for a saved plan', async () => {
  await renderWithGate((id) => `/project/${id}/saw-list`, { isPlanSaved: false });
  expect(await screen.findByText('Nothing to saw yet')).toBeVisible();
});

test('the offcut list names the project that a leftover comes from', async () => {
  await renderWithGate(() => '/offcuts');
  expect(await screen.findByTestId('offcut-row')).toHaveTextContent(/1 × 994 mm.*From “Gate”/);
});

test('saw settings start at 20 ft and 1/8 in in the United States', async () => {
  await renderApp('/saw-settings', { deviceLocale: { languageCodes: ['en'], regionCode: 'US' } });
  expect(screen.getByLabelText('Stock length')).toHaveDisplayValue(`20' 0"`);
  expect(screen.getByLabelText('Kerf')).toHaveDisplayValue('1/8');
});
