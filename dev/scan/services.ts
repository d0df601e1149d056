import { toHex } from '@exodus/bytes/hex.js';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';
import { createScanServices } from '@/lib/adapters/scan';
import { createScanClient } from '@/lib/adapters/scanClient';
import type { ScanService, ScanServices } from '@/lib/scan/services';
import { devBilling } from '../billing/services';
import { showInOutbox } from '../browser/outbox';
import { createStoredDevState } from '../devState';
import type { LedgerEntry } from './fakeLedger';
import { createFakeScanService, type ScanMode } from './fakeScanService';

export const scanModeState = createStoredDevState<ScanMode>('scanMode', 'succeed');
export const scanLedgerState = createStoredDevState<LedgerEntry[]>('scanLedger', []);
export const scanServerUrlState = createStoredDevState('scanServerUrl', '');
const installIdState = createStoredDevState('installId', '');

const fakeScanService = createFakeScanService({
  mode: scanModeState,
  ledger: scanLedgerState,
  delayMs: 1200,
  getRenewalTime(receiptToken) {
    const periodEndMs = devBilling.transactions.get().find(({ token }) => token === receiptToken)?.periodEndMs;
    return periodEndMs ? new Date(periodEndMs).toISOString() : null;
  },
});

function selectScanService(): ScanService {
  const serverUrl = scanServerUrlState.get() || process.env.EXPO_PUBLIC_SCAN_URL;
  return serverUrl ? createScanClient(serverUrl) : fakeScanService;
}

/** A browser has no keychain and no system settings. */
const browserServices: Pick<ScanServices, 'getInstallId' | 'openSystemSettings'> = {
  async getInstallId() {
    if (!installIdState.get()) installIdState.set(toHex(getRandomBytes(32)));
    return installIdState.get();
  },
  async openSystemSettings() {
    await showInOutbox({ kind: 'link', recipient: 'app-settings:', attachments: [] });
  },
};

export function createDevScanServices(): ScanServices {
  return {
    ...createScanServices(''),
    ...(Platform.OS === 'web' ? browserServices : {}),
    scanService: { scan: (request, signal) => selectScanService().scan(request, signal) },
  };
}
