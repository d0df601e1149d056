import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './renderApp';

test('a search result opens its detail', async () => {
  await renderApp('/');
  fireEvent.changeText(screen.getByLabelText('Search profiles'), 'HE300B');
  fireEvent.press(await screen.findByText('HEB 300'));
  expect(await screen.findByTestId('mass-per-length')).toHaveTextContent('117 kg/m');
});

test('a link to an unknown profile says so', async () => {
  await renderApp('/profile/en-ipe-201');
  expect(screen.getByText('Not found')).toBeVisible();
});

test('the 3D module loads where process.emitWarning is missing, as on a phone', () => {
  const { emitWarning } = process;
  process.emitWarning = undefined;
  try {
    expect(jest.requireActual('@/components/library/model/ModelCanvas').default).toBeInstanceOf(Function);
  } finally {
    process.emitWarning = emitWarning;
  }
});
