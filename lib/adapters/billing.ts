import {
  ErrorCode,
  fetchProducts,
  initConnection,
  type MutationRequestPurchaseArgs,
  type ProductSubscriptionAndroid,
  type Purchase as IapPurchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import {
  type BillingServices,
  findPackTier,
  isProductId,
  type Product,
  type ProductId,
  type Purchase,
  type PurchaseOutcome,
  UNLOCK_PRODUCT_ID,
} from '../billing';
import { PACK_PRODUCT_IDS } from '../scan/contract';
import { convertPurchase, listPurchases } from './billingPurchases';

/** Any other error means that the store is unreachable. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, { status: 'cancelled' }],
  [ErrorCode.DeferredPayment, { status: 'pending' }],
  [ErrorCode.Pending, { status: 'pending' }],
  [ErrorCode.BillingUnavailable, { status: 'denied' }],
  [ErrorCode.IapNotAvailable, { status: 'denied' }],
  [ErrorCode.ItemUnavailable, { status: 'denied' }],
  [ErrorCode.PurchaseError, { status: 'denied' }],
  [ErrorCode.UserError, { status: 'denied' }],
]);

async function listProducts(): Promise<Product[]> {
  const [unlocks, packs] = await Promise.all([
    fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' }),
    fetchProducts({ skus: Object.values(PACK_PRODUCT_IDS), type: 'subs' }),
  ]);
  return [...(unlocks ?? []), ...(packs ?? [])].flatMap(({ id, displayPrice }) =>
    isProductId(id) && displayPrice ? { id, displayPrice } : [],
  );
}

async function createGooglePackRequest(sku: ProductId): Promise<RequestSubscriptionAndroidProps> {
  const [product] = ((await fetchProducts({ skus: [sku], type: 'subs' })) ?? []) as ProductSubscriptionAndroid[];
  const offerToken = product?.subscriptionOffers[0]?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for ${sku}`);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
  const oldPack = (await listPurchases()).find(
    ({ productId, state }) => state === 'active' && productId !== UNLOCK_PRODUCT_ID && productId !== sku,
  );
  if (!oldPack) return request;
  // Without the replacement parameters, the user would pay for two packs.
  const isUpgrade = (findPackTier(sku) ?? 0) > (findPackTier(oldPack.productId) ?? 0);
  return {
    ...request,
    purchaseToken: oldPack.token,
    subscriptionProductReplacementParams: {
      oldProductId: oldPack.productId,
      replacementMode: isUpgrade ? 'charge-prorated-price' : 'deferred',
    },
  };
}

async function createPurchaseRequest(sku: ProductId): Promise<MutationRequestPurchaseArgs> {
  if (sku === UNLOCK_PRODUCT_ID) return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  if (Platform.OS === 'ios') return { type: 'subs', request: { apple: { sku } } };
  return { type: 'subs', request: { google: await createGooglePackRequest(sku) } };
}

/** The result arrives as an event. For a transaction that iOS has reported before, it is only returned. */
async function runPurchaseFlow(productId: ProductId): Promise<Purchase> {
  const request = await createPurchaseRequest(productId);
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const handlePurchase = (iapPurchase: IapPurchase): void => {
      const purchase = convertPurchase(iapPurchase, false);
      // A downgrade reports the current pack, so any pack matches.
      const isSameKind = (purchase?.productId === UNLOCK_PRODUCT_ID) === (productId === UNLOCK_PRODUCT_ID);
      if (isSameKind && (purchase?.state === 'active' || purchase?.state === 'pending')) resolve(purchase);
    };
    subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    requestPurchase(request).then((result) => {
      const returnedPurchases = [result ?? []].flat();
      returnedPurchases.forEach(handlePurchase);
      // No effect if one of them has resolved the promise.
      if (returnedPurchases.length > 0) reject(new Error(`The store returned no active purchase of ${productId}`));
    }, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
  let purchase: Purchase | undefined;
  try {
    purchase = await runPurchaseFlow(productId);
  } catch (error) {
    const { code } = error as { code?: ErrorCode };
    const outcome = OUTCOMES_BY_ERROR_CODE.get(code);
    if (outcome) return outcome;
    const ownedPurchases = code === ErrorCode.AlreadyOwned ? await listPurchases() : [];
    purchase = ownedPurchases.find(
      (owned) => owned.productId === productId && ['active', 'pending'].includes(owned.state),
    );
    if (!purchase) throw error;
  }
  return purchase.state === 'active' ? { status: 'purchased', purchase } : { status: 'pending' };
}

export function createBillingServices(): BillingServices {
  const changeListeners = new Set<() => void>();
  let updateSubscription: { remove: () => void } | undefined;
  let connection: Promise<void> | undefined;

  async function connect(): Promise<void> {
    // Listen first: StoreKit redelivers unfinished transactions on connection. Throws without the native module.
    updateSubscription ??= purchaseUpdatedListener(() => changeListeners.forEach((onChange) => onChange()));
    if (!(await initConnection())) throw new Error('initConnection returned false');
  }

  /** Connects on first use, and again after any failure. */
  async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= connect());
      return await call();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  return {
    billing: {
      storeName: Platform.OS === 'ios' ? 'apple' : 'google',
      getProducts: () => callStore(listProducts),
      purchase: (productId) => callStore(() => purchaseProduct(productId)),
      restore: () => callStore(() => restorePurchases().then(listPurchases)),
      entitlements: () => callStore(listPurchases),
      subscribe(onChange) {
        changeListeners.add(onChange);
        return () => changeListeners.delete(onChange);
      },
    },
  };
}
