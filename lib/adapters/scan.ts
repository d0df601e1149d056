import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import type { NetworkMonitor, ScanServices } from '../scan/services';
import { createScanClient } from './scanClient';

const KEYCHAIN_KEY = 'installId';

/** A keychain item usually outlives a reinstall. */
async function getKeychainId(): Promise<string> {
  const storedId = await getItemAsync(KEYCHAIN_KEY);
  if (storedId) return storedId;
  const newId = randomUUID();
  await setItemAsync(KEYCHAIN_KEY, newId, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  return newId;
}

async function getInstallId(): Promise<string> {
  // Android wipes secure storage on uninstall, but keeps the app-scoped Android id.
  const deviceId = Platform.OS === 'android' ? getAndroidId() : await getKeychainId();
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, deviceId);
}

const network: NetworkMonitor = {
  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected !== false && isInternetReachable !== false;
  },
  subscribe(listener) {
    // A suspended app receives no network events.
    const subscriptions = [addNetworkStateListener(listener), AppState.addEventListener('change', listener)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

export function createScanServices(serverUrl: string): ScanServices {
  return { scanService: createScanClient(serverUrl), network, getInstallId, openSystemSettings: openSettings };
}
