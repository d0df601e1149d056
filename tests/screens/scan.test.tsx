import { useCameraPermissions } from 'expo-camera';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { enqueueScanJob, saveScanConsent } from '@/lib/scan';
import { createTestStore } from '../support/database';
import { createProjectWithLines } from '../support/projects';
import { createTestRequest } from '../support/requests';
import { createTestServices } from '../support/services';
import { renderApp } from './renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

let services, store, project;

function setCameraPermission(status) {
  jest.mocked(useCameraPermissions).mockReturnValue([{ status }, jest.fn(), jest.fn()]);
}

function createOrder() {
  return createTestRequest(store, { kind: 'order', projectId: project.id });
}

function enqueueJob(kind, targetId) {
  return enqueueScanJob(store, services.files, { kind, targetId }, new Uint8Array([0xff, 0xd8, 0xff]));
}

beforeEach(async () => {
  services = createTestServices();
  store = await createTestStore(services.database);
  project = await createProjectWithLines(store);
  await saveScanConsent(store);
  setCameraPermission('granted');
});

test('a chosen photo is re-encoded as a JPEG of at most 2000 px', async () => {
  await renderApp(`/project/${project.id}/scan`, services);
  fireEvent.press(await screen.findByRole('button', { name: 'Choose photo' }));
  await screen.findByRole('button', { name: 'Scan photo' });
  expect(services.images.encode).toHaveBeenCalledWith('file:///photo.jpg', { maxSidePx: 2000, format: 'jpeg' });
});

test('a denied camera links to the system settings', async () => {
  setCameraPermission('denied');
  await renderApp(`/request/${(await createOrder()).id}/delivery/scan`, services);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
});

test('the queue shows a job that waits for the network', async () => {
  services.network.isOnline.mockResolvedValue(false);
  await enqueueJob('drawing', project.id);
  await renderApp('/scan', services);
  expect(await screen.findByText('Will send when online')).toBeVisible();
});

test('a drawing whose project is gone asks for another project', async () => {
  await renderApp(`/scan/${(await enqueueJob('drawing', 'deleted')).id}`, services);
  expect(await screen.findByLabelText('Project name')).toBeVisible();
});

test('a delivery note whose order is gone can be checked against another order', async () => {
  await createOrder();
  await renderApp(`/scan/${(await enqueueJob('delivery', 'deleted')).id}`, services);
  fireEvent.press(await screen.findByText(/O-2027-0001/));
  expect(await screen.findByTestId('received-count')).toHaveTextContent('3 / 3');
});

test('a project without an order says to order first', async () => {
  await renderApp(`/project/${project.id}/deliveries`, services);
  expect(await screen.findByText('No order to check')).toBeVisible();
});

test('a project with one order goes straight to its delivery check', async () => {
  await createOrder();
  await renderApp(`/project/${project.id}/deliveries`, services);
  expect(await screen.findByTestId('received-count')).toHaveTextContent('0 / 3');
});

test('a project with two orders lists both', async () => {
  await createOrder();
  await createOrder();
  await renderApp(`/project/${project.id}/deliveries`, services);
  expect(await screen.findAllByText(/^O-2027-000[12]/)).toHaveLength(2);
});

test('ticking a row counts its pieces as received', async () => {
  await renderApp(`/request/${(await createOrder()).id}/delivery/edit`, services);
  fireEvent.press(await screen.findByRole('checkbox'));
  expect(screen.getByTestId('received-count')).toHaveTextContent('3 / 3');
});
