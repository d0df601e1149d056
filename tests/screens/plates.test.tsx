import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { savePlate } from '@/lib/plates';
import { createTestStorage, createTestStore } from '../support/database';
import { createPlateInput, createPolygonOutline } from '../support/plates';
import { simulateStroke } from '../support/strokes';
import { renderApp } from './renderApp';

async function renderWithPlate(getUrl) {
  const database = createTestStorage();
  const plate = await savePlate(await createTestStore(database), createPlateInput(), {
    target: { projectId: null, newName: 'Gate' },
  });
  await renderApp(getUrl(plate), { database });
}

function setKeyboardHeight(height) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

test('Plate → DXF opens with the blank that its link describes', async () => {
  await renderApp('/tools/plate?widthMm=96.18&heightMm=1000&thicknessMm=2&gradeCode=1.4404');
  expect(await screen.findByText('96.18 × 1000 × 2 mm · 1.54 kg')).toBeVisible();
});

test('a link with an unreadable size opens with export disabled', async () => {
  await renderApp('/tools/plate?widthMm=wide');
  expect(await screen.findByRole('button', { name: 'Export DXF' })).toBeDisabled();
});

test('a saved plate opens in the editor', async () => {
  await renderWithPlate(({ id }) => `/tools/plate?plateId=${id}`);
  expect(await screen.findByTestId('plate-mass')).toHaveTextContent('4.71 kg');
});

test('above the keyboard, the canvas stays and its toolbar makes way', async () => {
  setKeyboardHeight(260);
  await renderApp('/tools/plate');
  expect(await screen.findByTestId('plate-canvas')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test('Draw turns a stroke into a plate', async () => {
  await renderApp('/tools/draw');
  fireEvent(await screen.findByTestId('plate-canvas'), 'layout', {
    nativeEvent: { layout: { width: 336, height: 336 } },
  });
  // One grid cell is 10 mm and 14 points.
  const stroke = simulateStroke(createPolygonOutline('28,56 308,56 308,196 28,196').pointsMm, { seed: 1 });
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('plate-drag'),
      stroke.map(([x, y]) => ({ x, y })),
    ),
  );
  expect(await screen.findByText('200 × 100 × 10 mm · 1.57 kg')).toBeVisible();
});

test('the list of saved plates names the project', async () => {
  await renderWithPlate(() => '/plates');
  expect(await screen.findByText('S235JR · Gate')).toBeVisible();
});

test("a project's summary lists its plates", async () => {
  await renderWithPlate(({ projectId }) => `/project/${projectId}/summary`);
  expect(await screen.findByTestId('summary-row')).toHaveTextContent(/Base plate.*300 × 200 × 10 mm.*18\.8 kg/);
});
