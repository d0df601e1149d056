import { endConnection, ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';
import { createBillingServices } from '@/lib/adapters/billing';
import {
  countListeners,
  createIapPurchase,
  emitPurchase,
  emitPurchaseError,
  iapModule,
  resetIapModule,
} from './fakeIapModule';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { iapModule: nativeModule } = jest.requireActual('./fakeIapModule');
  return { __esModule: true, default: nativeModule, getNativeModule: () => nativeModule, NATIVE_ERROR_CODES: {} };
});

const UNLOCK = 'app.stalo.unlock';
const PACK_60 = 'app.stalo.scans60';
const IS_IOS = Platform.OS === 'ios';

let billing;

function getAcknowledgeMock() {
  return IS_IOS ? iapModule.finishTransaction : iapModule.acknowledgePurchaseAndroid;
}

function answerWithPurchase(purchase) {
  iapModule.requestPurchase.mockImplementation(async () => void setTimeout(() => emitPurchase(purchase)));
}

async function listAs(productId, overrides) {
  iapModule.getAvailableItems.mockResolvedValue([createIapPurchase(productId, overrides)]);
  const [purchase] = await billing.entitlements();
  return purchase;
}

beforeEach(async () => {
  jest.restoreAllMocks();
  resetIapModule();
  // Clears expo-iap's record of the transactions that it has reported.
  await endConnection();
  ({ billing } = createBillingServices());
});

test("products carry the store's own price", async () => {
  const productIds = [UNLOCK, 'app.stalo.scans20', PACK_60, 'app.stalo.scans150'];
  expect(await billing.getProducts()).toEqual(productIds.map((id) => ({ id, displayPrice: '9,99 €' })));
});

test('a purchase arrives by event, and is finished only when the app acknowledges it', async () => {
  answerWithPurchase(createIapPurchase(UNLOCK));
  const { purchase } = await billing.purchase(UNLOCK);
  expect(purchase).toMatchObject({ productId: UNLOCK, state: 'active', token: `token-${UNLOCK}` });
  expect(getAcknowledgeMock()).not.toHaveBeenCalled();
  await purchase.acknowledge();
  expect(getAcknowledgeMock()).toHaveBeenCalledTimes(1);
});

test("a pack's renewal does not answer a request for the unlock", async () => {
  iapModule.requestPurchase.mockImplementation(async () => {
    emitPurchase(createIapPurchase(PACK_60));
    emitPurchaseError(ErrorCode.UserCancelled);
  });
  expect(await billing.purchase(UNLOCK)).toEqual({ status: 'cancelled' });
});

describe.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.BillingUnavailable, 'denied'],
])('the error %s gives %s', (code, status) => {
  test('as an event', async () => {
    iapModule.requestPurchase.mockImplementation(async () => emitPurchaseError(code));
    expect(await billing.purchase(UNLOCK)).toEqual({ status });
  });

  test('as a rejection', async () => {
    iapModule.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await billing.purchase(UNLOCK)).toEqual({ status });
  });
});

test('a network error rejects, and leaves only the listener of the connection', async () => {
  iapModule.requestPurchase.mockImplementation(async () => emitPurchaseError(ErrorCode.NetworkError));
  await expect(billing.purchase(UNLOCK)).rejects.toMatchObject({ code: 'network-error' });
  expect(countListeners()).toBe(1);
});

test('a purchase in the pending state grants nothing', async () => {
  answerWithPurchase(createIapPurchase(UNLOCK, { purchaseState: 'pending' }));
  expect(await billing.purchase(UNLOCK)).toEqual({ status: 'pending' });
});

test('buying what is already owned gives the earlier purchase', async () => {
  iapModule.requestPurchase.mockImplementation(async () => emitPurchaseError(ErrorCode.AlreadyOwned));
  iapModule.getAvailableItems.mockResolvedValue([createIapPurchase(UNLOCK)]);
  expect(await billing.purchase(UNLOCK)).toMatchObject({ status: 'purchased', purchase: { productId: UNLOCK } });
});

test('of the listed purchases, only the unfinished one is finished', async () => {
  const unfinished = createIapPurchase(PACK_60, { isAcknowledgedAndroid: false });
  iapModule.getAvailableItems.mockResolvedValue([
    createIapPurchase(UNLOCK, { isAcknowledgedAndroid: true }),
    unfinished,
  ]);
  iapModule.getPendingTransactionsIOS.mockResolvedValue([unfinished]);
  for (const purchase of await billing.entitlements()) await purchase.acknowledge();
  expect(getAcknowledgeMock().mock.calls).toEqual([IS_IOS ? [unfinished, false] : [unfinished.purchaseToken]]);
});

