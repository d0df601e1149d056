import { createHash } from 'node:crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { createScanServices } from '@/lib/adapters/scan';

jest.mock('expo-application', () => ({ getAndroidId: () => 'dd96dec43fb81c97' }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});

const { getInstallId, network } = createScanServices('https://scan.stalo.example');

test('the install id is a hash of the device id', async () => {
  const installId = await getInstallId();
  const deviceId = Platform.OS === 'android' ? 'dd96dec43fb81c97' : await getItemAsync('installId');
  expect(installId).toBe(createHash('sha256').update(deviceId).digest('hex'));
});

test('the install id is stable', async () => {
  expect(await getInstallId()).toBe(await getInstallId());
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('isOnline for %j is %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await network.isOnline()).toBe(expected);
});

test('unsubscribing removes the network listener', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  network.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
