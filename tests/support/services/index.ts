import { randomUUID } from 'node:crypto';
import type { Services } from '@/lib/services';
import { createTestStorage, TEST_TIME_MS } from '../database';
import { createTestBillingServices } from './billing';
import { createTestDeviceServices } from './device';
import { createTestScanServices } from './scan';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    database: createTestStorage(),
    getTimeMs: () => TEST_TIME_MS,
    createId: randomUUID,
    deviceLocale: { languageCodes: ['en'], regionCode: 'NL' },
    appVersion: '1.2.3',
    ...createTestDeviceServices(),
    ...createTestBillingServices(),
    ...createTestScanServices(),
    ...overrides,
  };
}