test('a product of another version is ignored', async () => {
  expect(await listAs('app.stalo.scans999', {})).toBeUndefined();
});

test('a transaction that is redelivered while connecting reaches subscribers', async () => {
  const onChange = jest.fn();
  billing.subscribe(onChange);
  iapModule.initConnection.mockImplementation(async () => {
    emitPurchase(createIapPurchase(UNLOCK));
    return true;
  });
  await billing.entitlements();
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a failed connection is retried by the next call', async () => {
  iapModule.initConnection.mockRejectedValueOnce(new Error('Service disconnected'));
  await expect(billing.entitlements()).rejects.toThrow('Service disconnected');
  expect(await billing.entitlements()).toEqual([]);
});

test('a build without the native module rejects instead of throwing', async () => {
  iapModule.addListener.mockImplementation(() => {
    throw new Error("Cannot find native module 'ExpoIap'");
  });
  billing.subscribe(jest.fn());
  await expect(billing.getProducts()).rejects.toThrow('ExpoIap');
});

if (IS_IOS) {
  test('only restore synchronizes with the App Store, which may prompt', async () => {
    await billing.entitlements();
    expect(iapModule.syncIOS).not.toHaveBeenCalled();
    await billing.restore();
    expect(iapModule.syncIOS).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ revocationDateIOS: 1 }, 'refunded'],
    [{ expirationDateIOS: 1 }, 'expired'],
    [{ isUpgradedIOS: true }, 'expired'],
  ])('a transaction with %j is %s', async (overrides, state) => {
    expect((await listAs(PACK_60, overrides)).state).toBe(state);
  });

  test.each([
    [{ willAutoRenew: false, autoRenewPreference: PACK_60 }, null],
    [{ willAutoRenew: true, autoRenewPreference: 'app.stalo.scans20' }, 'app.stalo.scans20'],
  ])('the renewal info %j gives the next product %s', async (renewalInfoIOS, expected) => {
    expect((await listAs(PACK_60, { renewalInfoIOS })).nextProductId).toBe(expected);
  });

  test('a downgrade, which returns the current transaction without an event, completes', async () => {
    iapModule.requestPurchase.mockResolvedValue(createIapPurchase(PACK_60));
    expect((await billing.purchase('app.stalo.scans20')).purchase.productId).toBe(PACK_60);
    expect(iapModule.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: 'app.stalo.scans20' } },
    });
  });
} else {
  test('a first pack is requested with its offer token and replaces nothing', async () => {
    answerWithPurchase(createIapPurchase(PACK_60));
    await billing.purchase(PACK_60);
    expect(iapModule.requestPurchase.mock.calls[0][0]).toMatchObject({
      type: 'subs',
      subscriptionOffers: [{ sku: PACK_60, offerToken: `offer-${PACK_60}` }],
      purchaseToken: undefined,
    });
  });

  test.each([
    ['app.stalo.scans150', 'charge-prorated-price'],
    ['app.stalo.scans20', 'deferred'],
  ])('a change from the 60 pack to %s replaces it in the mode %s', async (productId, replacementMode) => {
    iapModule.getAvailableItems.mockResolvedValue([createIapPurchase(PACK_60)]);
    answerWithPurchase(createIapPurchase(productId));
    await billing.purchase(productId);
    expect(iapModule.requestPurchase.mock.calls[0][0]).toMatchObject({
      purchaseToken: `token-${PACK_60}`,
      subscriptionProductReplacementParams: { oldProductId: PACK_60, replacementMode },
    });
  });

  test('a suspended subscription is not active', async () => {
    expect((await listAs(PACK_60, { isSuspendedAndroid: true })).state).toBe('expired');
  });

  test.each([
    ['2027-01-10', '2027-03-15', '2027-04-10'],
    ['2027-01-31', '2027-02-01', '2027-02-28'],
  ])('a pack bought on %s and listed on %s renews on %s', async (purchaseDate, today, expectedDate) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(today));
    const { periodEndMs } = await listAs(PACK_60, { transactionDate: Date.parse(purchaseDate) });
    expect(periodEndMs).toBe(Date.parse(expectedDate));
  });
}
