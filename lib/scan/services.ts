import type { ScanRequest, ScanResponse } from './contract';

export type ScanService = {
  /** Resolves to a `done` or `failed` response. Rejects if none arrived, in which case the job may have been counted. */
  scan: (request: ScanRequest, signal: AbortSignal) => Promise<ScanResponse>;
};

export type NetworkMonitor = {
  isOnline: () => Promise<boolean>;
  /** Calls `listener` when the network state may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
};

export type ScanServices = {
  scanService: ScanService;
  network: NetworkMonitor;
  /** 64 hex digits that identify this device's free scans. */
  getInstallId: () => Promise<string>;
  openSystemSettings: () => Promise<void>;
};
