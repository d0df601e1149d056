import { fireEvent, screen } from 'expo-router/testing-library';
import { savePlate } from '@/lib/plates';
import { createProject } from '@/lib/projects';
import { listRequests } from '@/lib/requests';
import { saveSupplier } from '@/lib/suppliers';
import { createTestStorage, createTestStore } from '../support/database';
import { createProjectWithLines } from '../support/projects';
import { createTestRequest, TEST_PLATE_INPUT, TEST_SUPPLIER } from '../support/requests';
import { renderApp } from './renderApp';

/** Fills the `[parameters]` of `route` with the ids of stored records. */
async function renderRoute(route) {
  const database = createTestStorage();
  const store = await createTestStore(database);
  await saveSupplier(store, TEST_SUPPLIER, TEST_SUPPLIER.id);
  const projectId = (await createProjectWithLines(store)).id;
  const ids = {
    projectId,
    emptyProjectId: (await createProject(store, { name: 'Empty' })).id,
    requestId: (await createTestRequest(store, { projectId })).id,
    plateId: (await savePlate(store, TEST_PLATE_INPUT)).id,
  };
  const services = await renderApp(
    route.replace(/\[(\w+)\]/, (_, name) => ids[name]),
    { database },
  );
  return { store, services };
}

test.each([
  ['/suppliers', 'Stahlhandel Beispiel'],
  ['/guide', 'From public sources: check the details before you order.'],
  ['/company', 'VAT number'],
  ['/requests', 'Q-2027-0001 · 15 Mar 2027 · Gate'],
  ['/project/[projectId]/requests', 'Q-2027-0001 · 15 Mar 2027'],
  ['/project/[projectId]/request?kind=order', '403.2 kg'],
  ['/project/[emptyProjectId]/request?kind=quote', 'This project is empty. Add a line or a plate first.'],
  ['/request/[requestId]', 'Send to another supplier'],
  ['/request/[requestId]/document', 'Request for quotation'],
  ['/request/[requestId]/compose?action=copy', 'To agree'],
  ['/plate/[plateId]/request', '18.8 kg'],
  ['/request/deleted', 'Not found'],
])('the route %s shows "%s"', async (route, text) => {
  await renderRoute(route);
  expect(await screen.findByText(text)).toBeVisible();
});

test('a double tap on Send stores one order and opens one mail', async () => {
  const { store, services } = await renderRoute('/project/[projectId]/request?kind=order');
  fireEvent.press(await screen.findByRole('button', { name: 'Preview' }));
  const sendButton = await screen.findByRole('button', { name: 'Send' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findByTestId('toast')).toHaveTextContent('O-2027-0001 sent');
  expect(services.composeMail).toHaveBeenCalledTimes(1);
  expect((await listRequests(store)).filter(({ kind }) => kind === 'order')).toHaveLength(1);
});

test('a price request for a plate is a quote with its PDF and DXF', async () => {
  const { services } = await renderRoute('/plate/[plateId]/request');
  fireEvent.press(await screen.findByRole('button', { name: 'Preview' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
  await screen.findByTestId('toast');

  expect(services.composeMail.mock.lastCall[0].attachments.map(({ name }) => name)).toEqual([
    'Q-2027-0002.pdf',
    'Q-2027-0002-1_Base-plate_t10_S235JR_4x_mm.dxf',
  ]);
});
