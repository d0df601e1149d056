import type { DatabaseStorage } from '../db';
import type { DeviceLocale } from '../settings';

export type CoreServices = {
  database: DatabaseStorage;
  getTimeMs: () => number;
  createId: () => string;
  deviceLocale: DeviceLocale;
  appVersion: string;
};

/** Everything that the app needs from the device and the outside world. An entry point hands it in. */
export type Services = CoreServices;
