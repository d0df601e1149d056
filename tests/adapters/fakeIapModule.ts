import type { ErrorCode, Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';
import { Platform } from 'react-native';

const listeners = new Set<{ eventName: string; listener: (payload: unknown) => void }>();

function emitEvent(name: string, payload: unknown) {
  [...listeners].filter(({ eventName }) => eventName === name).forEach(({ listener }) => listener(payload));
}

export function emitPurchase(purchase: Purchase) {
  emitEvent('purchase-updated', purchase);
}

export function emitPurchaseError(code: ErrorCode) {
  emitEvent('purchase-error', { code, message: code });
}

export function countListeners() {
  return listeners.size;
}

export function createIapPurchase(productId: string, overrides: Partial<PurchaseIOS & PurchaseAndroid> = {}): Purchase {
  return {
    id: `id-${productId}`,
    transactionId: `id-${productId}`,
    productId,
    purchaseState: 'purchased',
    purchaseToken: `token-${productId}`,
    isAutoRenewing: productId.includes('scans'),
    quantity: 1,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: Date.now(),
    ...overrides,
  };
}

function createIapProduct(id: string) {
  return {
    id,
    platform: Platform.OS,
    displayPrice: '9,99 €',
    subscriptionOffers: [{ offerTokenAndroid: `offer-${id}` }],
  };
}

function createMethods() {
  return {
    addListener: jest.fn((eventName, listener) => {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    }),
    initConnection: jest.fn(async () => true),
    // iOS takes ({ skus, type }) and Android takes (type, skus).
    fetchProducts: jest.fn(async (request, skus = request.skus) => skus.map(createIapProduct)),
    getAvailableItems: jest.fn(async (): Promise<Purchase[]> => []),
    getPendingTransactionsIOS: jest.fn(async (): Promise<Purchase[]> => []),
    requestPurchase: jest.fn(),
    syncIOS: jest.fn(async () => true),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    endConnection: jest.fn(async () => true),
  };
}

/** Replaces only expo-iap's native module, so that its JavaScript validates each request and routes each event. */
export const iapModule = createMethods();

export function resetIapModule() {
  listeners.clear();
  Object.assign(iapModule, createMethods());
}
