import { screen, waitFor } from 'expo-router/testing-library';
import { loadSampleWorkshop } from '@/dev/samples';
import { createTestStorage, createTestStore } from '../support/database';
import { fillRoute, getSampleParams, MISSING_PARAMS, ROUTE_PATTERNS } from '../support/routes';
import { createTestDeviceServices } from '../support/services/device';
import { renderApp } from './renderApp';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ status: 'granted' }, jest.fn(), jest.fn()],
}));

const database = createTestStorage();
const device = createTestDeviceServices();

beforeAll(async () => loadSampleWorkshop(await createTestStore(database), device));

// A scan job is not part of the sample workshop; scan.test.tsx renders that route.
test.each(ROUTE_PATTERNS.filter((pattern) => !pattern.includes('[jobId]')))(
  '%s renders the sample workshop',
  async (pattern) => {
    await renderApp(fillRoute(pattern, getSampleParams(database.dumpRows())), { database, ...device });
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    expect(screen.queryAllByText(/^(Something went wrong|Not found|This could not be loaded)$/).length).toBe(0);
  },
);

test.each(ROUTE_PATTERNS.filter((pattern) => pattern.includes('[')))(
  '%s says so if its record is deleted',
  async (pattern) => {
    await renderApp(fillRoute(pattern, MISSING_PARAMS));
    expect(await screen.findByText('Not found')).toBeVisible();
  },
);
