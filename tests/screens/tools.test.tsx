import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { renderApp } from './renderApp';

test('the hub lists the tools', async () => {
  await renderApp('/tools');
  expect(await screen.findByText('Tube on tube')).toBeVisible();
});

test.each([
  ['mitre', 'Width', '1500', '1500 × 900 mm'],
  ['compound', 'Turn in plan', '0', '0° / 17.5°'],
  ['spacing', 'Clear opening', '2000', '93.9 mm'],
  ['bending', 'Leg 2', '45', '118.96 mm'],
  ['tube', 'Angle', '90', '8.7 mm'],
])('/tools/%s redraws and answers when %s changes', async (toolId, label, text, expectedAnswer) => {
  await renderApp(`/tools/${toolId}`);
  fireEvent(await screen.findByTestId('tool-drawing'), 'layout', { nativeEvent: { layout: { width: 356 } } });
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitFor(() => expect(screen.getByTestId('tool-answer')).toHaveTextContent(expectedAnswer));
});

test('the list of saved calculations starts empty', async () => {
  await renderApp('/tools/saved');
  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

test('a link to a deleted calculation says so', async () => {
  await renderApp('/tools/mitre?calculationId=deleted');
  expect(await screen.findByText('Not found')).toBeVisible();
});
