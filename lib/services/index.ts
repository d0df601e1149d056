import type { BillingServices } from '../billing/services';
import type { DatabaseStorage } from '../db';
import type { ScanServices } from '../scan/services';
import type { DeviceLocale } from '../settings';
import type { DeviceServices } from './device';

export type * from './device';

export type CoreServices = {
  database: DatabaseStorage;
  getTimeMs: () => number;
  createId: () => string;
  deviceLocale: DeviceLocale;
  appVersion: string;
};

/** Everything that the app needs from the device and the outside world. An entry point hands it in. */
export type Services = CoreServices & DeviceServices & BillingServices & ScanServices;
